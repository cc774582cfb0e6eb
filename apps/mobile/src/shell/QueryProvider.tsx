import { createBackgroundTask, isUnreachableError, type Store } from '@sitelog/core';
import {
  MutationCache,
  notifyManager,
  QueryClient,
  QueryClientProvider,
  type QueryFilters,
} from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../ui/Toast';
import { useServices } from './servicesContext';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isExternal` marks a query that does not read the database, so that writes leave it be. */
    queryMeta: { isExternal?: boolean };
    /** `showsOwnError` marks a mutation whose screen explains its failure, in place of a toast. */
    mutationMeta: { showsOwnError?: boolean };
  }
}

// With the default timer, a double tap's second press can arrive before `isPending` is rendered.
notifyManager.setScheduler(queueMicrotask);

const DATABASE_QUERIES: QueryFilters = { predicate: (query) => !query.meta?.isExternal };

async function refreshDatabaseQueries(queryClient: QueryClient): Promise<null> {
  // A fetch in flight may have read before the write, and invalidating would only join it.
  await queryClient.refetchQueries(
    { ...DATABASE_QUERIES, fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
  await queryClient.invalidateQueries(DATABASE_QUERIES);
  return null;
}

interface QueryProviderProps {
  /** Each commit to this store refreshes the queries on screen. */
  store?: Store;
  children: ReactNode;
}

export function QueryProvider({ store, children }: QueryProviderProps): ReactNode {
  const { i18n } = useTranslation();
  const { clock, reportError } = useServices();
  const showToast = useShowToast();

  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: {
            networkMode: 'always',
            retry: false,
            staleTime: Infinity,
            gcTime: 0,
            // A failed database read goes to the error boundary, which offers to try again.
            throwOnError: (_error, query) => !query.meta?.isExternal,
          },
          // A finite `gcTime` is a timer that repeats while a closed screen's mutation is pending.
          mutations: { networkMode: 'always', gcTime: Infinity },
        },
        mutationCache: new MutationCache({
          onSettled: (_data, _error, _variables, _result, mutation, { client }) =>
            client.getMutationCache().remove(mutation),
          onError(error, _variables, _context, mutation) {
            if (mutation.meta?.showsOwnError) return;
            if (isUnreachableError(error)) {
              return showToast({ kind: 'error', message: i18n.t('common.errors.offline') });
            }
            reportError(error);
            showToast({ kind: 'error', message: i18n.t('common.errors.notSaved') });
          },
        }),
      }),
  );

  useEffect(() => {
    if (!store) return;
    const task = createBackgroundTask(
      () => refreshDatabaseQueries(queryClient),
      clock,
      reportError,
    );
    const unsubscribe = store.subscribe(() => void task.run());
    return () => {
      unsubscribe();
      void task.stop();
    };
  }, [store, queryClient, clock, reportError]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
