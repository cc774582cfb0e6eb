import type { MediaFile, Photo, Transcript, TranscriptEdit } from '@sitelog/protocol';
import { eq } from 'drizzle-orm';

import type { Database } from '../database/database';
import { mediaFiles, transcriptEdits, transcripts } from '../database/schema';
import type { Store } from '../database/store';
import { selectEntryView, type EntryView } from '../entries/entryViews';
import { formatUtcOffset } from '../report/reportLocale';
import { compareEdits } from '../transcription/transcriptView';
import { getClockLead, type ClockLead } from './clockLead';

export interface HistoryEdit extends TranscriptEdit {
  /** `earlier` gave way to a later edit, and `superseded` to a new transcription. */
  state: 'current' | 'earlier' | 'superseded';
}

export interface OriginalFile extends MediaFile {
  /** Counts from 1, among the entry's clips or among its photos. */
  number: number;
  /** Null for a clip. */
  photo: Photo | null;
}

export interface EntryHistory {
  entry: EntryView;
  /** The offset at which the entry was recorded, such as `UTC+1`. */
  utcOffset: string;
  clockLead: ClockLead | null;
  /** Null until a transcription has ended with a result. */
  machineTranscript: Pick<Transcript, 'text' | 'originalText'> | null;
  /** Oldest first. */
  edits: HistoryEdit[];
  originalFiles: OriginalFile[];
}

async function selectEdits(db: Database, entry: EntryView): Promise<HistoryEdit[]> {
  const idsInForce = entry.transcript?.editIds ?? [];
  const edits = await db
    .select()
    .from(transcriptEdits)
    .where(eq(transcriptEdits.entryId, entry.id));

  return edits.sort(compareEdits).map((edit) => {
    if (!idsInForce.includes(edit.id)) return { ...edit, state: 'superseded' };
    return { ...edit, state: edit.id === idsInForce.at(-1) ? 'current' : 'earlier' };
  });
}

async function selectOriginalFiles(db: Database, entry: EntryView): Promise<OriginalFile[]> {
  const files = await db.select().from(mediaFiles).where(eq(mediaFiles.entryId, entry.id));

  // A pull can deliver a clip or photo before its file's row.
  function findFile(fileId: string, index: number, photo: Photo | null): OriginalFile[] {
    const file = files.find(({ id }) => id === fileId);
    return file ? [{ ...file, number: index + 1, photo }] : [];
  }

  return [
    ...entry.clips.flatMap((clip, index) => findFile(clip.fileId, index, null)),
    ...entry.photos.flatMap((photo, index) => findFile(photo.originalFileId, index, photo)),
  ];
}

/** Returns null once the entry has been deleted. */
export function getEntryHistory(store: Store, entryId: string): Promise<EntryHistory | null> {
  return store.read(async (db) => {
    const entry = await selectEntryView(db, entryId);
    if (!entry) return null;
    const transcript = await db
      .select()
      .from(transcripts)
      .where(eq(transcripts.entryId, entryId))
      .get();
    const hasResult =
      transcript && (transcript.status === 'done' || transcript.text || transcript.originalText);

    return {
      entry,
      utcOffset: formatUtcOffset(entry.tzOffsetMin),
      clockLead: getClockLead(entry),
      machineTranscript: hasResult
        ? { text: transcript.text, originalText: transcript.originalText }
        : null,
      edits: await selectEdits(db, entry),
      originalFiles: await selectOriginalFiles(db, entry),
    };
  });
}
