import type { TranscriptErrorCode } from '@sitelog/protocol';
import { eq } from 'drizzle-orm';

import { createClip, getRecordingFileNames } from '../src/capture/clipFiles';
import { createWavHeader, encodeSamples } from '../src/capture/pcm';
import { transcriptionJobs } from '../src/database/schema';
import type { Store } from '../src/database/store';
import { createEntry, type NewClip, type NewEntry } from '../src/entries/createEntry';
import type { CreateId, FileStore, ReportError } from '../src/ports';
import { completeJob, failAttempt } from '../src/transcription/jobResults';

export type { NewClip, NewPhoto } from '../src/entries/createEntry';
export { createPhotoCopies } from '../src/media/photoCopies';
export { storeFile } from '../src/media/storedFiles';

/** Stores a clip as a recording would: the M4A at `m4aUri`, or else `samples` as WAV. */
export async function createClipFromSamples(
  dependencies: { files: FileStore; createId: CreateId; reportError: ReportError },
  samples: Float32Array,
  m4aUri: string | null,
): Promise<NewClip> {
  const { files, createId } = dependencies;
  const id = createId();
  const { journal } = getRecordingFileNames(id);
  await files.appendBytes(journal, createWavHeader(null));
  await files.appendBytes(journal, encodeSamples(samples));
  const clip = await createClip(dependencies, id, m4aUri);
  await files.deleteFile(journal);
  if (!clip) throw new Error(`samples.length ${samples.length} is too short for a clip`);
  return clip;
}

interface TranscriptOutcome {
  text?: string;
  originalText?: string;
  errorCode?: TranscriptErrorCode;
}

/**
 * Writes an entry and its transcription's outcome in one transaction, so that no engine runs.
 * Without `text` or `errorCode`, the transcription stays queued.
 */
export function createFinishedEntry(
  store: Store,
  entry: NewEntry,
  { text, originalText, errorCode }: TranscriptOutcome,
): Promise<void> {
  return store.write(async (transaction) => {
    await createEntry(transaction, entry);
    const isOwnJob = eq(transcriptionJobs.entryId, entry.id);
    const job = await transaction.db.select().from(transcriptionJobs).where(isOwnJob).get();
    if (!job) return;

    if (errorCode) {
      const failure = { entryId: entry.id, errorCode, isRetryable: false, original: null };
      await failAttempt(transaction, job, { ...failure, status: 'failed' }, [originalText ?? '']);
    } else if (text !== undefined) {
      const clipTexts = [{ text, original: originalText ?? text }];
      await completeJob(transaction, { ...job, clipTexts });
    }
  });
}
