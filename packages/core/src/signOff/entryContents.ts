import type { Entry } from '@sitelog/protocol';
import { and, eq, inArray } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Database } from '../database/database';
import { groupByEntry } from '../database/groupRows';
import { inList } from '../database/inList';
import {
  audioClips,
  entries,
  mediaFiles,
  photos,
  transcriptEdits,
  transcripts,
} from '../database/schema';
import { buildTranscriptView, type TranscriptView } from '../transcription/transcriptView';

/** An entry with everything of it that a signature covers. */
export interface EntryContent extends Entry {
  transcript: Pick<TranscriptView, 'text' | 'originalText' | 'edited'> | null;
  /** A checksum is null while a pull has delivered the clip or photo and not yet its file. */
  clips: { sha256: string | null }[];
  photos: {
    takenAt: string;
    caption: string | null;
    originalSha256: string | null;
    annotatedSha256: string | null;
  }[];
}

const annotatedFiles = alias(mediaFiles, 'annotated_files');

/** Returns the entries of `dates`, oldest first. */
export async function selectEntryContents(
  db: Database,
  projectId: string,
  dates: readonly string[],
): Promise<EntryContent[]> {
  const isSelected = and(eq(entries.projectId, projectId), inList(entries.localDate, dates));
  const entryIds = db.select({ id: entries.id }).from(entries).where(isSelected);

  const entryRows = await db
    .select()
    .from(entries)
    .where(isSelected)
    .orderBy(entries.localDate, entries.recordedAt, entries.id);
  const clipGroups = groupByEntry(
    await db
      .select({ entryId: audioClips.entryId, sha256: mediaFiles.sha256 })
      .from(audioClips)
      .leftJoin(mediaFiles, eq(mediaFiles.id, audioClips.fileId))
      .where(inArray(audioClips.entryId, entryIds))
      .orderBy(audioClips.position, audioClips.id),
  );
  const photoGroups = groupByEntry(
    await db
      .select({
        entryId: photos.entryId,
        takenAt: photos.takenAt,
        caption: photos.caption,
        originalSha256: mediaFiles.sha256,
        annotatedSha256: annotatedFiles.sha256,
      })
      .from(photos)
      .leftJoin(mediaFiles, eq(mediaFiles.id, photos.originalFileId))
      .leftJoin(annotatedFiles, eq(annotatedFiles.id, photos.annotatedFileId))
      .where(inArray(photos.entryId, entryIds))
      .orderBy(photos.position, photos.id),
  );
  const transcriptGroups = groupByEntry(
    await db.select().from(transcripts).where(inArray(transcripts.entryId, entryIds)),
  );
  const editGroups = groupByEntry(
    await db.select().from(transcriptEdits).where(inArray(transcriptEdits.entryId, entryIds)),
  );

  return entryRows.map((entry) => {
    const transcript = transcriptGroups.get(entry.id)?.[0];
    const edits = editGroups.get(entry.id) ?? [];
    return {
      ...entry,
      transcript: transcript ? buildTranscriptView(transcript, edits, undefined) : null,
      clips: clipGroups.get(entry.id) ?? [],
      photos: photoGroups.get(entry.id) ?? [],
    };
  });
}
