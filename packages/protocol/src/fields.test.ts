import { expect, it } from 'vitest';

import { emailSchema, signInCodeSchema } from './api/auth';
import { lineSchema, normalizeText, timestampSchema } from './fields';
import { findLanguage, LANGUAGE_CODES } from './languages';

it('removes U+0000 and half an emoji from text', () => {
  expect(normalizeText('Wall\u0000 B2 \ud83d')).toBe('Wall B2');
});

it('keeps a whole emoji', () => {
  expect(normalizeText('Crane 🏗️')).toBe('Crane 🏗️');
});

it('joins the lines of a pasted title', () => {
  expect(lineSchema.parse('  East\r\nscaffold \t bay 4 ')).toBe('East scaffold bay 4');
});

it('refuses a timestamp in the year 0000', () => {
  expect(timestampSchema.safeParse('0000-01-01T00:00:00.000Z').success).toBe(false);
});

it('trims and lower-cases an e-mail address', () => {
  expect(emailSchema.parse(' Foreman@Example.COM ')).toBe('foreman@example.com');
});

it.each(['123 456', '123-456', '１２３４５６'])('accepts the sign-in code %s', (code) => {
  expect(signInCodeSchema.parse(code)).toBe('123456');
});

it('supports 32 languages', () => {
  expect(LANGUAGE_CODES).toHaveLength(32);
});

it.each([
  ['pl-PL', 'pl'],
  [' PT_br', 'pt'],
  ['zh-Hans-CN', 'zh'],
  ['cy-GB', undefined],
])('maps the locale %s to the language %s', (localeTag, expectedLanguage) => {
  expect(findLanguage(localeTag)).toBe(expectedLanguage);
});
