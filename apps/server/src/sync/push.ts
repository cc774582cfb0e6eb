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
import { queueFileRemoval } from '../media/fileRemoval';
import { applyMutation } from './applyMutation';
import { loadBatch } from './batch';
import { deleteRows } from './deleteRows';
import { checkEpoch } from './epoch';
import { loadIdempotencyRecords, type PushedMutation } from './idempotencyRecords';
import { Rejection } from './rejection';
import { loadCreateRules } from './rules';
import type { RuleContext, RuleServices } from './rules/createRule';
import { lockUserState } from './userState';
import { writeRows } from './writeRows';

const compiledMutationSchema = z.compile(mutationSchema);

function parseMutations(inputs: PushRequest['mutations']): {
  mutations: PushedMutation[];
  rejections: Map<string, Rejection>;
} {
  const mutations: PushedMutation[] = [];
  const rejections = new Map<string, Rejection>();
  const seenIds = new Set<string>();
  for (const input of inputs) {
    if (seenIds.has(input.id)) continue;
    seenIds.add(input.id);
    const { data, error } = compiledMutationSchema.safeParse(input);
    if (error) rejections.set(input.id, new Rejection('invalid_mutation', z.prettifyError(error)));
    else mutations.push(Object.assign(data, { appliedAtUs: input.appliedAtUs }));
  }
  return { mutations, rejections };
}

async function writeBatch(
  { transaction, batch, jobQueue }: RuleContext,
  previousVersion: number,
): Promise<void> {
  const userId = batch.user.id;
  let latestVersion = previousVersion;
  for (const tableName of TABLE_NAMES) {
    const rows = [...batch.changedRows[tableName].values()];
    await writeRows(transaction, tableName, userId, rows, latestVersion);
    latestVersion += rows.length;
  }
  // Deletions come last, so that they also remove rows that this batch created.
  if (batch.deletedRows.length > 0) {
    const { deletedRows } = batch;
    const photoFilePaths = await deleteRows(transaction, userId, deletedRows, latestVersion);
    await queueFileRemoval(transaction, jobQueue, { userId, deletedRows, photoFilePaths });
    latestVersion += batch.deletedRows.length;
  }
  await transaction
    .update(users)
    .set({ ...batch.userChanges, latestVersion })
    .where(eq(users.id, userId));
}

function toResult(id: string, outcome: Rejection | number | undefined): MutationResult {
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
  const { mutations, rejections } = parseMutations(request.mutations);

  return services.db.transaction(async (transaction) => {
    const { user, epoch, latestVersion } = await lockUserState(transaction, userId);
    checkEpoch(request.epoch, epoch);
    const time = services.getTime();
    const receivedAt = time.toISOString();

    const records = await loadIdempotencyRecords(transaction, userId, mutations, time);
    const newMutations = mutations.filter(({ id }) => records.getAppliedAtUs(id) === undefined);
    const batch = await loadBatch(transaction, user, newMutations);
    const hasReplays = newMutations.some((mutation) => mutation.appliedAtUs !== undefined);
    const context = { ...services, transaction, batch, receivedAt, hasReplays };
    const rules = await loadCreateRules(context, newMutations);

    for (const mutation of newMutations) {
      const rejection = applyMutation(batch, rules, records.omitSupersededFields(mutation));
      if (rejection) rejections.set(mutation.id, rejection);
      else records.addRecord(mutation);
    }

    if (newMutations.some(({ id }) => !rejections.has(id))) {
      await writeBatch(context, latestVersion);
      await records.saveRecords();
      for (const rule of Object.values(rules)) await rule.finish?.();
    }
    const results = request.mutations.map(({ id }) =>
      toResult(id, rejections.get(id) ?? records.getAppliedAtUs(id)),
    );
    return { epoch, receivedAt, results };
  });
}
