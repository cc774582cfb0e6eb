import { bigint, pgTable, uuid } from 'drizzle-orm/pg-core';

import { users } from '../account/schema';

/** The total size of each account's uploaded files. It changes only under the user's row lock. */
export const storageUsage = pgTable('storage_usage', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  usedBytes: bigint({ mode: 'number' }).notNull(),
});
