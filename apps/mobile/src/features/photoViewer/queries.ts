import { updatePhotoCaption } from '@sitelog/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '../../shell/servicesContext';

export function useUpdateCaptionMutation(photoId: string): UseMutationResult<void, Error, string> {
  const { store } = useAccount();
  return useMutation({
    mutationFn: (caption) => updatePhotoCaption(store, photoId, caption),
    meta: { showsOwnError: true },
  });
}
