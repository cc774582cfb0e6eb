// Photos and annotations, with random bytes in place of images.

import { randomUUID } from 'node:crypto';

import { ApiError, getEntry, removeEntryPhoto, updatePhotoCaption } from '../../../src';
import { entries, photos } from '../../../src/database/schema';
import { appendPhoto } from '../../../src/entries/entryPhotos';
import { registerFile } from '../../../src/media/storedFiles';
import { applyChange } from '../../../src/sync/applyChange';
import { defineRowAction } from './action';
import { addFile } from './files';

const ANNOTATION = { crop: { x: 0, y: 0, width: 32, height: 24 }, shapes: [] };
const PHOTO_FIELDS = { isImported: false, height: 48, annotation: null, annotated: null };

/** Adds a photo to the model, and returns it as `createEntry` takes it. */
export async function buildPhoto(model, phone, { id: entryId, projectId }) {
  // The width is unique, so it identifies the photo also after a copy under a new id.
  const [id, width] = [randomUUID(), model.createNumber()];
  const row = { id, projectId, entryId, phone, width, caption: null, annotatedFileId: null };
  const photo = { id, width, takenAt: '2027-01-11T10:42:00.000Z', ...PHOTO_FIELDS };
  for (const kind of ['original', 'thumbnail', 'print']) {
    photo[kind] = await addFile(model, phone, row, kind, 'jpg');
  }
  model.photos.set(id, Object.assign(row, { originalFileId: photo.original.id }));
  return photo;
}

async function annotatePhoto(model, phone, photo) {
  try {
    await phone.account.media.ensureLocalFile(photo.originalFileId);
  } catch (error) {
    // Annotate does not open without the original.
    if (error instanceof ApiError) return;
    throw error;
  }
  const files = [];
  for (const kind of ['annotated', 'thumbnail', 'print']) {
    files.push(await addFile(model, phone, photo, kind, 'jpg'));
  }
  const [annotatedFileId, thumbnailFileId, printFileId] = files.map(({ id }) => id);
  model.recordValue(phone, photo, 'annotatedFileId', annotatedFileId);

  await phone.store.write(async (transaction) => {
    const { id: photoId, projectId, entryId } = photo;
    const owner = { projectId, entryId, reportId: null, photoId };
    for (const file of files) await registerFile(transaction, file, owner);
    const values = { annotation: ANNOTATION, annotatedFileId, thumbnailFileId, printFileId };
    await applyChange(transaction, { name: 'updatePhotoAnnotation', rowId: photoId, values });
  });
}

export const photoActions = [
  defineRowAction('addPhoto', 3, entries, 'entries', async (model, phone, entry) => {
    const photo = await buildPhoto(model, phone, entry);
    await phone.store.write((transaction) => appendPhoto(transaction, entry, photo));
  }),

  defineRowAction('removePhoto', 3, photos, 'photos', async (model, phone, { id, entryId }) => {
    // A pull can deliver a photo before its entry or the entry's clip.
    if (!(await getEntry(phone.store, entryId))?.clips.length) return;
    model.recordDeletion(phone, id);
    await removeEntryPhoto(phone.store, entryId, id);
  }),

  defineRowAction('editCaption', 2, photos, 'photos', (model, phone, photo) =>
    updatePhotoCaption(phone.store, photo.id, model.recordEdit(phone, photo, 'caption')),
  ),

  defineRowAction('annotatePhoto', 2, photos, 'photos', annotatePhoto),
];
