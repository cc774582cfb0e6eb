import { formatReference } from './cover';
import { html, type Html } from './html';
import type { ReportContent, VolumeContent } from './reportContent';
import { STYLES } from './styles';

/**
 * Renders the footer at the top of a page of its own, from which it is stamped onto the others.
 * iOS cannot repeat a footer, and the PDF library cannot shape text in every script.
 */
export function renderFooterPage(content: ReportContent, volume: VolumeContent): Html {
  return html`<section class="page" dir="ltr">
    <p class="footer">
      <span class="footer-project" dir="auto">${content.project.name}</span>
      <span>· <bdi>${formatReference(content, volume)}</bdi></span>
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
