import type { ParentTableName } from '@sitelog/protocol';
import { and, eq, inArray, not } from 'drizzle-orm';

import type { Database } from '../database/database';
import { inList } from '../database/inList';
import {
  drafts,
  entries,
  mediaFiles,
  outbox,
  photoDrafts,
  rejectedMutations,
  uploads,
} from '../database/schema';
import { matchMutations, matchParents } from './deleteRowTrees';
import { isUnsyncedContent } from './mutationLog';

/**
 * Returns the ids of the rows, at or below the rows `rowIds`, that hold a draft, an unconfirmed
 * file or unsynced content. It can hold ids of other rows too.
 */
export async function selectProtectedIds(
  db: Database,
  tableName: ParentTableName,
  rowIds: string[],
): Promise<Set<string>> {
  const mutations = [];
  for (const table of [outbox, rejectedMutations]) {
    const condition = matchMutations(db, table, tableName, rowIds);
    mutations.push(...(await db.select().from(table).where(condition)).filter(isUnsyncedContent));
  }
  const unconfirmedFileIds = db
    .select({ id: uploads.fileId })
    .from(uploads)
    .where(not(uploads.wasConfirmed));
  const files = await db
    .select()
    .from(mediaFiles)
    .where(
      and(inArray(mediaFiles.id, unconfirmedFileIds), matchParents(mediaFiles, tableName, rowIds)),
    );
  const projectDrafts = await db
    .select({ projectId: drafts.projectId })
    .from(drafts)
    .where(inList(drafts.projectId, rowIds));
  const entriesWithPhotoDrafts = await db
    .select({ id: entries.id, projectId: entries.projectId })
    .from(photoDrafts)
    .innerJoin(entries, eq(entries.id, photoDrafts.entryId));

  const ids = [
    ...mutations.flatMap((row) => [row.projectId, row.entryId, row.reportId, row.rowId]),
    ...files.flatMap((row) => [row.projectId, row.entryId, row.reportId, row.photoId]),
    ...projectDrafts.map((row) => row.projectId),
    ...entriesWithPhotoDrafts.flatMap((row) => [row.projectId, row.id]),
  ];
  return new Set(ids.filter((id) => id !== null));
}
