import { AUDIO_LINK_LIFETIME_DAYS, getAudioLinkPath } from '@sitelog/protocol';

import { formatCoordinates, type EntryView } from '../../entries';
import { addDays, formatDuration, formatLocalDate, formatTime } from '../../time/localTime';
import { formatUtcOffset, LONG_DATE_FORMAT, type ReportLocale } from '../reportLocale';
import { renderCategoryTag, renderRepairTag } from './category';
import { renderEntryFields, renderRepairFields } from './entryFields';
import { formatEntryTime } from './entryTime';
import { html, renderIsolated, renderParts, type Html } from './html';
import { renderPhotoRows } from './photos';
import type { NumberedEntry, PhotoSources, ReportContent } from './reportContent';
import { isShortTranscript, renderTranscript } from './transcript';

function describeLocation({ labels }: ReportLocale, { lat, lng, accuracyM }: EntryView): string {
  if (lat === null || lng === null) return labels.locationNotRecorded;
  const accuracy = accuracyM === null ? '' : ` (±${Math.max(1, Math.round(accuracyM))} m)`;
  return formatCoordinates(lat, lng) + accuracy;
}

function describeEditing({ labels, tag }: ReportLocale, entry: EntryView): string | null {
  const { transcript } = entry;
  if (transcript?.editedAt)
    return labels.transcriptEdited(formatEntryTime(entry, transcript.editedAt, tag));
  return transcript?.text ? labels.transcriptNotEdited : null;
}

function describePhotoRemoval({ labels, tag }: ReportLocale, entry: EntryView): string | null {
  const { photoRemovedAt } = entry;
  return photoRemovedAt && labels.photoRemoved(formatEntryTime(entry, photoRemovedAt, tag));
}

function renderFacts({ report, locale }: ReportContent, entry: EntryView): Html | null {
  const facts = renderParts([
    report.includeGps && describeLocation(locale, entry),
    describeEditing(locale, entry),
    report.includePhotos && describePhotoRemoval(locale, entry),
  ]);
  return facts && html`<p class="entry-facts note">${facts}</p>`;
}

/** The URL is printed in full, because a link in a PDF from iOS may not be clickable. */
function renderAudioLink(content: ReportContent, entry: EntryView): Html | null {
  const { report, locale } = content;
  if (report.audioLinkToken === null || entry.clips.length === 0) return null;
  const url = content.apiUrl + getAudioLinkPath(report.audioLinkToken, entry.id);
  const duration = formatDuration(entry.clips.reduce((sum, clip) => sum + clip.durationSec, 0));
  const expiryDate = addDays(content.issueDate, AUDIO_LINK_LIFETIME_DAYS);
  const label = locale.labels.audioLink(
    duration,
    formatLocalDate(expiryDate, locale.tag, LONG_DATE_FORMAT),
  );
  return html`<p class="audio-link note keep">${label} <a dir="ltr" href="${url}">${url}</a></p>`;
}

/** In a report of several days it has the date too, because a page can start in the middle of one. */
function renderTime(
  { locale, days }: ReportContent,
  entry: NumberedEntry,
  showsUtcOffset: boolean,
): Html {
  const date = formatLocalDate(entry.localDate, locale.tag, { day: 'numeric', month: 'short' });
  return html`<div class="entry-time">
    <b>${formatTime(entry.recordedAt, entry.tzOffsetMin, locale.tag)}</b>
    ${showsUtcOffset && html`<p class="note">${formatUtcOffset(entry.tzOffsetMin)}</p>`}
    <p class="note">${locale.labels.entryNumber(entry.entryNumber)}</p>
    ${days.size > 1 && html`<p class="note">${date}</p>`}
  </div>`;
}

function renderHeading(content: ReportContent, entry: EntryView): Html | null {
  const repairTag = renderRepairTag(content.locale.labels, entry);
  const categoryTag = renderCategoryTag(content, entry);
  if (!entry.title && !repairTag && !categoryTag) return null;
  return html`<h3>
    ${entry.title && html`<span class="entry-title">${renderIsolated(entry.title)}</span>`}
    ${repairTag} ${categoryTag}
  </h3>`;
}

export function renderEntry(
  content: ReportContent,
  entry: NumberedEntry,
  sources: PhotoSources,
  showsUtcOffset: boolean,
): Html {
  const { report, locale } = content;
  const time = renderTime(content, entry, showsUtcOffset);
  const title = renderHeading(content, entry);
  const hasNothingToShow = !entry.transcript && !report.includePhotos;
  const text = [
    hasNothingToShow && html`<p class="transcript-status">${locale.labels.photosNotIncluded}</p>`,
    renderTranscript(locale.labels, entry),
    renderRepairFields(content, entry),
    renderEntryFields(content, entry),
    renderFacts(content, entry),
    renderAudioLink(content, entry),
  ];
  const photoRows = report.includePhotos ? renderPhotoRows(locale, entry, sources) : [];

  if (!isShortTranscript(entry.transcript)) {
    // The opening reserves room for the first lines, which then flow into that room.
    return html`<article class="entry">
      <div class="entry-opening keep">
        <div class="entry-start">
          ${time}
          <div class="entry-body">${title}</div>
        </div>
      </div>
      <div class="entry-body">${text}${photoRows}</div>
    </article>`;
  }
  // An empty block would let the page break before the day's sign-off, and leave it alone there.
  return html`<article class="entry">
    <div class="entry-start keep">
      ${time}
      <div class="entry-body">${title}${text}${photoRows.slice(0, 1)}</div>
    </div>
    ${photoRows.length > 1 && html`<div class="entry-body">${photoRows.slice(1)}</div>`}
  </article>`;
}
