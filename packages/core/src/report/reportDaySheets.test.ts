import { describe, expect, it } from 'vitest';

import { createTestCrew, createTestEquipment, signTestDay } from '../../test/dayFactories';
import { addEntry, openReportPhone, readReport } from '../../test/reportFixtures';
import { updateDaySheet } from '../daySheet';
import { deleteEntry } from '../entries';
import { updateEntryDetails } from '../entries/entryDetails';
import { TYPED_SIGNATURE } from '../signOff';

const DATE = '2027-01-11';

async function openPhoneWithSheet() {
  const phone = await openReportPhone();
  const day = { projectId: phone.projectId, date: DATE };
  await createTestCrew(phone, day);
  return { ...phone, day };
}

describe('a day sheet', () => {
  it("is printed whole before the day's entries", async () => {
    const phone = await openPhoneWithSheet();
    await createTestCrew(phone, phone.day, {
      company: 'Apex',
      trade: null,
      peopleCount: 3,
      hours: 7.5,
    });
    await createTestEquipment(phone, phone.day);
    await updateDaySheet(phone.store, phone.day, {
      weather: 'rain',
      temperatureC: 0,
      note: 'Gate 2 shut',
    });
    await addEntry(phone);

    const { pages } = await readReport(phone);

    expect(pages[1].text).toContain('Apex 3 7.5 22.5');
    expect(pages[1].text).toMatch(
      /Total 12 94.5.*Rain · 0 °C.*Tower crane 6 h working · 2 h idle.*Gate 2 shut.*Slab poured/,
    );
  });

  it('gives the temperature in Fahrenheit on a phone from the United States', async () => {
    const phone = { ...(await openPhoneWithSheet()), deviceLocales: ['en-US'] };
    await updateDaySheet(phone.store, phone.day, { temperatureC: 10 });

    expect((await readReport(phone)).text).toContain('50 °F');
  });

  it('makes a report without any entry, whose short days share a page', async () => {
    const phone = await openPhoneWithSheet();
    const sunday = { ...phone.day, date: '2027-01-10' };
    await updateDaySheet(phone.store, sunday, { isNoWorkDay: true, noWorkReason: 'Frost' });

    const { pages } = await readReport(phone);

    expect(pages[0].text).toContain('2 days 72 h worked');
    expect(pages[1].text).toMatch(
      /10 January 2027 No work on this day · Frost.*11 January.*Harlow/,
    );
  });

  it('adds no hours worked to the cover on a day without work', async () => {
    const phone = await openPhoneWithSheet();
    const sunday = { ...phone.day, date: '2027-01-10' };
    await createTestCrew(phone, sunday);
    await updateDaySheet(phone.store, sunday, { isNoWorkDay: true });

    expect((await readReport(phone)).pages[0].text).toContain('2 days 72 h worked');
  });

  it('makes the cover say when a crew has no hours', async () => {
    const phone = await openPhoneWithSheet();
    await createTestCrew(phone, phone.day, { company: 'Apex', hours: null });

    expect((await readReport(phone)).pages[0].text).toContain('leave out crews whose hours');
  });

  it('says so when the entries of its day are left out', async () => {
    const phone = await openPhoneWithSheet();
    await addEntry(phone);

    const { pages } = await readReport(phone, {
      selection: { excludedCategories: ['uncategorized'] },
    });

    expect(pages[1].text).toMatch(/Harlow.*1 entry from this day is not included/);
  });

  it.each([
    ['its day is left out', { selection: { exclusions: { [DATE]: 'all' } } }],
    ['the switch is off', { includeDaySheets: false }],
  ])('is left out with its sign-off and hours when %s', async (_condition, options) => {
    const phone = await openPhoneWithSheet();
    await addEntry(phone);
    await addEntry(phone, { recordedAt: '2027-01-08T08:00:00.000Z' });
    await signTestDay(phone, phone.day);

    expect((await readReport(phone, options)).text).not.toMatch(/Harlow|Signed|worked/);
  });
});

describe('a sign-off', () => {
  it('names its day, signer and time, and says that nothing has changed', async () => {
    const phone = await openPhoneWithSheet();
    await signTestDay(phone, phone.day);

    expect((await readReport(phone)).text).toContain(
      '11 January 2027 Signed off by A. Inspector 11 Jan 2027, 10:42 · no changes since',
    );
  });

  it("is never on a page without its day's last entry", async () => {
    const phone = await openReportPhone();
    // Each day pushes its sign-off two lines further down, across the foot of the page.
    for (let lineCount = 26; lineCount < 36; lineCount += 2) {
      const date = `2027-03-${lineCount - 16}`;
      await addEntry(phone, {
        text: 'Filler\n'.repeat(lineCount),
        recordedAt: `${date}T08:00:00.000Z`,
      });
      await addEntry(phone, { text: 'Gates locked.', recordedAt: `${date}T17:00:00.000Z` });
      await signTestDay(phone, { projectId: phone.projectId, date });
    }

    const { text } = await readReport(phone, { selection: { toDate: '2027-03-31' } });

    expect(text.match(/Gates locked.*Signed off/g)).toHaveLength(5);
  });

  it('says when it was made with a typed name', async () => {
    const phone = await openPhoneWithSheet();
    await signTestDay(phone, phone.day, { signature: TYPED_SIGNATURE });

    expect((await readReport(phone)).text).toContain('Signed with a typed name');
  });

  it('lists what was added and deleted after signing', async () => {
    const phone = await openPhoneWithSheet();
    const entryId = await addEntry(phone, { recordedAt: '2027-01-11T08:00:00.000Z' });
    await signTestDay(phone, phone.day);
    await deleteEntry(phone.store, entryId);
    await addEntry(phone, { title: 'Late delivery' });

    const { text } = await readReport(phone);

    expect(text).toContain('Entry added · No. 1 · Late delivery Entry deleted · recorded at 08:00');
    expect(text).not.toContain('no changes');
  });

  it('counts a change to an entry that is left out, without naming it', async () => {
    const phone = await openPhoneWithSheet();
    const entryId = await addEntry(phone, { recordedAt: '2027-01-11T08:00:00.000Z' });
    await signTestDay(phone, phone.day);
    await updateEntryDetails(phone.store, entryId, { title: 'Private' });

    const { text } = await readReport(phone, { selection: { exclusions: { [DATE]: [entryId] } } });

    expect(text).toContain('1 change to an entry that is not in this report');
    expect(text).not.toMatch(/Private|08:00|no changes/);
  });

  it('lists a closed defect as an update instead of a change', async () => {
    const phone = await openPhoneWithSheet();
    const entryId = await addEntry(phone, { category: 'defect' });
    await signTestDay(phone, phone.day);
    await updateEntryDetails(phone.store, entryId, { defectClosedAt: '2027-01-11T15:00:00.000Z' });

    expect((await readReport(phone)).text).toMatch(
      /no changes since Defect closed after signing: No. 1/,
    );
  });
});
