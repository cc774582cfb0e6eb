import { getFileName } from '@sitelog/protocol';
import { eq } from 'drizzle-orm';
import pLimit from 'p-limit';

import { ApiError } from '../api/apiError';
import { localFiles } from '../database/schema';
import type { Store } from '../database/store';
import type { MediaDownloader } from '../media';
import { isFileIntact } from '../media/uploadFile';
import type { FileStore } from '../ports';
import type { ArchiveFile } from './archiveFiles';
import { raceCancellation, throwIfCancelled, type ExportControls } from './exportControls';
import type { SnapshotFile } from './projectSnapshot';

const COLLECTION_CONCURRENCY = 3;

export type MissingReason = 'not_uploaded' | 'not_downloaded' | 'damaged';

export interface CollectionDependencies {
  store: Store;
  files: FileStore;
  media: Pick<MediaDownloader, 'ensureLocalFile'>;
}

/**
 * Verifies the files on this phone, and downloads those that are absent or damaged. Returns, by
 * file id, why each of the others is unavailable.
 */
export async function collectFiles(
  { store, files, media }: CollectionDependencies,
  archiveFiles: ArchiveFile[],
  { signal, onProgress }: ExportControls,
): Promise<Map<string, MissingReason>> {
  let isServerReachable = true;

  async function collectFile(file: SnapshotFile | undefined): Promise<MissingReason | null> {
    if (file?.isLocal) {
      if (await isFileIntact(files, getFileName(file), file)) return null;
      if (!file.uploadedAt) return 'damaged';
      // Without this row, the download below replaces the damaged copy.
      await store.write(({ db }) => db.delete(localFiles).where(eq(localFiles.id, file.id)));
    }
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
