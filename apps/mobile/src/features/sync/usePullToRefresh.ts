import { useMutation } from '@tanstack/react-query';

import { useAccount } from '../../shell/servicesContext';

/** Returns the list props that sync when the user pulls down. Uploads go on after the spinner. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh(): void } {
  const { sync } = useAccount();
  const { isPending, mutate } = useMutation({ mutationFn: () => sync.syncRows() });
  return { refreshing: isPending, onRefresh: () => mutate() };
}
