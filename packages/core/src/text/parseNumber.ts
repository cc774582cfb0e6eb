import { toAsciiDigits } from '@sitelog/protocol';

/** Spaces at either end, and the direction marks that right-to-left formats put around a sign. */
const IGNORED_CHARACTERS = /^\s+|\s+$|[\u061c\u200e\u200f]/g;
const MINUS_SIGNS = /[\u2010-\u2015\u2212]/g;
const DECIMAL_SEPARATORS = /[,\u060c\u066b]/g;

/** NFKC turns the full-width digits and punctuation of East Asian keyboards into ASCII. */
export function normalizeNumberText(text: string): string {
  return toAsciiDigits(text)
    .normalize('NFKC')
    .replace(IGNORED_CHARACTERS, '')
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
