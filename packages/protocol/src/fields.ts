import { z } from 'zod';

import { MAX_LINE_LENGTH } from './limits';

/** PostgreSQL rejects U+0000 and unpaired surrogates. With the `u` flag a valid pair is no match. */
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

export function normalizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim();
}

function normalizeLine(text: string): string {
  return normalizeText(text).replace(/\s{2,}|[^\S ]/g, ' ');
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(normalizeText).max(maxLength);
}

export function createLineSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(normalizeLine).max(maxLength);
}

export const lineSchema = createLineSchema(MAX_LINE_LENGTH);

/** Lower case only, so that the phone, PostgreSQL and file names agree on one spelling. */
export const idSchema = z.uuid().lowercase();

/** ISO 8601 has a year 0000, which PostgreSQL rejects. */
const FOUR_DIGIT_YEAR = /^[1-9]/;

/** An instant in UTC, as `Date.toISOString` writes it. These strings sort chronologically. */
export const timestampSchema = z.iso.datetime({ precision: 3 }).regex(FOUR_DIGIT_YEAR);

export const localDateSchema = z.iso.date().regex(FOUR_DIGIT_YEAR);

const MAX_TZ_OFFSET_MIN = 14 * 60;

/** Minutes east of UTC: 60 in Stockholm in winter. */
export const tzOffsetSchema = z.int().min(-MAX_TZ_OFFSET_MIN).max(MAX_TZ_OFFSET_MIN);

export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);
