import { useTestServer } from '@sitelog/server/test/testServer';
import { describe, expect, it } from 'vitest';

import { discardRejection, listRejections, moveRejection } from '.';
import { createTestCrew, createTestEquipment, signTestDay } from '../../test/dayFactories';
import { createTestEntry, createTestPhoto, createTestProject } from '../../test/factories';
import {
  createPhonePair,
  createPhoneWithProject,
  failPushesContaining,
  listEntryRows,
  listProjectRows,
  reconnect,
  syncInTurn,
  syncRepeatedly,
} from '../../test/syncFixtures';
import { getCompanyProfile, updateCompanyName } from '../company';
import { getDaySheet, getDaySheetDates, updateDaySheet } from '../daySheet';
import { getEntry } from '../entries';
import { deleteProject } from '../projects';
import { getSignOffView } from '../signOff';

const server = useTestServer({ runsWorkers: false });

const date = '2027-01-11';

async function createTestDayRows(phone, day) {
  await updateDaySheet(phone.store, day, { weather: 'rain' });
  await createTestCrew(phone, day);
  await createTestEquipment(phone, day);
}

describe('a day of a project that another phone deleted', () => {
  /** `phone` is offline, and does not know of the deletion yet. */
  async function setUp(workOnline?) {
    const { phone, otherPhone, projectId } = await createPhonePair(server);
    const day = { projectId, date };
    const targetDay = { projectId: await createTestProject(phone), date };
    await workOnline?.(phone, day, targetDay);
    await phone.syncNow();
    phone.setOffline(true);
    await deleteProject(otherPhone.store, projectId);
    await otherPhone.syncNow();

    async function moveAndSync() {
      await reconnect(phone);
      await moveRejection(phone, projectId, targetDay.projectId);
      await syncInTurn(phone, otherPhone);
    }
    return { phone, otherPhone, day, targetDay, moveAndSync };
  }

  it('stays only if it has unsynced content', async () => {
    const { phone, day } = await setUp((phone, day) =>
      createTestCrew(phone, { ...day, date: '2027-01-08' }),
    );
    await createTestCrew(phone, day);

    await reconnect(phone);

    expect(await getDaySheetDates(phone.store, day.projectId)).toEqual([date]);
    expect(await listRejections(phone.store)).toMatchObject([
      { subject: 'project', dates: [date], remedies: ['move', 'discard'] },
    ]);
  });

  it('moves whole, with the rows that had synced', async () => {
    const { phone, otherPhone, day, targetDay, moveAndSync } = await setUp(createTestDayRows);
    await updateDaySheet(phone.store, day, { note: 'Pour delayed' });

    await moveAndSync();

    expect(await getDaySheet(otherPhone.store, targetDay)).toMatchObject({
      weather: 'rain',
      note: 'Pour delayed',
      crews: [{ peopleCount: 9 }],
      equipment: [{ name: 'Tower crane' }],
    });
    expect(await listProjectRows(phone)).toMatchObject([{ id: targetDay.projectId }]);
  });

  it("adds to the target's sheet without replacing anything", async () => {
    const { phone, otherPhone, day, targetDay, moveAndSync } = await setUp((phone, _, targetDay) =>
      updateDaySheet(phone.store, targetDay, { weather: 'clear', note: 'Slab poured' }),
    );
    const fields = { weather: 'rain', temperatureC: 4, note: 'Road closed', isNoWorkDay: true };
    await updateDaySheet(phone.store, day, fields);

    await moveAndSync();

    expect(await getDaySheet(otherPhone.store, targetDay)).toMatchObject({
      weather: 'clear',
      temperatureC: 4,
      note: 'Slab poured\n\nRoad closed',
      isNoWorkDay: false,
    });
  });

  it('keeps a moved sign-off valid for what moved with it', async () => {
    const { phone, otherPhone, day, targetDay, moveAndSync } = await setUp();
    const tuesday = { ...day, date: '2027-01-12' };
    const photos = [await createTestPhoto(phone, { caption: 'Crack' })];
    await createTestEntry(phone, day.projectId, { recordedAt: '2027-01-12T09:00:00.000Z', photos });
    await createTestDayRows(phone, tuesday);
    await signTestDay(phone, tuesday);

    await moveAndSync();

    const view = await getSignOffView(otherPhone.store, { ...targetDay, date: tuesday.date });
    expect(view.current.items).toHaveLength(4);
    expect(view.changes).toEqual([]);
  });

  it('does not let a moved sign-off cover what its signer did not see', async () => {
    const { phone, otherPhone, day, targetDay, moveAndSync } = await setUp(
      async (phone, _, targetDay) => {
        await updateDaySheet(phone.store, targetDay, { note: 'Slab poured' });
        await createTestCrew(phone, targetDay, { company: 'Apex' });
      },
    );
    await createTestDayRows(phone, day);
    await signTestDay(phone, day);

    await moveAndSync();

    expect((await getSignOffView(otherPhone.store, targetDay)).changes).toMatchObject([
      { type: 'edited', kind: 'daySheet' },
      { type: 'added', kind: 'crew', name: 'Apex' },
      { type: 'deleted', kind: 'entry' },
    ]);
  });

  it("gives a moved defect its details, its repair link and the target's next number", async () => {
    const { phone, otherPhone, day, moveAndSync } = await setUp((phone, _, targetDay) =>
      createTestEntry(phone, targetDay.projectId, { category: 'defect' }),
    );
    const photos = [await createTestPhoto(phone, { caption: 'After' })];
    const defectClosingEntryId = await createTestEntry(phone, day.projectId, { photos });
    const details = { category: 'defect', siteLocation: 'Level 2', defectCompany: 'Apex' };
    await createTestEntry(phone, day.projectId, { ...details, defectClosingEntryId });

    await moveAndSync();

    const defect = (await listEntryRows(otherPhone)).find((entry) => entry.siteLocation);
    const repair = await getEntry(otherPhone.store, defect.defectClosingEntryId);
    expect(defect).toMatchObject({ ...details, defectNumber: 2 });
    expect(repair.photos).toMatchObject([{ caption: 'After' }]);
  });
});

