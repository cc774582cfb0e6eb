import type { Language, Plan } from '@sitelog/protocol';
import { bigint, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../database/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  plan: text().$type<Plan>().notNull().default('free'),
  defaultSpokenLang: text().$type<Language>().notNull(),
  defaultTranscriptLang: text().$type<Language>().notNull(),
  createdAt: isoTimestamp().notNull(),
  /** The last version given to any of this user's rows. It changes only under this row's lock. */
  latestVersion: bigint({ mode: 'number' }).notNull().default(0),
  /** The highest `appliedAtUs` so far. It keeps the order when processes' clocks disagree. */
  latestAppliedAtUs: bigint({ mode: 'number' }).notNull().default(0),
  /** The id of the latest push, or null when that had a rejection. */
  latestPushId: uuid(),
});
