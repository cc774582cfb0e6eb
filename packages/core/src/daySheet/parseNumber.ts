/** The zeros of Arabic-Indic, Persian, Devanagari and Bengali digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];
const NATIVE_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef]/g;

/** Spaces at either end, and the direction marks that right-to-left formats put around a sign. */
const IGNORED_CHARACTERS = /^\s+|\s+$|[\u061c\u200e\u200f]/g;
const MINUS_SIGNS = /[\u2010-\u2015\u2212]/g;
const DECIMAL_SEPARATORS = /[,\u060c\u066b]/g;

function toAsciiDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  return String(codePoint - Math.max(...ZERO_CODE_POINTS.filter((zero) => zero <= codePoint)));
}

/** NFKC turns the full-width digits and punctuation of East Asian keyboards into ASCII. */
export function normalizeNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(IGNORED_CHARACTERS, '')
    .replace(NATIVE_DIGITS, toAsciiDigit)
    .replace(MINUS_SIGNS, '-')
    .replace(DECIMAL_SEPARATORS, '.');
}

/**
 * Reads a number as people type it, or returns null. At most two decimals are accepted, because
 * `1,200` means 1200 in some regions and 1.2 in others.
 */
export function parseNumber(text: string): number | null {
  const normalizedText = normalizeNumberText(text).replace(/^([+-])\s+/, '$1');
  if (!/^[+-]?(\d+\.?|\d*\.\d{1,2})$/.test(normalizedText)) return null;
  // Adding 0 turns -0 into 0.
  return Number(normalizedText) + 0;
}

/** Reads `7,5`, `7.5 h`, `7:30` or `7h30` as 7.5, or returns null. */
export function parseHours(text: string): number | null {
  const normalizedText = normalizeNumberText(text);
  const [, hours, minutes] = /^(\d+)\s*[:h]\s*([0-5]\d)$/i.exec(normalizedText) ?? [];
  if (hours !== undefined) return Number(hours) + Number(minutes) / 60;
  return parseNumber(normalizedText.replace(/h$/i, ''));
}
