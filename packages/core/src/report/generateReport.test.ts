import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { createTestCrew, signTestDay } from '../../test/dayFactories';
import { readPdf } from '../../test/readPdf';
import {
  addEntry,
  createPhotos,
  createRequest,
  createSelection,
  openReportPhone,
  printReport,
  readReport,
} from '../../test/reportFixtures';
import { ApiError } from '../api/apiError';
import { localFiles, mediaFiles, outbox } from '../database/schema';
import { deleteEntry } from '../entries';
import { deleteQueuedFiles } from '../media/fileDeletions';
import { generateReport } from './generateReport';
import { getReportDefaults } from './reportChoices';
import { estimateReportSize } from './reportPlan';
import { deleteReport, getReport, getReportPage, revokeAudioLinks } from './reports';
import { getReportSummary } from './reportSummary';
import { queueUnfinishedReportFiles } from './unfinishedFiles';

const UNREACHABLE = new ApiError({ kind: 'unreachable' }, 'the network is off');

function listFileNames(phone) {
  return readdir(path.join(phone.directory, phone.userId, 'media'));
}

/** Adds three entries of 20 photos on one day, which take two chunks. */
async function addLargeDay(phone) {
  const entryIds = [];
  for (const hour of [10, 11, 12]) {
    const recordedAt = `2027-01-11T${hour}:00:00.000Z`;
    entryIds.push(await addEntry(phone, { recordedAt, photos: await createPhotos(phone, 20) }));
  }
  return entryIds;
}

/** Makes each print copy count as 400 kB, so that the large day takes two volumes. */
function enlargePrintCopies({ store }) {
  return store.write(({ db }) =>
    db.update(mediaFiles).set({ sizeBytes: 400_000 }).where(eq(mediaFiles.kind, 'print')),
  );
}

async function cleanUpAsAtStart({ store, files }) {
  await store.write(({ db }) => queueUnfinishedReportFiles(db));
  await deleteQueuedFiles(store, files);
}

async function openPhoneWithRemotePhotos(photoCount, ensureLocalFile) {
  const phone = { ...(await openReportPhone()), media: { ensureLocalFile } };
  await addEntry(phone, { photos: await createPhotos(phone, photoCount) });
  await phone.store.write(({ db }) => db.delete(localFiles));
  return phone;
}

describe('a large report', () => {
  it('continues a day across chunks, with one run of page numbers', async () => {
    const phone = await openReportPhone();
    await addLargeDay(phone);

    const { pages, text } = await readReport(phone);

    expect(text.match(/Photo \d+\.\d+/g)).toHaveLength(60);
    expect(text).toMatch(/11 January 2027 continued · times in UTC 12:00 No. 3/);
    expect(pages.at(-1).text).toContain(`${pages.length} / ${pages.length}`);
  });

  it('prints the sheet and the sign-off of a day that spans chunks once each', async () => {
    const phone = await openReportPhone();
    const day = { projectId: phone.projectId, date: '2027-01-11' };
    await addLargeDay(phone);
    await createTestCrew(phone, day);
    await signTestDay(phone, day);

    const { text } = await readReport(phone);

    expect(text.match(/Harlow|continued|Signed off/g)).toEqual([
      'Harlow',
      'continued',
      'Signed off',
    ]);
  });

  it('has its files deleted at the next start when the process is killed', async () => {
    const phone = await openReportPhone();
    await addLargeDay(phone);
    await enlargePrintCopies(phone);
    const fileNames = await listFileNames(phone);
    // The second volume's chunk is never read, as if the process had ended there.
    await new Promise((onStall) => {
      const readBytes = vi
        .fn(() => new Promise(() => onStall()))
        .mockImplementationOnce(phone.files.readBytes);
      void generateReport({ ...phone, files: { ...phone.files, readBytes } }, createRequest(phone));
    });
    expect(await listFileNames(phone)).toHaveLength(fileNames.length + 2);

    await cleanUpAsAtStart(phone);

    expect(await listFileNames(phone)).toEqual(fileNames);
  });

  it('splits into volumes that each have a cover', async () => {
    const phone = await openReportPhone();
    await addLargeDay(phone);
    await enlargePrintCopies(phone);

    const { volumes } = await printReport(phone);

    expect(volumes).toHaveLength(2);
    expect((await readPdf(volumes[1])).pages[0].text).toMatch(/Volume 2 of 2.*No. 3 to 3/);
  });

  it('leaves no row or file when it is cancelled after the first volume', async () => {
    const phone = await openReportPhone();
    await addLargeDay(phone);
    await enlargePrintCopies(phone);
    const fileNames = await listFileNames(phone);
    const controller = new AbortController();
    const controls = { signal: controller.signal, onProgress: () => controller.abort() };

    const generation = generateReport(phone, createRequest(phone), controls);

    await expect(generation).rejects.toMatchObject({ failure: { kind: 'cancelled' } });
    expect(await listFileNames(phone)).toEqual(fileNames);
    expect((await getReportPage(phone.store, phone.clock, phone.projectId, null)).reports).toEqual(
      [],
    );
  });

  it('stops when a selected entry is deleted before it is printed', async () => {
    const phone = await openReportPhone();
    const entryIds = await addLargeDay(phone);
    const onProgress = vi.fn().mockImplementationOnce(() => deleteEntry(phone.store, entryIds[2]));

    const generation = generateReport(phone, createRequest(phone), { onProgress });

    await expect(generation).rejects.toMatchObject({ failure: { kind: 'entries_changed' } });
  });
});

