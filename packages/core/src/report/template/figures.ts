import type { PluralForms } from '../labels/reportLabels';
import { isOpenDefect, listOutlineEntries, listOutlinePhotos } from '../reportOutline';
import { html, type Html } from './html';
import type { ReportContent } from './reportContent';

const MAX_FIGURE_COUNT = 5;

/** Units are smaller than digits, so that `12 godz. 30 min` fits beside four other figures. */
function renderFigure(value: string, label: string): Html {
  const words = value
    .split(' ')
    .map((word) => (/\d/.test(word) ? html` ${word}` : html`<small> ${word}</small>`));
  return html`<p class="figure"><b>${words}</b> ${label}</p>`;
}

/** Sums the whole report on the cover of each volume, and leaves out a figure of zero. */
export function renderFigures({ days, locale, labourHours, earlierDefects }: ReportContent): Html {
  const { labels } = locale;
  const outline = [...days.values()];
  const entries = listOutlineEntries(outline);
  const delays = entries.filter((entry) => entry.category === 'delay');
  const delayMin = delays.reduce((sum, entry) => sum + (entry.delayMin ?? 0), 0);
  const clipCount = entries.reduce((sum, entry) => sum + entry.clipCount, 0);
  const renderCount = (count: number, forms: PluralForms): Html | false =>
    count > 0 && renderFigure(locale.formatCount(count), locale.selectPlural(forms, count));

  const siteFigures = [
    labourHours > 0 && renderFigure(locale.formatHours(labourHours), labels.hoursWorked),
    renderCount(entries.filter(isOpenDefect).length + earlierDefects.length, labels.openDefects),
    delayMin > 0 && renderFigure(locale.formatDelay(delayMin), labels.ofDelay),
  ].filter(Boolean);
  const entryFigure = renderCount(entries.length, labels.entries);
  const photoFigure = renderCount(listOutlinePhotos(outline).length, labels.photos);
  const allFigures = [
    entryFigure,
    days.size > 1 && renderCount(days.size, labels.days),
    photoFigure,
    renderCount(clipCount, labels.recordings),
    ...siteFigures,
  ].filter(Boolean);

  const figures =
    allFigures.length > MAX_FIGURE_COUNT ? [entryFigure, photoFigure, ...siteFigures] : allFigures;
  return html`<div class="figures keep">${figures}</div>`;
}
