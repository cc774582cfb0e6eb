import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import type { Crew, DaySheet, Equipment } from '@sitelog/protocol';

import type { Database } from '../database/database';
import { groupRows } from '../database/groupRows';
import { hasDaySheetFields, selectDaySheets, type DaySheetView } from '../daySheet/daySheetViews';
import { selectEntryContents, type EntryContent } from './entryContents';

/** One of the things that a signature covers. */
export type DayItem =
  | { kind: 'entry'; row: EntryContent }
  | { kind: 'daySheet'; row: DaySheet }
  | { kind: 'crew'; row: Crew }
  | { kind: 'equipment'; row: Equipment };

function listSheetItems(sheet: DaySheetView | undefined): DayItem[] {
  if (!sheet) return [];
  return [
    ...(hasDaySheetFields(sheet) ? [{ kind: 'daySheet' as const, row: sheet }] : []),
    ...sheet.crews.map((row) => ({ kind: 'crew' as const, row })),
    ...sheet.equipment.map((row) => ({ kind: 'equipment' as const, row })),
  ];
}

export async function selectDayItems(
  db: Database,
  projectId: string,
  dates: readonly string[],
): Promise<Map<string, DayItem[]>> {
  const sheets = await selectDaySheets(db, projectId, dates);
  const contents = await selectEntryContents(db, projectId, dates);
  const entryGroups = groupRows(contents, (entry) => entry.localDate);
  return new Map(
    dates.map((date) => [
      date,
      [
        ...(entryGroups.get(date) ?? []).map((row) => ({ kind: 'entry' as const, row })),
        ...listSheetItems(sheets.get(date)),
      ],
    ]),
  );
}

/** Leaves out sync state, the server's stamps, and the details of any other category. */
function listEntryValues(entry: EntryContent): unknown[] {
  return [
    [entry.recordedAt, entry.tzOffsetMin],
    [entry.title, entry.category],
    entry.category === 'delay' ? [entry.delayMin, entry.delayCause] : null,
    entry.category === 'defect'
      ? [entry.defectCompany, entry.defectDueDate, entry.defectClosedAt]
      : null,
    [entry.siteLocation, entry.lat, entry.lng],
    [entry.transcript?.text ?? '', entry.transcript?.originalText ?? null],
    entry.clips.map((clip) => clip.sha256),
    entry.photos.map((photo) => [
      photo.takenAt,
      photo.caption,
      photo.originalSha256,
      photo.annotatedSha256,
    ]),
  ];
}

function listValues({ kind, row }: DayItem): unknown[] {
  switch (kind) {
    case 'entry':
      return listEntryValues(row);
    case 'daySheet':
      return [row.weather, row.temperatureC, row.note, row.isNoWorkDay, row.noWorkReason];
    case 'crew':
      return [row.company, row.trade, row.peopleCount, row.hours];
    case 'equipment':
      return [row.name, row.workingHours, row.idleHours];
  }
}

/**
 * Hashes arrays, whose order is the same on every phone. Stored sign-offs hold these hashes, so any
 * change to the values or their order makes every signed day read as edited.
 */
export function hashDayItem(item: DayItem): string {
  return bytesToHex(sha256(JSON.stringify([item.kind, ...listValues(item)])));
}
