import type { Language } from '@sitelog/protocol';
import { isNull } from 'drizzle-orm';
import {
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../account/schema';
import { isoTimestamp } from '../database/columns';
import { mediaFiles } from '../sync/schema';
import type { TranscriptionOutcome } from './transcribeClip';

/** One row for each distinct request. Its id is also that of its pg-boss job. */
export const transcriptionJobs = pgTable(
  'transcription_jobs',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid().notNull(),
    fileId: uuid().notNull(),
    requestId: uuid().notNull(),
    spokenLang: text().$type<Language>().notNull(),
    transcriptLang: text().$type<Language>().notNull(),
    /** The recognizer that last started the job. */
    recognizerId: text(),
    /** Null until the job has finished. */
    outcome: jsonb().$type<TranscriptionOutcome>(),
  },
  (table) => [
    unique('transcription_jobs_request').on(
      table.userId,
      table.fileId,
      table.requestId,
      table.spokenLang,
      table.transcriptLang,
    ),
    foreignKey({
      name: 'transcription_jobs_file',
      columns: [table.userId, table.fileId],
      foreignColumns: [mediaFiles.userId, mediaFiles.id],
    }).onDelete('cascade'),
    index('transcription_jobs_unfinished').on(table.userId).where(isNull(table.outcome)),
  ],
);
export type TranscriptionJob = typeof transcriptionJobs.$inferSelect;

/** Outlives the job's row, so that deleting an entry does not give its quota back. */
export const transcriptionUsage = pgTable(
  'transcription_usage',
  {
    jobId: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    audioSec: integer().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [index('transcription_usage_user').on(table.userId, table.createdAt)],
);
