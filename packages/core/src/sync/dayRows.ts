// A day's sheet, crews, equipment and sign-offs have no parent row. They are kept, moved and
// discarded together, as an entry's rows are.

import { eq, type SQL } from 'drizzle-orm';

import type { Database } from '../database/database';
import { inList } from '../database/inList';
import {
  crews,
  daySheets,
  equipment,
  outbox,
  rejectedMutations,
  signOffs,
} from '../database/schema';
import { isOnDates, type Day } from '../daySheet/days';

const DAY_TABLES = [daySheets, crews, equipment, signOffs];

type DayRow = Day & { id: string };

async function selectDayRows(
  db: Database,
  getCondition: (table: (typeof DAY_TABLES)[number]) => SQL | undefined,
): Promise<DayRow[]> {
  const rows: DayRow[][] = [];
  for (const table of DAY_TABLES) {
    const { id, projectId, date } = table;
    rows.push(await db.select({ id, projectId, date }).from(table).where(getCondition(table)));
  }
  return rows.flat();
}

/** Returns the day of each of `rowIds` that belongs to one. */
export async function selectDaysByRowId(db: Database, rowIds: string[]): Promise<Map<string, Day>> {
  if (rowIds.length === 0) return new Map();
  const rows = await selectDayRows(db, (table) => inList(table.id, rowIds));
  return new Map(rows.map(({ id, ...day }) => [id, day]));
}

/** Deletes the days' rows and unsent mutations on this phone only. */
export async function deleteDays(db: Database, projectId: string, dates: string[]): Promise<void> {
  const rows = await selectDayRows(db, (table) => isOnDates(table, projectId, dates));
  const rowIds = rows.map(({ id }) => id);
  for (const table of DAY_TABLES) await db.delete(table).where(inList(table.id, rowIds));
  for (const table of [outbox, rejectedMutations]) {
    await db.delete(table).where(inList(table.rowId, rowIds));
  }
}

/** Deletes the project's days that have no row among `protectedIds`. */
export async function deleteUnprotectedDays(
  db: Database,
  projectId: string,
  protectedIds: Set<string>,
): Promise<void> {
  const rows = await selectDayRows(db, (table) => eq(table.projectId, projectId));
  const dates = new Set(rows.map(({ date }) => date));
  for (const { id, date } of rows) if (protectedIds.has(id)) dates.delete(date);
  await deleteDays(db, projectId, [...dates]);
}
