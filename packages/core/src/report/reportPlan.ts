import { listOutlineEntries, listOutlinePhotos, type OutlineDay } from './reportOutline';
import type { ReportSummary } from './reportSummary';

/** A print engine holds a whole chunk's decoded photos and layout in memory. */
const MAX_CHUNK_PHOTO_COUNT = 40;
const MAX_CHUNK_ENTRY_COUNT = 200;
const MAX_CHUNK_DAY_COUNT = 62;

/** A volume is merged in memory. After base 64 encoding this size fits a 25 MB e-mail. */
const MAX_VOLUME_BYTES = 18_000_000;
const MAX_VOLUME_ENTRY_COUNT = 2000;

const ESTIMATED_COVER_BYTES = 30_000;
const ESTIMATED_ENTRY_BYTES = 1500;

/** The days of one call to the printer. A chunk starts on a new page. */
export type Chunk = OutlineDay[];

/** The chunks of one PDF file. */
export type Volume = Chunk[];

export interface SizeEstimate {
  sizeBytes: number;
  hasSeveralVolumes: boolean;
}

function estimateSize(entryCount: number, photoBytes: number): SizeEstimate {
  const sizeBytes = ESTIMATED_COVER_BYTES + entryCount * ESTIMATED_ENTRY_BYTES + photoBytes;
  const hasSeveralVolumes = sizeBytes > MAX_VOLUME_BYTES || entryCount > MAX_VOLUME_ENTRY_COUNT;
  return { sizeBytes, hasSeveralVolumes };
}

export function estimateReportSize(summary: ReportSummary, includePhotos: boolean): SizeEstimate {
  return estimateSize(summary.entryCount, includePhotos ? summary.photoBytes : 0);
}

export function estimateOutlineSize(outline: OutlineDay[]): SizeEstimate {
  const photoBytes = listOutlinePhotos(outline).reduce(
    (sum, photo) => sum + (photo.sizeBytes ?? 0),
    0,
  );
  return estimateSize(listOutlineEntries(outline).length, photoBytes);
}

function fitsChunk(outline: OutlineDay[]): boolean {
  return (
    outline.length <= MAX_CHUNK_DAY_COUNT &&
    listOutlineEntries(outline).length <= MAX_CHUNK_ENTRY_COUNT &&
    listOutlinePhotos(outline).length <= MAX_CHUNK_PHOTO_COUNT
  );
}

/** Splits `items` in order into groups that each pass `fits`, or hold a single item. */
function packItems<Item>(items: Item[], fits: (group: Item[]) => boolean): Item[][] {
  const groups: Item[][] = [];
  for (const item of items) {
    const lastGroup = groups.at(-1);
    if (lastGroup && fits([...lastGroup, item])) lastGroup.push(item);
    else groups.push([item]);
  }
  return groups;
}

/** A day is divided between chunks only when it is too large for one. */
function splitDay(day: OutlineDay): OutlineDay[] {
  if (fitsChunk([day])) return [day];
  const groups = packItems(day.entries, (entries) => fitsChunk([{ ...day, entries }]));
  return groups.map((entries) => ({ ...day, entries }));
}

export function planVolumes(outline: OutlineDay[]): Volume[] {
  const chunks = packItems(outline.flatMap(splitDay), fitsChunk);
  return packItems(chunks, (volume) => !estimateOutlineSize(volume.flat()).hasSeveralVolumes);
}
