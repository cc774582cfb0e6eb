import { expect, it } from 'vitest';

import { createTestEntry, createTestPhoto } from '../../test/factories';
import { openTestCapture } from '../../test/testCapture';
import { outbox } from '../database/schema';
import { getEntry, removeEntryPhoto } from '.';
import { appendPhoto } from './entryPhotos';

async function saveEntry(photoCount, values = {}) {
  const phone = await openTestCapture();
  const photos = await Promise.all(
    Array.from({ length: photoCount }, () => createTestPhoto(phone)),
  );
  const entryId = await createTestEntry(phone, phone.projectId, { photos, ...values });
  return {
    ...phone,
    entryId,
    photoIds: photos.map(({ id }) => id),
    getEntry: () => getEntry(phone.store, entryId),
    removePhoto: (index) => removeEntryPhoto(phone.store, entryId, photos[index].id),
  };
}

it('records when a photo was removed', async () => {
  const phone = await saveEntry(1);

  await phone.removePhoto(0);

  const photoRemovedAt = new Date(phone.clock.getTimeMs()).toISOString();
  expect(await phone.getEntry()).toMatchObject({ photos: [], photoRemovedAt });
});

it('deletes every file of a removed photo', async () => {
  const phone = await saveEntry(1);
  await phone.capture.annotatePhoto(phone.photoIds[0], null);

  await phone.removePhoto(0);

  expect(await phone.listFileNames()).toEqual([expect.stringMatching(/m4a$/)]);
});

it('sends nothing of a photo that is removed before it has synced', async () => {
  const phone = await saveEntry(1);

  await phone.removePhoto(0);

  const rows = await phone.store.read((db) => db.select().from(outbox));
  const photoRows = rows.filter((row) => JSON.stringify(row).includes(phone.photoIds[0]));
  expect(photoRows).toMatchObject([{ mutation: { name: 'deletePhoto' } }]);
});

it('refuses to remove the only photo of an entry without clips', async () => {
  const phone = await saveEntry(1, { clips: [] });

  await expect(phone.removePhoto(0)).rejects.toThrow('only clip or photo');
});

it('ignores a second removal of one photo', async () => {
  const phone = await saveEntry(2, { clips: [] });
  await phone.removePhoto(0);

  await phone.removePhoto(0);

  expect((await phone.getEntry()).photos).toHaveLength(1);
});

it('adds a photo last, also after an earlier one was removed', async () => {
  const phone = await saveEntry(20);
  await phone.removePhoto(0);
  const [entry, photo] = [await phone.getEntry(), await createTestPhoto(phone)];

  await phone.store.write((transaction) => appendPhoto(transaction, entry, photo));

  expect((await phone.getEntry()).photos.at(-1).id).toBe(photo.id);
});
