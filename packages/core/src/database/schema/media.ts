import type { MediaFile } from '@sitelog/protocol';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The media files whose bytes are on this phone. */
export const localFiles = sqliteTable('local_files', { id: text().primaryKey() });

/** Files to remove from disk, queued in the transaction that removed their rows. */
export const fileDeletions = sqliteTable('file_deletions', { fileName: text().primaryKey() });

export type UploadErrorCode =
  | 'storage_limit_exceeded'
  /** The server refused the file, also after a session refresh. */
  | 'upload_refused'
  /** The bytes on this phone are missing or do not match their checksum. */
  | 'file_damaged'
  /** Another phone deleted the file's entry, report or project. */
  | 'row_deleted';

/** The local files that the server has not confirmed. */
export const uploads = sqliteTable(
  'uploads',
  {
    fileId: text().primaryKey(),
    kind: text().$type<MediaFile['kind']>().notNull(),
    /** Lowest first. The small copies let another phone show and print an entry early. */
    priority: integer().generatedAlwaysAs(
      sql`case kind when 'audio' then 0 when 'thumbnail' then 1 when 'print' then 2 else 3 end`,
    ),
    /** True when the server had confirmed the file before it was restored from a backup. */
    wasConfirmed: integer({ mode: 'boolean' }).notNull().default(false),
    failureCount: integer().notNull().default(0),
    /** While it is set, the queue skips the file. */
    errorCode: text().$type<UploadErrorCode>(),
  },
  (table) => [index('uploads_order').on(table.errorCode, table.failureCount, table.priority)],
);

/** The projects marked "Keep on this phone". */
export const keptProjects = sqliteTable('kept_projects', { id: text().primaryKey() });

/** The files of kept projects that are on the server and not yet on this phone. */
export const downloads = sqliteTable('downloads', { fileId: text().primaryKey() });
