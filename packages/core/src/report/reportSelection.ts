import { categorySchema, type Entry } from '@sitelog/protocol';
import { and, between, eq, isNull, lt, not, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '../database/database';
import { inList } from '../database/inList';
import { entries } from '../database/schema';
import { selectDaySheetDates } from '../daySheet/daySheetViews';
import type { DateRange } from './reportLocale';

export const categoryOptionSchema = z.enum([...categorySchema.options, 'uncategorized']);
export type CategoryOption = z.infer<typeof categoryOptionSchema>;

export interface ReportRange extends DateRange {
  projectId: string;
}

/** For each local date, the ids of the entries that are left out, or `all` with the day's sheet. */
export type Exclusions = Record<string, string[] | 'all'>;

/** Lists what is left out, so that selecting 20,000 entries needs none of their ids. */
export interface ReportSelection extends ReportRange {
  exclusions: Exclusions;
  excludedCategories?: CategoryOption[];
}

export function isCategoryIncluded(
  { excludedCategories = [] }: ReportSelection,
  category: Entry['category'],
): boolean {
  return !excludedCategories.includes(category ?? 'uncategorized');
}

export function isDayIncluded(exclusions: Exclusions, date: string): boolean {
  return exclusions[date] !== 'all';
}

export function isEntryIncluded(exclusions: Exclusions, date: string, entryId: string): boolean {
  const exclusion = exclusions[date] ?? [];
  return exclusion !== 'all' && !exclusion.includes(entryId);
}

export function setDayIncluded(
  exclusions: Exclusions,
  date: string,
  isIncluded: boolean,
): Exclusions {
  return { ...exclusions, [date]: isIncluded ? [] : 'all' };
}

export function toggleEntry(
  exclusions: Exclusions,
  date: string,
  entryId: string,
  dayEntryIds: string[],
): Exclusions {
  const excludedIds = dayEntryIds.filter(
    (id) => isEntryIncluded(exclusions, date, id) === (id === entryId),
  );
  return { ...exclusions, [date]: excludedIds };
}

export function matchRange({ projectId, fromDate, toDate }: ReportRange): SQL | undefined {
  return and(eq(entries.projectId, projectId), between(entries.localDate, fromDate, toDate));
}

/** Matches the defects that were raised before the range and are still open. */
export function matchEarlierDefects({ projectId, fromDate }: ReportRange): SQL | undefined {
  return and(
    eq(entries.projectId, projectId),
    eq(entries.category, 'defect'),
    isNull(entries.defectClosedAt),
    lt(entries.localDate, fromDate),
  );
}

export function matchCategories({ excludedCategories = [] }: ReportSelection): SQL {
  return not(inList(sql`coalesce(${entries.category}, 'uncategorized')`, excludedCategories));
}

export function matchSelection(selection: ReportSelection): SQL | undefined {
  const { exclusions } = selection;
  const excludedDates = Object.keys(exclusions).filter((date) => !isDayIncluded(exclusions, date));
  const excludedIds = Object.values(exclusions).flatMap((ids) => (ids === 'all' ? [] : ids));
  return and(
    matchRange(selection),
    matchCategories(selection),
    not(inList(entries.localDate, excludedDates)),
    not(inList(entries.id, excludedIds)),
  );
}

/** Returns the selected dates that have a day sheet or a sign-off, oldest first. */
export async function selectIncludedSheetDates(
  db: Database,
  selection: ReportSelection,
): Promise<string[]> {
  const dates = await selectDaySheetDates(db, selection.projectId, selection);
  return dates.filter((date) => isDayIncluded(selection.exclusions, date));
}
