import { and, between, eq, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { entries } from '../database/schema';
import type { DateRange } from './reportLocale';

export interface ReportRange extends DateRange {
  projectId: string;
}

/** For each local date, the ids of the entries that are left out, or `all`. */
export type Exclusions = Record<string, string[] | 'all'>;

/** Lists what is left out, so that selecting 20,000 entries needs none of their ids. */
export interface ReportSelection extends ReportRange {
  exclusions: Exclusions;
}

export function isEntryIncluded(exclusions: Exclusions, date: string, entryId: string): boolean {
  const exclusion = exclusions[date] ?? [];
  return exclusion !== 'all' && !exclusion.includes(entryId);
}

export function countIncludedEntries(
  exclusions: Exclusions,
  date: string,
  entryCount: number,
): number {
  const exclusion = exclusions[date] ?? [];
  return exclusion === 'all' ? 0 : Math.max(0, entryCount - exclusion.length);
}

/** Includes the whole day, or leaves it out if it was wholly included. */
export function toggleDay(exclusions: Exclusions, date: string): Exclusions {
  const exclusion = exclusions[date] ?? [];
  return { ...exclusions, [date]: exclusion === 'all' || exclusion.length > 0 ? [] : 'all' };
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

/** The values are one JSON parameter, because SQLite limits the number of parameters. */
function matchNoneOf(column: SQLiteColumn, values: string[]): SQL {
  return sql`${column} not in (select value from json_each(${JSON.stringify(values)}))`;
}

export function matchRange({ projectId, fromDate, toDate }: ReportRange): SQL | undefined {
  return and(eq(entries.projectId, projectId), between(entries.localDate, fromDate, toDate));
}

export function matchSelection(selection: ReportSelection): SQL | undefined {
  const { exclusions } = selection;
  const excludedDates = Object.keys(exclusions).filter((date) => exclusions[date] === 'all');
  const excludedIds = Object.values(exclusions).flatMap((ids) => (ids === 'all' ? [] : ids));
  return and(
    matchRange(selection),
    matchNoneOf(entries.localDate, excludedDates),
    matchNoneOf(entries.id, excludedIds),
  );
}
