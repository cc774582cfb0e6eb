import fc from 'fast-check';

import {
  copyLastDay,
  getDaySheet,
  getDaySheetId,
  updateCompanyName,
  updateCrew,
  updateDaySheet,
} from '../../../src';
import { crews, projects } from '../../../src/database/schema';
import { createTestCrew, createTestEquipment, signTestDay } from '../../dayFactories';
import { readPhoneRows } from '../snapshots';
import { FAILING_TEXT_PREFIX } from '../world';
import { chooseRow, defineAction, defineRowAction, rowIndex } from './action';

/** Only two, so that phones often fill in the same day. */
const DATES = ['2027-01-10', '2027-01-11'];

function defineDayAction(name, weight, run, dates = DATES) {
  const parameters = { index: rowIndex, date: fc.constantFrom(...dates) };
  return defineAction(name, weight, parameters, async ({ model }, phone, { index, date }) => {
    const project = await chooseRow(phone, projects, model.projects, index);
    if (!project) return;
    const day = { projectId: project.id, date };
    const id = getDaySheetId(day);
    if (!model.days.has(id)) model.days.set(id, { id, ...day, note: null });
    await run(model, phone, day, model.days.get(id));
  });
}

export const dayActions = [
  defineDayAction('editDayNote', 4, (model, phone, day, sheet) =>
    updateDaySheet(phone.store, day, { note: model.recordEdit(phone, sheet, 'note') }),
  ),

  defineDayAction('editDayNoteThatAlwaysFails', 1, (model, phone, day, sheet) => {
    const note = model.recordEdit(phone, sheet, 'note', FAILING_TEXT_PREFIX);
    return updateDaySheet(phone.store, day, { note });
  }),

  defineDayAction('addCrew', 3, async (model, phone, day, sheet) => {
    const company = model.recordEdit(phone, sheet, 'crews');
    const id = await createTestCrew(phone, day, { company, trade: null });
    model.dayRows.set(id, { id, ...day, trade: null, isRemoved: false });
  }),

  defineDayAction('addEquipment', 1, async (model, phone, day, sheet) => {
    const name = model.recordEdit(phone, sheet, 'equipment');
    const id = await createTestEquipment(phone, day, { name });
    model.dayRows.set(id, { id, ...day, isRemoved: false });
  }),

  defineDayAction(
    'copyLastDay',
    3,
    async (model, phone, day) => {
      await copyLastDay(phone.store, day);
      const sheet = await getDaySheet(phone.store, day);
      for (const { id } of [...sheet.crews, ...sheet.equipment]) {
        if (!model.dayRows.has(id)) model.dayRows.set(id, { id, ...day, isCopy: true });
      }
    },
    DATES.slice(1),
  ),

  defineRowAction('editCrew', 2, crews, 'dayRows', (model, phone, crew) =>
    updateCrew(phone.store, crew.id, { trade: model.recordEdit(phone, crew, 'trade') }),
  ),

  defineRowAction('removeCrew', 1, crews, 'dayRows', (_model, phone, crew) => {
    crew.isRemoved = true;
    return updateCrew(phone.store, crew.id, { isRemoved: true });
  }),

  defineDayAction('signDay', 2, async (model, phone, day, sheet) => {
    const signerName = model.recordEdit(phone, sheet, 'signOffs');
    await signTestDay(phone, day, { signerName });
    const { signOffs } = await readPhoneRows(phone, ['signOffs']);
    const { receivedAt, ...signOff } = signOffs.find((row) => row.signerName === signerName);
    model.dayRows.set(signOff.id, signOff);
  }),

  defineAction('editCompanyName', 1, {}, ({ model }, phone) =>
    updateCompanyName(phone.store, model.recordEdit(phone, model.companyProfile, 'name')),
  ),
];
