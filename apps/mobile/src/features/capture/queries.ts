import {
  getDraftContent,
  getStorageLevel,
  type DraftContent,
  type DraftDetails,
  type DraftLanguages,
  type StorageLevel,
} from '@sitelog/core';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { PermissionStatus } from '../../services';
import { useAccount, useServices } from '../../shell/servicesContext';
import { useShowToast } from '../../ui/Toast';
import type { ProblemTracker } from './useCaptureProblem';

/** Permissions and free space change while the user is away in the system's settings. */
function useRefetchOnForeground<Data>(query: UseQueryResult<Data>): UseQueryResult<Data> {
  const { refetch } = query;
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);
  return query;
}

export function useMicrophoneStatusQuery(): UseQueryResult<PermissionStatus> {
  const { permissions } = useServices();
  return useRefetchOnForeground(
    useQuery({
      queryKey: ['microphoneStatus'],
      queryFn: () => permissions.getStatus('microphone'),
    }),
  );
}

export function useStorageLevelQuery(): UseQueryResult<StorageLevel> {
  const { files } = useAccount();
  return useRefetchOnForeground(
    useQuery({ queryKey: ['storageLevel'], queryFn: () => getStorageLevel(files) }),
  );
}

export function getDraftKey(projectId: string): QueryKey {
  return ['draft', projectId];
}

export function useDraftQuery(projectId: string): UseQueryResult<DraftContent> {
  const { store, capture } = useAccount();
  return useQuery({
    queryKey: getDraftKey(projectId),
    async queryFn() {
      await capture.waitForRecovery();
      return getDraftContent(store, projectId);
    },
  });
}

export function useSetLanguagesMutation(
  projectId: string,
): UseMutationResult<void, Error, Partial<DraftLanguages>> {
  const { capture } = useAccount();
  return useMutation({ mutationFn: (languages) => capture.setLanguages(projectId, languages) });
}

/** A sheet sets `showsOwnError`, because it covers the toast. */
export function useSetDetailsMutation(
  projectId: string,
  meta: { showsOwnError?: boolean } = {},
): UseMutationResult<void, Error, Partial<DraftDetails>> {
  const { capture } = useAccount();
  return useMutation({ mutationFn: (details) => capture.setDetails(projectId, details), meta });
}

export function useLinkDefectMutation(projectId: string): UseMutationResult<void, Error, string> {
  const { capture } = useAccount();
  return useMutation({ mutationFn: (defectId) => capture.linkDefect(projectId, defectId) });
}

export function useRemoveClipMutation(projectId: string): UseMutationResult<void, Error, string> {
  const { capture } = useAccount();
  return useMutation({ mutationFn: (clipId) => capture.removeClip(projectId, clipId) });
}

export function useRemovePhotoMutation(projectId: string): UseMutationResult<void, Error, string> {
  const { capture } = useAccount();
  return useMutation({ mutationFn: (photoId) => capture.removePhoto(projectId, photoId) });
}

/** The diary behind Capture must not offer the closed draft while Capture slides away. */
function useRefreshDraftSummaries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ queryKey: ['draftSummaries'] });
}

/** The data is the new entry's id, or null when there was nothing to save. */
export function useSaveDraftMutation(
  projectId: string,
  { trackMutation }: ProblemTracker,
  successMessage: string,
): UseMutationResult<string | null, Error, void> {
  const { capture } = useAccount();
  const { playHaptic } = useServices();
  const showToast = useShowToast();
  return useMutation({
    ...trackMutation('saveFailed'),
    mutationFn: () => capture.saveDraft(projectId),
    onSettled: useRefreshDraftSummaries(),
    onSuccess(entryId) {
      if (entryId === null) return;
      playHaptic('success');
      showToast({ kind: 'success', message: successMessage });
    },
  });
}

export function useDiscardDraftMutation(projectId: string): UseMutationResult<void, Error, void> {
  const { capture } = useAccount();
  return useMutation({
    mutationFn: () => capture.discardDraft(projectId),
    onSettled: useRefreshDraftSummaries(),
  });
}
