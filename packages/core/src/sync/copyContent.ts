import type { Change, MediaFile, MutationName } from '@sitelog/protocol';
import { eq, or } from 'drizzle-orm';

import type { Database } from '../database/database';
import { inList } from '../database/inList';
import {
  localFiles,
  mediaFiles,
  photoDrafts,
  SYNCED_TABLES,
  transcriptionJobs,
} from '../database/schema';
import type { Transaction } from '../database/store';
import type { Day } from '../daySheet/days';
import { selectEntryView } from '../entries/entryViews';
import { registerFile } from '../media/storedFiles';
import { queueJob } from '../transcription/transcriptionJobs';
import { applyChange } from './applyChange';
import { copyDay } from './copyDay';
import { listDates, listOwnerIds, type ProblemGroup } from './problemGroups';
import { listFileIds } from './rowReferences';

/** Parents first. */
const COPIED_TABLES = [
  ['entries', 'createEntry'],
  ['reports', 'createReport'],
  ['audioClips', 'createAudioClip'],
  ['photos', 'createPhoto'],
  ['transcriptEdits', 'createTranscriptEdit'],
  ['transcripts', 'createTranscript'],
] as const;

type AnyRow = Record<string, unknown> & { id: string };

/** The rows to copy, each with its descendants. */
export interface ContentScope {
  entryIds: string[];
  reportIds: string[];
  /** Photos that are copied without their entry. */
  photoIds: string[];
  days: Day[];
}

interface Content extends ContentScope {
  /** Only the files that are on this phone. */
  files: MediaFile[];
  rows: { name: MutationName; row: AnyRow }[];
  /** The files for lack of which a clip, photo or report is not among `rows`. */
  missingFileIds: string[];
}

export const EMPTY_SCOPE: ContentScope = { entryIds: [], reportIds: [], photoIds: [], days: [] };

export function getGroupScope(group: ProblemGroup): ContentScope {
  if (group.subject === 'photo') return { ...EMPTY_SCOPE, photoIds: [group.id] };
  return {
    entryIds: listOwnerIds(group, 'entryId'),
    reportIds: listOwnerIds(group, 'reportId'),
    photoIds: [],
    // Only a project's rejection can be moved and have days.
    days: listDates(group).map((date) => ({ projectId: group.id, date })),
  };
}

export async function selectContent(db: Database, scope: ContentScope): Promise<Content> {
  const { entryIds, reportIds, photoIds } = scope;
  const fileRows = await db
    .select({ file: mediaFiles })
    .from(mediaFiles)
    .innerJoin(localFiles, eq(localFiles.id, mediaFiles.id))
    .where(
      or(
        inList(mediaFiles.entryId, entryIds),
        inList(mediaFiles.reportId, reportIds),
        inList(mediaFiles.photoId, photoIds),
      ),
    );
  const fileIds = new Set(fileRows.map(({ file }) => file.id));

  const rows: Content['rows'] = [];
  const missingFileIds: string[] = [];
  for (const [tableName, name] of COPIED_TABLES) {
    const table = SYNCED_TABLES[tableName];
    const ownerId = 'entryId' in table ? table.entryId : table.id;
    const condition = or(inList(ownerId, [...entryIds, ...reportIds]), inList(table.id, photoIds));
    for (const row of await db.select().from(table).where(condition)) {
      const missingIds = listFileIds(row).filter((id) => !fileIds.has(id));
      if (missingIds.length === 0) rows.push({ name, row });
      missingFileIds.push(...missingIds);
    }
  }
  // The thumbnail of a photo that cannot be copied would have no parent.
  const rowIds = new Set(rows.map(({ row }) => row.id));
  const files = fileRows
    .map(({ file }) => file)
    .filter(({ photoId }) => photoId === null || rowIds.has(photoId));
  return { ...scope, files, rows, missingFileIds };
}

/** Replaces the ids in every field of `row` whose name says that it holds ids. */
function replaceIds<Row extends object>(row: Row, newIds: Map<unknown, string>): Row {
  const replaceId = (id: unknown): unknown => newIds.get(id) ?? id;
  const fields = Object.entries(row)
    .filter(([field]) => /^id$|Ids?$/.test(field))
    .map(([field, value]) => [
      field,
      Array.isArray(value) ? value.map(replaceId) : replaceId(value),
    ]);
  return { ...row, ...Object.fromEntries(fields) };
}

/** Gives the copy of an entry the original's unfinished photos and transcription. */
async function transferLocalWork(
  transaction: Transaction,
  entryId: string,
  newIds: Map<unknown, string>,
): Promise<void> {
  const { db } = transaction;
  const newOwner = replaceIds({ entryId }, newIds);
  await db.update(photoDrafts).set(newOwner).where(eq(photoDrafts.entryId, entryId));

  const job = await db
    .select()
    .from(transcriptionJobs)
    .where(eq(transcriptionJobs.entryId, entryId))
    .get();
  if (job) {
    await db.insert(transcriptionJobs).values(replaceIds(job, newIds));
    return;
  }
  // Another phone's job ends with the original.
  const copy = await selectEntryView(db, newOwner.entryId);
  const status = copy?.transcript?.status;
  if (copy && copy.clips.length > 0 && (status === 'pending' || status === 'processing')) {
    await queueJob(transaction, copy.id, copy, []);
  }
}

/**
 * Creates `content` again in `projectId`, with this phone's unfinished work on it. `newIds` maps
 * each file to its copy on disk.
 */
export async function writeCopies(
  transaction: Transaction,
  content: Content,
  projectId: string,
  newIds: Map<unknown, string>,
): Promise<void> {
  const { createId } = transaction;
  for (const { row } of content.rows) newIds.set(row.id, createId());

  for (const { name, row } of content.rows) {
    const keepsRepair = row.projectId === projectId || newIds.has(row.defectClosingEntryId);
    const { id, ...values } = {
      ...replaceIds(row, newIds),
      projectId,
      // The links in a moved report's PDF lead to the old entries, so they stay off.
      audioLinkToken: null,
      // A defect has no link to a repair in another project.
      ...(!keepsRepair && { defectClosingEntryId: null }),
    };
    // `applyChange` validates the values, and drops the fields that `name` does not have.
    await applyChange(transaction, { name, rowId: id, values } as Change);
  }
  for (const file of content.files) {
    const { entryId, reportId, photoId, ...copy } = replaceIds(file, newIds);
    await registerFile(transaction, copy, { projectId, entryId, reportId, photoId });
  }
  for (const day of content.days) await copyDay(transaction, day, projectId, newIds);
  for (const entryId of content.entryIds) await transferLocalWork(transaction, entryId, newIds);
}
