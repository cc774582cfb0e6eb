import type { Receipt } from '@sitelog/protocol';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../account/schema';
import { isoTimestamp } from '../database/columns';

/** A row goes with its account, which frees the purchase to be restored to another. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    store: text().$type<Receipt['store']>().notNull(),
    subscriptionId: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Null once the subscription has stopped granting Pro. */
    entitledUntil: isoTimestamp(),
    /** When the store was asked. An answer to an earlier question never replaces this row. */
    checkedAt: isoTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.subscriptionId] }),
    index('subscriptions_user').on(table.userId),
    index('subscriptions_entitled_until').on(table.entitledUntil),
  ],
);
