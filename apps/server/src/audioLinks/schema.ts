import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../account/schema';
import { isoTimestamp } from '../database/columns';

/**
 * Every token that a report has carried. The row outlives the report, so that a link that was
 * turned off can be told from one that has not synced, and no other report can take its token.
 */
export const audioLinks = pgTable(
  'audio_links',
  {
    token: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    reportId: uuid().notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index('audio_links_user').on(table.userId)],
);
