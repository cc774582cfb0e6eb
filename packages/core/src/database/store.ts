import { Mutex } from 'async-mutex';

import type { Clock, CreateId, SqliteConnection, Unsubscribe } from '../ports';
import { openDatabase, runTransaction, type Database } from './database';

export interface Transaction {
  db: Database;
  /** The device time at which the transaction began. */
  timestamp: string;
  createId: CreateId;
  /** Set by a write that gives the sync engine work, so that it runs after the commit. */
  hasMutations: boolean;
}

export interface Commit {
  hasMutations: boolean;
}

/**
 * The only access to an account's database. Reads and writes take turns on one connection, so a
 * read never sees half a transaction. A callback must not call the store again: it would deadlock.
 */
export interface Store {
  read<Result>(query: (db: Database) => Promise<Result>): Promise<Result>;
  write<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  subscribe(listener: (commit: Commit) => void): Unsubscribe;
  close(): Promise<void>;
}

export async function openStore(
  connection: SqliteConnection,
  clock: Clock,
  createId: CreateId,
): Promise<Store> {
  const db = await openDatabase(connection);
  const mutex = new Mutex();
  const listeners = new Set<(commit: Commit) => void>();

  return {
    read: (query) => mutex.runExclusive(() => query(db)),

    write: (work) =>
      mutex.runExclusive(async () => {
        const timestamp = new Date(clock.getTimeMs()).toISOString();
        const transaction = { db, timestamp, createId, hasMutations: false };
        const result = await runTransaction(connection, () => work(transaction));
        for (const listener of listeners) listener({ hasMutations: transaction.hasMutations });
        return result;
      }),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close: () => mutex.runExclusive(() => connection.close()),
  };
}
