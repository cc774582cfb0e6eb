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
import { listOutlinePhotos, type OutlineEntry } from './reportOutline';
import { downloadPhotos } from './reportPhotos';
import { estimateOutlineSize, planVolumes, type Chunk } from './reportPlan';
import type { GenerationControls } from './reportProgress';
import type { ReportContent } from './template/reportContent';

/** Covers the downloaded photos, the volumes and the printer's temporary files. */
const STORAGE_FACTOR = 3;

export interface ReportDependencies extends PreparationDependencies, PrintDependencies {
  media: Pick<MediaDownloader, 'ensureLocalFile'>;
}

async function insertReport(
  transaction: Transaction,
  { id: reportId, ...details }: ReportContent['report'],
  outline: OutlineEntry[],
  volumeFiles: StoredFile[],
): Promise<void> {
  const { projectId } = details;
  if ((await transaction.db.$count(projects, eq(projects.id, projectId))) === 0) {
    throw new ReportGenerationError({ kind: 'entries_changed' });
  }
  const entryIds = outline.map((entry) => entry.id);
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
 * `ReportGenerationError` for a cause that the user can act on. A failure leaves no row or file.
 */
export async function generateReport(
  dependencies: ReportDependencies,
  request: ReportRequest,
  controls: GenerationControls = {},
): Promise<string> {
  const { store, files, media, createId } = dependencies;
  const content = await prepareReport(dependencies, request);
  const outline = [...content.days.values()].flat();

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
    controls.onProgress?.({ stage: 'printing', completedCount, totalCount: outline.length });
    completedCount += chunk.length;
  }

  const volumes = planVolumes(outline).map((chunks) => {
    const identity: FileIdentity = { id: createId(), kind: 'report', extension: 'pdf' };
    return { chunks, identity };
  });
  try {
    const volumeFiles: StoredFile[] = [];
    for (const [volumeIndex, { chunks, identity }] of volumes.entries()) {
      const position = { volumeNumber: volumeIndex + 1, volumeCount: volumes.length };
      const job = { ...position, chunks, missingFileIds, onChunkStart };
      await files.appendBytes(getFileName(identity), await printVolume(dependencies, content, job));
      volumeFiles.push(await describeFile(files, identity));
    }
    await store.write(async (transaction) => {
      throwIfCancelled(controls.signal);
      await insertReport(transaction, content.report, outline, volumeFiles);
      await writeReportChoices(transaction.db, content.project.id, request.choices);
    });
    return content.report.id;
  } catch (error) {
    for (const { identity } of volumes) await files.deleteFile(getFileName(identity));
    throw error;
  }
}
