import { getFileName, MAX_UPLOAD_CHUNK_BYTES, type MediaFile } from '@sitelog/protocol';
import { eq } from 'drizzle-orm';
import pLimit from 'p-limit';

import { createTransferSizer } from '../api/transferSizer';
import type { Database } from '../database/database';
import { downloads, localFiles, mediaFiles } from '../database/schema';
import type { Store } from '../database/store';
import type { Clock } from '../ports';
import { downloadFile } from './downloadFile';
import { queueFileDeletions } from './fileDeletions';
import type { FileTransferDependencies } from './uploadFile';

const MAX_CONCURRENT_DOWNLOADS = 4;

export interface MediaDownloader {
  /**
   * Returns the file's name in the file store, after downloading it if it is not on this phone.
   * Rejects with `ApiError` when it cannot be downloaded now.
   */
  ensureLocalFile(fileId: string): Promise<string>;
  stop(): Promise<void>;
}

export interface DownloaderDependencies extends FileTransferDependencies {
  store: Store;
  clock: Clock;
}

function selectFile(
  db: Database,
  fileId: string,
): Promise<{ file: MediaFile; localId: string | null } | undefined> {
  return db
    .select({ file: mediaFiles, localId: localFiles.id })
    .from(mediaFiles)
    .leftJoin(localFiles, eq(localFiles.id, mediaFiles.id))
    .where(eq(mediaFiles.id, fileId))
    .get();
}

export function createMediaDownloader(dependencies: DownloaderDependencies): MediaDownloader {
  const { store, clock } = dependencies;
  const sizer = createTransferSizer(clock, MAX_UPLOAD_CHUNK_BYTES);
  const limitConcurrency = pLimit(MAX_CONCURRENT_DOWNLOADS);
  const pendingRequests = new Map<string, Promise<string>>();

  async function downloadAndRecord(file: MediaFile): Promise<void> {
    const [download] = await Promise.allSettled([downloadFile(dependencies, sizer, file)]);
    if (!(await store.read((db) => selectFile(db, file.id)))) {
      // The row was deleted during the download, possibly before its last bytes were written.
      await store.write(({ db }) => queueFileDeletions(db, [getFileName(file)]));
    }
    if (download.status === 'rejected') throw download.reason;

    await store.write(async ({ db }) => {
      const existingId = db
        .select({ id: mediaFiles.id })
        .from(mediaFiles)
        .where(eq(mediaFiles.id, file.id));
      await db.insert(localFiles).select(existingId).onConflictDoNothing();
      await db.delete(downloads).where(eq(downloads.fileId, file.id));
    });
  }

  async function getLocalFileName(fileId: string): Promise<string> {
    const row = await store.read((db) => selectFile(db, fileId));
    if (!row) throw new Error(`mediaFiles has no row ${fileId}`);
    if (row.localId === null) await limitConcurrency(() => downloadAndRecord(row.file));
    return getFileName(row.file);
  }

  return {
    ensureLocalFile(fileId) {
      const request =
        pendingRequests.get(fileId) ??
        getLocalFileName(fileId).finally(() => pendingRequests.delete(fileId));
      pendingRequests.set(fileId, request);
      return request;
    },

    async stop() {
      await Promise.allSettled(pendingRequests.values());
    },
  };
}
