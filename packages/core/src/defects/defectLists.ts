import type { Entry } from '@sitelog/protocol';
import { and, asc, count, eq, isNull, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../database/database';
import { entries } from '../database/schema';

/** The earliest due date first, which puts overdue defects on top whatever today's date is. */
const OPEN_ORDER = [
  sql`${entries.defectDueDate} asc nulls last`,
  asc(entries.recordedAt),
  asc(entries.id),
];

function isOpenDefect(projectId: string): SQL | undefined {
  return and(
    eq(entries.projectId, projectId),
    eq(entries.category, 'defect'),
    isNull(entries.defectClosedAt),
  );
}

export async function selectOpenDefectCount(db: Database, projectId: string): Promise<number> {
  const row = await db
    .select({ count: count() })
    .from(entries)
    .where(isOpenDefect(projectId))
    .get();
  return row?.count ?? 0;
}

/** Returns all open defects of the project, overdue ones first and undated ones last. */
export function selectOpenDefects(db: Database, projectId: string): Promise<Entry[]> {
  return db
    .select()
    .from(entries)
    .where(isOpenDefect(projectId))
    .orderBy(...OPEN_ORDER);
}
