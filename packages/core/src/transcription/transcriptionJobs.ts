import type { Entry } from '@sitelog/protocol';
import { eq } from 'drizzle-orm';

import { entries, transcriptEdits, transcriptionJobs } from '../database/schema';
import type { Store, Transaction } from '../database/store';
import { applyChange } from '../sync/applyChange';

export type TranscriptionJob = typeof transcriptionJobs.$inferSelect;

export type LanguagePair = Pick<Entry, 'spokenLang' | 'transcriptLang'>;

export interface ClipText {
  original: string;
  text: string;
}

export async function queueJob(
  { db, createId }: Transaction,
  entryId: string,
  { spokenLang, transcriptLang }: LanguagePair,
  supersededEditIds: string[],
): Promise<void> {
  await db.delete(transcriptionJobs).where(eq(transcriptionJobs.entryId, entryId));
  await db.insert(transcriptionJobs).values({
    entryId,
    requestId: createId(),
    spokenLang,
    transcriptLang,
    status: 'pending',
    failedAttemptCount: 0,
    clipTexts: [],
    supersededEditIds,
  });
}

/** Creates the pending transcript of a new entry with audio, and the job that will fill it. */
export async function createTranscript(
  transaction: Transaction,
  entry: Pick<Entry, 'id' | 'projectId'> & LanguagePair,
): Promise<void> {
  await applyChange(transaction, {
    name: 'createTranscript',
    rowId: transaction.createId(),
    values: {
      projectId: entry.projectId,
      entryId: entry.id,
      text: '',
      originalText: null,
      status: 'pending',
      errorCode: null,
      attempts: 0,
      supersededEditIds: [],
    },
  });
  await queueJob(transaction, entry.id, entry, []);
}

export interface RetryRequest extends LanguagePair {
  entryId: string;
  /** The edits that the user saw when confirming. Any other edit stays in force. */
  confirmedEditIds: string[];
}

/** Starts a new transcription. The current text and languages stay until it succeeds. */
export function retryTranscription(store: Store, request: RetryRequest): Promise<void> {
  return store.write((transaction) =>
    queueJob(transaction, request.entryId, request, request.confirmedEditIds),
  );
}

export function editTranscript(store: Store, entryId: string, text: string): Promise<void> {
  return store.write(async (transaction) => {
    const { db } = transaction;
    const entry = await db.select().from(entries).where(eq(entries.id, entryId)).get();
    if (!entry) throw new Error(`entries has no row ${entryId}`);
    const edits = await db
      .select({ revision: transcriptEdits.revision })
      .from(transcriptEdits)
      .where(eq(transcriptEdits.entryId, entryId));

    await applyChange(transaction, {
      name: 'createTranscriptEdit',
      rowId: transaction.createId(),
      values: {
        projectId: entry.projectId,
        entryId,
        revision: Math.max(0, ...edits.map((edit) => edit.revision)) + 1,
        text,
        editedAt: transaction.timestamp,
      },
    });
  });
}
