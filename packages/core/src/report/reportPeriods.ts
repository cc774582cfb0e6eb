import { desc, eq } from 'drizzle-orm';

import type { Database } from '../database/database';
import { entries } from '../database/schema';
import { selectDaySheetDates } from '../daySheet/daySheetViews';
import { addDays } from '../time/localTime';
import type { DateRange } from './reportLocale';

export const PERIOD_PRESETS = ['today', 'last7Days', 'thisMonth', 'lastMonth'] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

function getMonthStart(localDate: string): string {
  return `${localDate.slice(0, 7)}-01`;
}

export function getPresetRange(preset: PeriodPreset, today: string): DateRange {
  switch (preset) {
    case 'today':
      return { fromDate: today, toDate: today };
    case 'last7Days':
      return { fromDate: addDays(today, -6), toDate: today };
    case 'thisMonth':
      return { fromDate: getMonthStart(today), toDate: today };
    case 'lastMonth': {
      const toDate = addDays(getMonthStart(today), -1);
      return { fromDate: getMonthStart(toDate), toDate };
    }
  }
}

/** Moves one end of `range` to `date`, and the other end too if they would cross. */
export function moveRangeEnd(range: DateRange, end: keyof DateRange, date: string): DateRange {
  const moved = { ...range, [end]: date };
  return moved.fromDate <= moved.toDate ? moved : { fromDate: date, toDate: date };
}

/** Returns the shortest recent period that has entries or day sheets, or null when the project has none. */
export async function selectInitialRange(
  db: Database,
  projectId: string,
  today: string,
): Promise<DateRange | null> {
  const latest = await db
    .select({ date: entries.localDate })
    .from(entries)
    .where(eq(entries.projectId, projectId))
    .orderBy(desc(entries.localDate))
    .limit(1)
    .get();
  // A sheet can be filled in ahead, such as for a public holiday.
  const pastSheetDates = (await selectDaySheetDates(db, projectId)).filter((date) => date <= today);
  const date = [...pastSheetDates, ...(latest ? [latest.date] : [])].sort().at(-1);
  if (!date) return null;

  const recentRanges = [getPresetRange('today', today), getPresetRange('last7Days', today)];
  const recentRange = recentRanges.find(
    ({ fromDate, toDate }) => fromDate <= date && date <= toDate,
  );
  return recentRange ?? { fromDate: date, toDate: date };
}
