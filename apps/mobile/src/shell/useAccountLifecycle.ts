import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAccount, useServices } from './servicesContext';
import { runQueues } from './startApp';

/** Checks the store's purchases at launch, runs the queues on each return, and paces the polling. */
export function useAccountLifecycle(): void {
  const account = useAccount();
  const { reportError } = useServices();

  useEffect(() => {
    account.billing.getEntitlement().catch(reportError);
    account.sync.setForeground(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (appState) => {
      account.sync.setForeground(appState !== 'background');
      if (appState === 'active') void runQueues(account);
    });
    return () => subscription.remove();
  }, [account, reportError]);
}
