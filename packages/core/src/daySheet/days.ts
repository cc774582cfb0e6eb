import { and, eq, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { inList } from '../database/inList';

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
