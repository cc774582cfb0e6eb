import type { Crew, Equipment } from '@sitelog/protocol';
import { and, desc, eq, lt, not, notInArray } from 'drizzle-orm';

import type { Database } from '../database/database';
import { deriveId } from '../database/deriveId';
import { crews, daySheets, equipment } from '../database/schema';
import type { Store, Transaction } from '../database/store';
import { applyChange } from '../sync/applyChange';
import { isOnDates, type Day } from './days';
import { selectDaySheet } from './daySheetViews';
import { getNameKey, getOriginalNameId } from './rowNames';

/** Copies of the crews and equipment that the target day lacks. */
export interface CopySource {
  /** The last working day that has any crew or equipment. */
  date: string;
  crews: Crew[];
  equipment: Equipment[];
}

async function selectLastDate(db: Database, day: Day): Promise<string | undefined> {
  const noWorkDates = db
    .select({ date: daySheets.date })
    .from(daySheets)
    .where(and(eq(daySheets.projectId, day.projectId), eq(daySheets.isNoWorkDay, true)));
  const dates: string[] = [];
  for (const table of [crews, equipment]) {
    const [row] = await db
      .select({ date: table.date })
      .from(table)
      .where(
        and(
          eq(table.projectId, day.projectId),
          lt(table.date, day.date),
          not(table.isRemoved),
          notInArray(table.date, noWorkDates),
        ),
      )
      .orderBy(desc(table.date))
      .limit(1);
    if (row) dates.push(row.date);
  }
  return dates.sort().at(-1);
}

/**
 * A copy's id comes from its original name, not from its source's id, so that two offline phones
 * create one row even when their last days differ. A later row of the same original name, such as
 * a second shift, gets a name id of its own, which its copy stores. `sourceRows` includes removed
 * rows, or a phone that has removed one would give its id to the next.
 */
function buildCopies<Row extends Crew | Equipment>(sourceRows: Row[], date: string): Row[] {
  const usedNameIds = new Set<string>();
  const copies = sourceRows.map((row) => {
    let nameId = getOriginalNameId(row);
    while (usedNameIds.has(nameId)) nameId = deriveId('repeatedName', nameId);
    usedNameIds.add(nameId);
    const id = deriveId('copy', row.projectId, date, nameId);
    return { ...row, id, date, originalNameId: nameId };
  });
  return copies.filter((row) => !row.isRemoved);
}

/** Leaves out a row that was copied already, or was typed in by hand. */
function filterMissing<Row extends Crew | Equipment>(copies: Row[], targetRows: Row[]): Row[] {
  const ids = new Set(targetRows.map((row) => row.id));
  const names = new Set(targetRows.map(getNameKey));
  return copies.filter((row) => !ids.has(row.id) && !names.has(getNameKey(row)));
}

async function selectCopySource(db: Database, day: Day): Promise<CopySource | null> {
  const date = await selectLastDate(db, day);
  if (date === undefined) return null;
  const sourceCrews = await db
    .select()
    .from(crews)
    .where(isOnDates(crews, day.projectId, [date]))
    .orderBy(crews.createdAt, crews.company, crews.id);
  const sourceEquipment = await db
    .select()
    .from(equipment)
    .where(isOnDates(equipment, day.projectId, [date]))
    .orderBy(equipment.createdAt, equipment.name, equipment.id);
  const target = await selectDaySheet(db, day);
  const missing = {
    crews: filterMissing(buildCopies(sourceCrews, day.date), target.crews),
    equipment: filterMissing(buildCopies(sourceEquipment, day.date), target.equipment),
  };
  return missing.crews.length + missing.equipment.length > 0 ? { date, ...missing } : null;
}

/** Returns null when there is nothing to copy. */
export function getCopySource(store: Store, day: Day): Promise<CopySource | null> {
  return store.read((db) => selectCopySource(db, day));
}

async function writeCopy(transaction: Transaction, values: Crew | Equipment): Promise<void> {
  const rowId = values.id;
  const table = 'company' in values ? crews : equipment;
  const wasRemoved = (await transaction.db.$count(table, eq(table.id, rowId))) > 0;
  // Each mutation's schema drops the fields that it does not carry, such as the id.
  await applyChange(
    transaction,
    'company' in values
      ? { name: wasRemoved ? 'updateCrew' : 'createCrew', rowId, values }
      : { name: wasRemoved ? 'updateEquipment' : 'createEquipment', rowId, values },
  );
}

/** Copies crews and equipment. Weather and notes belong to their own day. */
export function copyLastDay(store: Store, day: Day): Promise<void> {
  return store.write(async (transaction) => {
    const source = await selectCopySource(transaction.db, day);
    if (!source) return;
    for (const [index, row] of [...source.crews, ...source.equipment].entries()) {
      // A millisecond apart, so that the copies keep their order.
      const createdAt = new Date(Date.parse(transaction.timestamp) + index).toISOString();
      await writeCopy(transaction, { ...row, createdAt });
    }
  });
}
