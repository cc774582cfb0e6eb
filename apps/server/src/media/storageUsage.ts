import { eq, sql } from 'drizzle-orm';

import type { Database, Transaction } from '../database/database';
import { prepareQuery } from '../database/prepareQuery';
import { HttpError } from '../http/httpError';
import { storageUsage } from './schema';

const getUsageQuery = prepareQuery((db) =>
  db
    .select()
    .from(storageUsage)
    .where(eq(storageUsage.userId, sql.placeholder('userId'))),
);

const getAdditionQuery = prepareQuery((db) =>
  db
    .insert(storageUsage)
    .values({ userId: sql.placeholder('userId'), usedBytes: sql.placeholder('sizeBytes') })
    .onConflictDoUpdate({
      target: storageUsage.userId,
      set: { usedBytes: sql`${storageUsage.usedBytes} + excluded.used_bytes` },
    }),
);

/** The caller holds the user's row lock. `sizeBytes` is negative for removed files. */
export async function addStorageUsage(
  transaction: Transaction,
  userId: string,
  sizeBytes: number,
): Promise<void> {
  if (sizeBytes !== 0) await getAdditionQuery(transaction).execute({ userId, sizeBytes });
}

/** Throws unless the account has room for `sizeBytes` more. */
export async function checkStorageLimit(
  db: Database | Transaction,
  storageLimitBytes: number,
  userId: string,
  sizeBytes: number,
): Promise<void> {
  const [usage] = await getUsageQuery(db).execute({ userId });
  const totalBytes = (usage?.usedBytes ?? 0) + sizeBytes;
  if (totalBytes > storageLimitBytes) {
    const message = `${totalBytes} bytes would exceed storageLimitBytes ${storageLimitBytes}`;
    throw new HttpError('storage_limit_exceeded', message);
  }
}
