import { readPageRange, toPageRange } from './pageRange';

/** Pages of two letters, where the cursor is the last letter read. */
function createReader(letters) {
  return async (cursor) => {
    const items = [...letters].filter((letter) => letter > (cursor ?? '')).slice(0, 2);
    return { items, nextCursor: items[1] ?? null };
  };
}

/** Returns all pages of `letters`, as a commit leaves them. */
async function loadStalePages(letters) {
  const empty = { pages: [], staleCount: 0 };
  const { pages } = await readPageRange(empty, { first: 0, last: 9 }, createReader(letters));
  return { pages, staleCount: pages.length };
}

const joinPages = ({ pages }) => pages.map((page) => page.items.join('')).join(' ');

it('stops at the end of the list', async () => {
  expect(joinPages(await loadStalePages('abcde'))).toBe('ab cd e');
});

it('keeps the pages before the range, and continues from their cursor', async () => {
  const loaded = await loadStalePages('bdfh');

  const result = await readPageRange(loaded, { first: 1, last: 1 }, createReader('abdefh'));

  expect(joinPages(result)).toBe('bd ef');
});

it('drops the pages after one that it reads again', async () => {
  const loaded = await loadStalePages('bcdef');

  const result = await readPageRange(loaded, { first: 0, last: 0 }, createReader('abcdef'));

  expect(joinPages(result)).toBe('ab');
});

it('does not read a current page again', async () => {
  const readPage = jest.fn(createReader('abcdef'));
  const loaded = await readPageRange(
    await loadStalePages('abcdef'),
    { first: 1, last: 1 },
    readPage,
  );

  await readPageRange(loaded, { first: 1, last: 2 }, readPage);

  expect(readPage.mock.calls).toEqual([['b'], ['d']]);
});

it('maps an item past the loaded ones to the next page', async () => {
  const pages = (await loadStalePages('abcdef')).pages.slice(0, 2);

  expect(toPageRange(pages, { first: -3, last: 40 })).toEqual({ first: 0, last: 2 });
});
