import { MAX_CREW_SIZE, normalizeText, type Crew, type Equipment } from '@sitelog/protocol';
import { eq } from 'drizzle-orm';

import { crews, daySheets, equipment } from '../database/schema';
import type { Store } from '../database/store';
import { applyChange } from '../sync/applyChange';
import type { Day } from './days';
import {
  EMPTY_DAY_SHEET_FIELDS,
  getDaySheetId,
  selectDaySheet,
  type DaySheetFields,
} from './daySheetViews';
import { getNameKey, getOriginalNameId } from './rowNames';

export type CrewFields = Pick<Crew, 'company' | 'trade' | 'peopleCount' | 'hours'>;
export type EquipmentFields = Pick<Equipment, 'name' | 'workingHours' | 'idleHours'>;

const NEW_ROW_FIELDS = { isRemoved: false, originalNameId: null };

/** Only changed fields are sent, so that another phone's edits of the other fields survive. */
export function pickChangedFields<Fields extends object>(
  previous: NoInfer<Fields>,
  next: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const key in next) {
    if (next[key] !== previous[key]) changes[key] = next[key];
  }
  return changes;
}

function isEmpty(changes: object): boolean {
  return Object.keys(changes).length === 0;
}

/** Returns the field that keeps the ids of a row's copies, if `changes` rename the row. */
function preserveNameId<Row extends Crew | Equipment>(
  row: Row | undefined,
  changes: Partial<Row>,
): { originalNameId?: string } {
  const isRenamed = row !== undefined && getNameKey({ ...row, ...changes }) !== getNameKey(row);
  return isRenamed ? { originalNameId: getOriginalNameId(row) } : {};
}

/** Writes nothing, not even the sheet's row, unless a field differs from what is stored. */
export function updateDaySheet(
  store: Store,
  day: Day,
  fields: Partial<DaySheetFields>,
): Promise<void> {
  const normalizedFields = { ...fields };
  for (const key of ['note', 'noWorkReason'] as const) {
    const text = fields[key];
    if (typeof text === 'string') normalizedFields[key] = normalizeText(text) || null;
  }

  return store.write(async (transaction) => {
    const rowId = getDaySheetId(day);
    const row = await transaction.db.select().from(daySheets).where(eq(daySheets.id, rowId)).get();
    const changes = pickChangedFields(row ?? EMPTY_DAY_SHEET_FIELDS, normalizedFields);
    if (isEmpty(changes)) return;

    if (!row) {
      const values = { ...day, ...EMPTY_DAY_SHEET_FIELDS };
      await applyChange(transaction, { name: 'createDaySheet', rowId, values });
    }
    await applyChange(transaction, { name: 'updateDaySheet', rowId, values: changes });
  });
}

/** Returns the new crew's id. */
export function addCrew(store: Store, day: Day, fields: CrewFields): Promise<string> {
  return store.write(async (transaction) => {
    const rowId = transaction.createId();
    const values = { ...day, ...fields, ...NEW_ROW_FIELDS, createdAt: transaction.timestamp };
    await applyChange(transaction, { name: 'createCrew', rowId, values });
    return rowId;
  });
}

export async function updateCrew(
  store: Store,
  crewId: string,
  changes: Partial<CrewFields & Pick<Crew, 'isRemoved'>>,
): Promise<void> {
  if (isEmpty(changes)) return;
  await store.write(async (transaction) => {
    const row = await transaction.db.select().from(crews).where(eq(crews.id, crewId)).get();
    const values = { ...changes, ...preserveNameId(row, changes) };
    await applyChange(transaction, { name: 'updateCrew', rowId: crewId, values });
  });
}

/** Adds `delta` to the stored count, so that taps which outrun the screen all count. */
export function adjustPeopleCount(store: Store, crewId: string, delta: number): Promise<void> {
  return store.write(async (transaction) => {
    const crew = await transaction.db.select().from(crews).where(eq(crews.id, crewId)).get();
    if (!crew) throw new Error(`crews has no row ${crewId}`);
    const peopleCount = Math.min(Math.max(crew.peopleCount + delta, 0), MAX_CREW_SIZE);
    if (peopleCount === crew.peopleCount) return;
    await applyChange(transaction, { name: 'updateCrew', rowId: crewId, values: { peopleCount } });
  });
}

/** Returns the new row's id. */
export function addEquipment(store: Store, day: Day, fields: EquipmentFields): Promise<string> {
  return store.write(async (transaction) => {
    const rowId = transaction.createId();
    const values = { ...day, ...fields, ...NEW_ROW_FIELDS, createdAt: transaction.timestamp };
    await applyChange(transaction, { name: 'createEquipment', rowId, values });
    return rowId;
  });
}

export async function updateEquipment(
  store: Store,
  equipmentId: string,
  changes: Partial<EquipmentFields & Pick<Equipment, 'isRemoved'>>,
): Promise<void> {
  if (isEmpty(changes)) return;
  await store.write(async (transaction) => {
    const row = await transaction.db
      .select()
      .from(equipment)
      .where(eq(equipment.id, equipmentId))
      .get();
    const values = { ...changes, ...preserveNameId(row, changes) };
    await applyChange(transaction, { name: 'updateEquipment', rowId: equipmentId, values });
  });
}

/** Removes all of the day's crews and equipment. */
export function removeDayResources(store: Store, day: Day): Promise<void> {
  return store.write(async (transaction) => {
    const sheet = await selectDaySheet(transaction.db, day);
    const values = { isRemoved: true };
    for (const { id } of sheet.crews) {
      await applyChange(transaction, { name: 'updateCrew', rowId: id, values });
    }
    for (const { id } of sheet.equipment) {
      await applyChange(transaction, { name: 'updateEquipment', rowId: id, values });
    }
  });
}
