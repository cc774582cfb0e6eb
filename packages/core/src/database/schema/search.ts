import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The entries whose text has changed since it was indexed. Triggers fill it. */
export const searchQueue = sqliteTable('search_queue', { entryId: text().primaryKey() });

/** Links an entry to its row in the full-text table `search_index`. Ids ascend with time. */
export const searchDocuments = sqliteTable('search_documents', {
  id: integer().primaryKey(),
  entryId: text().notNull().unique(),
});
