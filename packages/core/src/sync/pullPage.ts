import { MUTATIONS, TABLE_NAMES, type PullResponse } from '@sitelog/protocol';
import { and, asc, eq, exists, isNull, not, or, sql } from 'drizzle-orm';

import type { Database } from '../database/database';
import { inList } from '../database/inList';
import {
  deferredTombstones,
  mediaFiles,
  outbox,
  rejectedMutations,
  uploads,
} from '../database/schema';
import type { Transaction } from '../database/store';
import { queueKeptFiles } from '../media/keptProjects';
import { writeRow } from './applyChange';
import { isUnsyncedContent, requeueMutations } from './mutationLog';
import { selectPosition, updatePosition, type SyncPosition } from './syncPosition';
import { applyTombstones } from './tombstones';
import { upsertRows } from './upsertRows';

export async function isOutboxEmpty(db: Database): Promise<boolean> {
  return (await db.select({ sequence: outbox.sequence }).from(outbox).limit(1)).length === 0;
}

export function isLastPage(page: PullResponse): boolean {
  return page.cursor >= page.latestVersion;
}

export async function requeueProjectsOverLimit(db: Database): Promise<void> {
  const isOverLimit = eq(rejectedMutations.code, 'project_limit_exceeded');
  await requeueMutations(db, rejectedMutations, isOverLimit);
}

/**
 * After a restore, a missing row arrives when the phone that created it has replayed it. A row of a
 * deleted project or entry never does, and its unsynced content stays rejected, to be moved.
 */
async function requeueMissingRows(db: Database): Promise<void> {
  const { code, projectId, entryId } = rejectedMutations;
  const deletedParents = db
    .select()
    .from(deferredTombstones)
    .where(or(eq(deferredTombstones.id, projectId), eq(deferredTombstones.id, entryId)));
  const isMissing = eq(code, 'row_missing');
  const orphans = await db
    .select()
    .from(rejectedMutations)
    .where(and(isMissing, exists(deletedParents)));
  const keptSequences = orphans.filter(isUnsyncedContent).map((orphan) => orphan.sequence);
  const isKept = inList(rejectedMutations.sequence, keptSequences);
  await requeueMutations(db, rejectedMutations, and(isMissing, not(isKept)));
}

/** Puts rejected updates back on top of the pulled rows. A replay is older than what was pulled. */
async function reapplyRejectedUpdates(db: Database, page: PullResponse): Promise<void> {
  const updateNames = Object.entries(MUTATIONS)
    .filter(([, { operation }]) => operation === 'update')
    .map(([name]) => name);
  const rowIds = TABLE_NAMES.flatMap((table) => page.rows[table].map((row) => row.id));
  const updates = await db
    .select({ mutation: rejectedMutations.mutation })
    .from(rejectedMutations)
    .where(
      and(
        inList(rejectedMutations.rowId, [page.user.id, ...rowIds]),
        inList(sql`${rejectedMutations.mutation} ->> 'name'`, updateNames),
        isNull(rejectedMutations.appliedAtUs),
      ),
    )
    .orderBy(asc(rejectedMutations.sequence));
  for (const { mutation } of updates) await writeRow(db, mutation);
}

async function updateFileQueues(db: Database, page: PullResponse): Promise<void> {
  const uploadedIds = page.rows.mediaFiles.filter((file) => file.uploadedAt).map(({ id }) => id);
  if (uploadedIds.length > 0) {
    await db.delete(uploads).where(inList(uploads.fileId, uploadedIds));
    await queueKeptFiles(db, inList(mediaFiles.id, uploadedIds));
  }
  if (page.tombstones.length > 0) {
    // A deletion frees storage.
    await db
      .update(uploads)
      .set({ errorCode: null })
      .where(eq(uploads.errorCode, 'storage_limit_exceeded'));
  }
}

/**
 * Applies the page that was requested from `position`, with its cursor. Returns false, and changes
 * nothing, when a local change has come in between: that one has to be pushed first.
 */
export async function applyPage(
  transaction: Transaction,
  position: Pick<SyncPosition, 'cursor'>,
  page: PullResponse,
): Promise<boolean> {
  const { db } = transaction;
  const current = await selectPosition(db);
  if (current.cursor !== position.cursor || !(await isOutboxEmpty(db))) return false;

  await upsertRows(db, 'users', [page.user]);
  for (const table of TABLE_NAMES) await upsertRows(db, table, page.rows[table]);
  await reapplyRejectedUpdates(db, page);
  await updateFileQueues(db, page);
  await applyTombstones(transaction, page.tombstones);
  await updatePosition(db, {
    epoch: page.epoch,
    cursor: page.cursor,
    latestVersion: page.latestVersion,
    hasCompletedPull: current.hasCompletedPull || isLastPage(page),
  });

  if (page.tombstones.some(({ table }) => table === 'projects')) {
    await requeueProjectsOverLimit(db);
  }
  if (isLastPage(page) && page.cursor > current.cursor) await requeueMissingRows(db);
  return true;
}
