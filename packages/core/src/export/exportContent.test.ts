import { randomBytes, randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  createTestCrew,
  createTestEquipment,
  signTestDay,
  TEST_SIGNATURE,
} from '../../test/dayFactories';
import { exportAndRead, openTestProject } from '../../test/exportFixtures';
import {
  createTestClip,
  createTestEntry,
  createTestFile,
  createTestPhoto,
  createTestProject,
} from '../../test/factories';
import { transcripts } from '../database/schema';
import { updateCrew, updateDaySheet } from '../daySheet';
import { updateEntryDetails } from '../entries/entryDetails';
import { registerFile } from '../media/storedFiles';
import { applyChange } from '../sync/applyChange';
import { editTranscript } from '../transcription';
import { getExportSummary } from './exportSummary';

const DATE = '2027-01-11';

describe('tables', () => {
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
});

describe('files', () => {
  it('links each row to the original bytes', async () => {
    const { account, projectId } = await openTestProject();
    const [audio, original, annotated] = [2_500_000, 300, 400].map((size) => randomBytes(size));
    const photo = await createTestPhoto(account, {
      original: await createTestFile(account, 'original', 'jpg', original),
      annotated: await createTestFile(account, 'annotated', 'jpg', annotated),
      annotation: { crop: { x: 0, y: 0, width: 64, height: 48 }, shapes: [] },
    });
    const clips = [await createTestClip(account, { bytes: audio })];
    await createTestEntry(account, projectId, { clips, photos: [photo] });

    const { getRows, getBytes } = await exportAndRead(account, projectId);

    const [photoRow] = getRows('photos.csv');
    expect(getBytes(getRows('recordings.csv')[0].File).equals(audio)).toBe(true);
    expect(getBytes(photoRow.File)).toEqual(original);
    expect(getBytes(photoRow['Marked-up file'])).toEqual(annotated);
  });

  it('includes past reports', async () => {
    const { account, projectId } = await openTestProject();
    const file = await createTestFile(account, 'report', 'pdf', Buffer.from('%PDF'));
    const reportId = randomUUID();
    await account.store.write(async (transaction) => {
      const choices = { includePhotos: true, includeGps: true, includeAudioLinks: false };
      const names = { title: 'Daily', inspectorName: '', audioLinkToken: null };
      const dates = { fromDate: DATE, toDate: DATE, createdAt: transaction.timestamp };
      const values = {
        projectId,
        ...choices,
        ...names,
        ...dates,
        entryIds: [],
        fileIds: [file.id],
      };
      await applyChange(transaction, { name: 'createReport', rowId: reportId, values });
      await registerFile(transaction, file, { projectId, reportId, entryId: null });
    });

    const { getRows, getText } = await exportAndRead(account, projectId);

    expect(getText(getRows('reports.csv')[0].File)).toBe('%PDF');
  });

  it('lists the checksum of every file', async () => {
    const { account, projectId } = await openTestProject();
    const photos = [await createTestPhoto(account)];
    await createTestEntry(account, projectId, { title: 'दीवार में दरार', photos });

    const archive = await exportAndRead(account, projectId);

    expect(archive.getText('SHA256SUMS')).toBe(archive.computeChecksums());
  });

  it.each([
    ['شرخ في الجدار', '00001 شرخ في الجدار'],
    ['../..\\CON: "a"?', '00001 .. .. CON a'],
    ['墙'.repeat(200), `00001 ${'墙'.repeat(26)}`],
    [null, '00001'],
  ])('makes a safe file name of the title %j', async (title, expectedStem) => {
    const { account, projectId } = await openTestProject();
    await createTestEntry(account, projectId, { title });

    const archive = await exportAndRead(account, projectId);

    expect(archive.paths).toContain(`media/${DATE}/${expectedStem} - recording 1.m4a`);
  });

  it('keeps the files of entries with one title and time apart', async () => {
    const { account, projectId } = await openTestProject();
    await createTestEntry(account, projectId, { title: 'Pour' });
    await createTestEntry(account, projectId, { title: 'Pour' });

    const archive = await exportAndRead(account, projectId);

    expect(archive.paths.filter((path) => path.endsWith('.m4a'))).toHaveLength(2);
  });

  it('names the archive after the date and the project', async () => {
    const { account, projectId } = await openTestProject({ name: 'Łódź 3/4' });

    const { fileName } = await exportAndRead(account, projectId);

    expect(fileName).toBe('2027-01-11 Łódź 3 4 - SiteLog.zip');
  });
});

it('summarises what the export will hold', async () => {
  const { account, projectId } = await openTestProject();
  await createTestEntry(account, projectId, { photos: [await createTestPhoto(account)] });
  await createTestCrew(account, { projectId, date: DATE });

  const summary = await getExportSummary(account.store, projectId);

  expect(summary).toMatchObject({
    entryCount: 1,
    photoCount: 1,
    clipCount: 1,
    dayCount: 1,
    remoteFileCount: 0,
  });
});
