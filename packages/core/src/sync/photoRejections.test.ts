import { createBackup, restoreBackup } from '@sitelog/server/test/backup';
import { useTestServer } from '@sitelog/server/test/testServer';
import { describe, expect, it } from 'vitest';

import { discardRejection, keepRejectedPhoto, listRejections, moveRejection } from '.';
import { writeTemporaryFile } from '../../dev/temporaryFiles';
import { createTestEntry, createTestJpeg, createTestPhoto } from '../../test/factories';
import {
  createNetworkError,
  createPhonePair,
  getSyncState,
  listStoredFileNames,
  readMediaFile,
  reconnect,
  syncInTurn,
} from '../../test/syncFixtures';
import { deleteEntry, getEntry, removeEntryPhoto, updatePhotoCaption } from '../entries';
import { appendPhoto } from '../entries/entryPhotos';

const server = useTestServer({ runsWorkers: false });

/** `phone` has saved an entry with a clip and photos, and `otherPhone` has pulled it. */
async function shareEntry(photoCount = 1) {
  const { phone, otherPhone, projectId } = await createPhonePair(server);
  const photos = await Promise.all(
    Array.from({ length: photoCount }, () => createTestPhoto(phone)),
  );
  const entryId = await createTestEntry(phone, projectId, { photos });
  await syncInTurn(phone, otherPhone);
  return {
    ...{ phone, otherPhone, projectId, entryId, photo: photos[0] },
    getPhotos: async ({ store }) => (await getEntry(store, entryId)).photos,
    async removePhoto(remover, photoId = photos[0].id) {
      await removeEntryPhoto(remover.store, entryId, photoId);
      await remover.syncNow();
    },
    async addPhoto(adder) {
      const [photo, entry] = [await createTestPhoto(adder), { id: entryId, projectId }];
      await adder.store.write((transaction) => appendPhoto(transaction, entry, photo));
      return photo;
    },
  };
}

async function listPhotoFileNames(phone) {
  return (await listStoredFileNames(phone)).filter((name) => name.endsWith('.jpg'));
}

it("deletes a removed photo's files on the other phone", async () => {
  const { phone, otherPhone, removePhoto } = await shareEntry();

  await removePhoto(otherPhone);
  await phone.syncNow();

  expect(await listPhotoFileNames(phone)).toEqual([]);
});

it('keeps a removed photo whose original the server never had', async () => {
  const { phone, otherPhone, addPhoto, removePhoto } = await shareEntry(0);
  phone.interceptRequests(({ path }) => {
    if (path.startsWith('/media')) throw createNetworkError();
  });
  const photo = await addPhoto(phone);
  await syncInTurn(phone, otherPhone);

  await removePhoto(otherPhone, photo.id);
  await phone.syncNow();

  expect(await listRejections(phone.store)).toMatchObject([
    { id: photo.id, reason: 'photo_deleted', remedies: ['keep', 'discard'] },
  ]);
});

it('does not bring a removed photo back after a restore from an older backup', async () => {
  const { phone, getPhotos, removePhoto } = await shareEntry();
  const backup = await createBackup(server);
  await removePhoto(phone);

  await restoreBackup(server, backup);
  await phone.syncNow();
  await phone.signIn(phone.email);

  expect(await getPhotos(phone)).toEqual([]);
});

