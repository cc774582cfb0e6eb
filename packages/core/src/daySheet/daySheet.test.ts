import { describe, expect, it } from 'vitest';

import { createTestCrew, createTestEquipment, signTestDay } from '../../test/dayFactories';
import { createTestProject } from '../../test/factories';
import { openTestStore } from '../../test/testStore';
import { daySheets, outbox } from '../database/schema';
import {
  adjustPeopleCount,
  copyLastDay,
  filterNameSuggestions,
  getCopySource,
  getDaySheet,
  getDaySheetDates,
  getDaySheetSuggestions,
  getDaySummary,
  updateCrew,
  updateDaySheet,
  updateEquipment,
} from '.';

async function openProject() {
  const account = await openTestStore();
  const projectId = await createTestProject(account);
  const getDay = (date: string) => ({ projectId, date });
  const days = { friday: getDay('2027-01-08'), monday: getDay('2027-01-11') };
  return { account, store: account.store, projectId, getDay, ...days };
}

async function listCompanies(store, day) {
  return (await getDaySheet(store, day)).crews.map((crew) => crew.company);
}

describe('a day sheet', () => {
  it('writes nothing until a field changes', async () => {
    const { store, monday } = await openProject();

    await getDaySheet(store, monday);
    await updateDaySheet(store, monday, { note: '  ', weather: null });

    expect(await store.read((db) => db.$count(daySheets))).toBe(0);
    expect(await store.read((db) => db.select().from(outbox))).toMatchObject([
      { mutation: { name: 'createProject' } },
    ]);
  });

  it('totals the crews and equipment that are not removed', async () => {
    const { account, store, monday } = await openProject();
    await createTestCrew(account, monday, { peopleCount: 4, hours: 7.5 });
    await createTestCrew(account, monday, { peopleCount: 2, hours: null });
    await createTestEquipment(account, monday, { workingHours: 6, idleHours: 2 });

    await updateCrew(store, await createTestCrew(account, monday), { isRemoved: true });

    const { totals } = await getDaySheet(store, monday);
    expect(totals).toEqual({ peopleCount: 6, labourHours: 30, workingHours: 6, idleHours: 2 });
  });

  it('counts each of several quick steps, and stops at zero', async () => {
    const { account, store, monday } = await openProject();
    const crewId = await createTestCrew(account, monday, { peopleCount: 1 });

    await Promise.all([-1, -1, 1, 1].map((delta) => adjustPeopleCount(store, crewId, delta)));

    expect((await getDaySheet(store, monday)).totals.peopleCount).toBe(2);
  });

  it('hides the reason while the day is a working day, and keeps it', async () => {
    const { store, monday } = await openProject();
    await updateDaySheet(store, monday, { weather: 'snow', noWorkReason: 'Frost' });
    expect((await getDaySheet(store, monday)).noWorkReason).toBeNull();

    await updateDaySheet(store, monday, { isNoWorkDay: true });

    expect((await getDaySheet(store, monday)).noWorkReason).toBe('Frost');
  });

  it('is summarized for the diary', async () => {
    const { account, store, monday } = await openProject();
    await updateDaySheet(store, monday, { weather: 'rain', temperatureC: 0 });
    await createTestCrew(account, monday, { peopleCount: 18 });

    expect(await getDaySummary(store, monday)).toEqual({
      weather: 'rain',
      temperatureC: 0,
      isNoWorkDay: false,
      peopleCount: 18,
      signOffState: 'unsigned',
    });
  });
});

describe('getDaySheetDates', () => {
  it('lists the dates within the bounds that have content or a sign-off', async () => {
    const { account, store, projectId, getDay } = await openProject();
    await createTestCrew(account, getDay('2027-01-01'));
    await updateDaySheet(store, getDay('2027-01-02'), { temperatureC: 0 });
    await createTestCrew(account, getDay('2027-01-03'));
    await createTestEquipment(account, getDay('2027-01-04'));
    await signTestDay(account, getDay('2027-01-05'));

    const bounds = { fromDate: '2027-01-02', toDate: '2027-01-05' };
    const dates = await getDaySheetDates(store, projectId, bounds);

    expect(dates).toEqual(['2027-01-02', '2027-01-03', '2027-01-04', '2027-01-05']);
  });

  it('leaves out a day whose content was taken back', async () => {
    const { account, store, projectId, monday } = await openProject();
    await updateDaySheet(store, monday, { weather: 'rain' });
    const crewId = await createTestCrew(account, monday);

    await updateDaySheet(store, monday, { weather: null });
    await updateCrew(store, crewId, { isRemoved: true });

    expect(await getDaySheetDates(store, projectId)).toEqual([]);
  });
});

