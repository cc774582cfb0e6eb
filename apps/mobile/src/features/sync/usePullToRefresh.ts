import { useSyncRowsMutation } from './queries';

/** Returns the list props that sync when the user pulls down. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh(): void } {
  const { isPending, mutate } = useSyncRowsMutation();
  return { refreshing: isPending, onRefresh: () => mutate() };
}
