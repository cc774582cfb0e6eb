import {
  buildOverlaySvg,
  getAnnotatablePhoto,
  getOutputSize,
  isBlankAnnotation,
  type AnnotatablePhoto,
} from '@sitelog/core';
import { getFileName, type Annotation } from '@sitelog/protocol';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount, useServices } from '../../shell/servicesContext';
import { useFileUriQuery, type FileSource } from '../media/queries';

/** The data is null when no draft or entry has the photo. */
export function usePhotoQuery(photoId: string): UseQueryResult<AnnotatablePhoto | null> {
  const { store } = useAccount();
  return useQuery({
    queryKey: ['annotatablePhoto', photoId],
    queryFn: () => getAnnotatablePhoto(store, photoId),
  });
}

function getOriginalSource({ entryId, originalFileId: id }: AnnotatablePhoto): FileSource {
  return entryId === null ? { fileName: getFileName({ id, extension: 'jpg' }) } : { fileId: id };
}

export function useOriginalUriQuery(
  photo: AnnotatablePhoto | null | undefined,
): UseQueryResult<string | null> {
  return useFileUriQuery(photo ? getOriginalSource(photo) : null);
}

/** The caller keeps `annotationRenderer.Surface` mounted. */
export function useAnnotatePhotoMutation(
  photo: AnnotatablePhoto,
  imageUri: string,
): UseMutationResult<void, Error, Annotation> {
  const { capture } = useAccount();
  const { annotationRenderer, reportError } = useServices();
  return useMutation({
    async mutationFn(annotation) {
      if (isBlankAnnotation(annotation, photo)) return capture.annotatePhoto(photo.id, null);
      const image = await annotationRenderer.render({
        imageUri,
        crop: annotation.crop,
        outputSize: getOutputSize(annotation.crop),
        overlaySvg: buildOverlaySvg(annotation),
      });
      return capture.annotatePhoto(photo.id, { annotation, image });
    },
    onError: (error) => reportError(error),
    meta: { showsOwnError: true },
  });
}
