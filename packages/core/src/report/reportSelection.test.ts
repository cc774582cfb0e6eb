import { describe, expect, it } from 'vitest';

import { createTestCrew } from '../../test/dayFactories';
import { createTestEntry } from '../../test/factories';
import {
  addEntry,
  createPhotos,
  createSelection,
  openReportPhone,
} from '../../test/reportFixtures';
import { getReportDefaults } from './reportChoices';
import { listReportDays } from './reportDays';
import { getPresetRange, moveRangeEnd } from './reportPeriods';
import { setDayIncluded, toggleEntry } from './reportSelection';
import { getReportSummary } from './reportSummary';

const DATE = '2027-01-11';

describe('choosing entries', () => {
  it('includes all of a partly included day', () => {
    expect(setDayIncluded({ [DATE]: ['a'] }, DATE, true)).toEqual({ [DATE]: [] });
  });

  it('lists days with the entries of the selected categories, and days with only a sheet', async () => {
    const phone = await openReportPhone();
    await addEntry(phone, { category: 'defect' });
    const delayId = await addEntry(phone, { category: 'delay' });
    await createTestCrew(phone, { projectId: phone.projectId, date: '2027-01-08' });
    const selection = createSelection(phone, {
      excludedCategories: ['delay'],
      exclusions: { [DATE]: [delayId] },
    });

    expect(await listReportDays(phone.store, selection)).toEqual([
      { date: DATE, entryCount: 1, includedCount: 1, hasSheet: false },
      { date: '2027-01-08', entryCount: 0, includedCount: 0, hasSheet: true },
    ]);
  });

  it('includes one entry of a day that was left out', () => {
    expect(toggleEntry({ [DATE]: 'all' }, DATE, 'b', ['a', 'b', 'c'])).toEqual({
      [DATE]: ['a', 'c'],
    });
  });
});

describe('choosing a period', () => {
  it('takes last month across the start of a year', () => {
    expect(getPresetRange('lastMonth', DATE)).toEqual({
      fromDate: '2026-12-01',
      toDate: '2026-12-31',
    });
  });

  it('moves the last day when the first day passes it', () => {
    const range = moveRangeEnd({ fromDate: '2027-01-01', toDate: '2027-01-05' }, 'fromDate', DATE);

    expect(range).toEqual({ fromDate: DATE, toDate: DATE });
  });

  it.each([
    [DATE, DATE, DATE],
    ['2027-01-13', '2027-01-07', '2027-01-13'],
    ['2027-03-01', DATE, DATE],
  ])('starts on %s with %s to %s, which has entries', async (today, fromDate, toDate) => {
    const phone = await openReportPhone();
    await addEntry(phone);

    const { range } = await getReportDefaults(phone.store, phone.projectId, today);

    expect(range).toEqual({ fromDate, toDate });
  });

  it('starts on today when today has only a day sheet', async () => {
    const phone = await openReportPhone();
    await createTestCrew(phone, { projectId: phone.projectId, date: DATE });

    const { range } = await getReportDefaults(phone.store, phone.projectId, DATE);

    expect(range).toEqual({ fromDate: DATE, toDate: DATE });
  });
});

describe('getReportSummary', () => {
  it('counts the selection', async () => {
    const phone = await openReportPhone();
    await createTestEntry(phone, phone.projectId, { photos: await createPhotos(phone, 2) });
    const omittedId = await addEntry(phone, { photos: await createPhotos(phone, 1) });

    const summary = await getReportSummary(
      phone.store,
      createSelection(phone, { exclusions: { [DATE]: [omittedId] } }),
    );

    expect(summary).toMatchObject({
      entryCount: 1,
      omittedEntryCount: 1,
      pendingTranscriptCount: 1,
      photoCount: 2,
      remotePhotoCount: 0,
    });
  });

  it('falls back to English when the transcripts have no report language', async () => {
    const phone = await openReportPhone();
    await addEntry(phone, { transcriptLang: 'ja' });

    expect(await getReportSummary(phone.store, createSelection(phone))).toMatchObject({
      language: 'en',
    });
  });
});
