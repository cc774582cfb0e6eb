import { eq, isNotNull, sql } from 'drizzle-orm';

import type { Database } from '../database/database';
import {
  acknowledgedMutations,
  downloads,
  localFiles,
  mediaFiles,
  outbox,
  rejectedMutations,
  uploads,
} from '../database/schema';
import { requeueMutations } from './mutationLog';
import { INITIAL_POSITION, selectPosition, updatePosition } from './syncPosition';

/** A restore rewinds versions, so a move's deletion can no longer tell what its copy includes. */
async function resetCopiedVersions(db: Database): Promise<void> {
  const jsonPath = '$.values.copiedAtVersion';
  for (const table of [outbox, rejectedMutations]) {
    await db
      .update(table)
      .set({ mutation: sql`json_replace(${table.mutation}, ${jsonPath}, 0)` })
      .where(sql`${table.mutation} ->> ${jsonPath} > 0`);
  }
}

/**
 * Prepares for a server that was restored from a backup: acknowledged mutations are replayed, and
 * every file counts as unconfirmed until the pull from zero says that the server still has it.
 */
export async function resetEpoch(db: Database): Promise<void> {
  await requeueMutations(db, acknowledgedMutations);
  await db.update(rejectedMutations).set({ pullCursor: 0 });
  await resetCopiedVersions(db);

  await db.run(sql`
    insert into ${uploads} (file_id, kind, was_confirmed)
    select ${mediaFiles.id}, ${mediaFiles.kind}, true
    from ${localFiles} join ${mediaFiles} on ${eq(mediaFiles.id, localFiles.id)}
    where ${isNotNull(mediaFiles.uploadedAt)}`);
  await db.update(mediaFiles).set({ uploadedAt: null });
  await db.delete(downloads);

  const { sentSequence } = await selectPosition(db);
  await updatePosition(db, { ...INITIAL_POSITION, sentSequence });
}