describe('a day that the server fails to store', () => {
  async function createRejectedDay() {
    const { phone, projectId } = await createPhoneWithProject(server);
    const day = { projectId, date };
    failPushesContaining(phone, date);
    await updateDaySheet(phone.store, day, { weather: 'rain' });
    await createTestCrew(phone, day);
    await syncRepeatedly(phone);
    const [rejection, ...otherRejections] = await listRejections(phone.store);
    return { phone, day, rejection, otherRejections };
  }

  it('is one rejection, named by its date', async () => {
    const { rejection, otherRejections } = await createRejectedDay();

    expect(rejection).toMatchObject({ subject: 'daySheet', dates: [date] });
    expect(otherRejections).toEqual([]);
  });

  it('leaves its project when it is discarded', async () => {
    const { phone, day, rejection } = await createRejectedDay();

    await discardRejection(phone.store, rejection.id);
    await phone.syncNow();

    expect(await getDaySheetDates(phone.store, day.projectId)).toEqual([]);
    expect(await listProjectRows(phone)).toMatchObject([{ id: day.projectId }]);
  });

  it('gets no discarded value back when it is filled in again', async () => {
    const { phone, day, rejection } = await createRejectedDay();
    phone.setOffline(true);
    await updateDaySheet(phone.store, day, { weather: 'snow' });
    phone.interceptRequests(null);

    await discardRejection(phone.store, rejection.id);
    await updateDaySheet(phone.store, day, { note: 'Road closed' });
    await reconnect(phone);

    expect(await listRejections(phone.store)).toEqual([]);
    expect(await getDaySheet(phone.store, day)).toMatchObject({
      weather: null,
      note: 'Road closed',
    });
  });
});

it('offers to undo a company name that the server fails to store', async () => {
  const { phone } = await createPhoneWithProject(server);
  await updateCompanyName(phone.store, 'Apex');
  await phone.syncNow();
  failPushesContaining(phone, 'Harlow');
  await updateCompanyName(phone.store, 'Harlow');
  await syncRepeatedly(phone);
  const [rejection] = await listRejections(phone.store);

  await discardRejection(phone.store, rejection.id);
  await phone.syncNow();

  expect(rejection.subject).toBe('companyProfile');
  expect((await getCompanyProfile(phone.store)).name).toBe('Apex');
});
