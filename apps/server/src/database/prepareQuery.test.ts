import { eq, sql } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';

import { useTestServer } from '../../test/testServer';
import { users } from '../account/schema';
import { prepareQuery } from './prepareQuery';

const server = useTestServer({ runsWorkers: false });

function buildPlanQuery(db) {
  return db
    .select({ plan: users.plan })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')));
}

it('builds the query once for two transactions on one connection', async () => {
  const buildQuery = vi.fn(buildPlanQuery);
  const getQuery = prepareQuery(buildQuery);

  await server.context.db.transaction(async (transaction) => getQuery(transaction));
  await server.context.db.transaction(async (transaction) => getQuery(transaction));

  expect(buildQuery).toHaveBeenCalledOnce();
});

it("runs inside the caller's transaction after it was built for the pool", async () => {
  const { db } = server.context;
  const { user } = await server.createAccount();
  const getQuery = prepareQuery(buildPlanQuery);
  getQuery(db);

  const rows = await db.transaction(async (transaction) => {
    await transaction.update(users).set({ plan: 'pro' }).where(eq(users.id, user.id));
    return getQuery(transaction).execute({ userId: user.id });
  });

  expect(rows).toEqual([{ plan: 'pro' }]);
});
