import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useResumePhotoPicker } from '../features/capture/useResumePhotoPicker';
import { QueryProvider } from './QueryProvider';
import { AccountContext, useAccountState } from './servicesContext';
import { useAccountLifecycle } from './useAccountLifecycle';
import { useStackOptions } from './useStackOptions';

function AccountStack(): ReactNode {
  useAccountLifecycle();
  useResumePhotoPicker();
  return <Stack screenOptions={useStackOptions()} />;
}

/** The key remounts the tree for each account, so that no state passes from one to the next. */
export function AccountLayout(): ReactNode {
  const state = useAccountState();
  if (state.status !== 'signedIn') return null;
  return (
    <AccountContext key={state.account.userId} value={state.account}>
      <QueryProvider store={state.account.store}>
        <AccountStack />
      </QueryProvider>
    </AccountContext>
  );
}
