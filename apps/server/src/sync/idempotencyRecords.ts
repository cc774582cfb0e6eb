import { MUTATIONS, type Mutation } from '@sitelog/protocol';
import { subDays } from 'date-fns';
import { and, eq, isNull, lt, sql } from 'drizzle-orm';

import type { Database, Transaction } from '../database/database';
import { appliedMutations, mutationClocks } from './schema';
import { matchIds } from './tables';
import { selectFromJson } from './writeRows';

const RECORD_RETENTION_DAYS = 180;
const MICROSECONDS_PER_MS = 1000;

/** `appliedAtUs` is set when a phone replays the mutation after a restore. */
export type PushedMutation = Mutation & { appliedAtUs?: number };

type IdempotencyRecord = Omit<typeof appliedMutations.$inferSelect, 'userId'>;

/** The records that one push reads and adds. */
interface IdempotencyRecords {
  /** Returns undefined for a mutation that has not been applied. */
  getAppliedAtUs(mutationId: string): number | undefined;
  /** Removes from a replayed update each field that a later update has written. */
  omitSupersededFields(mutation: PushedMutation): Mutation;
  addRecord(mutation: PushedMutation): void;
  saveRecords(): Promise<void>;
}

function isUpdate(mutation: Mutation): boolean {
  return MUTATIONS[mutation.name].operation === 'update';
}

/** Reads the records of `mutations`, and those of all updates to the rows that they replay. */
async function selectRecords(
  transaction: Transaction,
  userId: string,
  mutations: PushedMutation[],
): Promise<IdempotencyRecord[]> {
  const mutationIds = mutations.map((mutation) => mutation.id);
  const replayedRowIds = mutations
    .filter((mutation) => isUpdate(mutation) && mutation.appliedAtUs !== undefined)
    .map((mutation) => mutation.rowId);
  const isOwnRecord = eq(appliedMutations.userId, userId);

  // The limit forces one index lookup for each id. Given a list of ids, PostgreSQL reads all of the
  // user's records whenever its statistics say that they are few.
  const record = transaction
    .select()
    .from(appliedMutations)
    .where(and(isOwnRecord, eq(appliedMutations.id, sql`mutation_id`)))
    .limit(1)
    .as('record');
  const rows = await transaction
    .select()
    .from(sql`unnest(${sql.param(mutationIds)}::uuid[]) as mutation_id`)
    .crossJoinLateral(record);
  const replayedRecords =
    replayedRowIds.length > 0
      ? await transaction
          .select()
          .from(appliedMutations)
          .where(and(isOwnRecord, matchIds(appliedMutations.updatedRowId, replayedRowIds)))
      : [];
  return [...rows.map((row) => row.record), ...replayedRecords];
}

export async function loadIdempotencyRecords(
  transaction: Transaction,
  userId: string,
  mutations: PushedMutation[],
  time: Date,
): Promise<IdempotencyRecords> {
  const storedRecords = await selectRecords(transaction, userId, mutations);
  const records = new Map(storedRecords.map((record) => [record.id, record]));
  const newRecords: IdempotencyRecord[] = [];
  const [clock] = await transaction
    .select()
    .from(mutationClocks)
    .where(eq(mutationClocks.userId, userId));
  let latestAppliedAtUs = Math.max(
    clock?.latestAppliedAtUs ?? 0,
    time.getTime() * MICROSECONDS_PER_MS,
  );

  return {
    getAppliedAtUs: (mutationId) => records.get(mutationId)?.appliedAtUs,

    omitSupersededFields(mutation) {
      const { rowId, appliedAtUs } = mutation;
      if (appliedAtUs === undefined || !isUpdate(mutation)) return mutation;
      const supersededFields = [...records.values()]
        .filter((record) => record.updatedRowId === rowId && record.appliedAtUs > appliedAtUs)
        .flatMap((record) => record.updatedFields ?? []);
      const values = Object.entries(mutation.values).filter(
        ([field]) => !supersededFields.includes(field),
      );
      // An update is merged into its row, so any subset of its values is valid.
      return { ...mutation, values: Object.fromEntries(values) } as Mutation;
    },

    addRecord(mutation) {
      latestAppliedAtUs += 1;
      const record = {
        id: mutation.id,
        appliedAtUs: mutation.appliedAtUs ?? latestAppliedAtUs,
        updatedRowId: isUpdate(mutation) ? mutation.rowId : null,
        updatedFields: isUpdate(mutation) ? Object.keys(mutation.values) : null,
      };
      records.set(record.id, record);
      newRecords.push(record);
    },

    async saveRecords() {
      await transaction.insert(appliedMutations).select(
        selectFromJson(appliedMutations, JSON.stringify(newRecords), {
          userId: sql`${userId}::uuid`,
        }),
      );
      await transaction
        .insert(mutationClocks)
        .values({ userId, latestAppliedAtUs })
        .onConflictDoUpdate({ target: mutationClocks.userId, set: { latestAppliedAtUs } });
    },
  };
}

/** Repeating a create or a delete changes nothing. Repeating an update can, so its record stays. */
export async function deleteOldIdempotencyRecords(db: Database, time: Date): Promise<void> {
  const cutoffUs = subDays(time, RECORD_RETENTION_DAYS).getTime() * MICROSECONDS_PER_MS;
  await db
    .delete(appliedMutations)
    .where(and(lt(appliedMutations.appliedAtUs, cutoffUs), isNull(appliedMutations.updatedRowId)));
}
