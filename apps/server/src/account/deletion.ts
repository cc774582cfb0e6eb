import { rm } from 'node:fs/promises';

import { TABLE_NAMES } from '@sitelog/protocol';
import { eq, sql } from 'drizzle-orm';

import { recordAccountDeletion } from '../backup/accountLog';
import type { ServerContext } from '../context';
import { getJobDatabase, PERSISTENT_RETRY_OPTIONS, startJobWorker } from '../jobs/jobQueue';
import { getUserDirectory } from '../media/mediaFiles';
import { SYNCED_TABLES } from '../sync/tables';
import { users } from './schema';

export const PURGE_QUEUE = 'account-purge';
/** Lets requests that passed the session check before the deletion finish writing their files. */
const PURGE_DELAY_SEC = 60;

interface PurgeJob {
  userId: string;
}

/** Deletes the account's rows, which signs out its phones, and queues the removal of its files. */
export async function deleteAccount(
  {
    db,
    jobQueue,
    accountLogDirectory,
  }: Pick<ServerContext, 'db' | 'jobQueue' | 'accountLogDirectory'>,
  userId: string,
): Promise<void> {
  await db.transaction(async (transaction) => {
    // This waits for the user's row lock, so no push can add rows after the loop below.
    await transaction.delete(users).where(eq(users.id, userId));
    for (const tableName of TABLE_NAMES) {
      const table = SYNCED_TABLES[tableName];
      await transaction.delete(table).where(eq(table.userId, userId));
    }
    await jobQueue.send(PURGE_QUEUE, { userId } satisfies PurgeJob, {
      ...PERSISTENT_RETRY_OPTIONS,
      startAfter: PURGE_DELAY_SEC,
      db: getJobDatabase(transaction),
    });
  });
  await recordAccountDeletion(accountLogDirectory, userId);
}

async function purgeAccount(
  context: Pick<ServerContext, 'db' | 'mediaDirectory' | 'accountLogDirectory'>,
  userId: string,
): Promise<void> {
  const { db, mediaDirectory, accountLogDirectory } = context;
  await rm(getUserDirectory(mediaDirectory, userId), { recursive: true, force: true });
  // Repeated here in case the process stopped right after the deletion committed.
  await recordAccountDeletion(accountLogDirectory, userId);
  // pg-boss deletes jobs only by id. This job goes last, so that a failure before it is retried.
  await db.execute(sql`delete from pgboss.archive where data->>'userId' = ${userId}`);
  await db.execute(sql`delete from pgboss.job where data->>'userId' = ${userId}`);
}

export async function createAccountQueues({ jobQueue }: ServerContext): Promise<void> {
  await jobQueue.createQueue(PURGE_QUEUE);
}

export function startAccountWorker(context: ServerContext): Promise<void> {
  return startJobWorker<PurgeJob>(context, PURGE_QUEUE, (job) => purgeAccount(context, job.userId));
}
