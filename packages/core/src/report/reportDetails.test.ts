import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { addEntry, createPhotos, openReportPhone, readReport } from '../../test/reportFixtures';
import { entries, photos as photoTable } from '../database/schema';
import { updatePhotoCaption } from '../entries/entryDetails';

const DEFECT = { category: 'defect', defectCompany: 'Apex Scaffolding' };
const CLOSED_AT = '2027-01-11T15:00:00.000Z';

describe("an entry's details", () => {
  it("include a delay's duration and cause", async () => {
    const phone = await openReportPhone();
    await addEntry(phone, { category: 'delay', delayMin: 90, delayCause: 'Late pump' });

    const { pages } = await readReport(phone);

    expect(pages[1].text).toMatch(/Delay · 1 h 30 min.*Cause: Late pump/);
  });

  it("include a defect's status, company and due date", async () => {
    const phone = await openReportPhone();
    await addEntry(phone, { ...DEFECT, defectDueDate: '2027-01-10' });

    const { pages } = await readReport(phone);

    expect(pages[1].text).toMatch(
      /Defect · Overdue.*Responsible: Apex Scaffolding · Due: 10 Jan 2027/,
    );
  });

  it('leave out the fields of a former category', async () => {
    const phone = await openReportPhone();
    await addEntry(phone, {
      ...DEFECT,
      category: 'progress',
      delayMin: 60,
      delayCause: 'Late pump',
    });

    const { text } = await readReport(phone);

    expect(text).not.toMatch(/Apex|Late pump|delay|defect/i);
  });

  it('include the location on site when GPS is off', async () => {
    const phone = await openReportPhone();
    await addEntry(phone, { siteLocation: 'Level 2, <b>B2' });

    expect((await readReport(phone, { includeGps: false })).text).toContain('Level 2, <b>B2');
  });

  it("include each photo's caption", async () => {
    const phone = await openReportPhone();
    const photos = await createPhotos(phone, 1);
    await addEntry(phone, { photos });
    await updatePhotoCaption(phone.store, photos[0].id, 'Missing toe board');

    expect((await readReport(phone)).text).toContain('Missing toe board Photo 1.1');
  });

  it('say when a photo was added after the entry was saved', async () => {
    const phone = await openReportPhone();
    await addEntry(phone, { photos: await createPhotos(phone, 1) });
    const addedAt = '2027-01-12T08:30:00.000Z';
    await phone.store.write(({ db }) => db.update(photoTable).set({ addedAt }));

    expect((await readReport(phone)).text).toContain('10:42 · added later, 12 Jan 2027, 08:30');
  });

  it('say when a photo was removed', async () => {
    const phone = await openReportPhone();
    await addEntry(phone);
    const photoRemovedAt = '2027-01-11T16:20:00.000Z';
    await phone.store.write(({ db }) => db.update(entries).set({ photoRemovedAt }));

    expect((await readReport(phone)).text).toContain('Photo removed 16:20');
  });

  it("refer to a defect's repair entry only when the report has it", async () => {
    const phone = await openReportPhone();
    const defectClosingEntryId = await addEntry(phone, { recordedAt: CLOSED_AT });
    await addEntry(phone, { ...DEFECT, defectClosedAt: CLOSED_AT, defectClosingEntryId });

    const whole = await readReport(phone);
    const partial = await readReport(phone, {
      selection: { excludedCategories: ['uncategorized'] },
    });

    expect(whole.text).toContain('Closed: 15:00 · After the repair: No. 2');
    expect(partial.text).not.toContain('After the repair');
  });
});

describe('the entry that shows a repair', () => {
  async function openPhoneWithRepair(defectNumber) {
    const phone = await openReportPhone();
    const defectClosingEntryId = await addEntry(phone, { recordedAt: CLOSED_AT });
    const defect = { ...DEFECT, title: 'Toe board', defectClosedAt: CLOSED_AT };
    const defectId = await addEntry(phone, { ...defect, defectClosingEntryId });
    await phone.store.write(({ db }) =>
      db.update(entries).set({ defectNumber }).where(eq(entries.id, defectId)),
    );
    return phone;
  }

  it('names the defect and refers to its entry', async () => {
    const { text } = await readReport(await openPhoneWithRepair(12));

    expect(text).toMatch(/No\. 2 Repair of defect 12.*Before the repair: No\. 1 · Toe board/);
  });

  it('gives only the number of a defect that is not in the report', async () => {
    const selection = { excludedCategories: ['defect'] };

    const { text } = await readReport(await openPhoneWithRepair(12), { selection });

    expect(text).toContain('Repair of defect 12');
    expect(text).not.toContain('Toe board');
  });

  it('is tagged before the defect has a number', async () => {
    const { text } = await readReport(await openPhoneWithRepair(null));

    expect(text).toContain('Repair of a defect');
  });
});

describe('the summaries', () => {
  it('count open defects and sum delays on the cover', async () => {
    const phone = await openReportPhone();
    await addEntry(phone, DEFECT);
    await addEntry(phone, { ...DEFECT, defectClosedAt: CLOSED_AT });
    await addEntry(phone, { category: 'delay', delayMin: 45 });
    await addEntry(phone, { category: 'delay', delayMin: 75 });

    expect((await readReport(phone)).pages[0].text).toContain('1 open defect 2 h of delay');
  });

  it('list only open defects, the earliest due first', async () => {
    const phone = await openReportPhone();
    await addEntry(phone, { ...DEFECT, text: 'Undated' });
    await addEntry(phone, { ...DEFECT, title: 'Later', defectDueDate: '2027-02-01' });
    await addEntry(phone, { ...DEFECT, title: 'Sooner', defectDueDate: '2027-01-12' });
    await addEntry(phone, { ...DEFECT, title: 'Repaired', defectClosedAt: CLOSED_AT });

    const [, table] = (await readReport(phone)).text.split('Open defects');

    expect(table.match(/Undated|Later|Sooner|Repaired/g)).toEqual(['Sooner', 'Later', 'Undated']);
  });

  it('list and count the open defects from before the range, when that is chosen', async () => {
    const phone = await openReportPhone();
    const earlierDefect = { ...DEFECT, recordedAt: '2027-01-04T08:00:00.000Z' };
    await addEntry(phone);
    await addEntry(phone, { ...earlierDefect, title: 'Loose rail' });
    await addEntry(phone, { ...earlierDefect, title: 'Repaired', defectClosedAt: CLOSED_AT });

    const { pages, text } = await readReport(phone, { includeEarlierDefects: true });

    expect(pages[0].text).toContain('1 open defect');
    expect(text.match(/Loose rail|Repaired/g)).toEqual(['Loose rail']);
  });

  it('take nothing from an excluded category or from outside the range', async () => {
    const phone = await openReportPhone();
    await addEntry(phone);
    await addEntry(phone, { category: 'delay', delayMin: 45 });
    await addEntry(phone, { ...DEFECT, recordedAt: '2027-01-04T08:00:00.000Z' });

    const { text } = await readReport(phone, { selection: { excludedCategories: ['delay'] } });

    expect(text).not.toMatch(/delay|defect|Apex/i);
  });
});
