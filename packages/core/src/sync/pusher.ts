import {
  MAX_PUSH_BYTES,
  MAX_PUSH_MUTATION_COUNT,
  pushResponseSchema,
  type PushRequest,
  type PushResponse,
} from '@sitelog/protocol';

import { requestJson, type ApiClient } from '../api/apiClient';
import { getErrorCode } from '../api/apiError';
import { createTransferSizer } from '../api/transferSizer';
import type { Store } from '../database/store';
import type { Clock, CreateId } from '../ports';
import { rejectMutations } from './mutationLog';
import {
  buildPushRequest,
  findBlockedMutations,
  selectBatch,
  storePushResponse,
  type Batch,
} from './pushBatch';
import { selectPosition } from './syncPosition';

const FAILURE_COUNT_BEFORE_BISECTION = 3;
/** Leaves room for the request's own fields. */
const MAX_BATCH_BYTES = MAX_PUSH_BYTES - 1000;

export interface PusherDependencies {
  userId: string;
  store: Store;
  api: ApiClient;
  clock: Clock;
  createId: CreateId;
}

/** A batch on its way to the server. */
interface Push {
  id: string;
  batch: Batch;
  /** Never rejects, because it can fail while an earlier push is being awaited. */
  outcome: Promise<{ response: PushResponse } | { error: unknown }>;
  hasFailed(): boolean;
}

/** Returns whether the server itself failed in a way that a mutation in the batch can cause. */
function isBatchFailure(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'internal_error' || code === 'invalid_request' || code === 'request_too_large';
}

/** Returns a function that empties the outbox, and calls `onBatchStored` after each answer. */
export function createPusher(
  { userId, store, api, clock, createId }: PusherDependencies,
  onBatchStored: () => void,
): () => Promise<void> {
  const sizer = createTransferSizer(clock, MAX_BATCH_BYTES);
  let failureCount = 0;

  function sendRequest(json: PushRequest): Promise<PushResponse> {
    return requestJson(api, { method: 'POST', path: '/sync/push', json }, pushResponseSchema);
  }

  /** Returns the next batch to send, after setting aside what waits for a rejected mutation. */
  async function takeBatch(maxCount: number): Promise<Batch> {
    for (;;) {
      const batch = await store.read((db) => selectBatch(db, maxCount, sizer.getSizeBytes()));
      if (batch.mutations.length === 0) return batch;
      const blocked = await store.read((db) => findBlockedMutations(db, batch));
      if (blocked.length === 0) return batch;
      await store.write(({ db }) => rejectMutations(db, blocked));
    }
  }

  function startPush(batch: Batch, previousPushId?: string): Push {
    const id = createId();
    const request = { ...buildPushRequest(batch), pushId: id, previousPushId };
    let hasFailed = false;
    const outcome = sizer
      .measureTransfer(batch.sizeBytes, () => sendRequest(request))
      .then(
        (response) => ({ response }),
        (error: unknown) => {
          hasFailed = true;
          return { error };
        },
      );
    return { id, batch, outcome, hasFailed: () => hasFailed };
  }

  /** Stores the answer, and returns whether the server applied every mutation. */
  async function finishPush(push: Push): Promise<boolean> {
    const outcome = await push.outcome;
    if ('error' in outcome) throw outcome.error;
    await store.write(({ db }) => storePushResponse(db, push.batch, outcome.response));
    onBatchStored();
    return outcome.response.results.every(({ status }) => status === 'applied');
  }

  /** Sends the batch that can follow `push` if the server applies all of that, if there is one. */
  async function startNextPush(push: Push): Promise<Push | null> {
    // Every request after the first names the epoch, which the first one's answer brings.
    if (push.batch.epoch === null) return null;
    const batch = await store.read(async (db) => {
      const maxBytes = sizer.getSizeBytes();
      const next = await selectBatch(db, MAX_PUSH_MUTATION_COUNT, maxBytes, push.batch.mutations);
      const canFollow =
        next.mutations.length > 0 && (await findBlockedMutations(db, next)).length === 0;
      return canFollow ? next : null;
    });
    return batch && !push.hasFailed() ? startPush(batch, push.id) : null;
  }

  /**
   * Pushes from `firstBatch` on, with two requests in flight. It ends early when the first has a
   * rejection or is overtaken, because the server then refuses the second.
   */
  async function pushBatches(firstBatch: Batch): Promise<void> {
    let push: Push | null = startPush(firstBatch);
    let nextPush: Push | null = null;
    try {
      while (push) {
        nextPush = await startNextPush(push);
        const isAppliedInFull = await finishPush(push);
        failureCount = 0;
        push = isAppliedInFull ? nextPush : null;
      }
    } catch (error) {
      if (getErrorCode(error) !== 'push_out_of_order') throw error;
    } finally {
      await Promise.all([push?.outcome, nextPush?.outcome]);
    }
  }

  /** Returns false when the server fails on the batch. */
  async function tryPushBatch(batch: Batch): Promise<boolean> {
    try {
      await finishPush(startPush(batch));
      return true;
    } catch (error) {
      if (!isBatchFailure(error)) throw error;
      return false;
    }
  }

  /** Sends a write that changes nothing. It rejects during an outage, also one of writes only. */
  async function probeServer(): Promise<void> {
    const mutation = { id: createId(), name: 'updateUser', rowId: userId, values: {} };
    const { epoch } = await store.read(selectPosition);
    await sendRequest({ epoch: epoch ?? undefined, mutations: [mutation] });
  }

  /** Pushes the mutations before the one that fails the oldest `count`, and rejects that one. */
  async function bisectBatch(count: number): Promise<void> {
    await probeServer();
    let suspectCount = count;
    while (suspectCount > 1) {
      const half = await takeBatch(Math.floor(suspectCount / 2));
      const halfCount = half.mutations.length;
      if (halfCount === 0) return;
      suspectCount = (await tryPushBatch(half)) ? suspectCount - halfCount : halfCount;
    }

    const batch = await takeBatch(1);
    const [suspect] = batch.mutations;
    if (!suspect || (await tryPushBatch(batch))) return;
    // An outage may have begun during the bisection.
    await probeServer();
    await store.write(({ db }) => rejectMutations(db, [[suspect.sequence, 'server_failed']]));
  }

  return async function pushOutbox() {
    for (;;) {
      const batch = await takeBatch(MAX_PUSH_MUTATION_COUNT);
      if (batch.mutations.length === 0) return;
      try {
        await pushBatches(batch);
      } catch (error) {
        if (!isBatchFailure(error) || ++failureCount < FAILURE_COUNT_BEFORE_BISECTION) throw error;
        await bisectBatch(batch.mutations.length);
      }
    }
  };
}
