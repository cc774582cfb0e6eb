import { getFileName } from '@sitelog/protocol';
import { inArray } from 'drizzle-orm';

import { entries } from '../database/schema';
import type { Store } from '../database/store';
import { selectEntryViews } from '../entries/entryViews';
import type { CreateId, FileStore, Printer } from '../ports';
import { ReportGenerationError } from './reportError';
import { groupByDate, listOutlinePhotos } from './reportOutline';
import type { Chunk, Volume } from './reportPlan';
import { renderCover } from './template/cover';
import { renderDay } from './template/day';
import { renderDocument, renderFooterPage } from './template/document';
import type { Html } from './template/html';
import type {
  NumberedEntry,
  PhotoSources,
  ReportContent,
  VolumeContent,
} from './template/reportContent';
import { createVolumePdf } from './volumePdf';

export interface PrintDependencies {
  store: Store;
  files: FileStore;
  printer: Printer;
  createId: CreateId;
}

export interface VolumeJob extends Omit<VolumeContent, 'outline'> {
  chunks: Volume;
  /** The print copies that could not be downloaded. Each is printed as a notice. */
  missingFileIds: Set<string>;
  /** Called before each chunk is printed. It can throw to stop the job. */
  onChunkStart(chunk: Chunk): void;
}

async function readPhotoSource(files: FileStore, fileId: string): Promise<string> {
  const base64 = await files.readBase64(getFileName({ id: fileId, extension: 'jpg' }));
  return `data:image/jpeg;base64,${base64}`;
}

async function loadEntries(store: Store, chunk: Chunk): Promise<NumberedEntry[]> {
  const entryIds = chunk.map((entry) => entry.id);
  const views = await store.read((db) =>
    selectEntryViews(db, {
      where: inArray(entries.id, entryIds),
      orderBy: [],
      limit: chunk.length,
    }),
  );
  const viewsById = new Map(views.map((view) => [view.id, view]));
  return chunk.map(({ id, entryNumber, photos }) => {
    const view = viewsById.get(id);
    const hasNewMarkup = photos.some(
      ({ fileId }, index) => view?.photos[index]?.printFileId !== fileId,
    );
    if (!view || hasNewMarkup) throw new ReportGenerationError({ kind: 'entries_changed' });
    return { ...view, entryNumber };
  });
}

async function renderFrontPages(
  files: FileStore,
  content: ReportContent,
  job: VolumeJob,
): Promise<Html[]> {
  const volume = { ...job, outline: job.chunks.flat() };
  const photos = listOutlinePhotos(volume.outline).filter(
    ({ fileId }) => !job.missingFileIds.has(fileId),
  );
  const coverPhoto = photos.find((photo) => photo.suitsCover) ?? photos[0];
  const photoSource = coverPhoto ? await readPhotoSource(files, coverPhoto.fileId) : null;
  return [renderFooterPage(content, volume), renderCover(content, volume, photoSource)];
}

async function renderDays(
  { store, files }: PrintDependencies,
  content: ReportContent,
  chunk: Chunk,
  missingFileIds: Set<string>,
): Promise<Html[]> {
  const days = groupByDate(await loadEntries(store, chunk));
  const sources: PhotoSources = new Map();
  for (const { fileId } of listOutlinePhotos(chunk)) {
    if (!missingFileIds.has(fileId)) sources.set(fileId, await readPhotoSource(files, fileId));
  }
  return [...days].map(([date, dayEntries]) => renderDay(content, date, dayEntries, sources));
}

async function printPages(
  { files, printer, createId }: PrintDependencies,
  content: ReportContent,
  pages: Html[],
): Promise<Uint8Array> {
  const uri = await printer.printToFile(renderDocument(content, pages), content.locale.layout);
  const fileName = getFileName({ id: createId(), extension: 'pdf' });
  try {
    await files.importFile(uri, fileName);
    return await files.readBytes(fileName, 0, (await files.getSizeBytes(fileName)) ?? 0);
  } finally {
    await files.deleteFile(fileName);
  }
}

/** Prints the volume one chunk at a time, and returns the merged PDF. */
export async function printVolume(
  dependencies: PrintDependencies,
  content: ReportContent,
  job: VolumeJob,
): Promise<Uint8Array> {
  const { report, locale } = content;
  const pdf = await createVolumePdf(locale.layout, {
    title: report.title,
    author: report.inspectorName,
    language: locale.tag,
    createdAt: report.createdAt,
  });
  for (const [chunkIndex, chunk] of job.chunks.entries()) {
    job.onChunkStart(chunk);
    const frontPages =
      chunkIndex === 0 ? await renderFrontPages(dependencies.files, content, job) : [];
    const dayPages = await renderDays(dependencies, content, chunk, job.missingFileIds);
    await pdf.appendChunk(await printPages(dependencies, content, [...frontPages, ...dayPages]));
  }
  return pdf.finish();
}
