import { describe, expect, it } from 'vitest';

import { renderCodeEmail } from './codeEmail';

const CODE = '482915';

describe.each(['signIn', 'deleteAccount'] as const)('the %s e-mail', (purpose) => {
  it.each(['de', 'es', 'fr', 'pl', 'ar'] as const)('is filled in for %s', (language) => {
    const { subject, html } = renderCodeEmail(CODE, purpose, language);

    expect(subject).toContain(CODE);
    expect(html).toContain(`lang="${language}"`);
    expect(html).not.toContain('{{');
  });
});

it('runs right to left in Arabic', () => {
  expect(renderCodeEmail(CODE, 'signIn', 'ar').html).toContain('<html lang="ar" dir="rtl">');
});

it('is in English for a language without sentences', () => {
  expect(renderCodeEmail(CODE, 'signIn', 'ja')).toEqual(renderCodeEmail(CODE, 'signIn', 'en'));
});
