import { expect, it } from 'vitest';

import {
  createTestCrew,
  createTestEquipment,
  signTestDay,
  TEST_SIGNATURE,
} from '../../test/dayFactories';
import { exportAndRead, openTestProject } from '../../test/exportFixtures';
import { createTestEntry, createTestPhoto, createTestProject } from '../../test/factories';
import { photos, transcripts } from '../database/schema';
import { updateCrew, updateDaySheet } from '../daySheet';
import { updateEntryDetails } from '../entries/entryDetails';
import { editTranscript } from '../transcription';

const DATE = '2027-01-11';

it('gives an entry its site time, position and details', async () => {
  const { account, projectId } = await openTestProject();
  const entryId = await createTestEntry(account, projectId, {
    title: 'Wylewka',
    tzOffsetMin: 60,
  });
  await updateEntryDetails(account.store, entryId, { category: 'delay', delayMin: 90 });

  const archive = await exportAndRead(account, projectId);

  expect(archive.getRows('entries.csv')).toMatchObject([
    {
      Title: 'Wylewka',
      'Recorded (site time)': '2027-01-11 11:42:00',
      'Recorded (UTC)': '2027-01-11 10:42:00',
      Longitude: '-1.53874',
      'Delay (min)': '90',
      'Entry ID': entryId,
    },
  ]);
});

it('starts every table with a byte order mark', async () => {
  const { account, projectId } = await openTestProject();

  const archive = await exportAndRead(account, projectId);

  const tablePaths = archive.paths.filter((path) => path.endsWith('.csv'));
  expect(new Set(tablePaths.map((path) => archive.getText(path)[0]))).toEqual(new Set('\ufeff'));
});

it('keeps the machine text and every correction', async () => {
  const { account, projectId } = await openTestProject();
  const entryId = await createTestEntry(account, projectId);
  await account.store.write(({ db }) =>
    db
      .update(transcripts)
      .set({ text: 'Crack in wool', originalText: 'Pęknięcie', status: 'done' }),
  );
  await editTranscript(account.store, entryId, 'Crack in well');
  await editTranscript(account.store, entryId, 'Crack in wall');

  const archive = await exportAndRead(account, projectId);

  expect(archive.getRows('entries.csv')).toMatchObject([
    {
      Transcript: 'Crack in wall',
      Edited: 'yes',
      'Machine text': 'Crack in wool',
      'As spoken': 'Pęknięcie',
    },
  ]);
  expect(archive.getRows('transcript-edits.csv')).toMatchObject([
    { Text: 'Crack in well', Current: 'no' },
    { Text: 'Crack in wall', Current: 'yes' },
  ]);
});

it('moves a text that is too long for Excel to a file that its cell names', async () => {
  const { account, projectId } = await openTestProject();
  const text = '墙有裂缝'.repeat(10_000);
  await editTranscript(account.store, await createTestEntry(account, projectId), text);

  const archive = await exportAndRead(account, projectId);

  const [{ Transcript: cell }] = archive.getRows('entries.csv');
  expect(cell.length).toBeLessThanOrEqual(32_767);
  expect(archive.getText(/\[Whole text: (.*)\]$/.exec(cell)[1])).toBe(`\ufeff${text}`);
});

it('lists every entry once and in order, across pages', async () => {
  const { account, projectId } = await openTestProject();
  const entryIds = [];
  for (let index = 0; index < 105; index += 1) {
    const recordedAt = new Date(Date.UTC(2027, 0, 11, 0, index)).toISOString();
    entryIds.push(await createTestEntry(account, projectId, { recordedAt }));
  }

  const archive = await exportAndRead(account, projectId);

  expect(archive.getRows('entries.csv').map((row) => row['Entry ID'])).toEqual(entryIds);
});

it("leaves out another project's rows and files", async () => {
  const { account, projectId } = await openTestProject();
  await createTestEntry(account, await createTestProject(account));

  const archive = await exportAndRead(account, projectId);

  expect(archive.getRows('entries.csv')).toEqual([]);
  expect(archive.paths.filter((path) => path.startsWith('media/'))).toEqual([]);
});

