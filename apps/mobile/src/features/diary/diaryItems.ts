import type { DailyLog, DiaryPage, EntryView } from '@sitelog/core';

export type DiaryItem =
  | { type: 'day'; key: string; dailyLog: DailyLog }
  | { type: 'entry'; key: string; entry: EntryView };

/** Flattens pages into list rows: each day's heading, followed by its entries. */
export function buildDiaryItems(pages: DiaryPage[]): DiaryItem[] {
  const items: DiaryItem[] = [];
  let currentDate: string | undefined;
  for (const { dailyLogs, entries } of pages) {
    for (const entry of entries) {
      const dailyLog = dailyLogs.find((log) => log.date === entry.localDate);
      if (dailyLog && dailyLog.date !== currentDate) {
        items.push({ type: 'day', key: dailyLog.date, dailyLog });
        currentDate = dailyLog.date;
      }
      items.push({ type: 'entry', key: entry.id, entry });
    }
  }
  return items;
}
