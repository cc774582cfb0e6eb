import type { FileStore } from '../ports';
import { toFileNamePart } from '../text/toFileNamePart';
import { getToday } from '../time/localTime';
import { listArchiveFiles } from './archiveFiles';
import { collectFiles, type CollectionDependencies } from './collectFiles';
import type { CsvFormat } from './csvFormat';
import { throwIfCancelled, type ExportControls } from './exportControls';
import { ExportError } from './exportError';
import { estimateTextBytes } from './exportSummary';
import { selectProjectSnapshot, type ProjectSnapshot, type SnapshotFile } from './projectSnapshot';
import { ARCHIVE_STORE_NAME, writeArchive, type ArchiveDependencies } from './writeArchive';

/** Stays free, so that the database and a recording still have room. */
const RESERVED_BYTES = 100_000_000;
const MAX_PROJECT_NAME_BYTES = 120;

export interface ExportRequest {
  projectId: string;
  csvFormat: CsvFormat;
  /** Lists unavailable files in `missing-files.csv`, instead of failing. */
  allowsMissingFiles?: boolean;
  /** Also requires the space for a second copy of the archive, which sharing makes on Android. */
  reservesShareCopy?: boolean;
}

export interface ProjectArchive {
  uri: string;
  /** The name that the recipient sees. */
  fileName: string;
  sizeBytes: number;
  missingFileCount: number;
}

/** Call it when the archive is no longer needed, and at start-up for one that a crash has left. */
export function deleteProjectArchive(files: FileStore): Promise<void> {
  return files.deleteFile(ARCHIVE_STORE_NAME);
}

function sumSizeBytes(mediaFiles: SnapshotFile[]): number {
  return mediaFiles.reduce((total, file) => total + file.sizeBytes, 0);
}

async function checkStorage(
  files: FileStore,
  { filesById, entries }: ProjectSnapshot,
  { reservesShareCopy }: ExportRequest,
): Promise<void> {
  const mediaFiles = [...filesById.values()];
  const downloadBytes = sumSizeBytes(mediaFiles.filter((file) => !file.isLocal));
  const archiveBytes = sumSizeBytes(mediaFiles) + estimateTextBytes(entries.length);
  const exportBytes = RESERVED_BYTES + downloadBytes + archiveBytes;
  const requiredBytes = exportBytes + (reservesShareCopy ? archiveBytes : 0);

  const availableBytes = await files.getAvailableBytes();
  if (availableBytes >= requiredBytes) return;
  const kind = availableBytes < exportBytes ? 'storage_full' : 'no_space_to_share';
  throw new ExportError({ kind, requiredBytes });
}

/**
 * Writes the project as a ZIP in the file store, in place of the previous archive. Rejects with
 * `ExportError` for a cause that the user can act on. A failure leaves no archive.
 */
export async function exportProject(
  dependencies: ArchiveDependencies & CollectionDependencies,
  request: ExportRequest,
  controls: ExportControls = {},
): Promise<ProjectArchive> {
  const { store, files, clock } = dependencies;
  const { projectId, csvFormat, allowsMissingFiles } = request;
  await deleteProjectArchive(files);
  const snapshot = await store.read((db) => selectProjectSnapshot(db, projectId));
  await checkStorage(files, snapshot, request);

  const archiveFiles = listArchiveFiles(snapshot);
  const missingReasons = await collectFiles(dependencies, archiveFiles, controls);
  if (missingReasons.size > 0 && !allowsMissingFiles) {
    throw new ExportError({ kind: 'files_missing', fileCount: missingReasons.size });
  }

  try {
    const content = { snapshot, archiveFiles, missingReasons, csvFormat };
    await writeArchive(dependencies, content, controls);
    const projectName = toFileNamePart(snapshot.project.name, MAX_PROJECT_NAME_BYTES);
    const archive = {
      uri: await files.getUri(ARCHIVE_STORE_NAME),
      fileName: `${getToday(clock)} ${projectName} - SiteLog.zip`,
      sizeBytes: (await files.getSizeBytes(ARCHIVE_STORE_NAME)) ?? 0,
      missingFileCount: missingReasons.size,
    };
    throwIfCancelled(controls.signal);
    return archive;
  } catch (error) {
    await deleteProjectArchive(files);
    throw error;
  }
}
