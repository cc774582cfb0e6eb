// A mutation moves from `outbox` to `acknowledged_mutations` or `rejected_mutations`, and from
// either back to `outbox`. It keeps its sequence, so it is always sent in its original order.

import {
  BACKUP_RETENTION_DAYS,
  entryDetailsSchema,
  MUTATIONS,
  type Mutation,
  type MutationName,
} from '@sitelog/protocol';
import { millisecondsInDay } from 'date-fns/constants';
import { lt, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../database/database';
import { inList } from '../database/inList';
import { acknowledgedMutations, outbox, rejectedMutations } from '../database/schema';
import { selectPosition } from './syncPosition';

export type QueuedMutation = Pick<
  typeof outbox.$inferSelect,
  'sequence' | 'mutation' | 'appliedAtUs'
>;

export type RejectedMutation = typeof rejectedMutations.$inferSelect;

const SHARED_COLUMNS = sql`sequence, mutation, row_id, project_id, entry_id, report_id`;

/** The app makes these by itself, or they mean nothing once their row is deleted. */
const NAMES_WITHOUT_CONTENT: MutationName[] = [
  'createProject',
  'updateProject',
  'updateEntryLocation',
  'updateTranscript',
  'revokeAudioLinks',
];

/**
 * Returns whether the mutation holds something that the user recorded or wrote and that no server
 * has had. Any other mutation is dropped when another phone deletes its row.
 */
export function isUnsyncedContent({ mutation, appliedAtUs }: QueuedMutation): boolean {
  if (appliedAtUs !== null || NAMES_WITHOUT_CONTENT.includes(mutation.name)) return false;
  if (mutation.name !== 'updateEntry') return MUTATIONS[mutation.name].operation !== 'delete';
  // A transcription updates an entry too, with its languages.
  return Object.keys(mutation.values).some((field) => field in entryDetailsSchema.shape);
}

export function isCreation(mutation: Mutation): boolean {
  return MUTATIONS[mutation.name].operation === 'create';
}

export async function deleteFromOutbox(db: Database, sequences: number[]): Promise<void> {
  if (sequences.length > 0) await db.delete(outbox).where(inList(outbox.sequence, sequences));
}

export async function acknowledgeMutations(
  db: Database,
  acknowledgements: [sequence: number, appliedAtUs: number | null][],
  serverTime: string | null,
): Promise<void> {
  await db.run(sql`
    insert into ${acknowledgedMutations} (${SHARED_COLUMNS}, applied_at_us, acknowledged_at)
    select ${SHARED_COLUMNS}, value ->> 1, ${serverTime}
    from json_each(${JSON.stringify(acknowledgements)})
    cross join ${outbox} on sequence = value ->> 0`);
  await deleteFromOutbox(
    db,
    acknowledgements.map(([sequence]) => sequence),
  );
}

/** Drops the acknowledged mutations that every backup contains. The device clock has no say. */
export async function pruneAcknowledgedMutations(db: Database, serverTime: string): Promise<void> {
  const oldestBackupMs = Date.parse(serverTime) - BACKUP_RETENTION_DAYS * millisecondsInDay;
  await db
    .delete(acknowledgedMutations)
    .where(lt(acknowledgedMutations.acknowledgedAt, new Date(oldestBackupMs).toISOString()));
}

export async function rejectMutations(
  db: Database,
  rejections: [sequence: number, code: RejectedMutation['code']][],
): Promise<void> {
  if (rejections.length === 0) return;
  const { cursor } = await selectPosition(db);
  await db.run(sql`
    insert into ${rejectedMutations} (${SHARED_COLUMNS}, applied_at_us, code, pull_cursor)
    select ${SHARED_COLUMNS}, applied_at_us, value ->> 1, ${cursor}
    from json_each(${JSON.stringify(rejections)})
    cross join ${outbox} on sequence = value ->> 0`);
  await deleteFromOutbox(
    db,
    rejections.map(([sequence]) => sequence),
  );
}

/** Moves the mutations of `table` that match `condition` back to the outbox. */
export async function requeueMutations(
  db: Database,
  table: typeof rejectedMutations | typeof acknowledgedMutations,
  condition: SQL = sql`true`,
): Promise<void> {
  await db.run(sql`
    insert into ${outbox} (${SHARED_COLUMNS}, applied_at_us)
    select ${SHARED_COLUMNS}, applied_at_us from ${table} where ${condition}`);
  await db.delete(table).where(condition);
}
