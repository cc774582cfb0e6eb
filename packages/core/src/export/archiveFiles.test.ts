import { randomBytes, randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { exportAndRead, openTestProject } from '../../test/exportFixtures';
import {
  createTestClip,
  createTestEntry,
  createTestFile,
  createTestPhoto,
} from '../../test/factories';
import { registerFile } from '../media/storedFiles';
import { applyChange } from '../sync/applyChange';

const DATE = '2027-01-11';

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
