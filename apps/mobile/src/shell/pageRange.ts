export interface Page<Item, Cursor> {
  items: Item[];
  nextCursor: Cursor | null;
}

export interface LoadedPages<Item, Cursor> {
  pages: Page<Item, Cursor>[];
  /** The number of leading pages that were read before the last commit. */
  staleCount: number;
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
 * Makes the pages in `range` current. Earlier pages stay as they are, because they hold the scroll
 * position. Pages after one that is read again are dropped, because their cursors may have moved.
 */
export async function readPageRange<Item, Cursor>(
  loaded: LoadedPages<Item, Cursor>,
  range: IndexRange,
  readPage: (cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
): Promise<LoadedPages<Item, Cursor>> {
  const hasStalePage = range.first < loaded.staleCount;
  const pages = hasStalePage ? loaded.pages.slice(0, range.first) : [...loaded.pages];
  while (pages.length <= range.last && pages.at(-1)?.nextCursor !== null) {
    pages.push(await readPage(pages.at(-1)?.nextCursor ?? null));
  }
  return { pages, staleCount: Math.min(loaded.staleCount, range.first) };
}
