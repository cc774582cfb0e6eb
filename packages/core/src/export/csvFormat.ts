import Papa from 'papaparse';

/** Excel splits a CSV file at its region's list separator, and reads its region's decimal mark. */
export type CsvFormat = 'decimalPoint' | 'decimalComma';

export type Cell = string | number | boolean | null | undefined;

/** Without it, Excel reads UTF-8 in the system's legacy code page. */
export const BYTE_ORDER_MARK = '\ufeff';

/** Excel keeps no more. */
const SIGNIFICANT_DIGIT_COUNT = 15;

/** East Asian versions of Excel also start a formula with the full-width forms. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;
/** Excel would turn room `2.10` into 2.1, `007` into 7, and `3-4` into a date. */
const NUMBER_PATTERN = /^\d+(?:(?:[.,:/]\d+)*|[-eE]\d+)$/;

export function getDefaultCsvFormat(locale: string | undefined): CsvFormat {
  return (1.5).toLocaleString(locale).includes(',') ? 'decimalComma' : 'decimalPoint';
}

/** Papa's own formula escaping cannot tell `-1,5` as a number from the same characters as text. */
function formatCell(cell: Cell, format: CsvFormat): string {
  if (cell === null || cell === undefined) return '';
  if (typeof cell === 'boolean') return cell ? 'yes' : 'no';
  if (typeof cell === 'number') {
    // Rounding drops the binary noise of sums such as 3 * 7.1.
    const digits = String(Number(cell.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
    return format === 'decimalComma' ? digits.replace('.', ',') : digits;
  }
  return FORMULA_PATTERN.test(cell) || NUMBER_PATTERN.test(cell) ? `'${cell}` : cell;
}

/** Returns whole lines, so that the results for several pages can be concatenated. */
export function formatCsvRows(rows: Cell[][], format: CsvFormat): string {
  if (rows.length === 0) return '';
  const lines = Papa.unparse(
    rows.map((row) => row.map((cell) => formatCell(cell, format))),
    {
      delimiter: format === 'decimalComma' ? ';' : ',',
      // A reader that splits at another separator must not find a formula after it.
      quotes: (text: string) => /[;\t]|,\D/.test(text),
    },
  );
  return `${lines}\r\n`;
}
