import type { DailyLog, DiaryPage, EntryView } from '@sitelog/core';

export type DiaryItem =
  | { type: 'day'; key: string; dailyLog: DailyLog }
  | { type: 'entry'; key: string; entry: EntryView };

/**
 * Flattens pages into list rows: each day's heading, followed by its entries. `openingLog` gets a
 * heading even if its day is empty, which is the way to that day's sheet.
 */
export function buildDiaryItems(pages: DiaryPage[], openingLog: DailyLog | null): DiaryItem[] {
  const items: DiaryItem[] = [];
  let currentDate: string | undefined;
  for (const { dailyLogs, entries } of pages) {
    for (const dailyLog of dailyLogs) {
      if (dailyLog.date !== currentDate) items.push({ type: 'day', key: dailyLog.date, dailyLog });
      currentDate = dailyLog.date;
      for (const entry of entries.filter(({ localDate }) => localDate === dailyLog.date)) {
        items.push({ type: 'entry', key: entry.id, entry });
      }
    }
  }

  const newestDate = pages[0]?.dailyLogs[0]?.date ?? '';
  if (!openingLog || openingLog.date <= newestDate) return items;
  return [{ type: 'day', key: openingLog.date, dailyLog: openingLog }, ...items];
}
