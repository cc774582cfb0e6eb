import { eq, isNotNull, sql } from 'drizzle-orm';

import type { Database } from '../database/database';
import {
  acknowledgedMutations,
  downloads,
  localFiles,
  mediaFiles,
  rejectedMutations,
  uploads,
} from '../database/schema';
import { requeueMutations } from './mutationLog';
import { INITIAL_POSITION, updatePosition } from './syncPosition';

/**
 * Prepares for a server that was restored from a backup: acknowledged mutations are replayed, and
 * every file counts as unconfirmed until the pull from zero says that the server still has it.
 */
export async function resetEpoch(db: Database): Promise<void> {
  await requeueMutations(db, acknowledgedMutations);
  await db.update(rejectedMutations).set({ pullCursor: 0 });

  await db.run(sql`
    insert into ${uploads} (file_id, kind, was_confirmed)
    select ${mediaFiles.id}, ${mediaFiles.kind}, true
    from ${localFiles} join ${mediaFiles} on ${eq(mediaFiles.id, localFiles.id)}
    where ${isNotNull(mediaFiles.uploadedAt)}`);
  await db.update(mediaFiles).set({ uploadedAt: null });
  await db.delete(downloads);

  await updatePosition(db, INITIAL_POSITION);
}
