import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAccount, useServices } from './servicesContext';
import { runQueues } from './startApp';

/** Checks the store's purchases at launch, and runs the queues on each return to the app. */
export function useAccountLifecycle(): void {
  const account = useAccount();
  const { reportError } = useServices();

  useEffect(() => {
    account.billing.getEntitlement().catch(reportError);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void runQueues(account);
    });
    return () => subscription.remove();
  }, [account, reportError]);
}
