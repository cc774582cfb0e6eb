const LETTERS = /\p{L}/gu;
/** The blocks of Hebrew, Arabic and their presentation forms. */
const RIGHT_TO_LEFT_CHARACTERS = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/g;

/**
 * Returns the `dir` attribute for `text`. With `auto` the first letter decides, which would turn
 * around an Arabic sentence that starts with a grid reference such as `B2`.
 */
export function getTextDirection(text: string): 'rtl' | 'auto' {
  const rightToLeftCount = text.match(RIGHT_TO_LEFT_CHARACTERS)?.length ?? 0;
  if (rightToLeftCount === 0) return 'auto';
  return rightToLeftCount > (text.match(LETTERS)?.length ?? 0) / 2 ? 'rtl' : 'auto';
}
