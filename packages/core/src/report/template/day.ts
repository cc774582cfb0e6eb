import { formatUtcOffset, type ReportLocale } from '../reportLocale';
import type { OutlineDay } from '../reportOutline';
import { renderDaySheet } from './daySheet';
import { renderEntry } from './entry';
import { formatDayTitle } from './entryTime';
import { html, joinParts, type Html } from './html';
import type { DayContent, PhotoSources, ReportContent } from './reportContent';
import { renderSignOff } from './signOff';

function listUtcOffsets(day: OutlineDay): string[] {
  return [...new Set(day.entries.map((entry) => formatUtcOffset(entry.tzOffsetMin)))];
}

function renderHeading(locale: ReportLocale, day: OutlineDay, isFirstPart: boolean): Html {
  const { labels } = locale;
  const count = day.entries.length;
  const utcOffsets = listUtcOffsets(day);
  const entryCount =
    count > 0 && `${locale.formatCount(count)} ${locale.selectPlural(labels.entries, count)}`;
  const summary = joinParts([
    isFirstPart ? entryCount : labels.continued,
    utcOffsets.length === 1 && labels.timeZone(utcOffsets.join()),
  ]);
  return html`<header class="day-heading row">
    <h2>${formatDayTitle(day.date, locale.tag)}</h2>
    <p>${summary}</p>
  </header>`;
}

function renderClosing(
  content: ReportContent,
  { omittedEntryCount }: OutlineDay,
  { signOff }: DayContent,
): Html {
  const { locale } = content;
  const omission = locale.selectPlural(locale.labels.daySheet.omittedEntries, omittedEntryCount);
  return html`${omittedEntryCount > 0 && html`<p class="day-omission note">${omission}</p>`}
  ${signOff && renderSignOff(content, signOff)}`;
}

/** A day that spans chunks has its sheet in the first part and its sign-off in the last. */
function renderDay(content: ReportContent, part: DayContent, sources: PhotoSources): Html {
  const { locale } = content;
  const day = content.days.get(part.date);
  if (!day) throw new Error(`the outline has no date ${part.date}`);
  const isFirstPart = part.entries.at(0)?.id === day.entries.at(0)?.id;
  const isLastPart = part.entries.at(-1)?.id === day.entries.at(-1)?.id;
  const showsUtcOffset = listUtcOffsets(day).length > 1;

  return html`${renderHeading(locale, day, isFirstPart)}
  ${isFirstPart && part.sheet && renderDaySheet(locale, part.sheet)}
  ${part.entries.map((entry) => renderEntry(content, entry, sources, showsUtcOffset))}
  ${isLastPart && renderClosing(content, day, part)}`;
}

/** A day with entries starts a page. One without is short, so it follows on where it fits whole. */
export function renderDays(
  content: ReportContent,
  days: DayContent[],
  sources: PhotoSources,
): Html[] {
  return days.map((day, index) => {
    const className = index === 0 || day.entries.length > 0 ? 'page' : 'continuation keep';
    return html`<section class="${className}">${renderDay(content, day, sources)}</section>`;
  });
}
