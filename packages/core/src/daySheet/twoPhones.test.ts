import { useTestServer } from '@sitelog/server/test/testServer';
import { describe, expect, it } from 'vitest';

import { copyLastDay, getDaySheet, getReplacedNote, updateCrew, updateDaySheet } from '.';
import { createTestCrew, createTestEquipment, signTestDay } from '../../test/dayFactories';
import { createTestEntry, createTestPhoto } from '../../test/factories';
import { createPhonePair, reconnect, syncInTurn } from '../../test/syncFixtures';
import { getEntry } from '../entries';
import { getSignOffView } from '../signOff';
import { listRejections } from '../sync';

const server = useTestServer({ runsWorkers: false });

async function createPair() {
  const { phone, otherPhone, projectId } = await createPhonePair(server);
  const phones = [phone, otherPhone];
  return {
    phone,
    otherPhone,
    projectId,
    friday: { projectId, date: '2027-01-08' },
    monday: { projectId, date: '2027-01-11' },
    goOffline: () => phones.forEach((each) => each.setOffline(true)),

    /** Syncs both phones, and returns what `read` gives on each, which must be the same. */
    async converge(read) {
      phones.forEach((each) => each.setOffline(false));
      await syncInTurn(phone, otherPhone, phone);
      const result = await read(phone.store);
      expect(await read(otherPhone.store)).toEqual(result);
      for (const each of phones) expect(await listRejections(each.store)).toEqual([]);
      return result;
    },
  };
}

it('keeps the crews that two phones added offline', async () => {
  const { phone, otherPhone, monday, goOffline, converge } = await createPair();
  goOffline();

  await createTestCrew(phone, monday, { company: 'Apex' });
  await createTestCrew(otherPhone, monday, { company: 'Harlow' });

  const sheet = await converge((store) => getDaySheet(store, monday));
  expect(sheet.crews).toMatchObject([{ company: 'Apex' }, { company: 'Harlow' }]);
});

it('keeps the fields that two phones filled in offline', async () => {
  const { phone, otherPhone, monday, goOffline, converge } = await createPair();
  goOffline();

  await updateDaySheet(phone.store, monday, { weather: 'rain' });
  await updateDaySheet(otherPhone.store, monday, { temperatureC: -4.5, note: 'Road closed' });

  const sheet = await converge((store) => getDaySheet(store, monday));
  expect(sheet).toMatchObject({ weather: 'rain', temperatureC: -4.5, note: 'Road closed' });
});

describe('when two phones write the note offline', () => {
  async function writeBothNotes(laterNote = 'Inspector on site') {
    const { phone, otherPhone, monday, goOffline, converge } = await createPair();
    goOffline();
    await updateDaySheet(phone.store, monday, { note: 'Crane off hire' });
    await updateDaySheet(otherPhone.store, monday, { note: laterNote });
    phone.setOffline(false);
    await phone.syncNow();
    await converge((store) => getDaySheet(store, monday));
    return { phone, otherPhone, monday };
  }

  it('gives the replaced note to the phone that wrote it, and only that one', async () => {
    const { phone, otherPhone, monday } = await writeBothNotes();

    expect(await getReplacedNote(phone.store, monday)).toBe('Crane off hire');
    expect(await getReplacedNote(otherPhone.store, monday)).toBeNull();
  });

  it('does not count a note that the later one contains as replaced', async () => {
    const { phone, monday } = await writeBothNotes('Crane off hire at noon');

    expect(await getReplacedNote(phone.store, monday)).toBeNull();
  });

  it('forgets the replaced note when its phone clears the note', async () => {
    const { phone, monday } = await writeBothNotes();
    phone.setOffline(true);

    await updateDaySheet(phone.store, monday, { note: null });

    expect(await getReplacedNote(phone.store, monday)).toBeNull();
  });
});

it('makes no duplicate, and loses no edit, when two phones copy the last day', async () => {
  const { phone, otherPhone, friday, monday, goOffline, converge } = await createPair();
  await createTestCrew(phone, friday, { peopleCount: 9, hours: 8 });
  await createTestEquipment(phone, friday);
  await syncInTurn(phone, otherPhone);
  goOffline();

  await copyLastDay(phone.store, monday);
  await copyLastDay(otherPhone.store, monday);
  const [crew] = (await getDaySheet(phone.store, monday)).crews;
  await updateCrew(phone.store, crew.id, { peopleCount: 5 });
  await updateCrew(otherPhone.store, crew.id, { hours: 6 });

  const sheet = await converge((store) => getDaySheet(store, monday));
  expect(sheet.crews).toMatchObject([{ peopleCount: 5, hours: 6 }]);
  expect(sheet.equipment).toHaveLength(1);
});

