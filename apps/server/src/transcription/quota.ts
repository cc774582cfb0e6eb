import { MAX_CLIP_DURATION_SEC, MAX_DAILY_TRANSCRIPTION_SEC } from '@sitelog/protocol';
import { subHours } from 'date-fns';
import { and, eq, lte, sum } from 'drizzle-orm';

import type { Database, Transaction } from '../database/database';
import { HttpError } from '../http/httpError';
import { transcriptionUsage, type TranscriptionJob } from './schema';

const QUOTA_WINDOW_HOURS = 24;

/**
 * Charges the longest possible clip until the worker has measured the audio, because the duration
 * that a phone declares is unverified. The caller holds the user's row lock.
 */
export async function reserveQuota(
  transaction: Transaction,
  { id: jobId, userId }: TranscriptionJob,
  time: Date,
): Promise<void> {
  const isOwnUsage = eq(transcriptionUsage.userId, userId);
  const windowStart = subHours(time, QUOTA_WINDOW_HOURS).toISOString();
  await transaction
    .delete(transcriptionUsage)
    .where(and(isOwnUsage, lte(transcriptionUsage.createdAt, windowStart)));

  const [usage] = await transaction
    .select({ audioSec: sum(transcriptionUsage.audioSec).mapWith(Number) })
    .from(transcriptionUsage)
    .where(isOwnUsage);
  const usedSec = usage?.audioSec ?? 0;
  if (usedSec >= MAX_DAILY_TRANSCRIPTION_SEC) {
    throw new HttpError(
      'transcription_quota_exceeded',
      `${usedSec} s of audio in ${QUOTA_WINDOW_HOURS} hours reaches the limit of ${MAX_DAILY_TRANSCRIPTION_SEC} s`,
    );
  }

  await transaction
    .insert(transcriptionUsage)
    .values({ jobId, userId, audioSec: MAX_CLIP_DURATION_SEC, createdAt: time.toISOString() });
}

/** Replaces a job's reservation with the audio that it processed. */
export async function settleQuota(
  db: Database | Transaction,
  jobId: string,
  audioSec: number,
): Promise<void> {
  await db
    .update(transcriptionUsage)
    .set({ audioSec: Math.ceil(audioSec) })
    .where(eq(transcriptionUsage.jobId, jobId));
}
