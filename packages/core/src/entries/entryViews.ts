import type { AudioClip, Entry, Photo } from '@sitelog/protocol';
import { asc, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';

import type { Database } from '../database/database';
import { groupByEntry } from '../database/groupRows';
import {
  audioClips,
  entries,
  photos,
  transcriptEdits,
  transcriptionJobs,
  transcripts,
} from '../database/schema';
import { selectRepairedDefects, type RepairedDefect } from '../defects/repairedDefects';
import { entrySyncState, type SyncState } from '../sync/syncState';
import { buildTranscriptView, type TranscriptView } from '../transcription/transcriptView';

/** An entry with everything that belongs to it. */
export interface EntryView extends Entry {
  syncState: SyncState;
  clips: AudioClip[];
  photos: Photo[];
  /** Null for an entry without audio. */
  transcript: TranscriptView | null;
  /** The defect whose repair this entry shows. */
  repairedDefect: RepairedDefect | null;
}

export interface EntrySelection {
  where: SQL | undefined;
  orderBy: SQL[];
  /** At most a few hundred, because the ids become query parameters. */
  limit: number;
}

export async function selectEntryViews(
  db: Database,
  { where, orderBy, limit }: EntrySelection,
): Promise<EntryView[]> {
  const entryRows = await db
    .select({ ...getTableColumns(entries), syncState: entrySyncState })
    .from(entries)
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  const entryIds = entryRows.map((entry) => entry.id);

  const clipGroups = groupByEntry(
    await db
      .select()
      .from(audioClips)
      .where(inArray(audioClips.entryId, entryIds))
      .orderBy(asc(audioClips.position)),
  );
  const photoGroups = groupByEntry(
    await db
      .select()
      .from(photos)
      .where(inArray(photos.entryId, entryIds))
      .orderBy(asc(photos.position), asc(photos.id)),
  );
  const transcriptGroups = groupByEntry(
    await db.select().from(transcripts).where(inArray(transcripts.entryId, entryIds)),
  );
  const editGroups = groupByEntry(
    await db.select().from(transcriptEdits).where(inArray(transcriptEdits.entryId, entryIds)),
  );
  const jobGroups = groupByEntry(
    await db.select().from(transcriptionJobs).where(inArray(transcriptionJobs.entryId, entryIds)),
  );
  const repairedDefects = await selectRepairedDefects(db, entryIds);

  return entryRows.map((entry) => {
    const transcript = transcriptGroups.get(entry.id)?.[0];
    const edits = editGroups.get(entry.id) ?? [];
    const job = jobGroups.get(entry.id)?.[0];
    return {
      ...entry,
      clips: clipGroups.get(entry.id) ?? [],
      photos: photoGroups.get(entry.id) ?? [],
      transcript: transcript ? buildTranscriptView(transcript, edits, job) : null,
      repairedDefect: repairedDefects.get(entry.id) ?? null,
    };
  });
}

export async function selectEntryView(db: Database, entryId: string): Promise<EntryView | null> {
  const [entry] = await selectEntryViews(db, {
    where: eq(entries.id, entryId),
    orderBy: [],
    limit: 1,
  });
  return entry ?? null;
}
