import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAccount, useServices } from './servicesContext';

/** Runs the account's queues whenever the system gives the app time, and checks its purchases. */
export function useAccountLifecycle(): void {
  const { sync, transcription, billing } = useAccount();
  const { registerBackgroundTask, reportError } = useServices();

  useEffect(() => {
    async function runQueues(): Promise<void> {
      await sync.syncNow();
      await transcription.run();
    }

    registerBackgroundTask(runQueues).catch(reportError);
    billing.getEntitlement().catch(reportError);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void runQueues();
    });
    return () => subscription.remove();
  }, [sync, transcription, billing, registerBackgroundTask, reportError]);
}
