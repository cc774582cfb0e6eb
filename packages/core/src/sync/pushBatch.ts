import {
  MAX_PUSH_MUTATION_COUNT,
  MUTATIONS,
  type PushRequest,
  type PushResponse,
} from '@sitelog/protocol';
import { and, asc, lte, max, not, sql } from 'drizzle-orm';

import type { Database } from '../database/database';
import { inList } from '../database/inList';
import { outbox, rejectedMutations } from '../database/schema';
import type { Store } from '../database/store';
import {
  acknowledgeMutations,
  deleteFromOutbox,
  isCreation,
  isUnsyncedContent,
  pruneAcknowledgedMutations,
  rejectMutations,
  type QueuedMutation,
  type RejectedMutation,
} from './mutationLog';
import { listReferencedIds } from './rowReferences';
import { selectPosition, updatePosition } from './syncPosition';

/** The most that `appliedAtUs` and a separator add to a mutation's stored JSON. */
const ENVELOPE_BYTES = 40;

type Rejections = [sequence: number, code: RejectedMutation['code']][];

export interface Batch {
  /** Null until the first answer from the server. */
  epoch: string | null;
  mutations: QueuedMutation[];
  sizeBytes: number;
}

/** Records, before any request, that the server may get all that the outbox now holds. */
export async function advanceSentSequence(store: Store): Promise<void> {
  const sentSequence = await store.read(async (db) => {
    const row = await db
      .select({ sequence: max(outbox.sequence) })
      .from(outbox)
      .get();
    const sequence = row?.sequence ?? 0;
    return sequence > (await selectPosition(db)).sentSequence ? sequence : null;
  });
  if (sentSequence !== null) await store.write(({ db }) => updatePosition(db, { sentSequence }));
}

/**
 * Returns the oldest mutations up to `sentSequence` and outside `excluded`, within both limits, and
 * at least one if any.
 */
export async function selectBatch(
  db: Database,
  maxCount: number,
  maxBytes: number,
  excluded: QueuedMutation[] = [],
): Promise<Batch> {
  const { epoch, sentSequence } = await selectPosition(db);
  const excludedSequences = excluded.map(({ sequence }) => sequence);
  const rows = await db
    .select({
      sequence: outbox.sequence,
      mutation: outbox.mutation,
      appliedAtUs: outbox.appliedAtUs,
      sizeBytes: sql<number>`length(cast(${outbox.mutation} as blob)) + ${ENVELOPE_BYTES}`,
    })
    .from(outbox)
    .where(and(lte(outbox.sequence, sentSequence), not(inList(outbox.sequence, excludedSequences))))
    .orderBy(asc(outbox.sequence))
    .limit(maxCount);

  const batch: Batch = { epoch, mutations: [], sizeBytes: 0 };
  for (const row of rows) {
    if (batch.mutations.length > 0 && batch.sizeBytes + row.sizeBytes > maxBytes) break;
    batch.mutations.push(row);
    batch.sizeBytes += row.sizeBytes;
  }
  return batch;
}

export function buildPushRequest({ epoch, mutations }: Batch): PushRequest {
  return {
    epoch: epoch ?? undefined,
    mutations: mutations.map(({ mutation, appliedAtUs }) =>
      appliedAtUs === null ? mutation : { ...mutation, appliedAtUs },
    ),
  };
}

/**
 * Returns the mutations that must wait for a rejected one, each with that one's code: those on the
 * same row, and those that refer to a row whose creation was rejected. A deletion never waits.
 */
export async function findBlockedMutations(db: Database, batch: Batch): Promise<Rejections> {
  const hasRejections = await db
    .select({ id: rejectedMutations.sequence })
    .from(rejectedMutations)
    .limit(1);
  if (hasRejections.length === 0) return [];

  const ids = batch.mutations.flatMap(({ mutation }) => [
    mutation.rowId,
    ...listReferencedIds(mutation.values),
  ]);
  const blockers: (QueuedMutation & Pick<RejectedMutation, 'code'>)[] = await db
    .select()
    .from(rejectedMutations)
    .where(inList(rejectedMutations.rowId, ids));

  const blocked: Rejections = [];
  for (const queued of batch.mutations) {
    if (MUTATIONS[queued.mutation.name].operation === 'delete') continue;
    const referencedIds = listReferencedIds(queued.mutation.values);
    const blocker = blockers.find(
      ({ sequence, mutation }) =>
        sequence < queued.sequence &&
        (mutation.rowId === queued.mutation.rowId ||
          (isCreation(mutation) && referencedIds.includes(mutation.rowId))),
    );
    if (!blocker) continue;
    blocked.push([queued.sequence, blocker.code]);
    blockers.push({ ...queued, code: blocker.code });
  }
  return blocked;
}

/** Returns the batch that can follow `sentBatches` if the server applies all of them, or null. */
export async function selectFollowingBatch(
  db: Database,
  sentBatches: Batch[],
  maxBytes: number,
): Promise<Batch | null> {
  const sentMutations = sentBatches.flatMap(({ mutations }) => mutations);
  const batch = await selectBatch(db, MAX_PUSH_MUTATION_COUNT, maxBytes, sentMutations);
  // Every request after the first names the epoch, which the first one's answer brings.
  if (batch.epoch === null || batch.mutations.length === 0) return null;
  return (await findBlockedMutations(db, batch)).length === 0 ? batch : null;
}

/** Takes each answered mutation out of the outbox. */
export async function storePushResponse(
  db: Database,
  batch: Batch,
  { epoch, results, receivedAt }: PushResponse,
): Promise<void> {
  const resultsById = new Map(results.map((result) => [result.id, result]));
  const acknowledgements: [number, number][] = [];
  const rejections: Rejections = [];
  const obsoleteSequences: number[] = [];

  for (const queued of batch.mutations) {
    const result = resultsById.get(queued.mutation.id);
    if (!result) throw new Error(`push response has no result for mutation ${queued.mutation.id}`);
    if (result.status === 'applied') {
      acknowledgements.push([queued.sequence, result.appliedAtUs]);
      continue;
    }
    if (result.code === 'row_changed') {
      // The moved entry's original stays beside its copy, and a pull from zero brings it back.
      obsoleteSequences.push(queued.sequence);
      await updatePosition(db, { cursor: 0 });
      continue;
    }
    const isRowDeleted = result.code === 'row_deleted' || result.code === 'project_deleted';
    if (isRowDeleted && !isUnsyncedContent(queued)) obsoleteSequences.push(queued.sequence);
    else rejections.push([queued.sequence, result.code]);
  }

  await acknowledgeMutations(db, acknowledgements, receivedAt);
  await pruneAcknowledgedMutations(db, receivedAt);
  await rejectMutations(db, rejections);
  await deleteFromOutbox(db, obsoleteSequences);
  await updatePosition(db, { epoch });
}
