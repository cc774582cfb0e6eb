import { and, eq, isNull } from 'drizzle-orm';
import type PgBoss from 'pg-boss';

import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { findMediaFile } from '../media/mediaFiles';
import { projects } from '../sync/schema';
import type { SpeechRecognizer } from './engines';
import { JOB_FINISHED_CHANNEL, sendNotification } from './jobs';
import { createPrompt } from './prompt';
import { settleQuota } from './quota';
import { transcriptionJobs, type TranscriptionJob } from './schema';
import { transcribeClip, type Clip, type ClipTranscription } from './transcribeClip';

type JobContext = Pick<ServerContext, 'db' | 'logger' | 'mediaDirectory' | 'speechEngines'>;

const INTERRUPTED_TRANSCRIPTION: ClipTranscription = {
  outcome: { status: 'failed', errorCode: 'engine_failed', isRetryable: true, original: null },
  audioSec: 0,
  error: new Error('the job was interrupted on every attempt'),
};

async function findClip(
  { db, mediaDirectory }: JobContext,
  { userId, fileId, spokenLang, transcriptLang }: TranscriptionJob,
): Promise<Clip | undefined> {
  const file = await findMediaFile(db, mediaDirectory, userId, fileId);
  if (!file) return undefined;
  const [project] = await db
    .select({ name: projects.name, vocabulary: projects.vocabulary })
    .from(projects)
    .where(and(eq(projects.userId, userId), eq(projects.id, file.projectId)));
  const prompt = createPrompt([project?.name ?? '', project?.vocabulary ?? '']);
  return { audioFile: file.diskPath, spokenLang, transcriptLang, prompt };
}

async function storeTranscription(
  db: Database,
  jobId: string,
  { outcome, audioSec }: ClipTranscription,
): Promise<void> {
  await db.transaction(async (transaction) => {
    await transaction
      .update(transcriptionJobs)
      .set({ outcome })
      .where(and(eq(transcriptionJobs.id, jobId), isNull(transcriptionJobs.outcome)));
    await settleQuota(transaction, jobId, audioSec);
    await sendNotification(transaction, JOB_FINISHED_CHANNEL, jobId);
  });
}

/** Transcribes the job's clip and stores the outcome. Throws when the job must be run again. */
export async function runJob(
  context: JobContext,
  recognizer: SpeechRecognizer,
  { id: jobId, retryCount, retryLimit }: PgBoss.JobWithMetadata,
  signal: AbortSignal,
): Promise<void> {
  const { db, logger, speechEngines } = context;
  const [job] = await db
    .update(transcriptionJobs)
    .set({ recognizerId: recognizer.id })
    .where(eq(transcriptionJobs.id, jobId))
    .returning();
  if (job?.outcome) return;
  const clip = job && (await findClip(context, job));
  if (!clip) return settleQuota(db, jobId, 0);

  // The last attempt only reports, so that a clip that crashes its worker still gets an answer.
  const transcription =
    retryCount < retryLimit
      ? await transcribeClip(speechEngines, recognizer, clip, signal)
      : INTERRUPTED_TRANSCRIPTION;
  if (transcription.outcome.status === 'failed') {
    logger.warn({ err: transcription.error, jobId }, 'transcription failed');
  }
  await storeTranscription(db, jobId, transcription);
}
