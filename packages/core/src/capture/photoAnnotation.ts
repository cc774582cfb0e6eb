import { annotationSchema, getFileName, type Annotation, type Photo } from '@sitelog/protocol';
import { eq } from 'drizzle-orm';

import { photos } from '../database/schema';
import type { Store, Transaction } from '../database/store';
import { queueFileDeletions } from '../media/fileDeletions';
import { createPhotoCopies, type PhotoCopyDependencies } from '../media/photoCopies';
import { registerFile, storeFile, type StoredFile } from '../media/storedFiles';
import type { TemporaryImage } from '../ports';
import { applyChange } from '../sync/applyChange';
import { getDrafts } from './draft';
import { createDraftPhotoList } from './draftPhotoList';
import type { DraftWriter } from './draftWriter';
import { updatePhoto } from './photoImport';

/** A photo of a saved entry or, when `entryId` is null, of a draft. */
export interface AnnotatablePhoto extends Pick<
  Photo,
  'id' | 'projectId' | 'width' | 'height' | 'originalFileId' | 'annotation'
> {
  entryId: string | null;
}

export interface RenderedAnnotation {
  annotation: Annotation;
  image: TemporaryImage;
}

interface PhotoVersion {
  annotation: Annotation | null;
  annotated: StoredFile | null;
  copies: { thumbnail: StoredFile; print: StoredFile };
}

export async function getAnnotatablePhoto(
  store: Store,
  photoId: string,
): Promise<AnnotatablePhoto | null> {
  for (const { projectId, content } of await getDrafts(store)) {
    const photo = content.photos.find(({ id }) => id === photoId);
    if (photo) return { ...photo, projectId, entryId: null, originalFileId: photo.original.id };
  }
  const photo = await store.read((db) =>
    db.select().from(photos).where(eq(photos.id, photoId)).get(),
  );
  return photo ?? null;
}

async function createPhotoVersion(
  dependencies: PhotoCopyDependencies,
  { originalFileId, width, height }: AnnotatablePhoto,
  rendered: RenderedAnnotation | null,
): Promise<PhotoVersion> {
  const { files, createId } = dependencies;
  if (!rendered) {
    const uri = await files.getUri(getFileName({ id: originalFileId, extension: 'jpg' }));
    const copies = await createPhotoCopies(dependencies, { uri, width, height });
    return { annotation: null, annotated: null, copies };
  }
  const annotation = annotationSchema.parse(rendered.annotation);
  const copies = await createPhotoCopies(dependencies, rendered.image);
  const identity = { id: createId(), kind: 'annotated', extension: 'jpg' } as const;
  return { annotation, annotated: await storeFile(files, rendered.image.uri, identity), copies };
}

function listVersionFiles({ annotated, copies }: PhotoVersion): StoredFile[] {
  return [annotated, copies.thumbnail, copies.print].filter((file) => file !== null);
}

/** The superseded files stay, because another phone's version of the photo may still use them. */
async function updateSavedPhoto(
  transaction: Transaction,
  { id, projectId, entryId }: AnnotatablePhoto,
  version: PhotoVersion,
): Promise<void> {
  const { annotation, annotated, copies } = version;
  const owner = { projectId, entryId, reportId: null, photoId: id };
  for (const file of listVersionFiles(version)) await registerFile(transaction, file, owner);
  await applyChange(transaction, {
    name: 'updatePhotoAnnotation',
    rowId: id,
    values: {
      annotation,
      annotatedFileId: annotated?.id ?? null,
      thumbnailFileId: copies.thumbnail.id,
      printFileId: copies.print.id,
    },
  });
}

export async function storeAnnotation(
  dependencies: PhotoCopyDependencies & { store: Store; writer: DraftWriter },
  photoId: string,
  rendered: RenderedAnnotation | null,
): Promise<void> {
  const { store, writer } = dependencies;
  const photo = await getAnnotatablePhoto(store, photoId);
  if (!photo) throw new Error(`photo ${photoId} does not exist`);
  const version = await createPhotoVersion(dependencies, photo, rendered);
  if (photo.entryId === null) {
    return updatePhoto(createDraftPhotoList(store, writer, photo.projectId), photoId, version);
  }
  try {
    await store.write((transaction) => updateSavedPhoto(transaction, photo, version));
  } catch (error) {
    // A pull may have deleted the photo while its files were being made.
    const fileNames = listVersionFiles(version).map(getFileName);
    await store.write(({ db }) => queueFileDeletions(db, fileNames));
    throw error;
  }
}
