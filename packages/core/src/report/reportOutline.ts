import type { Entry } from '@sitelog/protocol';
import { asc, eq, inArray } from 'drizzle-orm';

import type { Database } from '../database/database';
import { groupRows } from '../database/groupRows';
import { audioClips, entries, localFiles, mediaFiles, photos } from '../database/schema';
import type { ReportChoices } from './reportChoices';
import { countEntriesByDate } from './reportDays';
import {
  matchRange,
  matchSelection,
  selectIncludedSheetDates,
  type ReportSelection,
} from './reportSelection';

export interface OutlinePhoto {
  fileId: string;
  /** Null while the file's row has not been pulled yet. */
  sizeBytes: number | null;
  isLocal: boolean;
  suitsCover: boolean;
}

export interface OutlineEntry extends Pick<
  Entry,
  'id' | 'localDate' | 'tzOffsetMin' | 'category' | 'delayMin' | 'defectClosedAt'
> {
  /** Counts from 1 through the whole report. */
  entryNumber: number;
  clipCount: number;
  photos: OutlinePhoto[];
}

/** A day of the report, or the part of it that one chunk prints. It can have no entries. */
export interface OutlineDay {
  date: string;
  entries: OutlineEntry[];
  /** Entries of the whole day that are not selected. */
  omittedEntryCount: number;
}

async function selectOutlineEntries(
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
      category: entries.category,
      delayMin: entries.delayMin,
      defectClosedAt: entries.defectClosedAt,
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
    .orderBy(asc(photos.position), asc(photos.id));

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

/**
 * Returns the selected days and entries in print order, without their text. That is enough to
 * number them and to plan the volumes, and the content is then loaded one chunk at a time.
 */
export async function selectOutline(
  db: Database,
  selection: ReportSelection,
  { includePhotos, includeDaySheets }: ReportChoices,
): Promise<OutlineDay[]> {
  const entryGroups = groupRows(
    await selectOutlineEntries(db, selection, includePhotos),
    (entry) => entry.localDate,
  );
  const sheetDates = includeDaySheets ? await selectIncludedSheetDates(db, selection) : [];
  const totalCounts = await countEntriesByDate(db, matchRange(selection));

  return [...new Set([...entryGroups.keys(), ...sheetDates])].sort().map((date) => {
    const dayEntries = entryGroups.get(date) ?? [];
    const omittedEntryCount = (totalCounts.get(date) ?? 0) - dayEntries.length;
    return { date, entries: dayEntries, omittedEntryCount };
  });
}

export function listOutlineEntries(days: OutlineDay[]): OutlineEntry[] {
  return days.flatMap((day) => day.entries);
}

export function listOutlinePhotos(days: OutlineDay[]): OutlinePhoto[] {
  return listOutlineEntries(days).flatMap((entry) => entry.photos);
}

export function isOpenDefect(entry: Pick<Entry, 'category' | 'defectClosedAt'>): boolean {
  return entry.category === 'defect' && entry.defectClosedAt === null;
}
