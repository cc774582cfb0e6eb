import {
  getDiaryPage,
  countDefects,
  listDraftSummaries,
  type DiaryCursor,
  type DiaryFilter,
  type DraftSummary,
} from '@sitelog/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '../../shell/servicesContext';
import { usePagedList, type PagedList } from '../../shell/usePagedList';
import { buildDiaryItems, type DiaryItem } from './diaryItems';

export function useDiaryList(projectId: string, filter: DiaryFilter): PagedList<DiaryItem> {
  const { store } = useAccount();
  return usePagedList(['diary', projectId, filter], async (cursor: DiaryCursor | null) => {
    const page = await getDiaryPage(store, projectId, cursor, filter);
    return { items: buildDiaryItems(page, cursor), nextCursor: page.nextCursor };
  });
}

export function useOpenDefectCountQuery(projectId: string): UseQueryResult<number> {
  const { store } = useAccount();
  return useQuery({
    queryKey: ['openDefectCount', projectId],
    queryFn: async () => (await countDefects(store, projectId)).open,
  });
}

export function useDraftSummariesQuery(): UseQueryResult<DraftSummary[]> {
  const { store } = useAccount();
  return useQuery({ queryKey: ['draftSummaries'], queryFn: () => listDraftSummaries(store) });
}
