import { readPageRange, toPageRange } from './pageRange';

/** Pages of two letters, where the cursor is the last letter read. */
function createReader(letters) {
  return async (cursor) => {
    const items = [...letters].filter((letter) => letter > (cursor ?? '')).slice(0, 2);
    return { items, nextCursor: items[1] ?? null };
  };
}

const loadPages = (letters) => readPageRange([], { first: 0, last: 9 }, createReader(letters));
const joinPages = (pages) => pages.map((page) => page.items.join('')).join(' ');

it('stops at the end of the list', async () => {
  expect(joinPages(await loadPages('abcde'))).toBe('ab cd e');
});

it('keeps the pages before the range, and continues from their cursor', async () => {
  const loadedPages = await loadPages('bdfh');

  const pages = await readPageRange(loadedPages, { first: 1, last: 1 }, createReader('abdefh'));

  expect(joinPages(pages)).toBe('bd ef');
});

it('drops the pages after the range', async () => {
  const loadedPages = await loadPages('bcdef');

  const pages = await readPageRange(loadedPages, { first: 0, last: 0 }, createReader('abcdef'));

  expect(joinPages(pages)).toBe('ab');
});

it('maps an item past the loaded ones to the next page', async () => {
  const pages = (await loadPages('abcdef')).slice(0, 2);

  expect(toPageRange(pages, { first: -3, last: 40 })).toEqual({ first: 0, last: 2 });
});
