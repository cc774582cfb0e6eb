import {
  discardRejection,
  getFirstDownloadProgress,
  getProjectStorage,
  getWaitingCounts,
  getWaitingList,
  keepRejectedPhoto,
  listMoveTargets,
  listRejections,
  moveRejection,
  retryRejection,
  setProjectKept,
  type ProjectStorage,
  type Rejection,
  type WaitingCounts,
  type WaitingList,
} from '@sitelog/core';
import type { Project } from '@sitelog/protocol';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '../../shell/servicesContext';
import { useShowToast } from '../../ui/Toast';

/** One cause can reject thousands of entries. Later cards appear as these are resolved. */
const MAX_REJECTION_CARD_COUNT = 20;

/** Returns why rows cannot sync now, or null. A poll that succeeds renders nothing. */
export function useSyncProblem(): 'offline' | 'failing' | null {
  return useStore(useAccount().sync.status, ({ activity }) =>
    activity === 'offline' || activity === 'failing' ? activity : null,
  );
}

/** Uploads go on after the mutation has settled. */
export function useSyncRowsMutation(): UseMutationResult<void, Error, void> {
  const { sync } = useAccount();
  return useMutation({ mutationFn: () => sync.syncRows() });
}

export function useWaitingCountsQuery(): UseQueryResult<WaitingCounts> {
  const { store } = useAccount();
  return useQuery({ queryKey: ['waitingCounts'], queryFn: () => getWaitingCounts(store) });
}

export function useWaitingListQuery(): UseQueryResult<WaitingList> {
  const { store } = useAccount();
  return useQuery({ queryKey: ['waitingList'], queryFn: () => getWaitingList(store) });
}

export function useFirstDownloadQuery(): UseQueryResult<number | null> {
  const { store } = useAccount();
  return useQuery({ queryKey: ['firstDownload'], queryFn: () => getFirstDownloadProgress(store) });
}

export function useRejectionsQuery(): UseQueryResult<Rejection[]> {
  const { store } = useAccount();
  return useQuery({
    queryKey: ['rejections'],
    queryFn: () => listRejections(store, MAX_REJECTION_CARD_COUNT),
  });
}

export type MoveTarget = Pick<Project, 'id' | 'name'>;

export function useMoveTargetsQuery(): UseQueryResult<MoveTarget[]> {
  const { store } = useAccount();
  return useQuery({ queryKey: ['moveTargets'], queryFn: () => listMoveTargets(store) });
}

export function useRetryRejectionMutation(): UseMutationResult<void, Error, string> {
  const { store } = useAccount();
  return useMutation({ mutationFn: (rejectionId) => retryRejection(store, rejectionId) });
}

export function useDiscardRejectionMutation(): UseMutationResult<void, Error, string> {
  const { store } = useAccount();
  return useMutation({ mutationFn: (rejectionId) => discardRejection(store, rejectionId) });
}

export function useKeepPhotoMutation(): UseMutationResult<void, Error, string> {
  const account = useAccount();
  return useMutation({ mutationFn: (rejectionId) => keepRejectedPhoto(account, rejectionId) });
}

export function useMoveRejectionMutation(
  rejectionId: string,
): UseMutationResult<void, Error, string> {
  const { t } = useTranslation();
  const account = useAccount();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (projectId) => moveRejection(account, rejectionId, projectId),
    onSuccess: () => showToast({ kind: 'success', message: t('sync.rejection.movedToast') }),
  });
}

export function useProjectStorageQuery(projectId: string): UseQueryResult<ProjectStorage> {
  const account = useAccount();
  return useQuery({
    queryKey: ['projectStorage', projectId],
    queryFn: () => getProjectStorage(account, projectId),
  });
}

export function useKeepProjectMutation(projectId: string): UseMutationResult<void, Error, boolean> {
  const { store } = useAccount();
  return useMutation({
    mutationFn: (isKept) => setProjectKept(store, projectId, isKept),
    meta: { showsOwnError: true },
  });
}
