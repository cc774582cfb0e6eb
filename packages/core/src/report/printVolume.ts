import type { Store } from '../database/store';
import { getPartialFileName } from '../media/fileDeletions';
import type { FileStore, Printer } from '../ports';
import { readPhotoSource, selectDayContents, selectNumberedEntries } from './loadChunk';
import { isOpenDefect, listOutlineEntries, listOutlinePhotos } from './reportOutline';
import type { Chunk, Volume } from './reportPlan';
import { renderCover } from './template/cover';
import { renderDays } from './template/day';
import { renderDefectTable } from './template/defectTable';
import { renderDocument, renderFooterPage } from './template/document';
import type { Html } from './template/html';
import type { PhotoSources, ReportContent, VolumeContent } from './template/reportContent';
import { createVolumePdf } from './volumePdf';

export interface PrintDependencies {
  store: Store;
  files: FileStore;
  printer: Printer;
}

export interface VolumeJob extends Omit<VolumeContent, 'outline'> {
  chunks: Volume;
  /** The volume's file. Each printed chunk is held under its partial name. */
  fileName: string;
  /** The print copies that could not be downloaded. Each is printed as a notice. */
  missingFileIds: Set<string>;
  /** Called before each chunk is printed. It can throw to stop the job. */
  onChunkStart(chunk: Chunk): void;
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

async function renderDayPages(
  { store, files }: PrintDependencies,
  content: ReportContent,
  chunk: Chunk,
  missingFileIds: Set<string>,
): Promise<Html[]> {
  const days = await store.read((db) => selectDayContents(db, content, chunk));
  const sources: PhotoSources = new Map();
  for (const { fileId } of listOutlinePhotos(chunk)) {
    if (!missingFileIds.has(fileId)) sources.set(fileId, await readPhotoSource(files, fileId));
  }
  return renderDays(content, days, sources);
}

async function renderBackPages(
  store: Store,
  content: ReportContent,
  job: VolumeJob,
): Promise<Html[]> {
  const outline = listOutlineEntries(job.chunks.flat()).filter(isOpenDefect);
  const labels = content.locale.labels.defectTable;
  const pages: Html[] = [];
  if (outline.length > 0) {
    const defects = await store.read((db) => selectNumberedEntries(db, outline));
    const scope = job.volumeCount > 1 ? labels.volumeScope : labels.reportScope;
    pages.push(renderDefectTable(content, defects, { title: labels.title, scope }));
  }
  if (content.earlierDefects.length > 0 && job.volumeNumber === job.volumeCount) {
    const heading = { title: labels.earlierTitle, scope: labels.earlierScope };
    pages.push(renderDefectTable(content, content.earlierDefects, heading));
  }
  return pages;
}

async function printPages(
  { files, printer }: PrintDependencies,
  content: ReportContent,
  pages: Html[],
  fileName: string,
): Promise<Uint8Array> {
  const uri = await printer.printToFile(renderDocument(content, pages), content.locale.layout);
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
    direction: locale.labels.direction,
    createdAt: report.createdAt,
  });
  for (const [chunkIndex, chunk] of job.chunks.entries()) {
    job.onChunkStart(chunk);
    const isLast = chunkIndex === job.chunks.length - 1;
    const pages = [
      ...(chunkIndex === 0 ? await renderFrontPages(dependencies.files, content, job) : []),
      ...(await renderDayPages(dependencies, content, chunk, job.missingFileIds)),
      ...(isLast ? await renderBackPages(dependencies.store, content, job) : []),
    ];
    await pdf.appendChunk(
      await printPages(dependencies, content, pages, getPartialFileName(job.fileName)),
    );
  }
  return pdf.finish();
}
