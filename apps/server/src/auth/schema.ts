import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../account/schema';
import { isoTimestamp } from '../database/columns';

export const sessions = pgTable(
  'sessions',
  {
    refreshTokenHash: text().primaryKey(),
    sessionTokenHash: text().notNull().unique(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    sessionExpiresAt: isoTimestamp().notNull(),
    refreshExpiresAt: isoTimestamp().notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);
