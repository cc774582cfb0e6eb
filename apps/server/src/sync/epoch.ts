import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import type { Database, Transaction } from '../database/database';
import { HttpError } from '../http/httpError';
import { syncEpoch } from './schema';

/** A column for any select, which saves a round trip. */
export const currentEpoch = sql<string>`(select epoch from ${syncEpoch})`;

export async function createFirstEpoch(db: Database): Promise<void> {
  await db.insert(syncEpoch).values({ epoch: randomUUID() }).onConflictDoNothing();
}

export async function replaceEpoch(db: Database | Transaction): Promise<void> {
  const epoch = randomUUID();
  await db
    .insert(syncEpoch)
    .values({ epoch })
    .onConflictDoUpdate({ target: syncEpoch.isSingleton, set: { epoch } });
}

export function checkEpoch(knownEpoch: string | undefined, epoch: string): void {
  if (knownEpoch !== undefined && knownEpoch !== epoch) {
    throw new HttpError('epoch_changed', `epoch ${knownEpoch} was replaced by ${epoch}`);
  }
}
