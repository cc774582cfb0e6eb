import {
  MAX_PUSH_MUTATION_COUNT,
  MUTATIONS,
  type Mutation,
  type PushRequest,
  type PushResponse,
} from '@sitelog/protocol';
import { max, sql } from 'drizzle-orm';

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

/** An outbox row as an element of the request's `mutations`. Only a replay has `appliedAtUs`. */
const mutationJson = sql<string>`iif(
  ${outbox.appliedAtUs} is null,
  ${outbox.mutation},
  json_set(${outbox.mutation}, '$.appliedAtUs', ${outbox.appliedAtUs}))`;

type Rejections = [sequence: number, code: RejectedMutation['code']][];

/** `json` is sent as stored, and parsed only when a rejection may concern it. */
interface EncodedMutation {
  sequence: number;
  json: string;
}

export interface Batch {
  /** Null until the first answer from the server. */
  epoch: string | null;
  mutations: EncodedMutation[];
  sizeBytes: number;
}

function decodeMutation({ sequence, json }: EncodedMutation): QueuedMutation {
  const { appliedAtUs, ...mutation } = JSON.parse(json) as Mutation & { appliedAtUs?: number };
  return { sequence, mutation, appliedAtUs: appliedAtUs ?? null };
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
  excluded: EncodedMutation[] = [],
): Promise<Batch> {
  const { epoch, sentSequence } = await selectPosition(db);
  const excludedSequences = excluded.map(({ sequence }) => sequence);
  const rows = await db.values<[sequence: number, json: string, sizeBytes: number]>(sql`
    select ${outbox.sequence}, ${mutationJson}, octet_length(${mutationJson}) from ${outbox}
    where ${outbox.sequence} <= ${sentSequence} and not ${inList(outbox.sequence, excludedSequences)}
    order by ${outbox.sequence} limit ${maxCount}`);

  const batch: Batch = { epoch, mutations: [], sizeBytes: 0 };
  for (const [sequence, json, sizeBytes] of rows) {
    if (batch.mutations.length > 0 && batch.sizeBytes + sizeBytes > maxBytes) break;
    batch.mutations.push({ sequence, json });
    batch.sizeBytes += sizeBytes;
  }
  return batch;
}

/** Returns the JSON of a `PushRequest`. */
export function encodePushRequest(
  { epoch, mutations }: Batch,
  pushIds: Pick<PushRequest, 'pushId' | 'previousPushId'>,
): string {
  const fields = Object.entries({ epoch, ...pushIds }).flatMap(([name, id]) =>
    id ? [`"${name}":${JSON.stringify(id)}`] : [],
  );
  fields.push(`"mutations":[${mutations.map(({ json }) => json).join()}]`);
  return `{${fields.join()}}`;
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

  const queuedMutations = batch.mutations.map(decodeMutation);
  const ids = queuedMutations.flatMap(({ mutation }) => [
    mutation.rowId,
    ...listReferencedIds(mutation.values),
  ]);
  const blockers: (QueuedMutation & Pick<RejectedMutation, 'code'>)[] = await db
    .select()
    .from(rejectedMutations)
    .where(inList(rejectedMutations.rowId, ids));

  const blocked: Rejections = [];
  for (const queued of queuedMutations) {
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
  const acknowledgements: [number, number][] = [];
  const rejections: Rejections = [];
  const obsoleteSequences: number[] = [];

  for (const [index, queued] of batch.mutations.entries()) {
    const result = results[index];
    // Searching for the id checks the order of `results` without parsing `json`.
    if (!result || !queued.json.includes(result.id)) {
      throw new Error(
        `results[${index}] does not answer the mutation at sequence ${queued.sequence}`,
      );
    }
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
    if (isRowDeleted && !isUnsyncedContent(decodeMutation(queued)))
      obsoleteSequences.push(queued.sequence);
    else rejections.push([queued.sequence, result.code]);
  }

  await acknowledgeMutations(db, acknowledgements, receivedAt);
  await pruneAcknowledgedMutations(db, receivedAt);
  await rejectMutations(db, rejections);
  await deleteFromOutbox(db, obsoleteSequences);
  await updatePosition(db, { epoch });
}
