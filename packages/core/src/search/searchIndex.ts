import { between, desc, eq, inArray, max, sql } from 'drizzle-orm';

import type { Database } from '../database/database';
import { entries, searchDocuments, searchQueue } from '../database/schema';
import type { Store } from '../database/store';
import { selectEntryViews, type EntryView } from '../entries/entryViews';
import { listSearchFields } from './searchFields';
import { toSearchText } from './searchText';

const BATCH_ENTRY_COUNT = 200;
const DOCUMENT_IDS_PER_SECOND = 1_000_000;

/** A document's id follows its entry's time, so the index returns the newest matches first. */
async function getDocumentId(db: Database, entry: EntryView): Promise<number> {
  const { id, entryId } = searchDocuments;
  const document = await db.select().from(searchDocuments).where(eq(entryId, entry.id)).get();
  if (document) return document.id;

  const firstId = Math.floor(Date.parse(entry.recordedAt) / 1000) * DOCUMENT_IDS_PER_SECOND;
  const [sameSecond] = await db
    .select({ lastId: max(id) })
    .from(searchDocuments)
    .where(between(id, firstId, firstId + DOCUMENT_IDS_PER_SECOND - 1));
  const newId = (sameSecond?.lastId ?? firstId) + 1;
  await db.insert(searchDocuments).values({ id: newId, entryId: entry.id });
  return newId;
}

async function indexEntries(db: Database, entryIds: string[]): Promise<void> {
  const selection = { where: inArray(entries.id, entryIds), orderBy: [], limit: entryIds.length };
  const documents: [id: number, text: string][] = [];
  for (const entry of await selectEntryViews(db, selection)) {
    const text = listSearchFields(entry)
      .map((field) => toSearchText(field.text))
      .join('');
    documents.push([await getDocumentId(db, entry), text]);
  }
  // FTS5 writes a new segment whenever a rowid is lower than the one before.
  await db.run(sql`
    insert or replace into search_index (rowid, text)
    select value ->> 0, value ->> 1 from json_each(${JSON.stringify(documents)}) order by 1`);
  await db.delete(searchQueue).where(inArray(searchQueue.entryId, entryIds));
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
