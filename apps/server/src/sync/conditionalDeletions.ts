import { and, eq, gt } from 'drizzle-orm';

import type { Transaction } from '../database/database';
import type { PushedMutation } from './idempotencyRecords';
import { Rejection } from './rejection';
import { entries, photos, transcriptEdits } from './schema';

/** Leaves out files and machine text, which change without a user. */
async function isEntryChanged(
  transaction: Transaction,
  userId: string,
  entryId: string,
  version: number,
): Promise<boolean> {
  for (const table of [entries, photos, transcriptEdits]) {
    const condition = and(
      eq(table.userId, userId),
      eq('entryId' in table ? table.entryId : table.id, entryId),
      gt(table.version, version),
    );
    if ((await transaction.$count(table, condition)) > 0) return true;
  }
  return false;
}

/** Returns a rejection, by mutation id, for each deletion whose entry has changed since its copy. */
export async function checkConditionalDeletions(
  transaction: Transaction,
  userId: string,
  mutations: PushedMutation[],
): Promise<Map<string, Rejection>> {
  const rejections = new Map<string, Rejection>();
  for (const mutation of mutations) {
    // A replay was accepted before the restore, which has made its version meaningless.
    if (mutation.name !== 'deleteEntry' || mutation.appliedAtUs !== undefined) continue;
    const { copiedAtVersion } = mutation.values;
    if (copiedAtVersion === undefined) continue;
    // A restore resets it to 0. Another phone may then still have a change to replay.
    const isChanged =
      copiedAtVersion === 0 ||
      (await isEntryChanged(transaction, userId, mutation.rowId, copiedAtVersion));
    if (isChanged) {
      const message = `entry ${mutation.rowId} changed after copiedAtVersion ${copiedAtVersion}`;
      rejections.set(mutation.id, new Rejection('row_changed', message));
    }
  }
  return rejections;
}
