/** The zeros of Arabic-Indic, Persian, Devanagari and Bengali digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];
const NATIVE_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef]/g;

export function toAsciiDigits(text: string): string {
  return text.replace(NATIVE_DIGITS, (digit) => {
    const codePoint = digit.charCodeAt(0);
    return String(codePoint - Math.max(...ZERO_CODE_POINTS.filter((zero) => zero <= codePoint)));
  });
}
