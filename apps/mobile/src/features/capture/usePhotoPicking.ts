import type { AddedPhotos, PickedPhoto } from '@sitelog/core';
import { MAX_PHOTOS_PER_ENTRY } from '@sitelog/protocol';
import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { useServices } from '../../shell/servicesContext';
import type { ProblemTracker } from './useCaptureProblem';

type PhotoSource = 'camera' | 'library';

export interface PhotoPicking {
  isAdding: boolean;
  /** Where the photos that are being added come from. */
  activeSource: PhotoSource | null;
  isCameraDenied: boolean;
  dismissCameraDenial(): void;
  addPhotos(source: PhotoSource): void;
}

export function openAnnotate(photoId: string): void {
  router.push({ pathname: '/annotate', params: { photoId } });
}

/** A draft or a saved entry. */
interface PhotoTarget {
  photoCount: number;
  addPickedPhotos(pick: () => Promise<PickedPhoto[]>): Promise<AddedPhotos>;
  /** Of the query that shows the photos whose copies are not made yet. */
  queryKey: QueryKey;
}

export function usePhotoPicking(
  { photoCount, addPickedPhotos, queryKey }: PhotoTarget,
  { trackMutation, setProblem }: ProblemTracker,
): PhotoPicking {
  const queryClient = useQueryClient();
  const { permissions, photoPicker } = useServices();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const remainingCount = MAX_PHOTOS_PER_ENTRY - photoCount;

  async function pickPhotos(source: PhotoSource): Promise<PickedPhoto[]> {
    if (source === 'library') return photoPicker.pickPhotos(remainingCount);
    if ((await permissions.request('camera')) === 'granted') return photoPicker.takePhoto();
    setIsCameraDenied(true);
    return [];
  }

  const mutation = useMutation({
    ...trackMutation('photoFailed'),
    mutationFn: (source: PhotoSource) => addPickedPhotos(() => pickPhotos(source)),
    // Stays pending until the query is current, or a finished photo would briefly look failed.
    onSettled: () => queryClient.refetchQueries({ queryKey }),
  });

  function addPhotos(source: PhotoSource): void {
    if (remainingCount <= 0) return setProblem('photo_limit_reached');
    if (mutation.isPending) return;
    // Unlike the hook's own, this callback is skipped once the screen has closed.
    mutation.mutate(source, {
      onSuccess({ photoIds: [photoId], errors: [error] }) {
        if (error) setProblem(error.code);
        else if (source === 'camera' && photoId) openAnnotate(photoId);
      },
    });
  }

  return {
    isAdding: mutation.isPending,
    activeSource: mutation.isPending ? mutation.variables : null,
    isCameraDenied,
    dismissCameraDenial: () => setIsCameraDenied(false),
    addPhotos,
  };
}
