import {
  deleteEntry,
  editTranscript,
  getEntry,
  listUnfinishedPhotos,
  moveEntry,
  removeEntryPhoto,
  retryTranscription,
  updateEntryTitle,
  type EntryView,
  type RetryRequest,
} from '@sitelog/core';
import type { Project } from '@sitelog/protocol';
import {
  useMutation,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../shell/servicesContext';
import { goBack } from '../../ui/ScreenHeader';
import { useShowToast } from '../../ui/Toast';
import type { ProblemTracker } from '../capture/useCaptureProblem';

/** The data is null once the entry has been deleted. */
export function useEntryQuery(entryId: string): UseQueryResult<EntryView | null> {
  const { store } = useAccount();
  return useQuery({ queryKey: ['entry', entryId], queryFn: () => getEntry(store, entryId) });
}

export function useUpdateTitleMutation(entryId: string): UseMutationResult<void, Error, string> {
  const { store } = useAccount();
  return useMutation({
    mutationFn: (title) => updateEntryTitle(store, entryId, title),
    meta: { showsOwnError: true },
  });
}

export function useEditTranscriptMutation(entryId: string): UseMutationResult<void, Error, string> {
  const { store } = useAccount();
  return useMutation({
    mutationFn: (text) => editTranscript(store, entryId, text),
    meta: { showsOwnError: true },
  });
}

export function useRetryTranscriptionMutation(): UseMutationResult<void, Error, RetryRequest> {
  const { store } = useAccount();
  return useMutation({
    mutationFn: (request) => retryTranscription(store, request),
    meta: { showsOwnError: true },
  });
}

export function useDeleteEntryMutation(): UseMutationResult<void, Error, string> {
  const { t } = useTranslation();
  const { store } = useAccount();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (entryId) => deleteEntry(store, entryId),
    onSuccess() {
      showToast({ kind: 'success', message: t('entry.deletedToast') });
      goBack();
    },
  });
}

export function useMoveEntryMutation(
  entryId: string,
): UseMutationResult<string, Error, Pick<Project, 'id' | 'name'>> {
  const { t } = useTranslation();
  const account = useAccount();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (project) => moveEntry(account, entryId, project.id),
    onSuccess(_newId, { name }) {
      showToast({ kind: 'success', message: t('entry.move.toast', { name }) });
      goBack();
    },
    meta: { showsOwnError: true },
  });
}

export function useRemoveEntryPhotoMutation(
  entryId: string,
): UseMutationResult<void, Error, string> {
  const { t } = useTranslation();
  const { store } = useAccount();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (photoId) => removeEntryPhoto(store, entryId, photoId),
    onSuccess: () => showToast({ kind: 'success', message: t('entry.photos.removedToast') }),
  });
}

export function getUnfinishedPhotoCountKey(entryId: string): QueryKey {
  return ['unfinishedPhotoCount', entryId];
}

export function useUnfinishedPhotoCountQuery(entryId: string): UseQueryResult<number> {
  const { store, capture } = useAccount();
  return useQuery({
    queryKey: getUnfinishedPhotoCountKey(entryId),
    async queryFn() {
      await capture.waitForRecovery();
      return (await listUnfinishedPhotos(store, entryId)).length;
    },
  });
}

export function useFinishPhotosMutation(
  entryId: string,
  { trackMutation }: ProblemTracker,
): UseMutationResult<void, Error, void> {
  const { entryPhotos } = useAccount().capture;
  return useMutation({
    ...trackMutation('photoFailed'),
    mutationFn: () => entryPhotos.finishPhotos(entryId),
  });
}

export function useDiscardUnfinishedPhotosMutation(
  entryId: string,
): UseMutationResult<void, Error, void> {
  const { entryPhotos } = useAccount().capture;
  return useMutation({ mutationFn: () => entryPhotos.discardUnfinishedPhotos(entryId) });
}
