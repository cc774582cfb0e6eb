import { createHash } from 'node:crypto';

import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';

import { COLORS, FONT_FAMILY } from './theme';

function declareColors(colors: Record<string, string>): string {
  return Object.entries(colors)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

const STYLE = `
:root { color-scheme: light dark; ${declareColors(COLORS.light)} }
@media (prefers-color-scheme: dark) { :root { ${declareColors(COLORS.dark)} } }
* { box-sizing: border-box; }
body { margin: 0; background: var(--background); color: var(--text); font: 1.0625rem/1.45 ${FONT_FAMILY}; overflow-wrap: anywhere; }
main { max-width: 32rem; margin: 0 auto; padding: 24px 16px 48px; }
.brand { display: inline-block; padding: 4px 12px; border-radius: 10px; background: var(--accent); color: ${COLORS.light.text}; font-weight: 800; }
h1 { margin: 24px 0 8px; font-size: 1.875rem; line-height: 1.15; letter-spacing: -0.02em; }
p { margin: 0 0 16px; color: var(--secondaryText); }
strong { color: var(--text); }
a { display: inline-block; padding: 12px 0; color: var(--text); font-weight: 600; }
.card { margin: 16px 0; padding: 16px; border-radius: 20px; background: var(--surface); }
.warning, .warning strong { background: var(--warningFill); color: var(--warning); font-size: 0.9375rem; }
.warning strong { display: block; font-size: 1.0625rem; }
label { display: block; margin-bottom: 8px; font-weight: 600; }
input { width: 100%; min-height: 56px; padding: 0 16px; border: 1px solid var(--secondaryText); border-radius: 14px; background: var(--surface); color: inherit; font: inherit; }
input[inputmode=numeric] { font-size: 1.5rem; font-weight: 700; letter-spacing: 0.2em; }
input[aria-invalid] { border: 2px solid var(--danger); }
.error { margin: 8px 0 0; color: var(--danger); font-size: 0.9375rem; font-weight: 600; }
button { width: 100%; min-height: 60px; margin-top: 16px; border: 0; border-radius: 18px; background: var(--accent); color: ${COLORS.light.text}; font: inherit; font-weight: 700; cursor: pointer; }
button.destructive { background: var(--danger); color: var(--surface); }
button:active { opacity: 0.8; }
:focus-visible { outline: 2px solid var(--text); outline-offset: 2px; }
`;

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(STYLE).digest('base64')}'`,
  "form-action 'self'",
  "frame-ancestors 'none'",
  "base-uri 'none'",
].join('; ');

export interface HtmlPage {
  title: string;
  /** The caller escapes every value in it. */
  contentHtml: string;
}

export function sendHtmlPage(reply: FastifyReply, { title, contentHtml }: HtmlPage): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', CONTENT_SECURITY_POLICY).send(`<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · SiteLog</title>
<style>${STYLE}</style>
</head>
<body><main>
<div class="brand">SiteLog</div>
<h1>${escapeHtml(title)}</h1>
${contentHtml}
</main></body>
</html>`);
}
