import { crews, daySheets, equipment, signOffs } from '../database/schema';
import type { Transaction } from '../database/store';
import { isOnDates, type Day } from '../daySheet/days';
import {
  EMPTY_DAY_SHEET_FIELDS,
  getDaySheetId,
  hasDaySheetContent,
  selectDaySheet,
  type DaySheetFields,
  type DaySheetView,
} from '../daySheet/daySheetViews';
import { pickChangedFields } from '../daySheet/editDaySheet';
import { applyChange } from './applyChange';

/** The target keeps what it says. It gains the values that it lacks, and the source's note. */
function mergeSheets(source: DaySheetView, target: DaySheetView): DaySheetFields {
  const notes = new Set([target.note, source.note].filter((note) => note !== null));
  // "No work" would contradict a target that already describes its day.
  const { isNoWorkDay, noWorkReason } = hasDaySheetContent(target) ? target : source;
  return {
    weather: target.weather ?? source.weather,
    temperatureC: target.temperatureC ?? source.temperatureC,
    note: [...notes].join('\n\n') || null,
    isNoWorkDay,
    noWorkReason,
  };
}

async function copySheet(transaction: Transaction, sourceDay: Day, targetDay: Day): Promise<void> {
  const { db } = transaction;
  const target = await selectDaySheet(db, targetDay);
  const fields = mergeSheets(await selectDaySheet(db, sourceDay), target);
  const changes = pickChangedFields(target, fields);
  if (Object.keys(changes).length === 0) return;

  const { id: rowId, projectId, date } = target;
  if ((await db.$count(daySheets, isOnDates(daySheets, projectId, [date]))) === 0) {
    const values = { ...targetDay, ...EMPTY_DAY_SHEET_FIELDS };
    await applyChange(transaction, { name: 'createDaySheet', rowId, values });
  }
  await applyChange(transaction, { name: 'updateDaySheet', rowId, values: changes });
}

/**
 * Creates the rows of `sourceDay` again on the same date of `projectId`. `newIds` maps each entry
 * that was moved with them to its copy.
 */
export async function copyDay(
  transaction: Transaction,
  sourceDay: Day,
  projectId: string,
  newIds: Map<unknown, string>,
): Promise<void> {
  const { db, createId } = transaction;
  const dates = [sourceDay.date];
  const targetDay = { projectId, date: sourceDay.date };
  await copySheet(transaction, sourceDay, targetDay);
  newIds.set(getDaySheetId(sourceDay), getDaySheetId(targetDay));

  for (const table of [crews, equipment]) {
    const isOnDay = isOnDates(table, sourceDay.projectId, dates);
    for (const row of await db.select().from(table).where(isOnDay)) {
      const [rowId, values] = [createId(), { ...row, projectId }];
      newIds.set(row.id, rowId);
      await applyChange(
        transaction,
        'company' in values
          ? { name: 'createCrew', rowId, values }
          : { name: 'createEquipment', rowId, values },
      );
    }
  }

  // The hashes stay as they were signed, so whatever differs in the target reads as a change.
  const isOnDay = isOnDates(signOffs, sourceDay.projectId, dates);
  for (const signOff of await db.select().from(signOffs).where(isOnDay)) {
    const items = signOff.items.map((item) => ({ ...item, id: newIds.get(item.id) ?? item.id }));
    const values = { ...signOff, projectId, items };
    await applyChange(transaction, { name: 'createSignOff', rowId: createId(), values });
  }
}
