import { sql } from 'drizzle-orm';

import { entries, mediaFiles, outbox, rejectedMutations, uploads } from '../database/schema';

export type SyncState = 'local' | 'uploading' | 'synced' | 'error';

/**
 * The sync state of the selected `entries` row. It is derived, not stored, so it cannot say
 * `synced` while a row or file of the entry is unconfirmed. The nested template keeps the table
 * names, which Drizzle strips from the top level of a single-table selection.
 */
export const entrySyncState = sql<SyncState>`${sql`case
  when exists (select 1 from ${rejectedMutations} where ${rejectedMutations.entryId} = ${entries.id})
    then 'error'
  when exists (
    select 1 from ${mediaFiles} cross join ${uploads} on ${uploads.fileId} = ${mediaFiles.id}
    where ${mediaFiles.entryId} = ${entries.id} and ${uploads.errorCode} is not null
  ) then 'error'
  when exists (select 1 from ${outbox} where ${outbox.entryId} = ${entries.id})
    then 'local'
  when exists (
    select 1 from ${mediaFiles}
    where ${mediaFiles.entryId} = ${entries.id} and ${mediaFiles.uploadedAt} is null
  ) then 'uploading'
  else 'synced'
end`}`;
