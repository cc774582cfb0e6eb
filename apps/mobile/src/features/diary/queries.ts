import {
  getDiaryPage,
  countDefects,
  listDraftSummaries,
  type DiaryCursor,
  type DiaryFilter,
  type DiaryPage,
  type DraftSummary,
} from '@sitelog/core';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '../../shell/servicesContext';

export function useDiaryQuery(
  projectId: string,
  filter: DiaryFilter = {},
): UseInfiniteQueryResult<InfiniteData<DiaryPage>> {
  const { store } = useAccount();
  return useInfiniteQuery({
    queryKey: ['diary', projectId, filter],
    queryFn: ({ pageParam }) => getDiaryPage(store, projectId, pageParam, filter),
    initialPageParam: null as DiaryCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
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
