import type { Photo } from '@sitelog/protocol';

import type { ReportLocale } from '../reportLocale';
import { formatEntryTime } from './entryTime';
import { html, joinParts, renderIsolated, type Html } from './html';
import type { NumberedEntry, PhotoSources } from './reportContent';

/** Percentages of the row's width. The height lets three rows fit on a page. */
const PAIR_WIDTH_PERCENT = 98;
const MAX_HEIGHT_PERCENT = 46;

/** A cell keeps to these aspect ratios, so that it has room for its caption beside a panorama. */
const MIN_CELL_ASPECT_RATIO = 0.66;
const MAX_CELL_ASPECT_RATIO = 1.8;

function getAspectRatio(photo: Photo): number {
  const { width, height } = photo.annotation?.crop ?? photo;
  return width / height;
}

function getCellAspectRatio(photo: Photo): number {
  return Math.min(MAX_CELL_ASPECT_RATIO, Math.max(MIN_CELL_ASPECT_RATIO, getAspectRatio(photo)));
}

/** Returns the height at which both photos fill the row. A single photo is sized as one of a pair. */
function getRowHeightPercent(row: Photo[]): number {
  const meanAspectRatio =
    row.reduce((sum, photo) => sum + getCellAspectRatio(photo), 0) / row.length;
  return Math.min(MAX_HEIGHT_PERCENT, PAIR_WIDTH_PERCENT / (2 * meanAspectRatio));
}

function formatPhotoFacts(
  { labels, tag }: ReportLocale,
  entry: NumberedEntry,
  photo: Photo,
): string {
  return joinParts([
    labels.photoNumber(`${entry.entryNumber}.${entry.photos.indexOf(photo) + 1}`),
    formatEntryTime(entry, photo.takenAt, tag),
    photo.isImported && labels.imported,
    photo.annotatedFileId !== null && labels.markedUp,
    photo.addedAt && labels.addedLater(formatEntryTime(entry, photo.addedAt, tag)),
  ]);
}

function renderImage({ labels }: ReportLocale, photo: Photo, source: Html | undefined): Html {
  if (!source) return html`<p class="photo-unavailable note">${labels.photoUnavailable}</p>`;
  const widthPercent = 100 * Math.min(1, getAspectRatio(photo) / getCellAspectRatio(photo));
  return html`<img style="width: ${widthPercent}%" src="${source}" />`;
}

/** Returns the entry's photos in rows of two, each photo whole and in its own proportions. */
export function renderPhotoRows(
  locale: ReportLocale,
  entry: NumberedEntry,
  sources: PhotoSources,
): Html[] {
  const rowCount = Math.ceil(entry.photos.length / 2);
  return Array.from({ length: rowCount }, (_, rowIndex) => {
    const row = entry.photos.slice(2 * rowIndex, 2 * rowIndex + 2);
    const heightPercent = getRowHeightPercent(row);
    const cells = row.map(
      (photo) =>
        html`<div class="photo" style="width: ${heightPercent * getCellAspectRatio(photo)}%">
          ${renderImage(locale, photo, sources.get(photo.printFileId))}
          ${photo.caption && html`<p class="photo-caption">${renderIsolated(photo.caption)}</p>`}
          <p class="note">${formatPhotoFacts(locale, entry, photo)}</p>
        </div>`,
    );
    return html`<div class="keep"><div class="photo-row">${cells}</div></div>`;
  });
}
