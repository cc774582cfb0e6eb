import { readFile } from 'node:fs/promises';

import { eq } from 'drizzle-orm';

import { createChromiumPrinter } from '../dev/chromiumPrinter';
import { writeTemporaryFile } from '../dev/temporaryFiles';
import { generateReport, getReport } from '../src';
import { transcriptionJobs, transcripts } from '../src/database/schema';
import { createPhotoCopies } from '../src/media/photoCopies';
import { createTestEntry, createTestPhoto, createTestProject } from './factories';
import { readPdf } from './readPdf';
import { openTestStore } from './testStore';

const DEFAULT_CHOICES = {
  title: 'Weekly site inspection',
  inspectorName: 'A. Inspector',
  includeDaySheets: true,
  includeEarlierDefects: false,
  includePhotos: true,
  includeGps: true,
  includeAudioLinks: false,
  language: null,
};

/** Opens an offline phone with one project, which prints through Chromium. */
export async function openReportPhone(projectDetails = {}) {
  const account = await openTestStore();
  return {
    ...account,
    projectId: await createTestProject(account, projectDetails),
    printer: createChromiumPrinter(account.directory),
    media: {
      ensureLocalFile: (fileId) => Promise.reject(new Error(`unexpected download of ${fileId}`)),
    },
    apiUrl: 'https://api.example.com',
    deviceLocales: ['en-GB'],
  };
}

/** Saves an entry whose transcription has ended with `transcript`, and returns its id. */
export async function addEntry(phone, { text = 'Slab poured.', transcript = {}, ...values } = {}) {
  const entryId = await createTestEntry(phone, phone.projectId, values);
  await phone.store.write(async ({ db }) => {
    await db.delete(transcriptionJobs).where(eq(transcriptionJobs.entryId, entryId));
    await db
      .update(transcripts)
      .set({ text, status: 'done', ...transcript })
      .where(eq(transcripts.entryId, entryId));
  });
  return entryId;
}

export function createPhotos(phone, photoCount, values = {}) {
  return Promise.all(Array.from({ length: photoCount }, () => createTestPhoto(phone, values)));
}

/** Returns a photo whose copies are made from `jpeg` in the way that Capture makes them. */
export async function importPhoto(phone, jpeg, values = {}) {
  const uri = await writeTemporaryFile(phone.directory, 'jpg', jpeg);
  const size = await phone.imageProcessor.getSize(uri);
  const copies = await createPhotoCopies(phone, { uri, ...size });
  return { ...(await createTestPhoto(phone)), ...size, ...copies, ...values };
}

export function createSelection({ projectId }, values = {}) {
  return { projectId, fromDate: '2027-01-05', toDate: '2027-01-11', exclusions: {}, ...values };
}

export function createRequest(
  phone,
  { selection = {}, allowsMissingPhotos = false, ...choices } = {},
) {
  return {
    selection: createSelection(phone, selection),
    choices: { ...DEFAULT_CHOICES, ...choices },
    allowsMissingPhotos,
  };
}

/** Generates a report, and returns its row and the bytes of each volume. */
export async function printReport(phone, options = {}) {
  const reportId = await generateReport(phone, createRequest(phone, options));
  const report = await getReport(phone.store, phone.clock, reportId);
  const volumes = await Promise.all(
    report.fileIds.map(async (fileId) =>
      readFile(new URL(await phone.files.getUri(`${fileId}.pdf`))),
    ),
  );
  return { report, volumes };
}

/** Generates a report, and returns the contents of its first volume. */
export async function readReport(phone, { readsImages = false, ...options } = {}) {
  const { volumes } = await printReport(phone, options);
  return readPdf(volumes[0], { readsImages });
}
