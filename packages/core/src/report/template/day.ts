import { formatLocalDate } from '../../time/localTime';
import { formatUtcOffset, LONG_DATE_FORMAT } from '../reportLocale';
import { renderEntry } from './entry';
import { html, joinParts, type Html } from './html';
import type { NumberedEntry, PhotoSources, ReportContent } from './reportContent';

/** Renders `entries`, which are all of the day's entries or the part of them in one chunk. */
export function renderDay(
  content: ReportContent,
  date: string,
  entries: NumberedEntry[],
  sources: PhotoSources,
): Html {
  const { locale } = content;
  const { labels } = locale;
  const wholeDay = content.days.get(date) ?? [];
  const utcOffsets = [...new Set(wholeDay.map((entry) => formatUtcOffset(entry.tzOffsetMin)))];
  const hasSeveralUtcOffsets = utcOffsets.length > 1;
  const isContinued = entries[0]?.id !== wholeDay[0]?.id;
  const entryCount = `${locale.formatCount(wholeDay.length)} ${locale.selectPlural(labels.entries, wholeDay.length)}`;
  const summary = joinParts([
    isContinued ? labels.continued : entryCount,
    !hasSeveralUtcOffsets && labels.timeZone(utcOffsets.join()),
  ]);

  return html`<section class="page">
    <header class="day-heading row">
      <h2>${formatLocalDate(date, locale.tag, { weekday: 'long', ...LONG_DATE_FORMAT })}</h2>
      <p>${summary}</p>
    </header>
    ${entries.map((entry) => renderEntry(content, entry, sources, hasSeveralUtcOffsets))}
  </section>`;
}
