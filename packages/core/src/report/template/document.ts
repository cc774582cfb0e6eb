import { formatReference } from './cover';
import { getTextDirection } from './direction';
import { html, type Html } from './html';
import type { ReportContent, VolumeContent } from './reportContent';
import { STYLES } from './styles';

/**
 * Renders the footer at the top of a page of its own, from which it is stamped onto the others.
 * iOS cannot repeat a footer, and the PDF library cannot shape text in every script.
 */
export function renderFooterPage(content: ReportContent, volume: VolumeContent): Html {
  return html`<section class="page">
    <p class="footer">
      <span class="footer-project" dir="${getTextDirection(content.project.name)}"
        >${content.project.name}</span
      >
      <span class="footer-reference">· ${formatReference(content, volume)}</span>
    </p>
  </section>`;
}

export function renderDocument({ locale }: ReportContent, pages: Html[]): string {
  return html`<!doctype html>
    <html lang="${locale.tag}" dir="${locale.labels.direction}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        ${STYLES}
      </head>
      <body>
        ${pages}
      </body>
    </html>`.markup;
}
