import { searchEntries, updateSearchIndex, type SearchPage } from '@sitelog/core';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '../../shell/servicesContext';

/**
 * Keeps the index current while the caller is mounted. Each batch is a write, which runs this query
 * again until nothing remains.
 */
export function useIsIndexing(): boolean {
  const { store } = useAccount();
  const { data } = useQuery({ queryKey: ['searchIndex'], queryFn: () => updateSearchIndex(store) });
  return data ?? false;
}

export function useSearchQuery(
  query: string,
  projectId: string | null,
): UseInfiniteQueryResult<InfiniteData<SearchPage>> {
  const { store } = useAccount();
  return useInfiniteQuery({
    queryKey: ['search', query, projectId],
    queryFn: ({ pageParam }) => searchEntries(store, { query, projectId, cursor: pageParam }),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
}
