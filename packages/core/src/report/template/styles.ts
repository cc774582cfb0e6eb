import interFonts from '../fonts/inter.json';
import type { Html } from './html';

const FONT_FACES = Object.entries(interFonts).map(
  ([weight, base64]) => `@font-face {
    font-family: 'Report Inter'; font-weight: ${weight}; font-display: swap;
    src: url(data:font/woff2;base64,${base64}) format('woff2');
  }`,
);

// WebKit on iOS constrains these rules:
// - It prints about 7% larger than Chromium, so widths are percentages and the cover has slack.
// - It does not break flex or grid containers across pages, so those never hold more than a page.
// - It ignores `break-after: avoid`, so `.keep` wraps a heading with what must follow it.
const RULES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; }
body {
  font: 10pt/1.45 'Report Inter', system-ui, 'Noto Sans', sans-serif;
  color: #14171a; overflow-wrap: break-word; orphans: 3; widows: 3;
}
img { display: block; border-radius: 3pt; }
a { color: #16447e; text-decoration: none; word-break: break-all; }
.page + .page { page-break-before: always; }
.keep { page-break-inside: avoid; }
.row { display: flex; justify-content: space-between; align-items: baseline; }
.row > * { min-width: 0; }
.note { font-size: 8pt; color: #4c535a; }

.footer { font-size: 7.5pt; line-height: 12pt; color: #4c535a; white-space: nowrap; display: flex; width: 88%; }
.footer-project { overflow: hidden; text-overflow: ellipsis; margin-right: 0.3em; }

.cover { display: flex; flex-direction: column; }
.cover > * { flex: none; }
.cover h1, .cover-project { text-align: left; }
.cover-reference { color: #4c535a; text-align: right; font-size: 9.5pt; }
.cover-accent { width: 46pt; border-top: 6pt solid #ffd21f; margin: 30pt 0 14pt; }
.cover-without-photo .cover-accent { margin-top: 110pt; }
.cover h1 { font-size: 32pt; line-height: 1.15; letter-spacing: -0.02em; }
.cover-project { font-size: 16pt; line-height: 1.3; color: #4c535a; margin: 5pt 0 20pt; }
.cover-without-photo .cover-project { margin-bottom: 56pt; }
.cover > .cover-photo { flex: 0 1 auto; width: 100%; height: 300pt; min-height: 60pt; object-fit: cover; border-radius: 5pt; margin-bottom: 14pt; }
.cover-compact h1 { font-size: 20pt; }
.cover-compact .cover-project { font-size: 12pt; margin-bottom: 14pt; }
.cover-compact .cover-accent { margin-top: 12pt; }
.detail { display: flex; align-items: baseline; padding: 5pt 0; border-bottom: 0.5pt solid #d5d7d9; }
.detail dt { width: 21%; font-size: 8.5pt; font-weight: 700; color: #4c535a; }
.detail dd { width: 79%; text-align: left; }
.figures { display: flex; margin-top: 24pt; }
.figure { flex: 1; border-top: 1.5pt solid #14171a; padding-top: 5pt; color: #4c535a; }
.figure + .figure { margin-left: 14pt; }
.figure b { display: block; font-size: 24pt; line-height: 1.15; letter-spacing: -0.02em; color: #14171a; }
.cover-omission { margin-top: 14pt; font-size: 9pt; color: #4c535a; }

.day-heading { border-bottom: 2pt solid #14171a; padding-bottom: 5pt; }
.day-heading h2 { font-size: 18pt; line-height: 1.25; letter-spacing: -0.02em; }
.day-heading h2::first-letter { text-transform: uppercase; }
.day-heading p { flex: none; max-width: 42%; margin-left: 12pt; font-size: 9pt; text-align: right; }

.entry-start { padding-top: 11pt; }
.entry + .entry .entry-start { border-top: 0.5pt solid #d5d7d9; }
.entry:not(:last-child) { margin-bottom: 11pt; }
/* A float would do the same, but its text would come first in the PDF's reading order. */
.entry-time { height: 0; width: 13%; }
.entry-time b { display: block; font-size: 10.5pt; line-height: 14.5pt; white-space: nowrap; }
.entry-time .note { line-height: 1.3; }
.entry-body { margin-left: 13%; }
.entry-start.keep > .entry-body { min-height: 32pt; }
.entry h3 { font-size: 10.5pt; line-height: 14.5pt; margin-bottom: 2pt; }
.entry-opening { padding-bottom: 60pt; margin-bottom: -60pt; }
.paragraph + .paragraph { margin-top: 4pt; }
.transcript-status { color: #4c535a; }
.as-spoken { margin-top: 5pt; padding-left: 7pt; border-left: 1.5pt solid #c4c7ca; font-size: 9pt; color: #4c535a; }
.as-spoken h4 { font-size: 8pt; page-break-after: avoid; }
.entry-facts, .audio-link { margin-top: 4pt; }
.audio-link a { display: block; font-size: 7pt; }

.photo-row { display: flex; padding-top: 8pt; }
.photo + .photo { margin-left: 2%; }
.photo .note { margin-top: 3pt; line-height: 1.3; }
.photo-unavailable { padding: 40pt 12pt; border: 0.75pt dashed #8a949e; border-radius: 3pt; text-align: center; }
`;

export const STYLES: Html = { markup: `<style>${FONT_FACES.join('')}${RULES}</style>` };
