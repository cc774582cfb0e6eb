import { and, between, desc, eq } from 'drizzle-orm';

import type { Database } from '../database/database';
import { dailyLogs, entries } from '../database/schema';
import type { Store } from '../database/store';
import type { DailyLog } from '../entries';
import { addDays } from '../time/localTime';
import type { DateRange } from './reportLocale';
import type { ReportRange } from './reportSelection';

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

/** Returns the shortest recent period that has entries, or null when the project has none. */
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
  if (!latest) return null;

  const { date } = latest;
  const recentRanges = [getPresetRange('today', today), getPresetRange('last7Days', today)];
  const recentRange = recentRanges.find(
    ({ fromDate, toDate }) => fromDate <= date && date <= toDate,
  );
  return recentRange ?? { fromDate: date, toDate: date };
}

/** Returns the days of `range` that have entries, newest first. */
export function listReportDays(store: Store, range: ReportRange): Promise<DailyLog[]> {
  return store.read((db) =>
    db
      .select()
      .from(dailyLogs)
      .where(
        and(
          eq(dailyLogs.projectId, range.projectId),
          between(dailyLogs.date, range.fromDate, range.toDate),
        ),
      )
      .orderBy(desc(dailyLogs.date)),
  );
}