describe('a caption on a photo that another phone removed', () => {
  async function captionRemovedPhoto() {
    const shared = await shareEntry();
    shared.phone.setOffline(true);
    await updatePhotoCaption(shared.phone.store, shared.photo.id, 'Toe board');
    await shared.removePhoto(shared.otherPhone);
    await reconnect(shared.phone);
    return shared;
  }

  it('returns to the entry when the user keeps the photo', async () => {
    const { phone, otherPhone, photo, getPhotos } = await captionRemovedPhoto();

    await keepRejectedPhoto(phone, photo.id);
    await syncInTurn(phone, otherPhone);

    expect(await getPhotos(otherPhone)).toMatchObject([{ caption: 'Toe board' }]);
  });

  it('is discarded without its entry', async () => {
    const { phone, photo, entryId } = await captionRemovedPhoto();

    await discardRejection(phone.store, photo.id);
    await phone.syncNow();

    expect(await getEntry(phone.store, entryId)).toMatchObject({ photos: [], syncState: 'synced' });
  });

  it('can only be discarded on a phone that never downloaded the photo', async () => {
    const { phone, otherPhone, photo, removePhoto } = await shareEntry();
    await removePhoto(phone);
    otherPhone.setOffline(true);
    await updatePhotoCaption(otherPhone.store, photo.id, 'Toe board');

    await reconnect(otherPhone);

    expect(await listRejections(otherPhone.store)).toMatchObject([
      { remedies: ['discard'], hasLostMedia: true },
    ]);
  });

  it("becomes the entry's rejection when the entry is deleted too", async () => {
    const { phone, otherPhone, entryId } = await captionRemovedPhoto();

    await deleteEntry(otherPhone.store, entryId);
    await syncInTurn(otherPhone, phone);

    expect(await listRejections(phone.store)).toMatchObject([
      { id: entryId, reason: 'row_deleted' },
    ]);
  });
});

it('keeps the files of an annotation on a photo that another phone removed', async () => {
  const { phone, otherPhone, photo, getPhotos, removePhoto } = await shareEntry();
  await readMediaFile(otherPhone, photo.original.id);
  otherPhone.setOffline(true);
  const bytes = await createTestJpeg({ color: '#f00' });
  const uri = await writeTemporaryFile(otherPhone.dataDirectory, 'jpg', bytes);
  await otherPhone.account.capture.annotatePhoto(photo.id, {
    annotation: { crop: { x: 0, y: 0, width: 32, height: 24 }, shapes: [] },
    image: { uri, width: 64, height: 48 },
  });
  await removePhoto(phone);
  await reconnect(otherPhone);

  await keepRejectedPhoto(otherPhone, photo.id);
  await syncInTurn(otherPhone, phone);

  const [{ annotatedFileId }] = await getPhotos(phone);
  expect(await readMediaFile(phone, annotatedFileId)).toEqual(bytes);
});

it('offers a photo that was being taken while another phone deleted its entry', async () => {
  const { phone, otherPhone, entryId } = await shareEntry(0);

  await phone.account.capture.entryPhotos.pickPhotos(entryId, async () => {
    await deleteEntry(otherPhone.store, entryId);
    await syncInTurn(otherPhone, phone);
    const uri = await writeTemporaryFile(phone.dataDirectory, 'jpg', await createTestJpeg());
    return [{ uri, isImported: false, takenAt: null }];
  });
  await phone.syncNow();

  expect(await listRejections(phone.store)).toMatchObject([
    { id: entryId, remedies: ['move', 'discard'] },
  ]);
});

it('moves an entry without the photo of which only the thumbnail is here', async () => {
  const { phone, otherPhone, projectId, entryId, photo } = await shareEntry();
  await readMediaFile(otherPhone, photo.thumbnail.id);
  await deleteEntry(phone.store, entryId);
  await phone.syncNow();
  await updatePhotoCaption(otherPhone.store, photo.id, 'Toe board');
  await otherPhone.syncNow();

  await moveRejection(otherPhone, entryId, projectId);
  await otherPhone.syncNow();

  expect(await listRejections(otherPhone.store)).toEqual([]);
});

it('syncs a photo over the limit by itself once another is removed', async () => {
  const { phone, otherPhone, entryId, addPhoto, removePhoto } = await shareEntry(19);
  otherPhone.setOffline(true);
  await addPhoto(otherPhone);
  await addPhoto(phone);
  await phone.syncNow();
  await reconnect(otherPhone);
  expect(await getSyncState(otherPhone, entryId)).toBe('error');

  await removePhoto(phone);
  await otherPhone.syncNow();

  expect(await getSyncState(otherPhone, entryId)).toBe('synced');
});
