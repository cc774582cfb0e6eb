import { and, eq, isNull } from 'drizzle-orm';
import type pg from 'pg';
import type PgBoss from 'pg-boss';

import type { ServerContext } from '../context';
import { startConnectionTask } from './connection';
import type { SpeechRecognizer } from './engines';
import { JOB_QUEUED_CHANNEL, sendNotification, TRANSCRIPTION_QUEUE } from './jobs';
import { runJob } from './runJob';
import { transcriptionJobs } from './schema';
import { checkOnEvent, waitForDelay } from './waiting';

/** Counts interruptions. An engine's failure is an outcome, and the phone schedules its retry. */
export const MAX_RESTART_COUNT = 5;
/** Above the sum of the engines' timeouts. It frees a job whose recognizer no process uses now. */
const JOB_EXPIRY_SEC = 60 * 60;
const JOB_RETENTION_MIN = 365 * 24 * 60;
const LOCK_RETRY_INTERVAL_MS = 1000;
const FALLBACK_FETCH_INTERVAL_MS = 5000;

export async function createTranscriptionQueues({
  jobQueue,
}: Pick<ServerContext, 'jobQueue'>): Promise<void> {
  await jobQueue.createQueue(TRANSCRIPTION_QUEUE, {
    name: TRANSCRIPTION_QUEUE,
    retryLimit: MAX_RESTART_COUNT,
    expireInSeconds: JOB_EXPIRY_SEC,
    retentionMinutes: JOB_RETENTION_MIN,
  });
}

/** Waits until no other process uses the recognizer. The lock ends with the connection. */
async function lockRecognizer(
  client: pg.Client,
  recognizer: SpeechRecognizer,
  signal: AbortSignal,
): Promise<void> {
  // Lets PostgreSQL release the lock within a minute when this host loses power.
  await client.query('set tcp_keepalives_idle = 20; set tcp_keepalives_interval = 3');
  for (;;) {
    signal.throwIfAborted();
    // A blocking lock would hold a snapshot, and so prevent vacuuming, for as long as it waits.
    const { rows } = await client.query<{ isLocked: boolean }>(
      'select pg_try_advisory_lock(hashtextextended($1, 0)) as "isLocked"',
      [`recognizer ${recognizer.id}`],
    );
    if (rows[0]?.isLocked) return;
    await waitForDelay(LOCK_RETRY_INTERVAL_MS, signal);
  }
}

async function requeueJob(
  { db, jobQueue }: Pick<ServerContext, 'db' | 'jobQueue'>,
  jobId: string,
): Promise<void> {
  await db
    .update(transcriptionJobs)
    .set({ recognizerId: null })
    .where(eq(transcriptionJobs.id, jobId));
  await jobQueue.fail(TRANSCRIPTION_QUEUE, jobId);
  await sendNotification(db, JOB_QUEUED_CHANNEL, jobId);
}

/** The caller has just taken the recognizer's lock, so the process that ran these jobs is gone. */
async function requeueInterruptedJobs(
  context: Pick<ServerContext, 'db' | 'jobQueue'>,
  recognizer: SpeechRecognizer,
): Promise<void> {
  const jobs = await context.db
    .select({ id: transcriptionJobs.id })
    .from(transcriptionJobs)
    .where(
      and(eq(transcriptionJobs.recognizerId, recognizer.id), isNull(transcriptionJobs.outcome)),
    );
  for (const job of jobs) await requeueJob(context, job.id);
}

/**
 * An engine that is down fails at once, and would use up the queue while the others are busy. When
 * all are down it takes jobs nevertheless, so that phones learn of the failure.
 */
async function checkCanTakeJob(
  recognizer: SpeechRecognizer,
  recognizers: SpeechRecognizer[],
): Promise<boolean> {
  if (recognizers.length === 1 || (await recognizer.checkHealth())) return true;
  const otherRecognizers = recognizers.filter((other) => other !== recognizer);
  const healthResults = await Promise.all(otherRecognizers.map((other) => other.checkHealth()));
  return !healthResults.includes(true);
}

async function runJobs(
  context: ServerContext,
  recognizer: SpeechRecognizer,
  client: pg.Client,
  signal: AbortSignal,
): Promise<void> {
  const { jobQueue, speechEngines } = context;
  await lockRecognizer(client, recognizer, signal);
  await client.query(`listen ${JOB_QUEUED_CHANNEL}`);
  await requeueInterruptedJobs(context, recognizer);

  async function fetchJob(): Promise<PgBoss.JobWithMetadata | undefined> {
    if (!(await checkCanTakeJob(recognizer, speechEngines.recognizers))) return undefined;
    const [job] = await jobQueue.fetch<object>(TRANSCRIPTION_QUEUE, { includeMetadata: true });
    return job;
  }

  const trigger = {
    emitter: client,
    eventName: 'notification',
    intervalMs: FALLBACK_FETCH_INTERVAL_MS,
  };
  for (;;) {
    const job = await checkOnEvent(fetchJob, trigger, signal);
    if (!job) return;
    try {
      await runJob(context, recognizer, job, signal);
    } catch (error) {
      // Without its connection this process has lost the lock, whose next holder requeues the job.
      await client.query('select');
      await requeueJob(context, job.id);
      throw error;
    }
    await jobQueue.complete(TRANSCRIPTION_QUEUE, job.id);
  }
}

/** Runs one job at a time on each recognizer. Returns the function that stops the worker. */
export async function startTranscriptionWorker(
  context: ServerContext,
): Promise<() => Promise<void>> {
  const stopFunctions = context.speechEngines.recognizers.map((recognizer) =>
    startConnectionTask(context, (client, signal) => runJobs(context, recognizer, client, signal)),
  );
  return async () => {
    await Promise.all(stopFunctions.map((stopTask) => stopTask()));
  };
}
