import type { Entry } from '@sitelog/protocol';

import type { Database } from '../database/database';
import { inList } from '../database/inList';
import { entries } from '../database/schema';

export type RepairedDefect = Pick<Entry, 'id' | 'defectNumber' | 'title'>;

/** Returns the closed defect whose repair each of `entryIds` shows, by that entry's id. */
export async function selectRepairedDefects(
  db: Database,
  entryIds: string[],
): Promise<Map<string | null, RepairedDefect>> {
  const rows = await db
    .select()
    .from(entries)
    .where(inList(entries.defectClosingEntryId, entryIds));
  return new Map(
    rows
      .filter((row) => row.category === 'defect' && row.defectClosedAt !== null)
      .map(({ defectClosingEntryId, id, defectNumber, title }) => [
        defectClosingEntryId,
        { id, defectNumber, title },
      ]),
  );
}
