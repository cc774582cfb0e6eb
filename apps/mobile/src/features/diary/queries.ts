import {
  getDiaryPage,
  listDraftSummaries,
  type DiaryCursor,
  type DiaryPage,
  type DraftSummary,
} from '@sitelog/core';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '../../shell/servicesContext';

export function useDiaryQuery(projectId: string): UseInfiniteQueryResult<InfiniteData<DiaryPage>> {
  const { store } = useAccount();
  return useInfiniteQuery({
    queryKey: ['diary', projectId],
    queryFn: ({ pageParam }) => getDiaryPage(store, projectId, pageParam),
    initialPageParam: null as DiaryCursor | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function useDraftSummariesQuery(): UseQueryResult<DraftSummary[]> {
  const { store } = useAccount();
  return useQuery({ queryKey: ['draftSummaries'], queryFn: () => listDraftSummaries(store) });
}
