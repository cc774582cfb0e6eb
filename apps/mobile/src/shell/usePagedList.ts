import type { FlashListProps } from '@shopify/flash-list';
import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo, useRef } from 'react';

import {
  readPageRange,
  toPageRange,
  type IndexRange,
  type LoadedPages,
  type Page,
} from './pageRange';

/** The items on each side of the visible ones that are kept current, to stay ahead of a fling. */
const MARGIN_ITEM_COUNT = 20;
const FIRST_PAGE: IndexRange = { first: 0, last: 0 };

/** By default FlashList reports nothing during a fast scroll. */
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

export interface PagedList<Item> {
  /** Undefined until the first page is read. */
  items: Item[] | undefined;
  /** True while `items` belong to the previous `queryKey`. */
  isPlaceholderData: boolean;
  pagingProps: Pick<FlashListProps<Item>, 'onViewableItemsChanged' | 'viewabilityConfig'>;
}

/**
 * Reads a list in pages as it scrolls. An infinite query would read every loaded page again after
 * each commit. This reads only the pages near the visible items, however far down those are.
 */
export function usePagedList<Item, Cursor>(
  queryKey: QueryKey,
  readPage: (cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
): PagedList<Item> {
  const rangeRef = useRef(FIRST_PAGE);
  const { data, isPlaceholderData, refetch } = useQuery({
    queryKey,
    queryFn({ client }) {
      const state = client.getQueryState<LoadedPages<Item, Cursor>>(queryKey);
      if (!state?.data) rangeRef.current = FIRST_PAGE;
      const { pages, staleCount } = state?.data ?? { pages: [], staleCount: 0 };
      const loaded = { pages, staleCount: state?.isInvalidated ? pages.length : staleCount };
      return readPageRange(loaded, rangeRef.current, readPage);
    },
    placeholderData: keepPreviousData,
  });
  const pages = data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);

  function updateRange(visibleIndexes: number[]): void {
    if (!pages || isPlaceholderData || visibleIndexes.length === 0) return;
    const range = toPageRange(pages, {
      first: Math.min(...visibleIndexes) - MARGIN_ITEM_COUNT,
      last: Math.max(...visibleIndexes) + MARGIN_ITEM_COUNT,
    });
    const hasNewPage = range.first < rangeRef.current.first || range.last > rangeRef.current.last;
    rangeRef.current = range;
    if (hasNewPage) void refetch();
  }

  return {
    items,
    isPlaceholderData,
    pagingProps: {
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged: ({ viewableItems }) =>
        updateRange(viewableItems.flatMap(({ index }) => index ?? [])),
    },
  };
}
