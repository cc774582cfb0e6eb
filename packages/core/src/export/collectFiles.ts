import { getFileName } from '@sitelog/protocol';
import pLimit from 'p-limit';

import { ApiError } from '../api/apiError';
import type { MediaDownloader } from '../media';
import { isFileIntact } from '../media/uploadFile';
import type { FileStore } from '../ports';
import type { ArchiveFile } from './archiveFiles';
import { raceCancellation, throwIfCancelled, type ExportControls } from './exportControls';
import type { SnapshotFile } from './projectSnapshot';

const COLLECTION_CONCURRENCY = 3;

export type MissingReason = 'not_uploaded' | 'not_downloaded' | 'damaged';

export interface CollectionDependencies {
  files: FileStore;
  media: Pick<MediaDownloader, 'ensureLocalFile'>;
}

/**
 * Downloads the files that are not on this phone, and verifies those that are. Returns, by file
 * id, why each of the others is unavailable.
 */
export async function collectFiles(
  { files, media }: CollectionDependencies,
  archiveFiles: ArchiveFile[],
  { signal, onProgress }: ExportControls,
): Promise<Map<string, MissingReason>> {
  let isServerReachable = true;

  async function collectFile(file: SnapshotFile | undefined): Promise<MissingReason | null> {
    if (file?.isLocal)
      return (await isFileIntact(files, getFileName(file), file)) ? null : 'damaged';
    if (!file?.uploadedAt) return 'not_uploaded';
    // Otherwise each remaining file would wait for its own timeout.
    if (!isServerReachable) return 'not_downloaded';
    try {
      await media.ensureLocalFile(file.id);
      return null;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.failure.kind === 'unreachable') isServerReachable = false;
      return 'not_downloaded';
    }
  }

  const missingReasons = new Map<string, MissingReason>();
  const limit = pLimit(COLLECTION_CONCURRENCY);
  let completedCount = 0;
  function reportProgress(): void {
    // A download can outlast a cancelled export.
    if (signal?.aborted || archiveFiles.length === 0) return;
    onProgress?.({ stage: 'collecting', completedCount, totalCount: archiveFiles.length });
  }

  throwIfCancelled(signal);
  reportProgress();
  try {
    const collection = limit.map(archiveFiles, async ({ fileId, file }) => {
      const reason = await collectFile(file);
      if (reason) missingReasons.set(fileId, reason);
      completedCount += 1;
      reportProgress();
    });
    await raceCancellation(collection, signal);
    return missingReasons;
  } finally {
    limit.clearQueue();
  }
}