describe('photos that are not on this phone', () => {
  it('are downloaded and printed', async () => {
    const ensureLocalFile = vi.fn(async (fileId) => `${fileId}.jpg`);
    const phone = await openPhoneWithRemotePhotos(2, ensureLocalFile);

    const { pages } = await readReport(phone, { readsImages: true });

    expect(ensureLocalFile).toHaveBeenCalledTimes(2);
    expect(pages[1].images).toHaveLength(2);
  });

  it('stop the report when the server is unreachable, without a request for each', async () => {
    const ensureLocalFile = vi.fn().mockRejectedValue(UNREACHABLE);
    const phone = await openPhoneWithRemotePhotos(20, ensureLocalFile);

    const generation = generateReport(phone, createRequest(phone));

    await expect(generation).rejects.toMatchObject({
      failure: { kind: 'photos_missing', photoCount: 20 },
    });
    expect(ensureLocalFile.mock.calls.length).toBeLessThan(20);
  });

  it('are printed as notices once the user agrees', async () => {
    const phone = await openPhoneWithRemotePhotos(2, vi.fn().mockRejectedValue(UNREACHABLE));

    const { text } = await readReport(phone, { allowsMissingPhotos: true });

    expect(text.match(/This photo was not available/g)).toHaveLength(2);
  });
});

describe('a refused request', () => {
  it('names an empty selection', async () => {
    const phone = await openReportPhone();

    const generation = generateReport(phone, createRequest(phone));

    await expect(generation).rejects.toMatchObject({ failure: { kind: 'no_entries' } });
  });

  it('names a lack of storage', async () => {
    const phone = await openReportPhone();
    await addEntry(phone);
    const files = { ...phone.files, getAvailableBytes: async () => 1000 };

    const generation = generateReport({ ...phone, files }, createRequest(phone));

    await expect(generation).rejects.toMatchObject({ failure: { kind: 'storage_full' } });
  });
});

describe('a generated report', () => {
  async function openPhoneWithReport(options = {}) {
    const phone = await openReportPhone();
    await addEntry(phone);
    return { ...phone, ...(await printReport(phone, options)) };
  }

  it('queues its row and then its file for syncing', async () => {
    const { store, report } = await openPhoneWithReport();

    const rows = await store.read((db) => db.select().from(outbox));

    expect(rows.slice(-2).map((row) => row.mutation)).toMatchObject([
      { name: 'createReport', rowId: report.id },
      { name: 'createMediaFile', rowId: report.fileIds[0], values: { reportId: report.id } },
    ]);
  });

  it('keeps its file at the next start', async () => {
    const phone = await openPhoneWithReport();

    await cleanUpAsAtStart(phone);

    expect(await listFileNames(phone)).toContain(`${phone.report.fileIds[0]}.pdf`);
  });

  it('passes its categories on to the next report', async () => {
    const { store, projectId } = await openPhoneWithReport({
      selection: { excludedCategories: ['safety'] },
    });

    const defaults = await getReportDefaults(store, projectId, '2027-01-11');

    expect(defaults.excludedCategories).toEqual(['safety']);
  });

  it('is within a factor of two of its estimated size', async () => {
    const phone = await openPhoneWithReport();

    const { sizeBytes } = estimateReportSize(
      await getReportSummary(phone.store, createSelection(phone)),
      true,
    );

    expect(Math.abs(Math.log2(sizeBytes / phone.report.sizeBytes))).toBeLessThan(1);
  });

  it('passes its choices on to the next report, except audio links', async () => {
    const choices = { title: 'Snag list', includeGps: false, language: 'es' };
    const { store, projectId } = await openPhoneWithReport({ ...choices, includeAudioLinks: true });

    const defaults = await getReportDefaults(store, projectId, '2027-01-11');

    expect(defaults.choices).toMatchObject({
      ...choices,
      inspectorName: 'A. Inspector',
      includeAudioLinks: false,
    });
  });

  it('shows its audio links as off only once the server has the change', async () => {
    const { store, clock, report } = await openPhoneWithReport({ includeAudioLinks: true });

    await revokeAudioLinks(store, report.id);
    const queued = await getReport(store, clock, report.id);
    await store.write(({ db }) => db.delete(outbox));
    const pushed = await getReport(store, clock, report.id);

    expect([report, queued, pushed].map((view) => view.audioLinkState)).toEqual([
      'active',
      'revoking',
      'revoked',
    ]);
  });

  it('shows its audio links as expired after 90 days', async () => {
    const { store, clock, report } = await openPhoneWithReport({ includeAudioLinks: true });

    clock.setTime('2027-04-11T10:42:00.000Z');

    expect(await getReport(store, clock, report.id)).toMatchObject({ audioLinkState: 'expired' });
  });

  it('leaves the list when it is deleted', async () => {
    const { store, clock, projectId, report } = await openPhoneWithReport();

    await deleteReport(store, report.id);

    expect((await getReportPage(store, clock, projectId, null)).reports).toEqual([]);
  });
});
