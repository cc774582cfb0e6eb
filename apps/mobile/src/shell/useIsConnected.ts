import { useSyncExternalStore } from 'react';

import { useServices } from './servicesContext';

export function useIsConnected(): boolean {
  const { connectivity } = useServices();
  return useSyncExternalStore(connectivity.subscribe, () => connectivity.getState().isConnected);
}
