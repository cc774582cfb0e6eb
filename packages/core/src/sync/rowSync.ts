import { eq } from 'drizzle-orm';

import { selectUser } from '../account/user';
import { getErrorCode } from '../api/apiError';
import type { Database } from '../database/database';
import { rejectedMutations } from '../database/schema';
import { resetEpoch } from './epoch';
import { createPuller } from './puller';
import { isOutboxEmpty, requeueProjectsOverLimit } from './pullPage';
import { createPusher, type PusherDependencies } from './pusher';

/** Returns whether the plan now allows a project that the server rejected. */
async function isProjectLimitLifted(db: Database): Promise<boolean> {
  const rejection = await db
    .select({ sequence: rejectedMutations.sequence })
    .from(rejectedMutations)
    .where(eq(rejectedMutations.code, 'project_limit_exceeded'))
    .limit(1)
    .get();
  return rejection !== undefined && (await selectUser(db)).plan === 'pro';
}

/**
 * Returns a function that pushes and pulls until both sides agree. It calls `onProgress` whenever
 * the server's answer has been stored.
 */
export function createRowSync(
  dependencies: PusherDependencies,
  onProgress: () => void,
): () => Promise<void> {
  const { store } = dependencies;
  const pushOutbox = createPusher(dependencies, onProgress);
  const pullChanges = createPuller(dependencies, onProgress);

  async function exchangeChanges(): Promise<void> {
    do await pushOutbox();
    while (!(await pullChanges()) || !(await store.read(isOutboxEmpty)));
  }

  return async function syncRows() {
    try {
      await exchangeChanges();
    } catch (error) {
      if (getErrorCode(error) !== 'epoch_changed') throw error;
      await store.write(({ db }) => resetEpoch(db));
      await exchangeChanges();
    }
    if (await store.read(isProjectLimitLifted)) {
      await store.write(({ db }) => requeueProjectsOverLimit(db));
      await exchangeChanges();
    }
  };
}
