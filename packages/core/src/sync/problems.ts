import { asc, eq, inArray, sql } from 'drizzle-orm';

import type { Database } from '../database/database';
import {
  deferredTombstones,
  mediaFiles,
  photos,
  rejectedMutations,
  uploads,
} from '../database/schema';
import type { Day } from '../daySheet/days';
import { selectDaysByRowId } from './dayRows';
import type { RejectedMutation } from './mutationLog';

/**
 * - `project_limit_exceeded`: syncs by itself after an upgrade, or after a project is deleted.
 * - `project_deleted`, `row_deleted`: another phone deleted the project, or the entry or report.
 * - `photo_deleted`: another phone removed the photo from its entry.
 * - `row_missing`: the server was restored, and the phone that made the row has not synced since.
 *   It syncs by itself when that phone has.
 * - `entry_limit_exceeded`: the entry has too many clips or photos.
 * - `invalid_mutation`, `server_failed`, `upload_refused`: the server would not or could not save it.
 * - `file_damaged`: a recording or photo on this phone is missing or corrupt.
 */
export type RejectionReason =
  RejectedMutation['code'] | 'photo_deleted' | 'upload_refused' | 'file_damaged';

export type Problem = Pick<RejectedMutation, 'rowId' | 'projectId' | 'entryId' | 'reportId'> & {
  /** The photo that the row is or belongs to. */
  photoId: string | null;
  reason: RejectionReason;
  /** The mutation's name, or null for a file or a deferred tombstone. */
  name: string | null;
  /** Set for a day sheet, a crew, a piece of equipment and a sign-off. */
  day?: Day;
};

export async function selectProblems(db: Database): Promise<Problem[]> {
  const { rowId, projectId, entryId, reportId, code, mutation, sequence } = rejectedMutations;
  const mutations = await db
    .select({
      rowId,
      projectId,
      entryId,
      reportId,
      photoId: sql<string | null>`coalesce(${photos.id}, ${mediaFiles.photoId})`,
      reason: code,
      name: sql<string>`${mutation} ->> 'name'`,
    })
    .from(rejectedMutations)
    .leftJoin(photos, eq(photos.id, rowId))
    .leftJoin(mediaFiles, eq(mediaFiles.id, rowId))
    .orderBy(asc(sequence));
  const files = await db
    .select({ file: mediaFiles, reason: sql<RejectionReason>`${uploads.errorCode}` })
    .from(uploads)
    .innerJoin(mediaFiles, eq(mediaFiles.id, uploads.fileId))
    .where(inArray(uploads.errorCode, ['row_deleted', 'upload_refused', 'file_damaged']));
  const deletedProjects = await db
    .select()
    .from(deferredTombstones)
    .where(eq(deferredTombstones.tableName, 'projects'));

  const days = await selectDaysByRowId(
    db,
    mutations.map((row) => row.rowId),
  );

  const noScope = { entryId: null, reportId: null, photoId: null, name: null };
  return [
    ...deletedProjects.map(({ id }): Problem => ({
      ...noScope,
      rowId: id,
      projectId: id,
      reason: 'project_deleted',
    })),
    ...mutations.map((row) => ({ ...row, day: days.get(row.rowId) })),
    ...files.map(({ file, reason }) => ({ ...file, rowId: file.id, reason, name: null })),
  ];
}
