import type { DailyLog, DiaryCursor, DiaryPage, EntryView } from '@sitelog/core';

export type DiaryItem =
  | { type: 'day'; key: string; dailyLog: DailyLog }
  | { type: 'entry'; key: string; entry: EntryView };

function toDayItem(dailyLog: DailyLog): DiaryItem {
  return { type: 'day', key: dailyLog.date, dailyLog };
}

/**
 * Flattens a page into list rows: each day's heading, followed by its entries. The day of `cursor`
 * has its heading on an earlier page.
 */
export function buildDiaryItems(page: DiaryPage, cursor: DiaryCursor | null): DiaryItem[] {
  return page.dailyLogs.flatMap((dailyLog) => {
    const entryItems = page.entries
      .filter((entry) => entry.localDate === dailyLog.date)
      .map((entry): DiaryItem => ({ type: 'entry', key: entry.id, entry }));
    return dailyLog.date === cursor?.localDate ? entryItems : [toDayItem(dailyLog), ...entryItems];
  });
}

/** Gives `openingLog` a heading even if its day is empty, which is the way to that day's sheet. */
export function addOpeningDay(items: DiaryItem[], openingLog: DailyLog): DiaryItem[] {
  const newestDate = items[0]?.type === 'day' ? items[0].dailyLog.date : '';
  return openingLog.date > newestDate ? [toDayItem(openingLog), ...items] : items;
}
