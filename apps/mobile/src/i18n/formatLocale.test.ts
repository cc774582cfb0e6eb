import { getFormatLocale } from './formatLocale';

it("takes the phone's region for the same language", () => {
  expect(getFormatLocale('de', ['fr-CH', 'de-CH'])).toBe('de-CH');
});

it('ignores the region of another language', () => {
  expect(getFormatLocale('pl', ['en-US'])).toBe('pl');
});

it.each(['ar-SA', 'ar-SA-u-ca-islamic-umalqura'])('gives %s Gregorian dates', (deviceLocale) => {
  const locale = getFormatLocale('ar', [deviceLocale]);

  const date = new Date('2027-01-11').toLocaleString(locale, {
    dateStyle: 'long',
    timeZone: 'UTC',
  });

  expect(date).toBe('11 يناير 2027');
});
