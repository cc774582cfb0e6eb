import type { TranscriptEdit } from '@sitelog/protocol';

import type { Database } from '../database/database';
import { groupByEntry } from '../database/groupRows';
import { inList } from '../database/inList';
import { transcriptEdits, transcripts } from '../database/schema';
import type { Store } from '../database/store';
import { getDefectStatus } from '../defects/defectStatus';
import { selectRepairedDefects, type RepairedDefect } from '../defects/repairedDefects';
import { buildTranscriptView, type TranscriptView } from '../transcription/transcriptView';
import { createPagedTable, formatTimestamp, type Columns, type CsvTable } from './csvTable';
import type { SnapshotEntry } from './projectSnapshot';

interface EntryRow {
  entry: SnapshotEntry;
  transcript: (TranscriptView & { machineText: string }) | undefined;
  edits: TranscriptEdit[];
  /** The defect whose repair the entry shows. */
  repairedDefect: RepairedDefect | undefined;
}

/** The first columns of every table whose rows belong to an entry. */
export const ENTRY_KEY_COLUMNS: Columns<{ entry: SnapshotEntry }> = {
  Entry: ({ entry }) => entry.entryNumber,
  Date: ({ entry }) => entry.localDate,
  Title: ({ entry }) => entry.title,
};

const ENTRY_COLUMNS: Columns<EntryRow> = {
  ...ENTRY_KEY_COLUMNS,
  'Recorded (site time)': ({ entry }) => formatTimestamp(entry.recordedAt, entry.tzOffsetMin),
  Category: ({ entry }) => entry.category,
  Location: ({ entry }) => entry.siteLocation,
  Transcript: ({ transcript }) => transcript?.text,
  'Transcript status': ({ transcript }) => transcript?.status,
  'Transcript error': ({ transcript }) => transcript?.errorCode,
  Edited: ({ transcript }) => transcript?.edited,
  'Edited (UTC)': ({ transcript }) => formatTimestamp(transcript?.editedAt),
  'Machine text': ({ transcript }) => transcript?.machineText,
  'As spoken': ({ transcript }) => transcript?.originalText,
  'Spoken language': ({ entry }) => entry.spokenLang,
  'Transcript language': ({ entry }) => entry.transcriptLang,
  Photos: ({ entry }) => entry.photos.length,
  'Photo last removed (site time)': ({ entry }) =>
    formatTimestamp(entry.photoRemovedAt, entry.tzOffsetMin),
  Recordings: ({ entry }) => entry.clips.length,
  // An entry keeps the fields of a former category, and they count only under their own.
  'Delay (min)': ({ entry }) => (entry.category === 'delay' ? entry.delayMin : null),
  'Delay cause': ({ entry }) => (entry.category === 'delay' ? entry.delayCause : null),
  'Defect number': ({ entry }) => (entry.category === 'defect' ? entry.defectNumber : null),
  'Repair of defect number': ({ repairedDefect }) => repairedDefect?.defectNumber,
  'Repair of defect title': ({ repairedDefect }) => repairedDefect?.title,
  Latitude: ({ entry }) => entry.lat,
  Longitude: ({ entry }) => entry.lng,
  'Accuracy (m)': ({ entry }) => entry.accuracyM,
  'GPS status': ({ entry }) => entry.locationStatus,
  'Recorded (UTC)': ({ entry }) => formatTimestamp(entry.recordedAt),
  'UTC offset (min)': ({ entry }) => entry.tzOffsetMin,
  'Updated (UTC)': ({ entry }) => formatTimestamp(entry.updatedAt),
  'Received by server (UTC)': ({ entry }) => formatTimestamp(entry.receivedAt),
  'Entry ID': ({ entry }) => entry.id,
  'Repair of entry ID': ({ repairedDefect }) => repairedDefect?.id,
};

const EDIT_COLUMNS: Columns<EntryRow & { edit: TranscriptEdit }> = {
  ...ENTRY_KEY_COLUMNS,
  Revision: ({ edit }) => edit.revision,
  'Edited (UTC)': ({ edit }) => formatTimestamp(edit.editedAt),
  Current: ({ edit, transcript }) => transcript?.editIds.at(-1) === edit.id,
  Text: ({ edit }) => edit.text,
  'Entry ID': ({ entry }) => entry.id,
};

function createDefectColumns(entries: SnapshotEntry[], today: string): Columns<EntryRow> {
  const entryNumbers = new Map(entries.map((entry) => [entry.id, entry.entryNumber]));
  return {
    'Defect number': ({ entry }) => entry.defectNumber,
    ...ENTRY_KEY_COLUMNS,
    Status: ({ entry }) => getDefectStatus(entry, today),
    Location: ({ entry }) => entry.siteLocation,
    'Responsible company': ({ entry }) => entry.defectCompany,
    Due: ({ entry }) => entry.defectDueDate,
    'Closed (UTC)': ({ entry }) => formatTimestamp(entry.defectClosedAt),
    'Closing entry': ({ entry }) => entryNumbers.get(entry.defectClosingEntryId ?? ''),
    Transcript: ({ transcript }) => transcript?.text,
    Photos: ({ entry }) => entry.photos.length,
    'Entry ID': ({ entry }) => entry.id,
  };
}

async function selectEntryRows(db: Database, entries: SnapshotEntry[]): Promise<EntryRow[]> {
  const entryIds = entries.map((entry) => entry.id);
  const transcriptGroups = groupByEntry(
    await db.select().from(transcripts).where(inList(transcripts.entryId, entryIds)),
  );
  const editGroups = groupByEntry(
    await db
      .select()
      .from(transcriptEdits)
      .where(inList(transcriptEdits.entryId, entryIds))
      .orderBy(transcriptEdits.revision, transcriptEdits.editedAt, transcriptEdits.id),
  );
  const repairedDefects = await selectRepairedDefects(db, entryIds);
  return entries.map((entry) => {
    const row = transcriptGroups.get(entry.id)?.[0];
    const edits = editGroups.get(entry.id) ?? [];
    const transcript = row && {
      ...buildTranscriptView(row, edits, undefined),
      machineText: row.text,
    };
    return { entry, transcript, edits, repairedDefect: repairedDefects.get(entry.id) };
  });
}

export function createEntryTables(
  store: Store,
  entries: SnapshotEntry[],
  today: string,
): CsvTable[] {
  const loadRows = (page: SnapshotEntry[]): Promise<EntryRow[]> =>
    store.read((db) => selectEntryRows(db, page));
  const defects = entries.filter((entry) => entry.category === 'defect');
  return [
    createPagedTable('entries', ENTRY_COLUMNS, entries, loadRows),
    createPagedTable('defects', createDefectColumns(entries, today), defects, loadRows),
    createPagedTable('transcript-edits', EDIT_COLUMNS, entries, async (page) =>
      (await loadRows(page)).flatMap((row) => row.edits.map((edit) => ({ ...row, edit }))),
    ),
  ];
}
