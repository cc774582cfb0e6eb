import type {
  AudioClip,
  Entry,
  MediaFile,
  Photo,
  Project,
  Report,
  SignOff,
} from '@sitelog/protocol';
import { and, eq, getTableColumns, inArray, or, type SQL } from 'drizzle-orm';

import type { Database } from '../database/database';
import { groupByEntry } from '../database/groupRows';
import {
  audioClips,
  entries,
  localFiles,
  mediaFiles,
  photos,
  projects,
  reports,
  signOffs,
} from '../database/schema';
import { selectDaySheetDates, selectDaySheets, type DaySheetView } from '../daySheet/daySheetViews';
import { ExportError } from './exportError';

export interface SnapshotEntry extends Entry {
  /** The entry's position in this export, from 1. It makes file names unique. */
  entryNumber: number;
  photos: Omit<Photo, 'annotation'>[];
  clips: Omit<AudioClip, 'waveform'>[];
}

export interface SnapshotFile extends MediaFile {
  isLocal: boolean;
}

/** A project's rows at one instant. Transcripts are the bulk, so they are read in pages instead. */
export interface ProjectSnapshot {
  project: Project;
  entries: SnapshotEntry[];
  daySheets: DaySheetView[];
  signOffs: Omit<SignOff, 'items'>[];
  reports: Omit<Report, 'entryIds'>[];
  filesById: Map<string, SnapshotFile>;
}

async function selectEntries(db: Database, projectId: string): Promise<SnapshotEntry[]> {
  const { annotation: _annotation, ...photoColumns } = getTableColumns(photos);
  const { waveform: _waveform, ...clipColumns } = getTableColumns(audioClips);
  const photoRows = await db
    .select(photoColumns)
    .from(photos)
    .where(eq(photos.projectId, projectId))
    .orderBy(photos.position, photos.id);
  const clipRows = await db
    .select(clipColumns)
    .from(audioClips)
    .where(eq(audioClips.projectId, projectId))
    .orderBy(audioClips.position, audioClips.id);
  const entryRows = await db
    .select()
    .from(entries)
    .where(eq(entries.projectId, projectId))
    .orderBy(entries.localDate, entries.recordedAt, entries.id);

  const photoGroups = groupByEntry(photoRows);
  const clipGroups = groupByEntry(clipRows);
  return entryRows.map((entry, index) => ({
    ...entry,
    entryNumber: index + 1,
    photos: photoGroups.get(entry.id) ?? [],
    clips: clipGroups.get(entry.id) ?? [],
  }));
}

/** Leaves out thumbnails and print copies, and a marked-up photo that a later one has replaced. */
export function matchExportedFiles(db: Database, projectId: string): SQL | undefined {
  const annotatedFileIds = db
    .select({ id: photos.annotatedFileId })
    .from(photos)
    .where(eq(photos.projectId, projectId));
  return and(
    eq(mediaFiles.projectId, projectId),
    or(
      inArray(mediaFiles.kind, ['audio', 'original', 'report']),
      inArray(mediaFiles.id, annotatedFileIds),
    ),
  );
}

async function selectFiles(db: Database, projectId: string): Promise<Map<string, SnapshotFile>> {
  const rows = await db
    .select({ file: mediaFiles, localId: localFiles.id })
    .from(mediaFiles)
    .leftJoin(localFiles, eq(localFiles.id, mediaFiles.id))
    .where(matchExportedFiles(db, projectId));
  return new Map(
    rows.map(({ file, localId }) => [file.id, { ...file, isLocal: localId !== null }]),
  );
}

export async function selectProjectSnapshot(
  db: Database,
  projectId: string,
): Promise<ProjectSnapshot> {
  const project = await db.select().from(projects).where(eq(projects.id, projectId)).get();
  if (!project) throw new ExportError({ kind: 'project_changed' });

  const { items: _items, ...signOffColumns } = getTableColumns(signOffs);
  const { entryIds: _entryIds, ...reportColumns } = getTableColumns(reports);
  const daySheets = await selectDaySheets(db, projectId, await selectDaySheetDates(db, projectId));
  return {
    project,
    entries: await selectEntries(db, projectId),
    daySheets: [...daySheets.values()],
    signOffs: await db
      .select(signOffColumns)
      .from(signOffs)
      .where(eq(signOffs.projectId, projectId))
      .orderBy(signOffs.date, signOffs.revision, signOffs.id),
    reports: await db
      .select(reportColumns)
      .from(reports)
      .where(eq(reports.projectId, projectId))
      .orderBy(reports.createdAt, reports.id),
    filesById: await selectFiles(db, projectId),
  };
}
