import { and, eq, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { inList } from '../sync/inList';

/** One local date of one project. */
export interface Day {
  projectId: string;
  date: string;
}

export function isOnDates(
  table: { projectId: SQLiteColumn; date: SQLiteColumn },
  projectId: string,
  dates: readonly string[],
): SQL | undefined {
  return and(eq(table.projectId, projectId), inList(table.date, dates));
}

export function groupRows<Row>(rows: Row[], getKey: (row: Row) => string): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(getKey(row));
    if (group) group.push(row);
    else groups.set(getKey(row), [row]);
  }
  return groups;
}

export function groupByDate<Row extends { date: string }>(rows: Row[]): Map<string, Row[]> {
  return groupRows(rows, (row) => row.date);
}
