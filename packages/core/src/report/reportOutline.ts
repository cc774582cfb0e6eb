import type { Entry } from '@sitelog/protocol';
import { asc, eq, inArray } from 'drizzle-orm';

import type { Database } from '../database/database';
import { audioClips, entries, localFiles, mediaFiles, photos } from '../database/schema';
import { matchSelection, type ReportSelection } from './reportSelection';

export interface OutlinePhoto {
  fileId: string;
  /** Null while the file's row has not been pulled yet. */
  sizeBytes: number | null;
  isLocal: boolean;
  suitsCover: boolean;
}

export interface OutlineEntry extends Pick<Entry, 'id' | 'localDate' | 'tzOffsetMin'> {
  /** Counts from 1 through the whole report. */
  entryNumber: number;
  clipCount: number;
  photos: OutlinePhoto[];
}

/**
 * Returns the selected entries in print order, without their text. That is enough to number them
 * and to plan the volumes, and the content is then loaded one chunk at a time.
 */
export async function selectOutline(
  db: Database,
  selection: ReportSelection,
  includePhotos: boolean,
): Promise<OutlineEntry[]> {
  const isSelected = matchSelection(selection);
  const entryRows = await db
    .select({
      id: entries.id,
      localDate: entries.localDate,
      tzOffsetMin: entries.tzOffsetMin,
      clipCount: db.$count(audioClips, eq(audioClips.entryId, entries.id)),
    })
    .from(entries)
    .where(isSelected)
    .orderBy(asc(entries.localDate), asc(entries.recordedAt), asc(entries.id));
  const outline = entryRows.map<OutlineEntry>((row, index) => ({
    ...row,
    entryNumber: index + 1,
    photos: [],
  }));
  if (!includePhotos) return outline;

  const photoRows = await db
    .select({
      entryId: photos.entryId,
      fileId: photos.printFileId,
      width: photos.width,
      height: photos.height,
      annotatedFileId: photos.annotatedFileId,
      sizeBytes: mediaFiles.sizeBytes,
      localFileId: localFiles.id,
    })
    .from(photos)
    .leftJoin(mediaFiles, eq(mediaFiles.id, photos.printFileId))
    .leftJoin(localFiles, eq(localFiles.id, photos.printFileId))
    .where(inArray(photos.entryId, db.select({ id: entries.id }).from(entries).where(isSelected)))
    .orderBy(asc(photos.position));

  const entriesById = new Map(outline.map((entry) => [entry.id, entry]));
  for (const row of photoRows) {
    entriesById.get(row.entryId)?.photos.push({
      fileId: row.fileId,
      sizeBytes: row.sizeBytes,
      isLocal: row.localFileId !== null,
      suitsCover: row.width > row.height && row.annotatedFileId === null,
    });
  }
  return outline;
}

export function listOutlinePhotos(outline: OutlineEntry[]): OutlinePhoto[] {
  return outline.flatMap((entry) => entry.photos);
}

/** Groups items by local date, keeping their order. */
export function groupByDate<Item extends Pick<Entry, 'localDate'>>(
  items: Item[],
): Map<string, Item[]> {
  const days = new Map<string, Item[]>();
  for (const item of items) {
    const day = days.get(item.localDate);
    if (day) day.push(item);
    else days.set(item.localDate, [item]);
  }
  return days;
}
