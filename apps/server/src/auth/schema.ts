import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../account/schema';
import { isoTimestamp } from '../database/columns';

/** One row for each sign-in. */
export const sessions = pgTable(
  'sessions',
  {
    refreshTokenHash: text().primaryKey(),
    /** Null once the account is deleted, so that its phones get the answer `account_deleted`. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    refreshExpiresAt: isoTimestamp().notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

/** A refresh adds a token and leaves the earlier ones valid, because its response may be lost. */
export const sessionTokens = pgTable(
  'session_tokens',
  {
    tokenHash: text().primaryKey(),
    refreshTokenHash: text()
      .notNull()
      .references(() => sessions.refreshTokenHash, { onDelete: 'cascade' }),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index('session_tokens_session').on(table.refreshTokenHash)],
);

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: isoTimestamp().notNull(),
});

/** rate-limiter-flexible fixes the names and the order of these columns. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
