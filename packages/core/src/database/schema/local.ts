import type { Language } from '@sitelog/protocol';
import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { DraftContent, DraftPhoto } from '../../capture/draft';
import type { ClipText } from '../../transcription/transcriptionJobs';

/** Derived from `entries` by triggers, so that counting never scans a diary. */
export const dailyLogs = sqliteTable(
  'daily_logs',
  {
    projectId: text().notNull(),
    date: text().notNull(),
    entryCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.projectId, table.date] })],
);

/** An entry that is being captured. Its `id` becomes the entry's id. */
export const drafts = sqliteTable('drafts', {
  id: text().primaryKey(),
  projectId: text().notNull(),
  content: text({ mode: 'json' }).$type<DraftContent>().notNull(),
});

/** The photos that are being added to a saved entry. The row lasts only until they are added. */
export const photoDrafts = sqliteTable('photo_drafts', {
  entryId: text().primaryKey(),
  /** Their originals are stored, and their copies are not made yet. */
  photos: text({ mode: 'json' }).$type<DraftPhoto[]>().notNull(),
  /** Marks the entry that receives the photo if Android destroys the app behind the picker. */
  isAwaitingPhoto: integer({ mode: 'boolean' }).notNull(),
});

/** The transcriptions whose retry schedule this phone owns. */
export const transcriptionJobs = sqliteTable('transcription_jobs', {
  entryId: text().primaryKey(),
  requestId: text().notNull(),
  spokenLang: text().$type<Language>().notNull(),
  transcriptLang: text().$type<Language>().notNull(),
  status: text().$type<'pending' | 'processing'>().notNull(),
  failedAttemptCount: integer().notNull(),
  /** Null when the job is due at once. */
  nextAttemptAtMs: integer(),
  clipTexts: text({ mode: 'json' }).$type<ClipText[]>().notNull(),
  /** The edits that the user agreed to replace if this job succeeds. */
  supersededEditIds: text({ mode: 'json' }).$type<string[]>().notNull(),
});

export const preferences = sqliteTable('preferences', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});
