import type { Database, Transaction } from './database';

/** PostgreSQL plans an unnamed statement at each execution, for the tables' current sizes. */
const UNNAMED_STATEMENT = '';

/**
 * Returns a getter that builds the query once for each pool or connection. Drizzle takes longer to
 * build a lookup by key than PostgreSQL takes to run it.
 */
export function prepareQuery<Prepared>(
  buildQuery: (db: Database | Transaction) => { prepare(name: string): Prepared },
): (db: Database | Transaction) => Prepared {
  const queries = new WeakMap<Database | Transaction, Prepared>();
  return (db) => {
    const query = queries.get(db) ?? buildQuery(db).prepare(UNNAMED_STATEMENT);
    queries.set(db, query);
    return query;
  };
}
