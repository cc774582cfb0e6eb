// The index finds any run of three or more characters. Two spaces before each token let shorter
// terms be found too: `b2` is looked up as ` b2`, and 裂缝 as `裂  缝`.

import { normalizeText } from '@sitelog/protocol';

import { foldText } from '../text/foldText';

const TRIGRAM_LENGTH = 3;
const TOKEN_PREFIX = '  ';

/** Kana and Chinese characters, which are written without spaces between words. */
const UNSPACED = '\\u3040-\\u30ff\\u3400-\\u9fff\\uf900-\\ufaff';

/** A word of a spaced script, or any other single character with its combining marks. */
const TOKEN = new RegExp(`(?:(?![${UNSPACED}])[\\p{L}\\p{N}\\p{M}])+|\\S\\p{M}*`, 'gu');

export function toSearchText(text: string): string {
  const tokens = foldText(text).match(TOKEN);
  return tokens ? TOKEN_PREFIX + tokens.join(TOKEN_PREFIX) : '';
}

/** Returns the strings that an entry's search text must all contain. */
export function parseTerms(query: string): string[] {
  return normalizeText(query)
    .split(/\s+/)
    .map((word) => toSearchText(word).trimStart())
    .filter((term) => term !== '')
    .map((term) => ' '.repeat(Math.max(0, TRIGRAM_LENGTH - [...term].length)) + term);
}

export interface TextRange {
  start: number;
  end: number;
}

/** Returns the ranges of the tokens of `text` that any of `terms` touches, in order. */
export function findMatches(text: string, terms: string[]): TextRange[] {
  let searchText = '';
  const tokens = Array.from(text.matchAll(TOKEN), ({ 0: token, index }) => {
    const searchStart = searchText.length + TOKEN_PREFIX.length;
    searchText += toSearchText(token);
    return { start: index, end: index + token.length, searchStart, searchEnd: searchText.length };
  });

  const isMatched = new Uint8Array(searchText.length);
  for (const term of terms) {
    let index = searchText.indexOf(term);
    for (; index !== -1; index = searchText.indexOf(term, index + 1)) {
      isMatched.fill(1, index, index + term.length);
    }
  }
  return tokens.filter((token) =>
    isMatched.subarray(token.searchStart, token.searchEnd).includes(1),
  );
}
