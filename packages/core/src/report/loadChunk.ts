import { getFileName } from '@sitelog/protocol';

import type { Database } from '../database/database';
import { groupRows } from '../database/groupRows';
import { inList } from '../database/inList';
import { entries } from '../database/schema';
import { selectDaySheets } from '../daySheet/daySheetViews';
import { selectEntryViews } from '../entries/entryViews';
import type { FileStore } from '../ports';
import { selectSignOffViews } from '../signOff/signOffViews';
import { ReportGenerationError } from './reportError';
import { listOutlineEntries, type OutlineEntry } from './reportOutline';
import type { Chunk } from './reportPlan';
import type { Html } from './template/html';
import type { DayContent, NumberedEntry, ReportContent } from './template/reportContent';

/** Base 64 has no character that needs escaping. */
export async function readPhotoSource(files: FileStore, fileId: string): Promise<Html> {
  const base64 = await files.readBase64(getFileName({ id: fileId, extension: 'jpg' }));
  return { markup: `data:image/jpeg;base64,${base64}` };
}

/** Rejects when an entry no longer matches the outline from which the cover's figures come. */
export async function selectNumberedEntries(
  db: Database,
  outline: OutlineEntry[],
): Promise<NumberedEntry[]> {
  const entryIds = outline.map((entry) => entry.id);
  const views = await selectEntryViews(db, {
    where: inList(entries.id, entryIds),
    orderBy: [],
    limit: entryIds.length,
  });
  const viewsById = new Map(views.map((view) => [view.id, view]));

  return outline.map(({ id, entryNumber, photos, category, delayMin, defectClosedAt }) => {
    const view = viewsById.get(id);
    const isUnchanged =
      view?.category === category &&
      view.delayMin === delayMin &&
      view.defectClosedAt === defectClosedAt &&
      photos.every(({ fileId }, index) => view.photos[index]?.printFileId === fileId);
    if (!isUnchanged) throw new ReportGenerationError({ kind: 'entries_changed' });
    // A photo that was added since has not been counted or downloaded.
    return { ...view, entryNumber, photos: view.photos.slice(0, photos.length) };
  });
}

export async function selectDayContents(
  db: Database,
  { project, includeDaySheets }: ReportContent,
  chunk: Chunk,
): Promise<DayContent[]> {
  const chunkEntries = await selectNumberedEntries(db, listOutlineEntries(chunk));
  const entryGroups = groupRows(chunkEntries, (entry) => entry.localDate);
  const sheetDates = includeDaySheets ? chunk.map((day) => day.date) : [];
  const sheets = await selectDaySheets(db, project.id, sheetDates);
  const signOffs = await selectSignOffViews(db, project.id, sheetDates);

  return chunk.map(({ date }) => ({
    date,
    entries: entryGroups.get(date) ?? [],
    sheet: sheets.get(date) ?? null,
    signOff: signOffs.get(date) ?? null,
  }));
}
