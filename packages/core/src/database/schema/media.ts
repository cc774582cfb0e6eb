import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The media files whose bytes are on this phone. */
export const localFiles = sqliteTable('local_files', { id: text().primaryKey() });

/** Files to remove from disk, queued in the transaction that removed their rows. */
export const fileDeletions = sqliteTable('file_deletions', { fileName: text().primaryKey() });
