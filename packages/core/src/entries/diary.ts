import type { Category, Entry } from '@sitelog/protocol';
import { and, desc, eq, inArray, lte, sql } from 'drizzle-orm';

import type { Database } from '../database/database';
import { dailyLogs, entries } from '../database/schema';
import type { Store } from '../database/store';
import { selectDaySheetDates } from '../daySheet';
import { addDays } from '../time/localTime';
import { selectEntryViews, type EntryView } from './entryViews';

const PAGE_ENTRY_COUNT = 40;
const EARLIEST_DATE = '1000-01-01';
const LATEST_DATE = '9999-12-31';

export type DailyLog = typeof dailyLogs.$inferSelect;

export type DiaryCursor = Pick<Entry, 'localDate' | 'recordedAt' | 'id'>;

export interface DiaryFilter {
  category?: Category;
  /** Starts the diary at this date instead of at its newest entry. */
  latestDate?: string;
}

export interface DiaryPage {
  entries: EntryView[];
  /**
   * The days on this page, newest first, with those that have only a day sheet. A day's entries can
   * continue on the next page.
   */
  dailyLogs: DailyLog[];
  nextCursor: DiaryCursor | null;
}

async function selectDailyLogs(
  db: Database,
  projectId: string,
  dates: string[],
): Promise<DailyLog[]> {
  const uniqueDates = [...new Set(dates)].sort().reverse();
  const logs = await db
    .select()
    .from(dailyLogs)
    .where(and(eq(dailyLogs.projectId, projectId), inArray(dailyLogs.date, uniqueDates)));
  return uniqueDates.map(
    (date) => logs.find((log) => log.date === date) ?? { projectId, date, entryCount: 0 },
  );
}

/** Returns the entries that follow `cursor`, newest first. */
export function getDiaryPage(
  store: Store,
  projectId: string,
  cursor: DiaryCursor | null,
  { category, latestDate = LATEST_DATE }: DiaryFilter = {},
): Promise<DiaryPage> {
  const isAfterCursor = cursor
    ? sql`(${entries.localDate}, ${entries.recordedAt}, ${entries.id})
        < (${cursor.localDate}, ${cursor.recordedAt}, ${cursor.id})`
    : lte(entries.localDate, latestDate);

  return store.read(async (db) => {
    const pageEntries = await selectEntryViews(db, {
      where: and(
        eq(entries.projectId, projectId),
        category && eq(entries.category, category),
        isAfterCursor,
      ),
      orderBy: [desc(entries.localDate), desc(entries.recordedAt), desc(entries.id)],
      limit: PAGE_ENTRY_COUNT,
    });
    const last = pageEntries[PAGE_ENTRY_COUNT - 1];
    const pageRange = {
      fromDate: last?.localDate ?? EARLIEST_DATE,
      toDate: cursor ? addDays(cursor.localDate, -1) : latestDate,
    };
    const sheetDates = category ? [] : await selectDaySheetDates(db, projectId, pageRange);
    const entryDates = pageEntries.map((entry) => entry.localDate);

    return {
      entries: pageEntries,
      dailyLogs: await selectDailyLogs(db, projectId, [...entryDates, ...sheetDates]),
      nextCursor: last
        ? { localDate: last.localDate, recordedAt: last.recordedAt, id: last.id }
        : null,
    };
  });
}
