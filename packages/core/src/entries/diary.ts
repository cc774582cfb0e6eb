import type { Entry } from '@sitelog/protocol';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';

import { dailyLogs, entries } from '../database/schema';
import type { Store } from '../database/store';
import { selectEntryViews, type EntryView } from './entryViews';

const PAGE_ENTRY_COUNT = 40;

export type DailyLog = typeof dailyLogs.$inferSelect;

export type DiaryCursor = Pick<Entry, 'localDate' | 'recordedAt' | 'id'>;

export interface DiaryPage {
  entries: EntryView[];
  /** The logs of the dates on this page. A log's entries can continue on the next page. */
  dailyLogs: DailyLog[];
  nextCursor: DiaryCursor | null;
}

/** Returns the entries that follow `cursor`, newest first. */
export function getDiaryPage(
  store: Store,
  projectId: string,
  cursor: DiaryCursor | null,
): Promise<DiaryPage> {
  const isAfterCursor = cursor
    ? sql`(${entries.localDate}, ${entries.recordedAt}, ${entries.id})
        < (${cursor.localDate}, ${cursor.recordedAt}, ${cursor.id})`
    : undefined;

  return store.read(async (db) => {
    const pageEntries = await selectEntryViews(db, {
      where: and(eq(entries.projectId, projectId), isAfterCursor),
      orderBy: [desc(entries.localDate), desc(entries.recordedAt), desc(entries.id)],
      limit: PAGE_ENTRY_COUNT,
    });
    const dates = [...new Set(pageEntries.map((entry) => entry.localDate))];
    const last = pageEntries[PAGE_ENTRY_COUNT - 1];

    return {
      entries: pageEntries,
      dailyLogs: await db
        .select()
        .from(dailyLogs)
        .where(and(eq(dailyLogs.projectId, projectId), inArray(dailyLogs.date, dates))),
      nextCursor: last
        ? { localDate: last.localDate, recordedAt: last.recordedAt, id: last.id }
        : null,
    };
  });
}
