import { and, desc, eq, isNull, sql } from 'drizzle-orm';

import type { Database } from '../database/database';
import { acknowledgedMutations, outbox, rejectedMutations } from '../database/schema';
import type { Store } from '../database/store';
import { applyChange } from '../sync/applyChange';
import type { Day } from './days';
import { getDaySheetId, selectDaySheet } from './daySheetViews';

/** Returns the note that this phone wrote last, for as long as it keeps that mutation. */
async function selectOwnNote(db: Database, day: Day): Promise<string | null> {
  for (const table of [outbox, rejectedMutations, acknowledgedMutations]) {
    const [row] = await db
      .select({ note: sql<string | null>`${table.mutation} ->> '$.values.note'` })
      .from(table)
      .where(
        and(
          isNull(table.entryId),
          eq(table.rowId, getDaySheetId(day)),
          sql`${table.mutation} ->> 'name' = 'updateDaySheet'`,
          sql`json_type(${table.mutation}, '$.values.note') is not null`,
        ),
      )
      .orderBy(desc(table.sequence))
      .limit(1);
    if (row) return row.note;
  }
  return null;
}

/**
 * Returns this phone's note if another phone's has replaced it, and otherwise null. The last note to
 * reach the server wins, and its writer may have been offline and never seen this one.
 */
export function getReplacedNote(store: Store, day: Day): Promise<string | null> {
  return store.read(async (db) => {
    const ownNote = await selectOwnNote(db, day);
    if (ownNote === null) return null;
    const { note } = await selectDaySheet(db, day);
    return note?.includes(ownNote) ? null : ownNote;
  });
}

/** Gives up the replaced note, by writing the current one as this phone's own. */
export function keepCurrentNote(store: Store, day: Day): Promise<void> {
  return store.write(async (transaction) => {
    const { id: rowId, note } = await selectDaySheet(transaction.db, day);
    await applyChange(transaction, { name: 'updateDaySheet', rowId, values: { note } });
  });
}
