import { describe, expect, it } from 'vitest';

import { createReportLocale, formatDateRange } from './reportLocale';

describe('createReportLocale', () => {
  it.each([
    ['en', 'pl-PL', 'en-GB', 595],
    ['en', 'en-US', 'en-US', 612],
    ['en', 'es-MX', 'en-GB', 612],
    ['es', 'es-419', 'es-ES', 595],
    ['en', 'zh-Hant-CA', 'en-GB', 612],
  ])('prints %s on a %s phone as %s, %i points wide', (language, deviceLocale, tag, widthPt) => {
    expect(createReportLocale(language, [deviceLocale])).toMatchObject({
      tag,
      layout: { widthPt },
    });
  });
});

describe('formatDateRange', () => {
  it.each([
    ['2027-01-11', 'en-GB', '11 January 2027'],
    ['2027-01-05', 'en-GB', '5 – 11 January 2027'],
    ['2027-01-05', 'en-US', 'January 5 – January 11, 2027'],
    ['2027-01-05', 'es-ES', '5 – 11 de enero de 2027'],
    ['2027-01-05', 'de-DE', '5. – 11. Januar 2027'],
    ['2026-12-28', 'en-GB', '28 December 2026 – 11 January 2027'],
  ])('formats %s to 2027-01-11 in %s', (fromDate, locale, expected) => {
    expect(formatDateRange({ fromDate, toDate: '2027-01-11' }, locale)).toBe(expected);
  });
});

it('gives Gregorian dates and Latin digits in Arabic on a Saudi phone', () => {
  const { tag } = createReportLocale('ar', ['ar-SA']);

  expect(formatDateRange({ fromDate: '2027-01-11', toDate: '2027-01-11' }, tag)).toBe(
    '11 يناير 2027',
  );
});
