import { SIGN_IN_CODE_LIFETIME_MIN, type Language } from '@sitelog/protocol';
import escapeHtml from 'escape-html';

import { COLORS, FONT_FAMILY } from '../http/theme';
import type { Email } from '../mail/mailer';
import { SENTENCES, type CodePurpose, type Sentences } from './codeEmailSentences';

export type { CodePurpose };

/** Mail clients drop style sheets and flexbox, so the layout is a table with inline styles. */
function renderHtml(code: string, sentences: Sentences, language: Language): string {
  const { heading, instruction, expiry, footer } = sentences;
  const { background, surface, text, secondaryText, accent } = COLORS.light;
  return `<!doctype html>
<html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(heading)}</title>
</head>
<body style="margin:0;padding:32px 16px;background:${background}">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;font:17px/1.45 ${FONT_FAMILY};color:${text}">
<tr><td style="padding:0 4px 16px;font-size:20px;font-weight:800">SiteLog</td></tr>
<tr><td style="padding:24px;border-radius:20px;background:${surface}">
<h1 style="margin:0 0 8px;font-size:26px;line-height:1.2">${escapeHtml(heading)}</h1>
<p style="margin:0">${escapeHtml(instruction)}</p>
<p dir="ltr" style="margin:20px 0;padding:16px 0;border-radius:18px;background:${accent};font-size:36px;font-weight:800;letter-spacing:8px;text-align:center">${code}</p>
<p style="margin:0;font-size:15px;color:${secondaryText}">${escapeHtml(expiry)}</p>
</td></tr>
<tr><td style="padding:16px 4px 0;font-size:15px;color:${secondaryText}">${escapeHtml(footer)}</td></tr>
</table>
</body>
</html>`;
}

/** Falls back to English when `preferredLanguage` has no sentences. */
export function renderCodeEmail(
  code: string,
  purpose: CodePurpose,
  preferredLanguage: Language = 'en',
): Pick<Email, 'subject' | 'text' | 'html'> {
  const translation = SENTENCES[preferredLanguage];
  const template = (translation ?? SENTENCES.en)[purpose];
  const expiry = template.expiry.replace('{{minutes}}', String(SIGN_IN_CODE_LIFETIME_MIN));
  return {
    subject: template.subject.replace('{{code}}', code),
    text: [template.instruction, code, expiry, template.footer].join('\n\n'),
    html: renderHtml(code, { ...template, expiry }, translation ? preferredLanguage : 'en'),
  };
}
