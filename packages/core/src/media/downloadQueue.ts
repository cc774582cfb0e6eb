import { not } from 'drizzle-orm';

import { ApiError, isUnreachableError } from '../api/apiError';
import { getBackoffDelayMs } from '../api/backoff';
import type { Database } from '../database/database';
import { inList } from '../database/inList';
import { downloads } from '../database/schema';
import { createBackgroundTask, type AwaitableTask } from '../time/backgroundTask';
import { hasSpaceToKeepFiles } from './keptProjects';
import type { MediaDownloader } from './mediaDownloader';
import type { UploadDependencies } from './uploadQueue';

/** Fewer than the downloader runs at once, so that what is on screen never waits for these. */
const BATCH_SIZE = 2;
/** After this many failures in one run, the queue assumes an outage and backs off. */
const MAX_FAILURES_PER_RUN = 20;

export interface DownloadQueueDependencies extends Omit<UploadDependencies, 'userId' | 'api'> {
  media: MediaDownloader;
}

async function selectNextFileIds(db: Database, excludedIds: string[]): Promise<string[]> {
  const rows = await db
    .select()
    .from(downloads)
    .where(not(inList(downloads.fileId, excludedIds)))
    .limit(BATCH_SIZE);
  return rows.map((row) => row.fileId);
}

/** Downloads the files of the projects that are kept on this phone. */
export function createDownloadQueue(dependencies: DownloadQueueDependencies): AwaitableTask {
  const { store, files, media, clock, connectivity, reportError } = dependencies;
  let failedRunCount = 0;

  async function downloadQueuedFiles(stopSignal: AbortSignal): Promise<number | null> {
    const errors = new Map<string, unknown>();
    while (!stopSignal.aborted && connectivity.getState().isConnected) {
      const fileIds = await store.read((db) => selectNextFileIds(db, [...errors.keys()]));
      if (fileIds.length === 0 || !(await hasSpaceToKeepFiles(files))) break;
      await Promise.all(
        fileIds.map((id) => media.ensureLocalFile(id).catch((error) => errors.set(id, error))),
      );
      if (errors.size >= MAX_FAILURES_PER_RUN || [...errors.values()].some(isUnreachableError))
        break;
    }
    for (const error of errors.values()) if (!(error instanceof ApiError)) reportError(error);
    failedRunCount = errors.size === 0 ? 0 : failedRunCount + 1;
    return errors.size === 0 ? null : getBackoffDelayMs(failedRunCount);
  }

  return createBackgroundTask(downloadQueuedFiles, clock, reportError);
}
