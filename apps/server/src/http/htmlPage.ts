import { createHash } from 'node:crypto';

import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';

import { COLORS, FONT_FAMILY } from './theme';

function declareColors(colors: Record<string, string>): string {
  return Object.entries(colors)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

const BASE_STYLE = `
:root { color-scheme: light dark; --onAccent: ${COLORS.light.text}; ${declareColors(COLORS.light)} }
@media (prefers-color-scheme: dark) { :root { ${declareColors(COLORS.dark)} } }
* { box-sizing: border-box; margin: 0; }
body { max-width: 36rem; margin: auto; padding: 24px 16px 40px; background: var(--background);
  color: var(--text); font: 1.0625rem/1.45 ${FONT_FAMILY}; overflow-wrap: anywhere; }
:focus-visible { outline: 3px solid var(--text); outline-offset: 3px; }
header { display: flex; align-items: center; gap: 8px; margin-block-end: 32px; font-weight: 700; }
header svg { width: 36px; height: 36px; padding: 6px; border-radius: 10px; background: var(--text);
  stroke: var(--background); stroke-width: 2; stroke-linecap: round; }
h1 { margin-block: 4px 8px; font-size: 1.875rem; line-height: 1.15; letter-spacing: -0.02em; }
[dir='rtl'] h1 { letter-spacing: 0; }
p { color: var(--secondaryText); }
button { cursor: pointer; }
.card { min-width: 0; padding: 16px; border-radius: 20px; background: var(--surface); }
`;

const LOGO = `<svg viewBox="0 0 24 24" aria-hidden="true"><path d="M4 10v4M8 7v10M12 4v16M16 8v8M20 11v2"/></svg>`;

export interface HtmlPage {
  title: string;
  /** The caller escapes every value in it. */
  contentHtml: string;
  locale: string;
}

type SendPage = (reply: FastifyReply, page: HtmlPage) => FastifyReply;

function hashSource(source: string): string {
  return `'sha256-${createHash('sha256').update(source).digest('base64')}'`;
}

/** Returns a function that sends pages in which no style or script but the given ones can run. */
export function createPageSender({ style, script }: { style: string; script?: string }): SendPage {
  const pageStyle = BASE_STYLE + style;
  const contentSecurityPolicy = [
    "default-src 'none'",
    "media-src 'self'",
    `style-src ${hashSource(pageStyle)}`,
    `script-src ${script ? hashSource(script) : "'none'"}`,
    "form-action 'self'",
    "frame-ancestors 'none'",
    "base-uri 'none'",
  ].join('; ');

  return (reply, { title, contentHtml, locale }) => {
    const html = `<!doctype html>
<html lang="${locale}" dir="${locale.startsWith('ar') ? 'rtl' : 'ltr'}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · SiteLog</title>
<style>${pageStyle}</style>
</head>
<body>
<header>${LOGO}SiteLog</header>
<main>${contentHtml}</main>
${script ? `<script>${script}</script>` : ''}
</body>
</html>`;
    return reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', contentSecurityPolicy)
      .send(html);
  };
}
