// The invariants of defect numbers, days and the company profile.

import { expect } from 'vitest';

import { getDaySheet, getSignOffView, listRejections } from '../../src';
import { readPhoneRows, readServerRows } from './snapshots';

/** Of all numbers ever seen on the server or a phone, none has two entries and no entry has two. */
export async function checkDefectNumbers(world, phone) {
  const { defectNumbers, defectIds } = world.model;
  const { entries: serverEntries } = await readServerRows(world, ['entries']);
  const { entries: phoneEntries } = await readPhoneRows(phone, ['entries']);
  for (const entry of serverEntries.filter(({ category }) => category === 'defect')) {
    expect(entry.defectNumber, 'number of a defect on the server').not.toBeNull();
  }

  for (const { id, projectId, defectNumber } of [...serverEntries, ...phoneEntries]) {
    if (defectNumber === null) continue;
    const key = `${projectId}/${defectNumber}`;
    expect(defectNumber, 'number of an entry').toBe(defectNumbers.get(id) ?? defectNumber);
    expect(id, 'entry of a number').toBe(defectIds.get(key) ?? id);
    defectNumbers.set(id, defectNumber);
    defectIds.set(key, id);
  }
}

/** A day that a phone never got to the server, and its user did not delete, is still offered. */
export async function checkUnsyncedDaysAreKept({ model }, phone) {
  const offeredDays = (await listRejections(phone.store)).flatMap(({ projectId, dates }) =>
    dates.map((date) => ({ projectId, date })),
  );
  for (const { row, phone: author, wasApplied } of model.edits.values()) {
    if (!row.date || author !== phone || wasApplied) continue;
    if (model.listDeleters(row).includes(phone)) continue;
    expect(offeredDays, 'unsynced days').toContainEqual({
      projectId: row.projectId,
      date: row.date,
    });
  }
}

/** Returns what a move must preserve of a day: all but ids. */
export async function readDayContent({ store }, day) {
  const { note, crews, equipment } = await getDaySheet(store, day);
  const view = await getSignOffView(store, day);
  const signOffs = view ? [view.current, ...view.earlier] : [];
  const listSorted = (rows, getValues) => rows.map((row) => getValues(row).join()).sort();
  return {
    note,
    crews: listSorted(crews, (crew) => [crew.company, crew.trade]),
    equipment: listSorted(equipment, (item) => [item.name]),
    signOffs: listSorted(signOffs, ({ signerName, signedAt, items }) => [
      signerName,
      signedAt,
      items.map((item) => item.sha256),
    ]),
  };
}

export async function checkMovedDays({ model, phones }) {
  for (const { targetDay, content } of model.movedDays) {
    expect(await readDayContent(phones[0], targetDay), 'moved day').toEqual(content);
  }
}

/** Crews, equipment and sign-offs are those that the users made, and no copy exists twice. */
export async function checkDayRows(world) {
  const { model } = world;
  const { crews, equipment, signOffs } = await readServerRows(world);
  const moveTargetIds = model.movedDays.map(({ targetDay }) => targetDay.projectId);
  const rows = [...crews, ...equipment, ...signOffs].filter(
    (row) => !moveTargetIds.includes(row.projectId),
  );
  const liveRows = [...model.dayRows.values()].filter((row) => !model.isDeleted(row));
  const listIds = (list) => list.map(({ id }) => id).sort();
  expect(listIds(rows), 'rows of days').toEqual(listIds(liveRows));

  const names = rows.map((row) => [row.date, row.company ?? row.name ?? row.signerName].join());
  expect(names, 'names within a day').toEqual([...new Set(names)]);

  for (const row of rows) {
    const modelRow = model.dayRows.get(row.id);
    // Copying again resets a removed copy, so only originals have one expected value.
    if (modelRow.isCopy) continue;
    const { trade, ...fields } = modelRow;
    expect(row, 'row of a day').toMatchObject(fields);
    expect(model.listFinalValues(modelRow, 'trade'), 'trade').toContain(row.trade);
  }
}

export async function checkNoSheetEditIsLost(world) {
  const { model } = world;
  const { daySheets, companyProfiles } = await readServerRows(world);
  for (const sheet of [...model.days.values()].filter((day) => !model.isDeleted(day))) {
    const note = daySheets.find(({ id }) => id === sheet.id)?.note ?? null;
    expect(model.listFinalValues(sheet, 'note'), 'note').toContain(note);
  }
  const companyName = companyProfiles[0]?.name ?? null;
  expect(model.listFinalValues(model.companyProfile, 'name'), 'company').toContain(companyName);
}
