import path from 'node:path';

import { idSchema } from '@sitelog/protocol';
import { subDays } from 'date-fns';

import type { ServerContext } from '../context';
import { deleteOldIdempotencyRecords } from '../sync/idempotencyRecords';
import { listDirectory } from './disk';
import { FILE_REMOVAL_QUEUE, removeDeletedFiles, type FileRemovalJob } from './fileRemoval';
import { removePartialFiles } from './partialFiles';

const CLEANUP_QUEUE = 'clean-up-sync';
const CLEANUP_CRON = '20 3 * * *';
const PARTIAL_FILE_RETENTION_DAYS = 7;
const FILE_REMOVAL_BATCH_SIZE = 20;

/** Removes abandoned uploads and old idempotency records. */
export async function runCleanup({
  db,
  mediaDirectory,
  getTime,
}: Pick<ServerContext, 'db' | 'mediaDirectory' | 'getTime'>): Promise<void> {
  await deleteOldIdempotencyRecords(db, getTime());

  const cutoff = subDays(getTime(), PARTIAL_FILE_RETENTION_DAYS);
  for (const userId of await listDirectory(path.join(mediaDirectory, 'users'))) {
    if (!idSchema.safeParse(userId).success) continue;
    await removePartialFiles(mediaDirectory, userId, (file) => file.modifiedAt < cutoff);
  }
}

export async function createMediaQueues({
  jobQueue,
}: Pick<ServerContext, 'jobQueue'>): Promise<void> {
  // With backoff, the retries span more than a week, which outlasts an outage of the volume.
  await jobQueue.createQueue(FILE_REMOVAL_QUEUE, {
    name: FILE_REMOVAL_QUEUE,
    retryLimit: 15,
    retryDelay: 30,
    retryBackoff: true,
  });
  await jobQueue.createQueue(CLEANUP_QUEUE);
}

/** Returns the function that stops the worker. */
export async function startMediaWorker(
  context: Pick<ServerContext, 'db' | 'jobQueue' | 'mediaDirectory' | 'getTime'>,
): Promise<() => Promise<void>> {
  const { db, jobQueue, mediaDirectory } = context;
  await jobQueue.work<FileRemovalJob>(
    FILE_REMOVAL_QUEUE,
    { batchSize: FILE_REMOVAL_BATCH_SIZE },
    async (jobs) => {
      for (const job of jobs) await removeDeletedFiles(db, mediaDirectory, job.data);
    },
  );
  await jobQueue.work(CLEANUP_QUEUE, () => runCleanup(context));
  await jobQueue.schedule(CLEANUP_QUEUE, CLEANUP_CRON);

  return async () => {
    await jobQueue.offWork(FILE_REMOVAL_QUEUE);
    await jobQueue.offWork(CLEANUP_QUEUE);
  };
}
