import { toAsciiDigits } from '@sitelog/protocol';

/** Accents, and the optional vowel marks of Arabic. The vowel signs of Hindi are letters. */
const DIACRITICS = /[\u0300-\u036f\u064b-\u065f\u0670]/g;

/** Letters that people type without their stroke or ligature, and that Unicode does not split. */
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l',
  đ: 'd',
  ø: 'o',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};
const MARKED_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** iOS types curly quotation marks, and a transcript has straight ones. */
const CURLY_SINGLE_QUOTES = /[‘’]/g;
const CURLY_DOUBLE_QUOTES = /[“”„]/g;

/** Removes what a search ignores: case, accents, width, and the style of digits and quotes. */
export function foldText(text: string): string {
  return toAsciiDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(CURLY_SINGLE_QUOTES, "'")
    .replace(CURLY_DOUBLE_QUOTES, '"')
    .replace(MARKED_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter);
}
