import { getFileName, MAX_PHOTO_FILE_BYTES, MAX_PHOTOS_PER_ENTRY } from '@sitelog/protocol';

import { createPhotoCopies, type PhotoCopyDependencies } from '../media/photoCopies';
import { describeFile } from '../media/storedFiles';
import type { Clock, FileStore, PickedPhoto } from '../ports';
import { CaptureError } from './captureError';
import type { DraftPhoto } from './draft';
import { getStorageLevel } from './storageLevel';

export interface PhotoImportDependencies extends PhotoCopyDependencies {
  clock: Clock;
}

/** Stored photos that are on their way into an entry. */
export interface PhotoList {
  getPhotos(): Promise<DraftPhoto[]>;
  /** Includes the photos that the entry has already. */
  countPhotos(): Promise<number>;
  /** Also deletes the files that the change leaves unused. */
  updatePhotos(getPhotos: (photos: DraftPhoto[]) => DraftPhoto[]): Promise<void>;
  /** Called between storing the originals and making their copies. */
  onOriginalsStored?(): void;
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
  { files, imageProcessor, createId, clock }: PhotoImportDependencies,
  list: PhotoList,
  { uri, isImported, takenAt }: PickedPhoto,
): Promise<DraftPhoto> {
  const photoCount = await list.countPhotos();
  if (photoCount >= MAX_PHOTOS_PER_ENTRY) {
    throw new CaptureError('photo_limit_reached', `entry already has ${photoCount} photos`);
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
    await list.updatePhotos((photos) => [...photos, photo]);
    return photo;
  } catch (error) {
    await files.deleteFile(fileName);
    throw error;
  }
}

export function updatePhoto(
  list: PhotoList,
  photoId: string,
  changes: Partial<DraftPhoto>,
): Promise<void> {
  return list.updatePhotos((photos) =>
    photos.map((photo) => (photo.id === photoId ? { ...photo, ...changes } : photo)),
  );
}

export function removePhoto(list: PhotoList, photoId: string): Promise<void> {
  return list.updatePhotos((photos) => photos.filter((photo) => photo.id !== photoId));
}

async function addCopies(
  dependencies: PhotoImportDependencies,
  list: PhotoList,
  { id, original, width, height }: DraftPhoto,
): Promise<void> {
  const { files } = dependencies;
  try {
    const uri = await files.getUri(getFileName(original));
    const copies = await createPhotoCopies(dependencies, { uri, width, height });
    await updatePhoto(list, id, { copies });
  } catch (error) {
    throw await toCaptureError(files, error);
  }
}

/** Stores every original before it makes any copy, so that a crash loses as little as possible. */
export async function importPhotos(
  dependencies: PhotoImportDependencies,
  list: PhotoList,
  pickedPhotos: PickedPhoto[],
): Promise<AddedPhotos> {
  const { files } = dependencies;
  const photos: DraftPhoto[] = [];
  const errors: CaptureError[] = [];
  for (const pickedPhoto of pickedPhotos) {
    try {
      photos.push(await addOriginal(dependencies, list, pickedPhoto));
    } catch (error) {
      errors.push(await toCaptureError(files, error));
    }
  }

  if (photos.length > 0) list.onOriginalsStored?.();

  const photoIds: string[] = [];
  for (const photo of photos) {
    try {
      await addCopies(dependencies, list, photo);
      photoIds.push(photo.id);
    } catch (cause) {
      const error = await toCaptureError(files, cause);
      errors.push(error);
      // The library still has an imported photo. A camera photo exists nowhere else, so it stays.
      if (photo.isImported) await removePhoto(list, photo.id);
    }
  }
  return { photoIds, errors };
}

/** Makes the copies that a crash or a failure left unmade. */
export async function finishPhotos(
  dependencies: PhotoImportDependencies,
  list: PhotoList,
): Promise<void> {
  for (const photo of await list.getPhotos()) {
    if (photo.copies === null) await addCopies(dependencies, list, photo);
  }
}
