import { expect } from 'vitest';

import { readMediaFile } from '../syncFixtures';
import { listOfferedIds } from './fileInvariants';
import { readServerRows } from './snapshots';

/** A deleted photo whose caption or annotation never reached the server is offered to its user. */
export async function checkUnsyncedPhotoEditsAreKept({ model }, phone) {
  const offeredIds = await listOfferedIds(phone);
  for (const photo of model.photos.values()) {
    if (!model.isDeleted(photo) || model.listDeleters(photo).includes(phone)) continue;
    if (model.listUnsentEdits(phone, photo).length === 0) continue;
    expect(offeredIds, 'photos with unsynced edits').toContain(photo.id);
  }
}

/** Notes the offered photos that the remedies must save again: those whose files the phone made. */
export async function recordPhotosToCopy({ model }, phone) {
  const files = [...model.addedFiles.values()];
  for (const id of await listOfferedIds(phone)) {
    const photo = model.photos.get(id);
    if (!photo || !model.isDeleted(photo)) continue;
    const isAuthor = files.every((file) => file.owner !== photo || file.phone === phone);
    if (isAuthor) model.copiedPhotos.push(photo);
  }
}

/** The photos are those that no one deleted, and no caption or annotation is lost. */
export async function checkPhotos(world) {
  const { model } = world;
  const { photos } = await readServerRows(world, ['photos']);
  const rows = photos.filter(({ id }) => model.photos.has(id));
  const livePhotos = [...model.photos.values()].filter((photo) => !model.isDeleted(photo));
  const listIds = (list) => list.map(({ id }) => id).sort();

  expect(listIds(rows), 'photos').toEqual(listIds(livePhotos));
  for (const row of rows) {
    for (const field of ['caption', 'annotatedFileId']) {
      expect(model.listFinalValues(model.photos.get(row.id), field), field).toContain(row[field]);
    }
  }
}

export async function checkCopiedPhotos(world) {
  const { model, phones } = world;
  const { photos } = await readServerRows(world, ['photos']);
  for (const { width, phone, originalFileId } of model.copiedPhotos) {
    const copy = photos.find((photo) => photo.width === width);
    expect(copy, 'copy of a photo').toBeDefined();
    const otherPhone = phones.find((candidate) => candidate !== phone);
    expect(await readMediaFile(otherPhone, copy.originalFileId), 'original of a copy').toEqual(
      model.addedFiles.get(originalFileId).bytes,
    );
  }
}
