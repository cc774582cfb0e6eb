import { getFileName } from '@sitelog/protocol';
import { eq } from 'drizzle-orm';

import { projects } from '../database/schema';
import type { Transaction } from '../database/store';
import type { MediaDownloader } from '../media';
import {
  describeFile,
  registerFile,
  type FileIdentity,
  type StoredFile,
} from '../media/storedFiles';
import { applyChange } from '../sync/applyChange';
import { prepareReport, type PreparationDependencies, type ReportRequest } from './prepareReport';
import { printVolume, type PrintDependencies } from './printVolume';
import { writeReportChoices } from './reportChoices';
import { ReportGenerationError, throwIfCancelled } from './reportError';
import { listOutlineEntries, listOutlinePhotos } from './reportOutline';
import { downloadPhotos } from './reportPhotos';
import { estimateOutlineSize, planVolumes, type Chunk } from './reportPlan';
import type { GenerationControls } from './reportProgress';
import type { ReportContent } from './template/reportContent';
import { clearUnfinishedFiles, recordUnfinishedFiles } from './unfinishedFiles';

/** Covers the downloaded photos, the volumes and the printer's temporary files. */
const STORAGE_FACTOR = 3;

export interface ReportDependencies extends PreparationDependencies, PrintDependencies {
  media: Pick<MediaDownloader, 'ensureLocalFile'>;
}

async function insertReport(
  transaction: Transaction,
  { id: reportId, ...details }: ReportContent['report'],
  entryIds: string[],
  volumeFiles: StoredFile[],
): Promise<void> {
  const { projectId } = details;
  if ((await transaction.db.$count(projects, eq(projects.id, projectId))) === 0) {
    throw new ReportGenerationError({ kind: 'entries_changed' });
  }
  const fileIds = volumeFiles.map((file) => file.id);
  await applyChange(transaction, {
    name: 'createReport',
    rowId: reportId,
    values: { ...details, entryIds, fileIds },
  });
  for (const file of volumeFiles) {
    await registerFile(transaction, file, { projectId, reportId, entryId: null });
  }
}

/**
 * Prints the report, stores it for syncing and returns its id. Rejects with
 * `ReportGenerationError` for a cause that the user can act on. A failure leaves no report or file.
 */
export async function generateReport(
  dependencies: ReportDependencies,
  request: ReportRequest,
  controls: GenerationControls = {},
): Promise<string> {
  const { store, files, media, createId } = dependencies;
  const content = await prepareReport(dependencies, request);
  const outline = [...content.days.values()];
  const entryIds = [...content.entryNumbers.keys()];

  const requiredBytes = STORAGE_FACTOR * estimateOutlineSize(outline).sizeBytes;
  if ((await files.getAvailableBytes()) < requiredBytes) {
    throw new ReportGenerationError({ kind: 'storage_full', requiredBytes });
  }
  const missingFileIds = await downloadPhotos(media, listOutlinePhotos(outline), controls);
  if (missingFileIds.size > 0 && !request.allowsMissingPhotos) {
    throw new ReportGenerationError({ kind: 'photos_missing', photoCount: missingFileIds.size });
  }

  let completedCount = 0;
  function onChunkStart(chunk: Chunk): void {
    throwIfCancelled(controls.signal);
    controls.onProgress?.({ stage: 'printing', completedCount, totalCount: entryIds.length });
    completedCount += listOutlineEntries(chunk).length;
  }

  const volumes = planVolumes(outline).map((chunks) => {
    const identity: FileIdentity = { id: createId(), kind: 'report', extension: 'pdf' };
    return { chunks, identity, fileName: getFileName(identity) };
  });
  const fileNames = volumes.map((volume) => volume.fileName);
  await store.write(({ db }) => recordUnfinishedFiles(db, content.report.id, fileNames));
  try {
    const volumeFiles: StoredFile[] = [];
    for (const [volumeIndex, { chunks, identity, fileName }] of volumes.entries()) {
      const position = { volumeNumber: volumeIndex + 1, volumeCount: volumes.length };
      const job = { ...position, chunks, fileName, missingFileIds, onChunkStart };
      await files.appendBytes(fileName, await printVolume(dependencies, content, job));
      volumeFiles.push(await describeFile(files, identity));
    }
    await store.write(async (transaction) => {
      throwIfCancelled(controls.signal);
      await insertReport(transaction, content.report, entryIds, volumeFiles);
      await writeReportChoices(transaction.db, request.selection, request.choices);
      await clearUnfinishedFiles(transaction.db, content.report.id);
    });
    return content.report.id;
  } catch (error) {
    // The record stays until the next start, because a full disk can refuse another write.
    for (const fileName of fileNames) await files.deleteFile(fileName);
    throw error;
  }
}
