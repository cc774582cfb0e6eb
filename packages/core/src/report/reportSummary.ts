import { and, asc, count, desc, eq, inArray, sql } from 'drizzle-orm';

import type { Database } from '../database/database';
import { entries, localFiles, mediaFiles, photos, transcripts } from '../database/schema';
import type { Store } from '../database/store';
import { REPORT_LANGUAGES, reportLanguageSchema, type ReportLanguage } from './labels';
import {
  matchEarlierDefects,
  matchRange,
  matchSelection,
  selectIncludedSheetDates,
  type ReportSelection,
} from './reportSelection';

/** What a report of a selection would hold. */
export interface ReportSummary {
  entryCount: number;
  /** Entries of the date range that are not selected. */
  omittedEntryCount: number;
  /** Selected days that have a day sheet or a sign-off. */
  sheetCount: number;
  /** Open defects from before the date range. */
  earlierDefectCount: number;
  pendingTranscriptCount: number;
  photoCount: number;
  photoBytes: number;
  /** Photos whose print copy is not on this phone. */
  remotePhotoCount: number;
  /** The most frequent transcript language that has report labels, or else English. */
  language: ReportLanguage;
}

async function selectLanguage(db: Database, selection: ReportSelection): Promise<ReportLanguage> {
  const row = await db
    .select({ language: entries.transcriptLang })
    .from(entries)
    .where(and(matchSelection(selection), inArray(entries.transcriptLang, REPORT_LANGUAGES)))
    .groupBy(entries.transcriptLang)
    .orderBy(desc(count()), asc(entries.transcriptLang))
    .get();
  return reportLanguageSchema.parse(row?.language ?? 'en');
}

export async function selectReportSummary(
  db: Database,
  selection: ReportSelection,
): Promise<ReportSummary> {
  const isSelected = matchSelection(selection);
  const entryCount = await db.$count(entries, isSelected);
  const selectedIds = db.select({ id: entries.id }).from(entries).where(isSelected);
  const [photoTotals] = await db
    .select({
      photoCount: count(),
      photoBytes: sql<number>`total(${mediaFiles.sizeBytes})`,
      remotePhotoCount: sql<number>`count(*) - count(${localFiles.id})`,
    })
    .from(photos)
    .leftJoin(mediaFiles, eq(mediaFiles.id, photos.printFileId))
    .leftJoin(localFiles, eq(localFiles.id, photos.printFileId))
    .where(inArray(photos.entryId, selectedIds));
  if (!photoTotals) throw new Error('the aggregate query on photos returned no row');

  return {
    ...photoTotals,
    entryCount,
    omittedEntryCount: (await db.$count(entries, matchRange(selection))) - entryCount,
    sheetCount: (await selectIncludedSheetDates(db, selection)).length,
    earlierDefectCount: await db.$count(entries, matchEarlierDefects(selection)),
    pendingTranscriptCount: await db.$count(
      transcripts,
      and(
        inArray(transcripts.entryId, selectedIds),
        inArray(transcripts.status, ['pending', 'processing']),
      ),
    ),
    language: await selectLanguage(db, selection),
  };
}

export function getReportSummary(store: Store, selection: ReportSelection): Promise<ReportSummary> {
  return store.read((db) => selectReportSummary(db, selection));
}

export function hasReportContent(summary: ReportSummary, includeDaySheets: boolean): boolean {
  return summary.entryCount > 0 || (includeDaySheets && summary.sheetCount > 0);
}
