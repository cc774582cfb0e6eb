import path from 'node:path';

import { idSchema } from '@sitelog/protocol';
import { subDays } from 'date-fns';

import type { ServerContext } from '../context';
import { startJobWorker } from '../jobs/jobQueue';
import { listDirectory } from './disk';
import { FILE_REMOVAL_QUEUE, removeDeletedFiles, type FileRemovalJob } from './fileRemoval';
import { removePartialFiles } from './partialFiles';

const CLEANUP_QUEUE = 'clean-up-sync';
const CLEANUP_CRON = '20 3 * * *';
const PARTIAL_FILE_RETENTION_DAYS = 7;

/** Removes abandoned uploads. */
export async function runCleanup({
  mediaDirectory,
  getTime,
}: Pick<ServerContext, 'mediaDirectory' | 'getTime'>): Promise<void> {
  const cutoff = subDays(getTime(), PARTIAL_FILE_RETENTION_DAYS);
  for (const userId of await listDirectory(path.join(mediaDirectory, 'users'))) {
    if (!idSchema.safeParse(userId).success) continue;
    await removePartialFiles(mediaDirectory, userId, (file) => file.modifiedAt < cutoff);
  }
}

export async function createMediaQueues({ jobQueue }: ServerContext): Promise<void> {
  await jobQueue.createQueue(FILE_REMOVAL_QUEUE);
  await jobQueue.createQueue(CLEANUP_QUEUE);
}

/** Returns the function that stops the worker. */
export async function startMediaWorker(context: ServerContext): Promise<() => Promise<void>> {
  await startJobWorker<FileRemovalJob>(context, FILE_REMOVAL_QUEUE, (job) =>
    removeDeletedFiles(context.db, context.mediaDirectory, job),
  );
  await startJobWorker(context, CLEANUP_QUEUE, () => runCleanup(context));
  await context.jobQueue.schedule(CLEANUP_QUEUE, CLEANUP_CRON);

  return async () => {
    await context.jobQueue.offWork(FILE_REMOVAL_QUEUE);
    await context.jobQueue.offWork(CLEANUP_QUEUE);
  };
}
