import { desc, inArray, sql } from 'drizzle-orm';

import { entries, searchDocuments } from '../database/schema';
import type { Store } from '../database/store';
import { selectEntryViews, type EntryView } from '../entries/entryViews';
import { buildSnippet, type Snippet } from './buildSnippet';
import { listSearchFields, type SearchField } from './searchFields';
import { findMatches, parseTerms } from './searchText';

const PAGE_RESULT_COUNT = 20;

export interface SearchResult {
  entry: EntryView;
  /** One for each field that has a match. */
  snippets: { field: SearchField['name']; snippet: Snippet }[];
}

export interface SearchPage {
  results: SearchResult[];
  nextCursor: number | null;
}

export interface SearchRequest {
  query: string;
  /** Null searches every project. */
  projectId: string | null;
  cursor: number | null;
}

function buildResult(entry: EntryView, terms: string[]): SearchResult {
  const snippets = listSearchFields(entry).flatMap(({ name, text }) => {
    const matches = findMatches(text, terms);
    return matches.length > 0 ? [{ field: name, snippet: buildSnippet(text, matches) }] : [];
  });
  return { entry, snippets };
}

/** Finds the indexed entries that contain every word of `query`, newest first. */
export async function searchEntries(
  store: Store,
  { query, projectId, cursor }: SearchRequest,
): Promise<SearchPage> {
  const terms = parseTerms(query);
  if (terms.length === 0) return { results: [], nextCursor: null };
  // Inside double quotes, nothing is FTS5 syntax.
  const expression = terms.map((term) => `"${term.replaceAll('"', '""')}"`).join(' AND ');

  return store.read(async (db) => {
    const matches = await db.values<[number, string]>(sql`
      select search_index.rowid, ${entries.id} from search_index
      cross join ${searchDocuments} on ${searchDocuments.id} = search_index.rowid
      cross join ${entries} on ${entries.id} = ${searchDocuments.entryId}
      where search_index match ${expression}
        and search_index.rowid < cast(${cursor ?? Number.MAX_SAFE_INTEGER} as integer)
        and ${entries.projectId} = coalesce(${projectId}, ${entries.projectId})
      order by search_index.rowid desc limit ${PAGE_RESULT_COUNT}`);
    const views = await selectEntryViews(db, {
      where: inArray(
        entries.id,
        matches.map(([, entryId]) => entryId),
      ),
      orderBy: [desc(entries.recordedAt)],
      limit: PAGE_RESULT_COUNT,
    });
    return {
      results: views.map((entry) => buildResult(entry, terms)),
      nextCursor: matches[PAGE_RESULT_COUNT - 1]?.[0] ?? null,
    };
  });
}
