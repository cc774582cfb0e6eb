import {
  mutationSchema,
  TABLE_NAMES,
  type MutationResult,
  type PushRequest,
  type PushResponse,
} from '@sitelog/protocol';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { users } from '../account/schema';
import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';
import { queueFileRemoval } from '../media/fileRemoval';
import { applyMutation } from './applyMutation';
import { loadBatch } from './batch';
import { checkConditionalDeletions } from './conditionalDeletions';
import { deleteRows } from './deleteRows';
import { checkEpoch } from './epoch';
import { loadIdempotencyRecords, type PushedMutation } from './idempotencyRecords';
import { Rejection } from './rejection';
import { loadCreateRules } from './rules';
import type { RuleContext, RuleServices } from './rules/createRule';
import { lockUserState } from './userState';
import { writeRows } from './writeRows';

const MICROSECONDS_PER_MS = 1000;

const compiledMutationSchema = z.compile(mutationSchema);

/** Why a mutation was rejected, or its `appliedAtUs`. */
type Outcome = Rejection | number;

function parseMutations(inputs: PushRequest['mutations']): {
  mutations: PushedMutation[];
  outcomes: Map<string, Outcome>;
} {
  const mutations: PushedMutation[] = [];
  const outcomes = new Map<string, Outcome>();
  const seenIds = new Set<string>();
  for (const input of inputs) {
    if (seenIds.has(input.id)) continue;
    seenIds.add(input.id);
    const { data, error } = compiledMutationSchema.safeParse(input);
    if (error) outcomes.set(input.id, new Rejection('invalid_mutation', z.prettifyError(error)));
    else mutations.push(Object.assign(data, { appliedAtUs: input.appliedAtUs }));
  }
  return { mutations, outcomes };
}

/** Returns the account's latest version. */
async function writeBatch(
  { transaction, batch, jobQueue }: RuleContext,
  previousVersion: number,
): Promise<number> {
  const userId = batch.user.id;
  let latestVersion = previousVersion;
  for (const tableName of TABLE_NAMES) {
    await writeRows(transaction, batch, tableName, latestVersion + 1);
    latestVersion += batch.changedRows[tableName].size;
  }
  // Deletions come last, so that they also remove rows that this batch created.
  if (batch.deletedRows.length > 0) {
    const { deletedRows } = batch;
    const photoFilePaths = await deleteRows(transaction, userId, deletedRows, latestVersion);
    await queueFileRemoval(transaction, jobQueue, { userId, deletedRows, photoFilePaths });
    latestVersion += batch.deletedRows.length;
  }
  return latestVersion;
}

function checkPushOrder({ previousPushId }: PushRequest, latestPushId: string | null): void {
  if (previousPushId === undefined || previousPushId === latestPushId) return;
  const message = `previousPushId ${previousPushId} differs from latestPushId ${latestPushId}`;
  throw new HttpError('push_out_of_order', message);
}

function toResult(id: string, outcome: Outcome | undefined): MutationResult {
  if (outcome === undefined) throw new Error(`mutation ${id} was neither applied nor rejected`);
  return outcome instanceof Rejection
    ? { id, status: 'rejected', code: outcome.code, message: outcome.message }
    : { id, status: 'applied', appliedAtUs: outcome };
}

/** Applies the request's mutations in order, in one transaction, and returns a result for each. */
export async function pushMutations(
  services: RuleServices & Pick<ServerContext, 'db' | 'getTime'>,
  userId: string,
  request: PushRequest,
): Promise<PushResponse> {
  const { mutations, outcomes } = parseMutations(request.mutations);

  return services.db.transaction(async (transaction) => {
    const { user, epoch, ...state } = await lockUserState(transaction, userId);
    checkEpoch(request.epoch, epoch);
    checkPushOrder(request, state.latestPushId);
    const time = services.getTime();
    const receivedAt = time.toISOString();

    const records = await loadIdempotencyRecords(transaction, userId, mutations);
    const newMutations = mutations.filter(({ id }) => records.getAppliedAtUs(id) === undefined);
    const batch = await loadBatch(transaction, user, newMutations);
    const hasReplays = newMutations.some((mutation) => mutation.appliedAtUs !== undefined);
    const context = { ...services, transaction, batch, receivedAt, hasReplays };
    const rules = await loadCreateRules(context, newMutations);
    const conflicts = await checkConditionalDeletions(transaction, userId, newMutations);

    let latestAppliedAtUs = Math.max(state.latestAppliedAtUs, time.getTime() * MICROSECONDS_PER_MS);
    for (const mutation of newMutations) {
      const rejection =
        conflicts.get(mutation.id) ??
        applyMutation(batch, rules, records.omitSupersededFields(mutation));
      if (rejection) {
        outcomes.set(mutation.id, rejection);
        continue;
      }
      latestAppliedAtUs += 1;
      const appliedAtUs = mutation.appliedAtUs ?? latestAppliedAtUs;
      outcomes.set(mutation.id, appliedAtUs);
      records.addRecord(mutation, appliedAtUs);
    }

    const latestVersion = await writeBatch(context, state.latestVersion);
    await records.saveRecords();
    for (const rule of Object.values(rules)) await rule.finish?.();

    const results = request.mutations.map(({ id }) =>
      toResult(id, outcomes.get(id) ?? records.getAppliedAtUs(id)),
    );
    const isAppliedInFull = results.every(({ status }) => status === 'applied');
    const latestPushId = isAppliedInFull ? (request.pushId ?? null) : null;
    await transaction
      .update(users)
      .set({ ...batch.userChanges, latestVersion, latestAppliedAtUs, latestPushId })
      .where(eq(users.id, userId));
    return { epoch, receivedAt, results };
  });
}
