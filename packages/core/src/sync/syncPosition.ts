import type { Database } from '../database/database';
import { syncPositions } from '../database/schema';
import type { Store } from '../database/store';

export type SyncPosition = typeof syncPositions.$inferSelect;

export const INITIAL_POSITION: SyncPosition = {
  id: 1,
  epoch: null,
  cursor: 0,
  latestVersion: 0,
  hasCompletedPull: false,
  sentSequence: 0,
};

export async function selectPosition(db: Database): Promise<SyncPosition> {
  return (await db.select().from(syncPositions).get()) ?? INITIAL_POSITION;
}

export async function updatePosition(db: Database, changes: Partial<SyncPosition>): Promise<void> {
  await db
    .insert(syncPositions)
    .values({ ...INITIAL_POSITION, ...changes })
    .onConflictDoUpdate({ target: syncPositions.id, set: changes });
}

/**
 * Returns the fraction of the diary's text, from 0 to 1, that has reached this phone, or null once
 * all of it has. Until then an empty list does not mean an empty diary.
 */
export async function getFirstDownloadProgress(store: Store): Promise<number | null> {
  const { cursor, latestVersion, hasCompletedPull } = await store.read(selectPosition);
  if (hasCompletedPull) return null;
  return latestVersion === 0 ? 0 : cursor / latestVersion;
}
