import {
  MAX_PUSH_BYTES,
  MAX_PUSH_MUTATION_COUNT,
  pushResponseSchema,
  type PushResponse,
} from '@sitelog/protocol';

import { requestJson, type ApiClient } from '../api/apiClient';
import { getErrorCode } from '../api/apiError';
import { createTransferSizer } from '../api/transferSizer';
import type { Store } from '../database/store';
import type { Clock, CreateId } from '../ports';
import { rejectMutations } from './mutationLog';
import {
  encodeRequest,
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

interface AnsweredBatch {
  batch: Batch;
  response: PushResponse;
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
      const batch = await store.read((db) => selectBatch(db, maxCount, sizer.getSizeBytes()));
      if (batch.mutations.length === 0) return batch;
      const blocked = await store.read((db) => findBlockedMutations(db, batch));
      if (blocked.length === 0) return batch;
      await store.write(({ db }) => rejectMutations(db, blocked));
    }
  }

  async function sendBatch(batch: Batch): Promise<AnsweredBatch> {
    const response = await sizer.measureTransfer(batch.sizeBytes, () =>
      sendRequest(batch.jsonText),
    );
    return { batch, response };
  }

  async function storeAnswer({ batch, response }: AnsweredBatch): Promise<void> {
    await store.write(({ db }) => storePushResponse(db, batch, response));
    onBatchStored();
  }

  /** Returns the batch that can follow `sentBatch` if the server applies all of that, or null. */
  function selectNextBatch(sentBatch: Batch): Promise<Batch | null> {
    return store.read(async (db) => {
      // Every request after the first names the epoch, which the first one's answer brings.
      if ((await selectPosition(db)).epoch === null) return null;
      const maxBytes = sizer.getSizeBytes();
      const batch = await selectBatch(db, MAX_PUSH_MUTATION_COUNT, maxBytes, sentBatch.mutations);
      if (batch.mutations.length === 0) return null;
      return (await findBlockedMutations(db, batch)).length === 0 ? batch : null;
    });
  }

  /**
   * Pushes from `firstBatch` up to the first rejection, which can block later mutations. While the
   * server applies a batch, the phone stores the previous answer and reads the next batch.
   */
  async function pushBatches(firstBatch: Batch): Promise<void> {
    let batch = firstBatch;
    let previous: AnsweredBatch | undefined;
    for (;;) {
      const [sent, stored, next] = await Promise.allSettled([
        sendBatch(batch),
        previous && storeAnswer(previous),
        selectNextBatch(batch),
      ]);
      if (stored.status === 'rejected') throw stored.reason;
      if (next.status === 'rejected') throw next.reason;
      if (sent.status === 'rejected') throw sent.reason;
      failureCount = 0;

      const hasRejection = sent.value.response.results.some(({ status }) => status === 'rejected');
      if (hasRejection || !next.value) return storeAnswer(sent.value);
      [previous, batch] = [sent.value, next.value];
    }
  }

  /** Returns false when the server fails on the batch. */
  async function tryPushBatch(batch: Batch): Promise<boolean> {
    try {
      await storeAnswer(await sendBatch(batch));
      return true;
    } catch (error) {
      if (!isBatchFailure(error)) throw error;
      return false;
    }
  }

  /** Sends a write that changes nothing. It rejects during an outage, also one of writes only. */
  async function probeServer(): Promise<void> {
    const mutation = { id: createId(), name: 'updateUser', rowId: userId, values: {} };
    await sendRequest(await store.read((db) => encodeRequest(db, [mutation])));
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
