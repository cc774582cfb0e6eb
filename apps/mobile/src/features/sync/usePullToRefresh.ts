import { useMutation } from '@tanstack/react-query';

import { useAccount } from '../../shell/servicesContext';

/** Uploads can take minutes, and the sync banner shows them better than a spinner does. */
const MAX_SPINNER_DURATION_MS = 3000;

/** Returns the list props that sync when the user pulls down. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh(): void } {
  const { sync } = useAccount();
  const { isPending, mutate } = useMutation({
    mutationFn: () =>
      Promise.race([
        sync.syncNow(),
        new Promise((resolve) => setTimeout(resolve, MAX_SPINNER_DURATION_MS)),
      ]),
  });
  return { refreshing: isPending, onRefresh: () => mutate() };
}
