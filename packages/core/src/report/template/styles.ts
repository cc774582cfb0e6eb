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
section + .page { page-break-before: always; }
.continuation { margin-top: 30pt; }
.keep { page-break-inside: avoid; }
.row { display: flex; justify-content: space-between; align-items: baseline; }
.row > * { min-width: 0; }
.note { font-size: 8pt; color: #4c535a; }
h4, th { font-size: 8pt; font-weight: 700; color: #4c535a; page-break-after: avoid; }
svg { fill: none; stroke: currentColor; stroke-linecap: round; stroke-linejoin: round; }
table { width: 100%; table-layout: fixed; border-collapse: collapse; font-size: 9pt; line-height: 1.35; }
tr { page-break-inside: avoid; }
th, td { padding: 4.5pt 0; padding-inline-end: 6pt; border-bottom: 0.5pt solid #d5d7d9; text-align: start; vertical-align: top; }
th { vertical-align: bottom; line-height: 1.2; }
/* Digits run left to right in Arabic too, so their units line up on the right. */
.number { padding-inline-start: 6pt; padding-inline-end: 0; text-align: right; }

.footer { font-size: 7.5pt; line-height: 12pt; color: #4c535a; white-space: nowrap; display: flex; width: 88%; }
.footer-project { overflow: hidden; text-overflow: ellipsis; }
.footer-reference { margin-inline-start: 0.3em; }

.cover { display: flex; flex-direction: column; }
.cover > * { flex: none; }
.letterhead { display: flex; align-items: center; }
.letterhead img { flex: none; max-width: 30%; max-height: 44pt; margin-inline-end: 12pt; border-radius: 0; }
.company-name { flex: 1; min-width: 0; font-size: 12pt; line-height: 1.25; font-weight: 700; }
.cover-compact .company-name { font-size: 9.5pt; }
.cover-reference { flex: none; margin-inline-start: 12pt; color: #4c535a; text-align: end; font-size: 9.5pt; }
.cover-accent { width: 46pt; border-top: 6pt solid #ffd21f; margin: 30pt 0 14pt; }
.cover-without-photo .cover-accent { margin-top: 110pt; }
.cover h1 { font-size: 32pt; line-height: 1.15; letter-spacing: -0.02em; }
.cover-project { font-size: 16pt; line-height: 1.3; color: #4c535a; margin: 5pt 0 20pt; }
.cover-without-photo .cover-project { margin-bottom: 56pt; }
.cover > .cover-photo { flex: 0 1 auto; width: 100%; height: 300pt; min-height: 60pt; object-fit: cover; border-radius: 5pt; margin-bottom: 14pt; }
.cover-compact h1 { font-size: 20pt; }
.cover-compact .cover-project { font-size: 12pt; margin-bottom: 14pt; }
.cover-compact .cover-accent { margin-top: 22pt; }
.detail { display: flex; align-items: baseline; padding: 5pt 0; border-bottom: 0.5pt solid #d5d7d9; }
.detail dt { width: 21%; font-size: 8.5pt; font-weight: 700; color: #4c535a; }
.detail dd { width: 79%; }
.figures { display: flex; margin-top: 24pt; }
.figure { flex: 1; border-top: 1.5pt solid #14171a; padding-top: 5pt; color: #4c535a; }
.figure + .figure { margin-inline-start: 14pt; }
.figure b { display: block; white-space: nowrap; font-size: 22pt; line-height: 1.15; letter-spacing: -0.02em; color: #14171a; }
.figure small { font-size: 12pt; letter-spacing: 0; }
.cover-omission + .cover-omission { margin-top: 2pt; }
.cover-omission { margin-top: 14pt; font-size: 9pt; color: #4c535a; }

.day-heading { border-bottom: 2pt solid #14171a; padding-bottom: 5pt; page-break-after: avoid; }
.day-heading h2 { font-size: 18pt; line-height: 1.25; letter-spacing: -0.02em; }
.day-heading h2::first-letter, .sign-off-day::first-letter { text-transform: uppercase; }
.day-heading p { flex: none; max-width: 42%; margin-inline-start: 12pt; font-size: 9pt; text-align: end; }

.day-omission { margin-top: 10pt; }

.sheet { margin-top: 5pt; }
.sheet > table + table { margin-top: 6pt; }
.sheet + .entry { margin-top: 12pt; }
.sheet-columns { display: flex; justify-content: space-between; align-items: flex-start; }
.sheet-columns .crews { width: 66%; }
.sheet-columns thead tr { height: 29pt; }
.sheet-lists { width: 29%; }
.sheet-lists table + table thead tr { height: auto; }
.sheet-lists .equipment-hours { display: block; }
.total { font-weight: 700; }
.no-work { margin: 10pt 0 4pt; padding: 7pt 10pt; border-radius: 4pt; background: #ecece8; }
.sheet-note { margin-top: 9pt; font-size: 9pt; }

.entry-start { padding-top: 11pt; }
.entry + .entry .entry-start, .sheet + .entry .entry-start { border-top: 0.5pt solid #d5d7d9; }
.entry:not(:last-child) { margin-bottom: 11pt; }
/* A float would do the same, but its text would come first in the PDF's reading order. */
.entry-time { height: 0; width: 13%; }
.entry-time b { display: block; font-size: 10.5pt; line-height: 14.5pt; white-space: nowrap; }
.entry-time .note { line-height: 1.3; }
.entry-body { margin-inline-start: 13%; }
.entry-start.keep > .entry-body { min-height: 38pt; }
.entry h3 { font-size: 10.5pt; line-height: 14.5pt; margin-bottom: 2pt; }
.entry-title { margin-inline-end: 3pt; }
.tag { display: inline-block; padding: 0 5pt; border-radius: 4pt; font-size: 8.5pt; line-height: 14.5pt; white-space: nowrap; vertical-align: top; }
.tag svg { width: 9pt; height: 9pt; margin-inline-end: 3.5pt; vertical-align: -1.3pt; stroke-width: 1.6; }
.tag-danger { color: #8f1d12; background: #fde7e4; }
.tag-warning { color: #654300; background: #fff0c7; }
.tag-success { color: #14552b; background: #dff3e4; }
.tag-info { color: #16447e; background: #e2edfb; }
.tag-neutral { color: #3a4046; background: #ecece8; }
.entry-fields { margin-top: 4pt; font-size: 9pt; }
.entry-fields > bdi { display: inline-block; max-width: 97%; vertical-align: top; }
.entry-fields b { font-size: 8pt; color: #4c535a; }
.entry-opening { padding-bottom: 60pt; margin-bottom: -60pt; }
.paragraph + .paragraph { margin-top: 4pt; }
.transcript-status { color: #4c535a; }
.as-spoken { margin-top: 5pt; padding-inline-start: 7pt; border-inline-start: 1.5pt solid #c4c7ca; font-size: 9pt; color: #4c535a; }
.entry-facts, .audio-link { margin-top: 4pt; }
.audio-link a { display: block; font-size: 7pt; }

.photo-row { display: flex; padding-top: 8pt; }
.photo + .photo { margin-inline-start: 2%; }
.photo .note { margin-top: 3pt; line-height: 1.3; }
.photo-caption { margin-top: 3pt; font-size: 9pt; line-height: 1.3; }
.photo .photo-caption + .note { margin-top: 1pt; }
.photo-unavailable { padding: 40pt 12pt; border: 0.75pt dashed #8a949e; border-radius: 3pt; text-align: center; }

.sign-off { page-break-before: avoid; margin-top: 14pt; padding-top: 4pt; border-top: 0.75pt solid #14171a; }
.sign-off-signer { display: flex; justify-content: space-between; align-items: center; min-height: 54pt; }
.sign-off-signer > div { min-width: 0; margin-inline-end: 12pt; }
.sign-off-signer p { color: #4c535a; }
.signature { flex: none; width: 108pt; height: 54pt; stroke-width: 7; }
.sign-off-list { margin-top: 5pt; padding-inline-start: 7pt; border-inline-start: 1.5pt solid #c4c7ca; font-size: 9pt; }
.sign-off-follow-up { margin-top: 3pt; }
.sign-off-changes .sign-off-list { border-color: #ffd21f; }
.sign-off-changes h4 { color: #654300; }

.defects > .note { margin: 6pt 0 4pt; }
.overdue { font-size: 8pt; font-weight: 700; color: #8f1d12; }

/* Letter spacing breaks the joins of Arabic. */
html[dir='rtl'] h1, html[dir='rtl'] h2 { letter-spacing: 0; }
html[dir='rtl'] .audio-link a { text-align: right; }
`;

export const STYLES: Html = { markup: `<style>${FONT_FACES.join('')}${RULES}</style>` };
