import {
  MAX_TRANSCRIPT_LENGTH,
  type MutationValues,
  type TranscriptionResult,
} from '@sitelog/protocol';
import { and, eq } from 'drizzle-orm';

import { entries, transcriptionJobs, transcripts } from '../database/schema';
import type { Transaction } from '../database/store';
import { applyChange } from '../sync/applyChange';
import type { TranscriptionJob } from './transcriptionJobs';

const RETRY_DELAYS_MS = [30_000, 2 * 60_000, 10 * 60_000];

export type Failure = Extract<TranscriptionResult, { status: 'failed' }>;

function joinTexts(texts: string[]): string {
  return texts.filter(Boolean).join('\n\n');
}

/** Updates the job and returns true, unless a retry or a deletion has replaced it meanwhile. */
export async function updateJob(
  { db }: Transaction,
  { entryId, requestId }: TranscriptionJob,
  changes: Partial<TranscriptionJob>,
): Promise<boolean> {
  const updatedRows = await db
    .update(transcriptionJobs)
    .set(changes)
    .where(and(eq(transcriptionJobs.entryId, entryId), eq(transcriptionJobs.requestId, requestId)))
    .returning({ entryId: transcriptionJobs.entryId });
  return updatedRows.length > 0;
}

async function selectTranscript(
  { db }: Transaction,
  entryId: string,
): Promise<typeof transcripts.$inferSelect> {
  const row = await db.select().from(transcripts).where(eq(transcripts.entryId, entryId)).get();
  if (!row) throw new Error(`transcripts has no row with entryId ${entryId}`);
  return row;
}

async function finishJob(
  transaction: Transaction,
  job: TranscriptionJob,
  values: MutationValues<'updateTranscript'>,
): Promise<void> {
  const transcript = await selectTranscript(transaction, job.entryId);
  await applyChange(transaction, {
    name: 'updateTranscript',
    rowId: transcript.id,
    values: { ...values, attempts: job.failedAttemptCount + 1 },
  });
  await transaction.db.delete(transcriptionJobs).where(eq(transcriptionJobs.entryId, job.entryId));
}

async function storeLanguages(transaction: Transaction, job: TranscriptionJob): Promise<void> {
  const { entryId, spokenLang, transcriptLang } = job;
  const entry = await transaction.db.select().from(entries).where(eq(entries.id, entryId)).get();
  if (entry?.spokenLang === spokenLang && entry.transcriptLang === transcriptLang) return;
  await applyChange(transaction, {
    name: 'updateEntry',
    rowId: entryId,
    values: { spokenLang, transcriptLang, updatedAt: transaction.timestamp },
  });
}

/** Stores the text of every clip as the transcript. */
export async function completeJob(transaction: Transaction, job: TranscriptionJob): Promise<void> {
  const text = joinTexts(job.clipTexts.map((clip) => clip.text));
  const original = joinTexts(job.clipTexts.map((clip) => clip.original));
  if (Math.max(text.length, original.length) > MAX_TRANSCRIPT_LENGTH) {
    return finishJob(transaction, job, { status: 'failed', errorCode: 'transcript_too_long' });
  }

  const { supersededEditIds } = await selectTranscript(transaction, job.entryId);
  await storeLanguages(transaction, job);
  await finishJob(transaction, job, {
    status: 'done',
    errorCode: null,
    text,
    originalText: job.spokenLang === job.transcriptLang ? null : original,
    supersededEditIds: [...new Set([...supersededEditIds, ...job.supersededEditIds])],
  });
}

/** Keeps what was recognized before a failure, unless an earlier result would be overwritten. */
async function storePartialText(
  transaction: Transaction,
  job: TranscriptionJob,
  originals: string[],
): Promise<void> {
  const transcript = await selectTranscript(transaction, job.entryId);
  const originalText = joinTexts(originals);
  const isStorable = originalText !== '' && originalText.length <= MAX_TRANSCRIPT_LENGTH;
  if (transcript.text !== '' || !isStorable || transcript.originalText === originalText) return;
  // A later attempt of the same job can fail on a clip that an earlier attempt recognized.
  const storedLength = transcript.originalText?.length ?? 0;
  if (job.failedAttemptCount > 0 && originalText.length < storedLength) return;

  await storeLanguages(transaction, job);
  await applyChange(transaction, {
    name: 'updateTranscript',
    rowId: transcript.id,
    values: { originalText },
  });
}

/** Uses one attempt: schedules the next, or marks the transcript as failed. */
export async function failAttempt(
  transaction: Transaction,
  job: TranscriptionJob,
  { errorCode, isRetryable }: Failure,
  originals: string[],
): Promise<void> {
  await storePartialText(transaction, job, originals);

  const retryDelayMs = RETRY_DELAYS_MS[job.failedAttemptCount];
  if (!isRetryable || retryDelayMs === undefined) {
    return finishJob(transaction, job, { status: 'failed', errorCode });
  }
  await updateJob(transaction, job, {
    status: 'pending',
    failedAttemptCount: job.failedAttemptCount + 1,
    nextAttemptAtMs: Date.parse(transaction.timestamp) + retryDelayMs,
  });
}
