import {
  closeDefect,
  countDefects,
  getDefectPage,
  reopenDefect,
  type DefectList,
  type DefectPage,
} from '@sitelog/core';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../shell/servicesContext';
import { useShowToast } from '../../ui/Toast';

export function useDefectsQuery(
  projectId: string,
  list: DefectList,
): UseInfiniteQueryResult<InfiniteData<DefectPage>> {
  const { store } = useAccount();
  return useInfiniteQuery({
    queryKey: ['defects', projectId, list],
    queryFn: ({ pageParam }) => getDefectPage(store, projectId, list, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
  });
}

export function useDefectCountsQuery(
  projectId: string,
): UseQueryResult<Record<DefectList, number>> {
  const { store } = useAccount();
  return useQuery({
    queryKey: ['defectCounts', projectId],
    queryFn: () => countDefects(store, projectId),
  });
}

export function useCloseDefectMutation(defectId: string): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { store } = useAccount();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: () => closeDefect(store, defectId),
    onSuccess: () => showToast({ kind: 'success', message: t('defects.close.toast') }),
  });
}

export function useReopenDefectMutation(defectId: string): UseMutationResult<void, Error, void> {
  const { store } = useAccount();
  return useMutation({ mutationFn: () => reopenDefect(store, defectId) });
}
