import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';

import { loadNextPage } from './loadNextPage';

async function observeRows(rows) {
  const observer = new InfiniteQueryObserver(new QueryClient(), {
    queryKey: ['rows'],
    queryFn: async ({ pageParam }) => rows[pageParam],
    initialPageParam: 0,
    getNextPageParam: (_page, _pages, index) => (index + 1 < rows.length ? index + 1 : null),
    gcTime: Infinity,
  });
  await observer.refetch();
  return observer;
}

it('adds one page', async () => {
  const observer = await observeRows(['first', 'second', 'third']);

  await loadNextPage(observer.getCurrentResult());

  expect(observer.getCurrentResult().data.pages).toEqual(['first', 'second']);
});

it('adds the page after a running refresh, without cancelling it', async () => {
  const rows = ['first', 'second', 'third'];
  const observer = await observeRows(rows);
  rows[0] = 'edited';
  void observer.refetch();

  await loadNextPage(observer.getCurrentResult());

  expect(observer.getCurrentResult().data.pages).toEqual(['edited', 'second']);
});
