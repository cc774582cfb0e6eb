import { getFileName, MAX_PHOTO_FILE_BYTES, MAX_PHOTOS_PER_ENTRY } from '@sitelog/protocol';

import type { Store } from '../database/store';
import { createPhotoCopies, type PhotoCopyDependencies } from '../media/photoCopies';
import { describeFile } from '../media/storedFiles';
import type { Clock, FileStore, PickedPhoto } from '../ports';
import { CaptureError } from './captureError';
import { getDraftContent, type DraftPhoto } from './draft';
import type { DraftWriter } from './draftWriter';
import { getStorageLevel } from './storageLevel';

export interface DraftPhotoDependencies extends PhotoCopyDependencies {
  store: Store;
  clock: Clock;
  writer: DraftWriter;
}

export interface AddedPhotos {
  photoIds: string[];
  /** One for each photo that was refused, or whose copies could not be made. */
  errors: CaptureError[];
}

async function toCaptureError(files: FileStore, cause: unknown): Promise<CaptureError> {
  if (cause instanceof CaptureError) return cause;
  return (await getStorageLevel(files)) === 'full'
    ? new CaptureError('storage_full', 'no storage is left for the photo', { cause })
    : new CaptureError('photo_unreadable', 'the photo cannot be decoded', { cause });
}

async function addOriginal(
  { store, files, imageProcessor, createId, clock, writer }: DraftPhotoDependencies,
  projectId: string,
  { uri, isImported, takenAt }: PickedPhoto,
): Promise<DraftPhoto> {
  const photoCount = (await getDraftContent(store, projectId)).photos.length;
  if (photoCount >= MAX_PHOTOS_PER_ENTRY) {
    throw new CaptureError('photo_limit_reached', `draft already has ${photoCount} photos`);
  }
  const identity = { id: createId(), kind: 'original', extension: 'jpg' } as const;
  const fileName = getFileName(identity);
  try {
    await files.importFile(uri, fileName);
    const sizeBytes = (await files.getSizeBytes(fileName)) ?? 0;
    if (sizeBytes > MAX_PHOTO_FILE_BYTES) {
      const message = `photo sizeBytes ${sizeBytes} exceeds ${MAX_PHOTO_FILE_BYTES}`;
      throw new CaptureError('photo_too_large', message);
    }
    const { width, height } = await imageProcessor.getSize(await files.getUri(fileName));
    const photo: DraftPhoto = {
      id: createId(),
      takenAt: takenAt ?? new Date(clock.getTimeMs()).toISOString(),
      isImported,
      width,
      height,
      original: await describeFile(files, identity),
      annotation: null,
      annotated: null,
      copies: null,
    };
    await writer.update(projectId, ({ photos }) => ({ photos: [...photos, photo] }));
    return photo;
  } catch (error) {
    await files.deleteFile(fileName);
    throw error;
  }
}

export function updateDraftPhoto(
  writer: DraftWriter,
  projectId: string,
  photoId: string,
  changes: Partial<DraftPhoto>,
): Promise<void> {
  return writer.update(projectId, ({ photos }) => ({
    photos: photos.map((photo) => (photo.id === photoId ? { ...photo, ...changes } : photo)),
  }));
}

export function removeDraftPhoto(
  writer: DraftWriter,
  projectId: string,
  photoId: string,
): Promise<void> {
  return writer.update(projectId, ({ photos }) => ({
    photos: photos.filter((photo) => photo.id !== photoId),
  }));
}

async function addCopies(
  dependencies: DraftPhotoDependencies,
  projectId: string,
  { id, original, width, height }: DraftPhoto,
): Promise<void> {
  const { files, writer } = dependencies;
  try {
    const uri = await files.getUri(getFileName(original));
    const copies = await createPhotoCopies(dependencies, { uri, width, height });
    await updateDraftPhoto(writer, projectId, id, { copies });
  } catch (error) {
    throw await toCaptureError(files, error);
  }
}

/** Stores every original before it makes any copy, so that a crash loses as little as possible. */
export async function addDraftPhotos(
  dependencies: DraftPhotoDependencies,
  projectId: string,
  pickedPhotos: PickedPhoto[],
): Promise<AddedPhotos> {
  const { files, writer } = dependencies;
  const photos: DraftPhoto[] = [];
  const errors: CaptureError[] = [];
  for (const pickedPhoto of pickedPhotos) {
    try {
      photos.push(await addOriginal(dependencies, projectId, pickedPhoto));
    } catch (error) {
      errors.push(await toCaptureError(files, error));
    }
  }

  if (photos.length > 0) writer.locate(projectId);

  const photoIds: string[] = [];
  for (const photo of photos) {
    try {
      await addCopies(dependencies, projectId, photo);
      photoIds.push(photo.id);
    } catch (cause) {
      const error = await toCaptureError(files, cause);
      errors.push(error);
      // The library still has an imported photo. A camera photo exists nowhere else, so it stays.
      if (photo.isImported) await removeDraftPhoto(writer, projectId, photo.id);
    }
  }
  return { photoIds, errors };
}

/** Makes the copies that a crash or a failure left unmade. */
export async function finishDraftPhotos(
  dependencies: DraftPhotoDependencies,
  projectId: string,
): Promise<void> {
  const { photos } = await getDraftContent(dependencies.store, projectId);
  for (const photo of photos) {
    if (photo.copies === null) await addCopies(dependencies, projectId, photo);
  }
}
