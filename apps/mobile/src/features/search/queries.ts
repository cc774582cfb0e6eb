import { searchEntries, updateSearchIndex, type SearchResult } from '@sitelog/core';
import { useQuery } from '@tanstack/react-query';

import { useAccount } from '../../shell/servicesContext';
import { usePagedList, type PagedList } from '../../shell/usePagedList';

/**
 * Keeps the index current while the caller is mounted. Each batch is a write, which runs this query
 * again until nothing remains.
 */
export function useIsIndexing(): boolean {
  const { store } = useAccount();
  const { data } = useQuery({ queryKey: ['searchIndex'], queryFn: () => updateSearchIndex(store) });
  return data ?? false;
}

export function useSearchResultList(
  query: string,
  projectId: string | null,
): PagedList<SearchResult> {
  const { store } = useAccount();
  return usePagedList(['search', query, projectId], async (cursor: number | null) => {
    const { results, nextCursor } = await searchEntries(store, { query, projectId, cursor });
    return { items: results, nextCursor };
  });
}
