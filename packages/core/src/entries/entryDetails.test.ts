import { describe, expect, it } from 'vitest';

import { createTestEntry, createTestPhoto, createTestProject } from '../../test/factories';
import { openTestStore } from '../../test/testStore';
import { outbox } from '../database/schema';
import { getEntry } from './entries';
import { updateEntryDetails, updatePhotoCaption } from './entryDetails';

async function setUpEntry(values = {}) {
  const account = await openTestStore();
  const { store } = account;
  const photo = await createTestPhoto(account, { caption: 'East bay' });
  const projectId = await createTestProject(account);
  const entryId = await createTestEntry(account, projectId, { photos: [photo], ...values });
  await store.write(({ db }) => db.delete(outbox));
  const listQueuedValues = async () =>
    (await store.read((db) => db.select().from(outbox))).map((row) => row.mutation.values);
  return { store, entryId, photoId: photo.id, listQueuedValues };
}

describe('updateEntryDetails', () => {
  it('queues only the fields that changed', async () => {
    const { store, entryId, listQueuedValues } = await setUpEntry({ delayCause: 'Late pump' });

    await updateEntryDetails(store, entryId, { delayMin: 120, delayCause: 'Late pump' });

    expect(await listQueuedValues()).toEqual([{ delayMin: 120, updatedAt: expect.any(String) }]);
  });

  it('queues nothing when only the spaces differ', async () => {
    const { store, entryId, listQueuedValues } = await setUpEntry({ siteLocation: 'Level 2' });

    await updateEntryDetails(store, entryId, { siteLocation: ' Level  2 ' });

    expect(await listQueuedValues()).toEqual([]);
  });

  it('keeps the fields of a delay when the category changes', async () => {
    const { store, entryId } = await setUpEntry({ category: 'delay', delayMin: 90 });

    await updateEntryDetails(store, entryId, { category: 'safety' });

    expect(await getEntry(store, entryId)).toMatchObject({ category: 'safety', delayMin: 90 });
  });
});

describe('updatePhotoCaption', () => {
  it('removes the caption when the text is blank', async () => {
    const { store, entryId, photoId } = await setUpEntry();

    await updatePhotoCaption(store, photoId, '  ');

    expect((await getEntry(store, entryId)).photos[0].caption).toBeNull();
  });
});
