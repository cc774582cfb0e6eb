import { and, eq, inArray, min, type SQL } from 'drizzle-orm';

import type { Database } from '../database/database';
import { inList } from '../database/inList';
import { rejectedMutations, uploads } from '../database/schema';
import type { Store } from '../database/store';
import { requeueMutations } from './mutationLog';
import { selectProblemGroups } from './problemGroups';
import { selectPosition, updatePosition } from './syncPosition';

/**
 * Queues the mutations again. One that the server applied after all, behind a failed response, will
 * change nothing now, so the rows that were pulled beneath it since are pulled once more.
 */
async function retryMutations(db: Database, condition: SQL): Promise<void> {
  const [oldest] = await db
    .select({ cursor: min(rejectedMutations.pullCursor) })
    .from(rejectedMutations)
    .where(condition);
  if (typeof oldest?.cursor !== 'number') return;
  await updatePosition(db, { cursor: Math.min(oldest.cursor, (await selectPosition(db)).cursor) });
  await requeueMutations(db, rejectedMutations, condition);
}

/** Sends the changes and files of a `Rejection` again. It is listed again if they fail again. */
export function retryRejection(store: Store, rejectionId: string): Promise<void> {
  return store.write(async (transaction) => {
    const { db } = transaction;
    const group = (await selectProblemGroups(db)).get(rejectionId);
    const rowIds = group?.problems.map((problem) => problem.rowId) ?? [];
    await retryMutations(db, inList(rejectedMutations.rowId, rowIds));
    await db
      .update(uploads)
      .set({ errorCode: null })
      .where(
        and(
          inList(uploads.fileId, rowIds),
          inArray(uploads.errorCode, ['upload_refused', 'file_damaged']),
        ),
      );
    transaction.hasMutations = true;
  });
}

/** Retries what a new session, a repaired server or a raised limit can have cured. */
export function retryTransientRejections(store: Store): Promise<void> {
  return store.write(async ({ db }) => {
    await retryMutations(db, eq(rejectedMutations.code, 'server_failed'));
    await db
      .update(uploads)
      .set({ errorCode: null })
      .where(inArray(uploads.errorCode, ['upload_refused', 'storage_limit_exceeded']));
  });
}