it('lists only defects as defects', async () => {
  const { account, projectId } = await openTestProject();
  await createTestEntry(account, projectId);
  const details = { category: 'defect', defectCompany: 'Harlow', defectDueDate: '2027-01-10' };
  await updateEntryDetails(account.store, await createTestEntry(account, projectId), details);

  const archive = await exportAndRead(account, projectId);

  expect(archive.getRows('defects.csv')).toMatchObject([
    { Status: 'overdue', 'Responsible company': 'Harlow', Due: '2027-01-10' },
  ]);
});

it('names the defect whose repair an entry shows', async () => {
  const { account, projectId } = await openTestProject();
  const defectClosedAt = '2027-01-11T15:00:00.000Z';
  const repairId = await createTestEntry(account, projectId, { recordedAt: defectClosedAt });
  const defect = { category: 'defect', title: 'Toe board', defectClosedAt };
  const defectId = await createTestEntry(account, projectId, {
    ...defect,
    defectClosingEntryId: repairId,
  });

  const { getRows } = await exportAndRead(account, projectId);

  expect(getRows('entries.csv')).toMatchObject([
    { 'Repair of entry ID': '' },
    { 'Repair of defect title': 'Toe board', 'Repair of entry ID': defectId },
  ]);
});

it('says when a photo was added after its entry was saved', async () => {
  const { account, projectId } = await openTestProject();
  await createTestEntry(account, projectId, {
    tzOffsetMin: 60,
    photos: [await createTestPhoto(account)],
  });
  const addedAt = '2027-01-12T08:30:00.000Z';
  await account.store.write(({ db }) => db.update(photos).set({ addedAt }));

  const { getRows } = await exportAndRead(account, projectId);

  expect(getRows('photos.csv')).toMatchObject([
    { 'Added later (site time)': '2027-01-12 09:30:00' },
  ]);
});

it('writes a day sheet with its crews and equipment', async () => {
  const { account, projectId } = await openTestProject();
  const day = { projectId, date: DATE };
  await updateDaySheet(account.store, day, { weather: 'snow', temperatureC: -2.5 });
  await createTestCrew(account, day);
  await updateCrew(account.store, await createTestCrew(account, day), { isRemoved: true });
  await createTestEquipment(account, day);

  const { getRows } = await exportAndRead(account, projectId, { csvFormat: 'decimalComma' });

  expect(getRows('day-sheets.csv', ';')).toMatchObject([
    { 'Temperature (°C)': '-2,5', People: '9' },
  ]);
  expect(getRows('crews.csv', ';')).toMatchObject([{ Date: DATE, 'Labour hours': '72' }]);
  expect(getRows('equipment.csv', ';')).toMatchObject([{ Equipment: 'Tower crane' }]);
});

it('leaves a day’s labour hours empty when no crew has hours', async () => {
  const { account, projectId } = await openTestProject();
  await createTestCrew(account, { projectId, date: DATE }, { hours: null });

  const { getRows } = await exportAndRead(account, projectId);

  expect(getRows('day-sheets.csv')).toMatchObject([{ 'Labour hours': '' }]);
});

it('writes each sign-off with its signature and the changes since', async () => {
  const { account, projectId } = await openTestProject();
  const day = { projectId, date: DATE };
  await createTestEntry(account, projectId);
  await signTestDay(account, day);
  await createTestEquipment(account, day);
  await signTestDay(account, day);
  await createTestCrew(account, day);

  const archive = await exportAndRead(account, projectId);

  const rows = archive.getRows('sign-offs.csv');
  expect(rows).toMatchObject([
    { Revision: '1', Current: 'no', Changes: '' },
    { Revision: '2', Current: 'yes', Changes: 'added crew Harlow Concrete' },
  ]);
  expect(archive.getText(rows[1]['Signature file'])).toContain(TEST_SIGNATURE);
});