describe('copyLastDay', () => {
  it('copies the crews in their order and the equipment, and not the weather', async () => {
    const { account, store, friday, monday } = await openProject();
    for (const company of ['Harlow', 'Apex', 'Brightline']) {
      account.clock.advanceTime(1000);
      await createTestCrew(account, friday, { company });
    }
    await createTestEquipment(account, friday);
    await updateDaySheet(store, friday, { weather: 'snow' });

    await copyLastDay(store, monday);

    expect(await getDaySheet(store, monday)).toMatchObject({
      weather: null,
      crews: [{ company: 'Harlow' }, { company: 'Apex' }, { company: 'Brightline' }],
      equipment: [{ name: 'Tower crane', workingHours: 6, idleHours: 2 }],
    });
  });

  it('passes over a day without crews, and over later days', async () => {
    const { account, store, friday, monday, getDay } = await openProject();
    await createTestCrew(account, friday);
    await updateDaySheet(store, getDay('2027-01-09'), { isNoWorkDay: true });
    await createTestCrew(account, getDay('2027-01-12'));

    expect((await getCopySource(store, monday)).date).toBe(friday.date);
  });

  it('passes over a day without work, even if crews stood idle', async () => {
    const { account, store, friday, monday, getDay } = await openProject();
    await createTestCrew(account, friday);
    await createTestCrew(account, getDay('2027-01-09'));
    await updateDaySheet(store, getDay('2027-01-09'), { isNoWorkDay: true });

    expect((await getCopySource(store, monday)).date).toBe(friday.date);
  });

  it('has nothing to copy once the copy exists, even if it was renamed', async () => {
    const { account, store, friday, monday } = await openProject();
    await createTestCrew(account, friday);
    await copyLastDay(store, monday);

    await updateCrew(store, (await getDaySheet(store, monday)).crews[0].id, { company: 'Apex' });

    expect(await getCopySource(store, monday)).toBeNull();
  });

  it('has nothing to copy after the source of a copy was renamed', async () => {
    const { account, store, friday, monday } = await openProject();
    const equipmentId = await createTestEquipment(account, friday, { name: 'Tower crain' });
    await copyLastDay(store, monday);

    await updateEquipment(store, equipmentId, { name: 'Tower crane' });

    expect(await getCopySource(store, monday)).toBeNull();
  });

  it('copies both shifts of one company and trade', async () => {
    const { account, store, friday, monday } = await openProject();
    await createTestCrew(account, friday, { company: 'Harlow', hours: 8 });
    await createTestCrew(account, friday, { company: 'Harlow', hours: 4 });

    await copyLastDay(store, monday);

    expect(await listCompanies(store, monday)).toEqual(['Harlow', 'Harlow']);
  });

  it('skips a crew that was typed in by hand', async () => {
    const { account, store, friday, monday } = await openProject();
    await createTestCrew(account, friday, { company: 'Harlow' });
    await createTestCrew(account, monday, { company: 'harlow' });

    await copyLastDay(store, monday);

    expect(await listCompanies(store, monday)).toEqual(['harlow']);
  });

  it('brings back a copy that was removed', async () => {
    const { account, store, friday, monday } = await openProject();
    await createTestCrew(account, friday, { company: 'Harlow' });
    await copyLastDay(store, monday);
    await updateCrew(store, (await getDaySheet(store, monday)).crews[0].id, { isRemoved: true });

    await copyLastDay(store, monday);

    expect(await listCompanies(store, monday)).toEqual(['Harlow']);
  });
});

describe('suggestions', () => {
  it('hold this project’s names, most recent first', async () => {
    const { account, store, projectId, friday, monday } = await openProject();
    await createTestCrew(account, friday, { company: 'Apex', trade: null });
    await createTestCrew(account, monday, { company: 'Harlow', trade: 'Concrete' });
    await createTestEquipment(account, friday, { name: 'Hoist' });
    await createTestCrew(account, { ...monday, projectId: await createTestProject(account) });

    expect(await getDaySheetSuggestions(store, projectId)).toEqual({
      crews: [
        { company: 'Harlow', trade: 'Concrete' },
        { company: 'Apex', trade: null },
      ],
      equipmentNames: ['Hoist'],
    });
  });

  it('match typed text without regard to case and accents', () => {
    const names = ['Müller Bau', null, 'MÜLLER BAU', 'Harlow'];

    expect(filterNameSuggestions(names, ' mull')).toEqual(['Müller Bau']);
  });
});
