import { expect, it } from 'vitest';

import { createTestEntry, createTestPhoto, createTestProject } from '../../test/factories';
import { openTestStore } from '../../test/testStore';
import { updateDaySheet } from '../daySheet';
import { getDiaryPage } from './diary';
import { deleteEntry, getEntry, updateEntryTitle } from './entries';

async function openDiary(recordedTimes = []) {
  const account = await openTestStore();
  const projectId = await createTestProject(account);
  const entryIds = [];
  for (const recordedAt of recordedTimes) {
    entryIds.push(await createTestEntry(account, projectId, { recordedAt }));
  }
  return { ...account, projectId, entryIds };
}

const MONDAY_MORNING = '2027-01-11T08:00:00.000Z';
const MONDAY_EVENING = '2027-01-11T17:00:00.000Z';
const TUESDAY_MORNING = '2027-01-12T08:00:00.000Z';

it('lists entries newest first', async () => {
  const { store, projectId } = await openDiary([MONDAY_EVENING, TUESDAY_MORNING, MONDAY_MORNING]);

  const { entries } = await getDiaryPage(store, projectId, null);

  expect(entries.map((entry) => entry.recordedAt)).toEqual([
    TUESDAY_MORNING,
    MONDAY_EVENING,
    MONDAY_MORNING,
  ]);
});

it('counts the entries of each daily log', async () => {
  const { store, projectId } = await openDiary([MONDAY_EVENING, TUESDAY_MORNING, MONDAY_MORNING]);

  const { dailyLogs } = await getDiaryPage(store, projectId, null);

  expect(dailyLogs).toMatchObject([
    { date: '2027-01-12', entryCount: 1 },
    { date: '2027-01-11', entryCount: 2 },
  ]);
});

it('lists a day that has only a day sheet', async () => {
  const { store, projectId } = await openDiary([MONDAY_MORNING]);
  await updateDaySheet(store, { projectId, date: '2027-01-08' }, { isNoWorkDay: true });

  const { dailyLogs } = await getDiaryPage(store, projectId, null);

  expect(dailyLogs.at(-1)).toMatchObject({ date: '2027-01-08', entryCount: 0 });
});

it('starts at a given date', async () => {
  const { store, projectId } = await openDiary([MONDAY_MORNING, TUESDAY_MORNING]);

  const { entries } = await getDiaryPage(store, projectId, null, { latestDate: '2027-01-11' });

  expect(entries).toMatchObject([{ recordedAt: MONDAY_MORNING }]);
});

it('filters by category', async () => {
  const diary = await openDiary([MONDAY_MORNING]);
  const id = await createTestEntry(diary, diary.projectId, { category: 'delay' });

  const { entries } = await getDiaryPage(diary.store, diary.projectId, null, { category: 'delay' });

  expect(entries).toMatchObject([{ id }]);
});

it('lowers the count when an entry is deleted', async () => {
  const { store, projectId, entryIds } = await openDiary([MONDAY_MORNING, MONDAY_EVENING]);

  await deleteEntry(store, entryIds[0]);

  expect((await getDiaryPage(store, projectId, null)).dailyLogs).toMatchObject([{ entryCount: 1 }]);
});

it('pages through entries that share a timestamp, returning each once', async () => {
  const { store, projectId, entryIds } = await openDiary(Array(45).fill(MONDAY_MORNING));

  const firstPage = await getDiaryPage(store, projectId, null);
  const secondPage = await getDiaryPage(store, projectId, firstPage.nextCursor);

  const listedIds = [...firstPage.entries, ...secondPage.entries].map((entry) => entry.id);
  expect(listedIds.sort()).toEqual(entryIds.sort());
});

it('stores a blank title as no title', async () => {
  const { store, entryIds } = await openDiary([MONDAY_MORNING]);

  await updateEntryTitle(store, entryIds[0], '  ');

  expect(await getEntry(store, entryIds[0])).toMatchObject({ title: null });
});

it('gives an entry without audio no transcript', async () => {
  const diary = await openDiary();
  const photos = [await createTestPhoto(diary)];

  const entryId = await createTestEntry(diary, diary.projectId, { clips: [], photos });

  expect(await getEntry(diary.store, entryId)).toMatchObject({ transcript: null });
});

it('refuses an entry with no clip and no photo', async () => {
  const diary = await openDiary();

  await expect(createTestEntry(diary, diary.projectId, { clips: [] })).rejects.toThrow(
    /no clip and no photo/,
  );
});
