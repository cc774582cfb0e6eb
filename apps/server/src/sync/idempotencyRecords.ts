// Most mutations need no record. A repeated create finds its row or that row's tombstone, and a
// repeated delete finds the tombstone, so neither can take effect twice.

import { MUTATIONS, type Mutation } from '@sitelog/protocol';
import { and, eq, getTableColumns } from 'drizzle-orm';

import { copyLines, createLineEncoder } from '../database/copyRows';
import type { Transaction } from '../database/database';
import { lookUpRows } from './lookUpRows';
import { appliedMutations } from './schema';
import { DERIVED_ID_TABLE_NAMES, matchIds } from './tables';

/** `appliedAtUs` is set when a phone replays the mutation after a restore. */
export type PushedMutation = Mutation & { appliedAtUs?: number };

type IdempotencyRecord = typeof appliedMutations.$inferSelect;

/** The records that one push reads and adds. */
interface IdempotencyRecords {
  /** Returns undefined unless `mutationId` has a record. */
  getAppliedAtUs(mutationId: string): number | undefined;
  /** Removes from a replayed update each field that a later update has written. */
  omitSupersededFields(mutation: PushedMutation): Mutation;
  addRecord(mutation: Mutation, appliedAtUs: number): void;
  saveRecords(): Promise<void>;
}

function isUpdate(mutation: Mutation): boolean {
  return MUTATIONS[mutation.name].operation === 'update';
}

function needsRecord(mutation: Mutation): boolean {
  return isUpdate(mutation) || DERIVED_ID_TABLE_NAMES.has(MUTATIONS[mutation.name].table);
}

/** Reads the records of `mutations`, and those of all updates to the rows that they replay. */
async function selectRecords(
  transaction: Transaction,
  userId: string,
  mutations: PushedMutation[],
): Promise<IdempotencyRecord[]> {
  const lookup = { table: appliedMutations, ids: mutations.map(({ id }) => id) };
  const records = (await lookUpRows(transaction, userId, [lookup])).flat() as IdempotencyRecord[];

  const replayedRowIds = mutations
    .filter(({ appliedAtUs }) => appliedAtUs !== undefined)
    .map(({ rowId }) => rowId);
  if (replayedRowIds.length === 0) return records;
  const rowRecords = await transaction
    .select()
    .from(appliedMutations)
    .where(
      and(eq(appliedMutations.userId, userId), matchIds(appliedMutations.rowId, replayedRowIds)),
    );
  return [...records, ...rowRecords];
}

export async function loadIdempotencyRecords(
  transaction: Transaction,
  userId: string,
  mutations: PushedMutation[],
): Promise<IdempotencyRecords> {
  const storedRecords = await selectRecords(transaction, userId, mutations.filter(needsRecord));
  const records = new Map(storedRecords.map((record) => [record.id, record]));
  const newRecords: IdempotencyRecord[] = [];

  return {
    getAppliedAtUs: (mutationId) => records.get(mutationId)?.appliedAtUs,

    omitSupersededFields(mutation) {
      const { rowId, appliedAtUs } = mutation;
      if (appliedAtUs === undefined || !isUpdate(mutation)) return mutation;
      const supersededFields = [...records.values()]
        .filter((record) => record.rowId === rowId && record.appliedAtUs > appliedAtUs)
        .flatMap((record) => record.fields);
      const values = Object.entries(mutation.values).filter(
        ([field]) => !supersededFields.includes(field),
      );
      // An update is merged into its row, so any subset of its values is valid.
      return { ...mutation, values: Object.fromEntries(values) } as Mutation;
    },

    addRecord(mutation, appliedAtUs) {
      if (!needsRecord(mutation)) return;
      const { id, rowId, values } = mutation;
      const fields = isUpdate(mutation) ? Object.keys(values) : [];
      const record = { userId, id, appliedAtUs, rowId, fields };
      records.set(id, record);
      newRecords.push(record);
    },

    async saveRecords() {
      if (newRecords.length === 0) return;
      const columns = Object.values(getTableColumns(appliedMutations));
      const lines = newRecords.map(createLineEncoder(columns));
      await copyLines(transaction, appliedMutations, columns, lines);
    },
  };
}
