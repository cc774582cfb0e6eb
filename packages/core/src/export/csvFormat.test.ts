import { expect, it } from 'vitest';

import { formatCsvRows, getDefaultCsvFormat } from './csvFormat';

const formatCell = (cell, format = 'decimalPoint') => formatCsvRows([[cell]], format).slice(0, -2);

it.each([
  '=1+1',
  '+44 113',
  '-B2',
  '@SUM(A1)',
  ' =1',
  '＝1',
  '=1\n+2',
  '2.10',
  '007',
  '3-4',
  '1e5',
])('keeps %j as text', (text) => {
  expect(formatCell(text).replace(/^"|"$/g, '')).toBe(`'${text}`);
});

it.each(['2027-01-11', '2027-01-11 10:42:00', 'a=b', 'شرخ في الجدار'])(
  'leaves %j as it is',
  (text) => {
    expect(formatCell(text)).toBe(text);
  },
);

it('writes a negative number as a number', () => {
  expect(formatCell(-1.53874)).toBe('-1.53874');
});

it('separates with semicolons where the decimal mark is a comma', () => {
  expect(formatCsvRows([[-1.5, 'v1.5', null, true]], 'decimalComma')).toBe('-1,5;v1.5;;yes\r\n');
});

it('drops the binary noise of a product', () => {
  expect(formatCell(3 * 7.1)).toBe('21.3');
});

it('quotes separators, quotation marks and line breaks', () => {
  expect(formatCsvRows([['a,b', 'a;=b', '6" pipe', 'a\nb']], 'decimalPoint')).toBe(
    '"a,b","a;=b","6"" pipe","a\nb"\r\n',
  );
});

it('quotes a formula after a comma where the separator is a semicolon', () => {
  expect(formatCell('a,=1+1', 'decimalComma')).toBe('"a,=1+1"');
});

it.each([
  ['en-GB', 'decimalPoint'],
  ['es-MX', 'decimalPoint'],
  ['es-ES', 'decimalComma'],
  ['pl-PL', 'decimalComma'],
])('gives %s the format %s', (locale, expectedFormat) => {
  expect(getDefaultCsvFormat(locale)).toBe(expectedFormat);
});
