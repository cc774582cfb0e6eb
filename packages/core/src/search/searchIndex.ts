import { desc, eq, sql } from 'drizzle-orm';

import type { Database } from '../database/database';
import { groupByEntry } from '../database/groupRows';
import { inList } from '../database/inList';
import {
  entries,
  photos,
  searchDocuments,
  searchQueue,
  transcriptEdits,
  transcripts,
} from '../database/schema';
import type { Store } from '../database/store';
import { buildTranscriptView } from '../transcription/transcriptView';
import { listSearchFields } from './searchFields';
import { toSearchText } from './searchText';

const BATCH_ENTRY_COUNT = 500;
const DOCUMENT_IDS_PER_SECOND = sql.raw('1000000');

type SearchDocument = [id: number, text: string];

/** A document's id follows its entry's time, so the index returns the newest matches first. */
async function assignDocumentIds(db: Database, entryIds: string[]): Promise<void> {
  await db.run(sql`
    with new_entries as (
      select id, recorded_at, unixepoch(recorded_at) * ${DOCUMENT_IDS_PER_SECOND} as first_id
      from entries
      where ${inList(entries.id, entryIds)} and id not in (select entry_id from search_documents)
    )
    insert into search_documents (id, entry_id)
    select row_number() over (partition by first_id order by recorded_at) + (
      select coalesce(max(id), first_id) from search_documents
      where id between first_id and first_id + ${DOCUMENT_IDS_PER_SECOND} - 1
    ), id
    from new_entries`);
}

/** Reads only the columns with text. Whole entry views would take several times as long. */
async function selectDocuments(db: Database, entryIds: string[]): Promise<SearchDocument[]> {
  const { id, title, siteLocation, category, defectCompany, delayCause } = entries;
  const entryRows = await db
    .select({
      id,
      title,
      siteLocation,
      category,
      defectCompany,
      delayCause,
      documentId: searchDocuments.id,
    })
    .from(entries)
    .innerJoin(searchDocuments, eq(searchDocuments.entryId, id))
    .where(inList(id, entryIds));
  const transcriptGroups = groupByEntry(
    await db.select().from(transcripts).where(inList(transcripts.entryId, entryIds)),
  );
  const editGroups = groupByEntry(
    await db.select().from(transcriptEdits).where(inList(transcriptEdits.entryId, entryIds)),
  );
  const photoGroups = groupByEntry(
    await db
      .select({ entryId: photos.entryId, caption: photos.caption })
      .from(photos)
      .where(inList(photos.entryId, entryIds)),
  );

  return entryRows.map((entry) => {
    const transcript = transcriptGroups.get(entry.id)?.[0];
    const edits = editGroups.get(entry.id) ?? [];
    const fields = listSearchFields({
      ...entry,
      transcript: transcript ? buildTranscriptView(transcript, edits, undefined) : null,
      photos: photoGroups.get(entry.id) ?? [],
    });
    return [entry.documentId, fields.map((field) => toSearchText(field.text)).join('')];
  });
}

async function indexEntries(db: Database, entryIds: string[]): Promise<void> {
  await assignDocumentIds(db, entryIds);
  const documents = await selectDocuments(db, entryIds);
  // FTS5 writes a new segment whenever a rowid is lower than the one before.
  await db.run(sql`
    insert or replace into search_index (rowid, text)
    select value ->> 0, value ->> 1 from json_each(${JSON.stringify(documents)}) order by 1`);
  await db.delete(searchQueue).where(inList(searchQueue.entryId, entryIds));
}

/**
 * Indexes one batch of changed entries, and returns whether more remain. Indexing waits until
 * someone searches, so that it never slows a save or a sync.
 */
export async function updateSearchIndex(store: Store): Promise<boolean> {
  const queue = await store.read((db) =>
    db
      .select()
      .from(searchQueue)
      .orderBy(desc(sql`rowid`))
      .limit(BATCH_ENTRY_COUNT + 1),
  );
  const entryIds = queue.slice(0, BATCH_ENTRY_COUNT).map((row) => row.entryId);
  if (entryIds.length > 0) await store.write(({ db }) => indexEntries(db, entryIds));
  return queue.length > BATCH_ENTRY_COUNT;
}
