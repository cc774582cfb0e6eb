export interface Page<Item, Cursor> {
  items: Item[];
  nextCursor: Cursor | null;
}

/** Both ends are included. */
export interface IndexRange {
  first: number;
  last: number;
}

/** Returns `pages.length` for an item that is not loaded yet. */
function findPageIndex(pages: Page<unknown, unknown>[], itemIndex: number): number {
  let itemCount = 0;
  for (const [pageIndex, { items }] of pages.entries()) {
    itemCount += items.length;
    if (itemIndex < itemCount) return pageIndex;
  }
  return pages.length;
}

export function toPageRange(pages: Page<unknown, unknown>[], itemRange: IndexRange): IndexRange {
  return {
    first: findPageIndex(pages, itemRange.first),
    last: findPageIndex(pages, itemRange.last),
  };
}

/**
 * Reads the pages in `range`. Earlier pages stay as they are, because they hold the scroll position.
 * Later ones are dropped, because their cursors may have moved.
 */
export async function readPageRange<Item, Cursor>(
  loadedPages: Page<Item, Cursor>[],
  range: IndexRange,
  readPage: (cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
): Promise<Page<Item, Cursor>[]> {
  const pages = loadedPages.slice(0, range.first);
  while (pages.length <= range.last && pages.at(-1)?.nextCursor !== null) {
    pages.push(await readPage(pages.at(-1)?.nextCursor ?? null));
  }
  return pages;
}
