import {
  closeDefect,
  countDefects,
  getDefectPage,
  reopenDefect,
  type DefectCursor,
  type DefectList,
  type EntryView,
} from '@sitelog/core';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../shell/servicesContext';
import { usePagedList, type PagedList } from '../../shell/usePagedList';
import { useShowToast } from '../../ui/Toast';

export function useDefectList(projectId: string, list: DefectList): PagedList<EntryView> {
  const { store } = useAccount();
  return usePagedList(['defects', projectId, list], async (cursor: DefectCursor | null) => {
    const { defects, nextCursor } = await getDefectPage(store, projectId, list, cursor);
    return { items: defects, nextCursor };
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
