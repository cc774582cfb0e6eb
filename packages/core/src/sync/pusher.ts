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
  advanceSentSequence,
  encodePushRequest,
  findBlockedMutations,
  selectBatch,
  selectFollowingBatch,
  storePushResponse,
  type Batch,
} from './pushBatch';
import { selectPosition } from './syncPosition';

const MAX_IN_FLIGHT_COUNT = 2;
const FAILURE_COUNT_BEFORE_BISECTION = 3;
/** Leaves room for the request's own fields, and for a comma after each mutation. */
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
  /** True once the request has failed or one of its mutations has been rejected. */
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

  function sendRequest(jsonText: string): Promise<PushResponse> {
    return requestJson(api, { method: 'POST', path: '/sync/push', jsonText }, pushResponseSchema);
  }

  /** Returns the next batch to send, after setting aside what waits for a rejected mutation. */
  async function takeBatch(maxCount: number): Promise<Batch> {
    for (;;) {
      await advanceSentSequence(store);
      const batch = await store.read((db) => selectBatch(db, maxCount, sizer.getSizeBytes()));
      if (batch.mutations.length === 0) return batch;
      const blocked = await store.read((db) => findBlockedMutations(db, batch));
      if (blocked.length === 0) return batch;
      await store.write(({ db }) => rejectMutations(db, blocked));
    }
  }

  function startPush(batch: Batch, previousPushId?: string): Push {
    const id = createId();
    const jsonText = encodePushRequest(batch, { pushId: id, previousPushId });
    let hasFailed = false;
    const outcome = sizer
      .measureTransfer(batch.sizeBytes, () => sendRequest(jsonText))
      .then(
        (response) => {
          hasFailed = response.results.some(({ status }) => status === 'rejected');
          return { response };
        },
        (error: unknown) => {
          hasFailed = true;
          return { error };
        },
      );
    return { id, batch, outcome, hasFailed: () => hasFailed };
  }

  async function finishPush(push: Push): Promise<void> {
    const outcome = await push.outcome;
    if ('error' in outcome) throw outcome.error;
    await store.write(({ db }) => storePushResponse(db, push.batch, outcome.response));
    onBatchStored();
  }

  /** Appends the next batch to `pushes`, once there is room for another request in flight. */
  async function startNextPush(pushes: Push[]): Promise<void> {
    const sentBatches = pushes.map(({ batch }) => batch);
    const batch = await store.read((db) =>
      selectFollowingBatch(db, sentBatches, sizer.getSizeBytes()),
    );
    await pushes.at(-MAX_IN_FLIGHT_COUNT)?.outcome;
    if (batch === null || pushes.some((push) => push.hasFailed())) return;
    pushes.push(startPush(batch, pushes.at(-1)?.id));
  }

  /**
   * Pushes from `firstBatch` on, with two requests in flight. When the older is answered, the next
   * leaves before that answer is stored. It ends early when a push has a rejection or is overtaken,
   * because the server then refuses the one after it.
   */
  async function pushBatches(firstBatch: Batch): Promise<void> {
    const pushes = [startPush(firstBatch)];
    try {
      await startNextPush(pushes);
      while (pushes[0]) {
        const oldest = pushes[0];
        if (pushes.length === MAX_IN_FLIGHT_COUNT) await startNextPush(pushes);
        await finishPush(oldest);
        pushes.shift();
        failureCount = 0;
        if (oldest.hasFailed()) return;
      }
    } catch (error) {
      if (getErrorCode(error) !== 'push_out_of_order') throw error;
    } finally {
      await Promise.all(pushes.map((push) => push.outcome));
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
    const request: PushRequest = { epoch: epoch ?? undefined, mutations: [mutation] };
    await sendRequest(JSON.stringify(request));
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
