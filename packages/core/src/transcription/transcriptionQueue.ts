import { getRemotePath, type MediaFile, type TranscriptionResult } from '@sitelog/protocol';
import { and, asc, eq, exists, isNull, not } from 'drizzle-orm';

import { ApiError, getErrorCode } from '../api/apiError';
import type { Database } from '../database/database';
import { audioClips, mediaFiles, transcriptionJobs } from '../database/schema';
import type { Store } from '../database/store';
import type { Clock, Connectivity, ReportError, Transcriber } from '../ports';
import { createBackgroundTask, type BackgroundTask } from '../time/backgroundTask';
import { completeJob, failAttempt, updateJob, type Failure } from './jobResults';
import type { ClipText, TranscriptionJob } from './transcriptionJobs';

const POLL_DELAY_MS = 1000;
const CONNECTION_WAIT_MS = 15_000;
const QUOTA_WAIT_MS = 10 * 60_000;
/** No delay is longer. A job that is due later was scheduled before the clock was set back. */
const MAX_DELAY_MS = QUOTA_WAIT_MS;

export type TranscriptionQueue = BackgroundTask;

export interface TranscriptionDependencies {
  userId: string;
  store: Store;
  transcriber: Transcriber;
  clock: Clock;
  connectivity: Connectivity;
  reportError: ReportError;
}

/** Returns the jobs whose audio is on the server, the earliest due first. */
function selectReadyJobs(db: Database): Promise<TranscriptionJob[]> {
  const missingAudio = db
    .select({ id: audioClips.id })
    .from(audioClips)
    // A pull can deliver a clip before its file's row.
    .leftJoin(mediaFiles, eq(mediaFiles.id, audioClips.fileId))
    .where(and(eq(audioClips.entryId, transcriptionJobs.entryId), isNull(mediaFiles.uploadedAt)));
  return db
    .select()
    .from(transcriptionJobs)
    .where(not(exists(missingAudio)))
    .orderBy(asc(transcriptionJobs.nextAttemptAtMs));
}

async function selectClipFiles(db: Database, entryId: string): Promise<MediaFile[]> {
  const rows = await db
    .select({ file: mediaFiles })
    .from(audioClips)
    .innerJoin(mediaFiles, eq(mediaFiles.id, audioClips.fileId))
    .where(eq(audioClips.entryId, entryId))
    .orderBy(asc(audioClips.position));
  return rows.map((row) => row.file);
}

/**
 * Requests the files in order, up to the first that is still processing. The server reports a
 * failure only once, so after one this waits for every other file, whose words would else be lost.
 */
async function transcribeFiles(
  { userId, transcriber }: TranscriptionDependencies,
  { entryId, requestId, spokenLang, transcriptLang }: TranscriptionJob,
  files: MediaFile[],
): Promise<TranscriptionResult[]> {
  const results: TranscriptionResult[] = [];
  for (const file of files) {
    const audioPath = getRemotePath(userId, file);
    const request = { entryId, audioPath, spokenLang, transcriptLang, requestId };
    const hasFailure = results.some(({ status }) => status === 'failed');
    let result = await transcriber.transcribe(request);
    // The server holds each request open, so this loop needs no delay.
    while (hasFailure && result.status === 'processing') {
      result = await transcriber.transcribe(request);
    }
    if (result.status === 'processing') break;
    results.push(result);
  }
  return results;
}

/** Asks for each clip that has no text yet, and stores the outcome in the job or the transcript. */
async function runJob(
  dependencies: TranscriptionDependencies,
  job: TranscriptionJob,
): Promise<void> {
  const { store, clock } = dependencies;
  const clipFiles = await store.read((db) => selectClipFiles(db, job.entryId));
  const results = await transcribeFiles(dependencies, job, clipFiles.slice(job.clipTexts.length));

  const clipTexts: ClipText[] = [...job.clipTexts];
  for (const result of results) {
    if (result.status !== 'done') break;
    clipTexts.push({ original: result.original, text: result.text });
  }
  const failure = results.find((result): result is Failure => result.status === 'failed');
  const originals = [...job.clipTexts, ...results].map((result) =>
    'original' in result ? (result.original ?? '') : '',
  );

  await store.write(async (transaction) => {
    const nextAttemptAtMs = clock.getTimeMs() + POLL_DELAY_MS;
    if (!(await updateJob(transaction, job, { clipTexts, nextAttemptAtMs }))) return;
    if (failure) await failAttempt(transaction, job, failure, originals);
    else if (clipTexts.length === clipFiles.length) {
      await completeJob(transaction, { ...job, clipTexts });
    }
  });
}

/** Runs the job, or postpones it without using an attempt when the request has to wait. */
async function runOrPostponeJob(
  dependencies: TranscriptionDependencies,
  job: TranscriptionJob,
): Promise<void> {
  const { store, clock } = dependencies;
  if (job.status === 'pending') {
    await store.write((transaction) => updateJob(transaction, job, { status: 'processing' }));
  }
  try {
    await runJob(dependencies, job);
  } catch (error) {
    const isOverQuota = getErrorCode(error) === 'transcription_quota_exceeded';
    const nextAttemptAtMs = clock.getTimeMs() + (isOverQuota ? QUOTA_WAIT_MS : CONNECTION_WAIT_MS);
    await store.write((transaction) =>
      updateJob(transaction, job, { status: 'pending', nextAttemptAtMs }),
    );
    if (!(error instanceof ApiError)) dependencies.reportError(error);
  }
}

function getDelayMs({ nextAttemptAtMs }: TranscriptionJob, timeMs: number): number {
  const delayMs = (nextAttemptAtMs ?? timeMs) - timeMs;
  return delayMs < 0 || delayMs > MAX_DELAY_MS ? 0 : delayMs;
}

/** Transcribes this phone's entries as their audio reaches the server. */
export function startTranscriptionQueue(
  dependencies: TranscriptionDependencies,
): TranscriptionQueue {
  const { store, clock, connectivity, reportError } = dependencies;

  async function runDueJobs(stopSignal: AbortSignal): Promise<number | null> {
    while (!stopSignal.aborted && connectivity.getState().isConnected) {
      const jobs = await store.read(selectReadyJobs);
      if (jobs.length === 0) return null;
      const timeMs = clock.getTimeMs();
      const dueJob = jobs.find((job) => getDelayMs(job, timeMs) === 0);
      if (!dueJob) return Math.min(...jobs.map((job) => getDelayMs(job, timeMs)));
      await runOrPostponeJob(dependencies, dueJob);
    }
    return null;
  }

  const task = createBackgroundTask(runDueJobs, clock, reportError);
  const requestRun = (): void => void task.run();
  const subscriptions = [store.subscribe(requestRun), connectivity.subscribe(requestRun)];
  requestRun();

  return {
    run: task.run,
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      return task.stop();
    },
  };
}