it("makes no duplicate when one of two copying phones has corrected a crew's trade", async () => {
  const { phone, otherPhone, friday, monday, goOffline, converge } = await createPair();
  const crewId = await createTestCrew(phone, friday, { trade: null });
  await syncInTurn(phone, otherPhone);
  goOffline();
  await updateCrew(phone.store, crewId, { trade: 'Concrete' });

  await copyLastDay(phone.store, monday);
  await copyLastDay(otherPhone.store, monday);

  expect((await converge((store) => getDaySheet(store, monday))).crews).toHaveLength(1);
});

it('makes no duplicate when two phones copy from different last days', async () => {
  const { phone, otherPhone, projectId, friday, monday, goOffline, converge } = await createPair();
  await createTestCrew(phone, friday, { company: 'Harlow' });
  await syncInTurn(phone, otherPhone);
  goOffline();
  const saturday = { projectId, date: '2027-01-09' };
  await copyLastDay(phone.store, saturday);
  await createTestCrew(phone, saturday, { company: 'Apex' });

  await copyLastDay(phone.store, monday);
  await copyLastDay(otherPhone.store, monday);

  const sheet = await converge((store) => getDaySheet(store, monday));
  expect(sheet.crews.map((crew) => crew.company).sort()).toEqual(['Apex', 'Harlow']);
});

it('does not mistake a crew for another that once had its name', async () => {
  const { phone, otherPhone, projectId, friday, monday, goOffline, converge } = await createPair();
  const renamedId = await createTestCrew(phone, friday, { company: 'Harlow' });
  await updateCrew(phone.store, renamedId, { company: 'Apex' });
  await createTestCrew(phone, friday, { company: 'Harlow' });
  const saturday = { projectId, date: '2027-01-09' };
  await copyLastDay(phone.store, saturday);
  await syncInTurn(phone, otherPhone);
  goOffline();
  const [apexCrew] = (await getDaySheet(phone.store, saturday)).crews;
  await updateCrew(phone.store, apexCrew.id, { isRemoved: true });

  await copyLastDay(phone.store, monday);
  await copyLastDay(otherPhone.store, monday);
  await reconnect(phone);

  const sheet = await converge((store) => getDaySheet(store, monday));
  expect(sheet.crews.map((crew) => crew.company).sort()).toEqual(['Apex', 'Harlow']);
});

it('loses no crew when one phone removes a source that once had its name', async () => {
  const { phone, otherPhone, friday, monday, goOffline, converge } = await createPair();
  const renamedId = await createTestCrew(phone, friday, { company: 'Harlow' });
  await updateCrew(phone.store, renamedId, { company: 'Apex' });
  await createTestCrew(phone, friday, { company: 'Harlow' });
  await syncInTurn(phone, otherPhone);
  goOffline();
  await updateCrew(phone.store, renamedId, { isRemoved: true });

  await copyLastDay(phone.store, monday);
  await copyLastDay(otherPhone.store, monday);
  await reconnect(phone);

  const sheet = await converge((store) => getDaySheet(store, monday));
  expect(sheet.crews.map((crew) => crew.company).sort()).toEqual(['Apex', 'Harlow']);
});

it('shows a day that was signed offline as unchanged on both phones', async () => {
  const { phone, projectId, monday, goOffline, converge } = await createPair();
  goOffline();
  const photos = [await createTestPhoto(phone, { caption: 'Pęknięcie' })];
  const defectId = await createTestEntry(phone, projectId, { category: 'defect', photos });
  await createTestCrew(phone, monday, { hours: 7 + 20 / 60 });
  await updateDaySheet(phone.store, monday, { temperatureC: -17.22 });

  await signTestDay(phone, monday);

  const view = await converge((store) => getSignOffView(store, monday));
  expect((await getEntry(phone.store, defectId)).defectNumber).toBe(1);
  expect(view).toMatchObject({ changes: [], followUps: [] });
});

it('reports what another phone had not synced at signing as added', async () => {
  const { phone, otherPhone, monday, goOffline, converge } = await createPair();
  goOffline();

  await createTestCrew(otherPhone, monday, { company: 'Apex' });
  await signTestDay(phone, monday);

  const view = await converge((store) => getSignOffView(store, monday));
  expect(view.changes).toMatchObject([{ type: 'added', kind: 'crew', name: 'Apex' }]);
});

it('keeps both sign-offs when two phones sign offline', async () => {
  const { phone, otherPhone, monday, goOffline, converge } = await createPair();
  goOffline();

  await signTestDay(phone, monday);
  await signTestDay(otherPhone, monday);

  const view = await converge((store) => getSignOffView(store, monday));
  expect(view.earlier).toHaveLength(1);
});
