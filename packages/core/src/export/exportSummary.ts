import { count, eq, sql } from 'drizzle-orm';

import { audioClips, entries, localFiles, mediaFiles, photos, reports } from '../database/schema';
import type { Store } from '../database/store';
import { selectDaySheetDates } from '../daySheet/daySheetViews';
import { matchExportedFiles } from './projectSnapshot';

/** An entry's rows in all tables, with a typical transcript. */
const ENTRY_TEXT_BYTES = 4000;
const FIXED_TEXT_BYTES = 5000;

export interface ExportSummary {
  entryCount: number;
  photoCount: number;
  clipCount: number;
  /** Days with a day sheet or a sign-off. */
  dayCount: number;
  reportCount: number;
  estimatedBytes: number;
  /** The files that are not on this phone. */
  remoteFileCount: number;
  remoteBytes: number;
}

export function estimateTextBytes(entryCount: number): number {
  return FIXED_TEXT_BYTES + entryCount * ENTRY_TEXT_BYTES;
}

export function getExportSummary(store: Store, projectId: string): Promise<ExportSummary> {
  return store.read(async (db) => {
    const [fileTotals = { totalBytes: 0, remoteFileCount: 0, remoteBytes: 0 }] = await db
      .select({
        totalBytes: sql<number>`total(${mediaFiles.sizeBytes})`,
        remoteFileCount: sql<number>`${count()} - ${count(localFiles.id)}`,
        remoteBytes: sql<number>`total(${mediaFiles.sizeBytes}) filter (where ${localFiles.id} is null)`,
      })
      .from(mediaFiles)
      .leftJoin(localFiles, eq(localFiles.id, mediaFiles.id))
      .where(matchExportedFiles(db, projectId));
    const { totalBytes, ...remoteTotals } = fileTotals;
    const entryCount = await db.$count(entries, eq(entries.projectId, projectId));
    return {
      entryCount,
      photoCount: await db.$count(photos, eq(photos.projectId, projectId)),
      clipCount: await db.$count(audioClips, eq(audioClips.projectId, projectId)),
      dayCount: (await selectDaySheetDates(db, projectId)).length,
      reportCount: await db.$count(reports, eq(reports.projectId, projectId)),
      estimatedBytes: totalBytes + estimateTextBytes(entryCount),
      ...remoteTotals,
    };
  });
}
