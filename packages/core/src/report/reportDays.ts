import { and, count, desc, type SQL } from 'drizzle-orm';

import type { Database } from '../database/database';
import { entries } from '../database/schema';
import type { Store } from '../database/store';
import { selectDaySheetDates } from '../daySheet/daySheetViews';
import { selectEntryViews, type EntryView } from '../entries/entryViews';
import {
  matchCategories,
  matchRange,
  matchSelection,
  type ReportSelection,
} from './reportSelection';

/** Above any day on a site, and below SQLite's limit on query parameters. */
const MAX_LISTED_DAY_ENTRY_COUNT = 2000;

/** A day that the user can choose from. */
export interface ReportDay {
  date: string;
  /** Entries in the selected categories. */
  entryCount: number;
  includedCount: number;
  /** Whether it has a day sheet or a sign-off. */
  hasSheet: boolean;
}

export async function countEntriesByDate(
  db: Database,
  condition: SQL | undefined,
): Promise<Map<string, number>> {
  const rows = await db
    .select({ date: entries.localDate, entryCount: count() })
    .from(entries)
    .where(condition)
    .groupBy(entries.localDate);
  return new Map(rows.map((row) => [row.date, row.entryCount]));
}

/** Returns the days of the range that have a sheet or entries in the selected categories, newest first. */
export function listReportDays(store: Store, selection: ReportSelection): Promise<ReportDay[]> {
  return store.read(async (db) => {
    const entryCounts = await countEntriesByDate(
      db,
      and(matchRange(selection), matchCategories(selection)),
    );
    const includedCounts = await countEntriesByDate(db, matchSelection(selection));
    const sheetDates = new Set(await selectDaySheetDates(db, selection.projectId, selection));
    const dates = [...new Set([...entryCounts.keys(), ...sheetDates])].sort().reverse();
    return dates.map((date) => ({
      date,
      entryCount: entryCounts.get(date) ?? 0,
      includedCount: includedCounts.get(date) ?? 0,
      hasSheet: sheetDates.has(date),
    }));
  });
}

/** Returns one day's entries to choose from, newest first. */
export function listDayEntries(
  store: Store,
  projectId: string,
  date: string,
): Promise<EntryView[]> {
  return store.read((db) =>
    selectEntryViews(db, {
      where: matchRange({ projectId, fromDate: date, toDate: date }),
      orderBy: [desc(entries.recordedAt), desc(entries.id)],
      limit: MAX_LISTED_DAY_ENTRY_COUNT,
    }),
  );
}
