import { expect, it } from 'vitest';

import { createTestCrew, signTestDay } from '../../test/dayFactories';
import { createTestEntry, createTestProject } from '../../test/factories';
import { openTestStore } from '../../test/testStore';
import { updateCompanyName } from '../company';
import { mediaFiles, uploads } from '../database/schema';
import { deleteEntry, updateEntryTitle } from '../entries';
import { updateProject } from '../projects';
import { countWaitingEntries, getWaitingCounts, getWaitingList, getWaitReason } from '.';

async function createUnsyncedEntry() {
  const account = await openTestStore();
  const projectId = await createTestProject(account);
  const entryId = await createTestEntry(account, projectId);
  return { account, store: account.store, projectId, entryId };
}

it('counts an entry once, however many of its changes wait', async () => {
  const { store, entryId } = await createUnsyncedEntry();

  await updateEntryTitle(store, entryId, 'Crack in B2');

  expect(await countWaitingEntries(store)).toBe(1);
});

it('counts a changed project and a deleted entry as two other changes', async () => {
  const { store, projectId, entryId } = await createUnsyncedEntry();

  await updateProject(store, projectId, { name: 'Block C' });
  await deleteEntry(store, entryId);

  expect(await getWaitingList(store)).toMatchObject({ entryCount: 0, otherChangeCount: 2 });
});

it('lists a day once, however many of its rows wait', async () => {
  const { account, store, projectId } = await createUnsyncedEntry();
  const day = { projectId, date: '2027-01-11' };

  await createTestCrew(account, day);
  await signTestDay(account, day);

  expect(await getWaitingList(store)).toMatchObject({
    days: [{ ...day, projectName: 'Dock Street Block B' }],
    otherChangeCount: 1,
  });
});

it('lists a change of the company profile apart from other changes', async () => {
  const { store } = await openTestStore();

  await updateCompanyName(store, 'Apex');

  expect(await getWaitingList(store)).toMatchObject({
    hasCompanyChange: true,
    otherChangeCount: 0,
  });
});

it('counts a day, the company profile and a project as changes, apart from entries', async () => {
  const { account, store, projectId } = await createUnsyncedEntry();

  await signTestDay(account, { projectId, date: '2027-01-11' });
  await updateCompanyName(store, 'Apex');

  expect(await getWaitingCounts(store)).toMatchObject({ entryCount: 1, changeCount: 3 });
});

it('keeps a report waiting while the backup has no room for its PDF', async () => {
  const { store } = await openTestStore();
  const owner = { id: 'file', projectId: 'project', reportId: 'report' };
  const content = { kind: 'report', extension: 'pdf', sizeBytes: 1, sha256: '' };

  await store.write(async ({ db }) => {
    await db.insert(mediaFiles).values({ ...owner, ...content });
    await db
      .insert(uploads)
      .values({ fileId: 'file', kind: 'report', errorCode: 'storage_limit_exceeded' });
  });

  expect(await getWaitingList(store)).toMatchObject({ changeCount: 1, isOverStorageLimit: true });
});

it('lists the newest entries up to the limit, and counts them all', async () => {
  const { account, store, projectId } = await createUnsyncedEntry();
  const id = await createTestEntry(account, projectId, { recordedAt: '2027-02-01T08:00:00.000Z' });

  expect(await getWaitingList(store, 1)).toMatchObject({ entries: [{ id }], entryCount: 2 });
});

it.each([
  ['offline', 'offline'],
  ['failing', 'serverFailing'],
  ['syncing', 'queued'],
])('explains the activity %s as %s', async (activity, type) => {
  const { store } = await createUnsyncedEntry();
  const { entries } = await getWaitingList(store);

  const reason = getWaitReason(entries[0], { activity, isMetered: false, activeUploads: {} });

  expect(reason).toEqual({ type });
});
