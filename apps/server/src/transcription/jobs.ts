import { and, eq, isNull, sql } from 'drizzle-orm';

import { users } from '../account/schema';
import type { ServerContext } from '../context';
import type { Database, Transaction } from '../database/database';
import { HttpError } from '../http/httpError';
import { getJobDatabase } from '../jobs/jobQueue';
import { mediaFiles } from '../sync/schema';
import { reserveQuota } from './quota';
import { transcriptionJobs, type TranscriptionJob } from './schema';
import type { TranscriptionOutcome } from './transcribeClip';

export const TRANSCRIPTION_QUEUE = 'transcription';

/** PostgreSQL notification channels. The payload is a job's id. */
export const JOB_QUEUED_CHANNEL = 'transcription_queued';
export const JOB_FINISHED_CHANNEL = 'transcription_finished';

type JobKey = Omit<TranscriptionJob, 'id' | 'recognizerId' | 'outcome'>;

export async function sendNotification(
  db: Database | Transaction,
  channel: string,
  jobId: string,
): Promise<void> {
  await db.execute(sql`select pg_notify(${channel}, ${jobId})`);
}

async function findJobId(db: Database | Transaction, key: JobKey): Promise<string | undefined> {
  const [job] = await db
    .select({ id: transcriptionJobs.id })
    .from(transcriptionJobs)
    .where(
      and(
        eq(transcriptionJobs.userId, key.userId),
        eq(transcriptionJobs.fileId, key.fileId),
        eq(transcriptionJobs.requestId, key.requestId),
        eq(transcriptionJobs.spokenLang, key.spokenLang),
        eq(transcriptionJobs.transcriptLang, key.transcriptLang),
      ),
    );
  return job?.id;
}

/** Returns the id of the job for `key`, which is queued unless it exists. */
export function enqueueJob(
  { db, jobQueue, getTime }: Pick<ServerContext, 'db' | 'jobQueue' | 'getTime'>,
  key: JobKey,
): Promise<string> {
  const { userId, fileId } = key;
  return db.transaction(async (transaction) => {
    // The lock orders this request after the account's other requests and its deletions.
    await transaction
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    const existingJobId = await findJobId(transaction, key);
    if (existingJobId) return existingJobId;

    const isFile = and(eq(mediaFiles.userId, userId), eq(mediaFiles.id, fileId));
    if ((await transaction.$count(mediaFiles, isFile)) === 0) {
      throw new HttpError('file_not_registered', `file ${fileId} has been deleted`);
    }
    const backlogCount = await transaction.$count(
      transcriptionJobs,
      and(eq(transcriptionJobs.userId, userId), isNull(transcriptionJobs.outcome)),
    );
    const [job] = await transaction.insert(transcriptionJobs).values(key).returning();
    if (!job) throw new Error('the insert into transcription_jobs returned no row');
    await reserveQuota(transaction, job, getTime());

    // Every account's first clip runs before any account's second.
    const options = { id: job.id, priority: -backlogCount, db: getJobDatabase(transaction) };
    await jobQueue.send(TRANSCRIPTION_QUEUE, { userId }, options);
    await sendNotification(transaction, JOB_QUEUED_CHANNEL, job.id);
    return job.id;
  });
}

/** Returns undefined while the job runs. A failure is returned once, so that a retry runs again. */
export async function collectOutcome(
  db: Database,
  jobId: string,
): Promise<TranscriptionOutcome | undefined> {
  const isJob = eq(transcriptionJobs.id, jobId);
  const [job] = await db.select().from(transcriptionJobs).where(isJob);
  if (job?.outcome?.status === 'failed') await db.delete(transcriptionJobs).where(isJob);
  return job?.outcome ?? undefined;
}
