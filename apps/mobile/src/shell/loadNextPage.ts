import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

type PagedQuery = Pick<
  UseInfiniteQueryResult<InfiniteData<unknown>>,
  'data' | 'hasNextPage' | 'fetchNextPage'
>;

/**
 * Adds one page. By default `fetchNextPage` cancels the refresh that follows a write, which leaves
 * the loaded pages stale. With `cancelRefetch` off it only joins that refresh, so it is repeated.
 */
export async function loadNextPage({
  data,
  hasNextPage,
  fetchNextPage,
}: PagedQuery): Promise<void> {
  if (!hasNextPage) return;
  const result = await fetchNextPage({ cancelRefetch: false });
  const hasJoinedRefresh = result.isSuccess && result.data.pages.length === data?.pages.length;
  if (hasJoinedRefresh) await loadNextPage(result);
}
