import type { Entry } from '@sitelog/protocol';
import { and, asc, count, desc, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../database/database';
import { entries } from '../database/schema';
import type { Store } from '../database/store';
import { selectEntryViews, type EntryView } from '../entries/entryViews';

const PAGE_DEFECT_COUNT = 40;

const LISTS = {
  open: {
    condition: isNull(entries.defectClosedAt),
    // The earliest due date first puts overdue defects on top, whatever today's date is.
    orderBy: [
      sql`${entries.defectDueDate} asc nulls last`,
      asc(entries.recordedAt),
      asc(entries.id),
    ],
  },
  closed: {
    condition: isNotNull(entries.defectClosedAt),
    orderBy: [desc(entries.defectClosedAt), desc(entries.id)],
  },
};

export type DefectList = keyof typeof LISTS;

export type DefectCursor = Pick<Entry, 'defectClosedAt' | 'defectDueDate' | 'recordedAt' | 'id'>;

export interface DefectPage {
  defects: EntryView[];
  nextCursor: DefectCursor | null;
}

function isInList(projectId: string, list: DefectList): SQL | undefined {
  return and(
    eq(entries.projectId, projectId),
    eq(entries.category, 'defect'),
    LISTS[list].condition,
  );
}

async function selectDefectCount(
  db: Database,
  projectId: string,
  list: DefectList,
): Promise<number> {
  const row = await db
    .select({ count: count() })
    .from(entries)
    .where(isInList(projectId, list))
    .get();
  return row?.count ?? 0;
}

export function selectOpenDefectCount(db: Database, projectId: string): Promise<number> {
  return selectDefectCount(db, projectId, 'open');
}

/** Returns all open defects of the project, overdue ones first and undated ones last. */
export function selectOpenDefects(db: Database, projectId: string): Promise<Entry[]> {
  return db
    .select()
    .from(entries)
    .where(isInList(projectId, 'open'))
    .orderBy(...LISTS.open.orderBy);
}

export function countDefects(store: Store, projectId: string): Promise<Record<DefectList, number>> {
  return store.read(async (db) => ({
    open: await selectDefectCount(db, projectId, 'open'),
    closed: await selectDefectCount(db, projectId, 'closed'),
  }));
}

async function selectOpenPage(
  db: Database,
  projectId: string,
  cursor: DefectCursor | null,
): Promise<EntryView[]> {
  const { defectDueDate, recordedAt, id } = entries;
  const selectRange = (range: SQL | undefined, limit: number): Promise<EntryView[]> =>
    selectEntryViews(db, {
      where: and(isInList(projectId, 'open'), range),
      orderBy: LISTS.open.orderBy,
      limit,
    });

  // Null is first in the index and last in the list, so undated defects are a range of their own.
  if (cursor?.defectDueDate === null) {
    const isAfterCursor = sql`(${recordedAt}, ${id}) > (${cursor.recordedAt}, ${cursor.id})`;
    return selectRange(and(isNull(defectDueDate), isAfterCursor), PAGE_DEFECT_COUNT);
  }
  const datedRange = cursor
    ? sql`(${defectDueDate}, ${recordedAt}, ${id})
        > (${cursor.defectDueDate}, ${cursor.recordedAt}, ${cursor.id})`
    : isNotNull(defectDueDate);
  const dated = await selectRange(datedRange, PAGE_DEFECT_COUNT);
  if (dated.length === PAGE_DEFECT_COUNT) return dated;
  const undated = await selectRange(isNull(defectDueDate), PAGE_DEFECT_COUNT - dated.length);
  return [...dated, ...undated];
}

function selectClosedPage(
  db: Database,
  projectId: string,
  cursor: DefectCursor | null,
): Promise<EntryView[]> {
  const isAfterCursor = cursor
    ? sql`(${entries.defectClosedAt}, ${entries.id}) < (${cursor.defectClosedAt}, ${cursor.id})`
    : undefined;
  return selectEntryViews(db, {
    where: and(isInList(projectId, 'closed'), isAfterCursor),
    orderBy: LISTS.closed.orderBy,
    limit: PAGE_DEFECT_COUNT,
  });
}

/**
 * Returns the defects that follow `cursor`. Open ones come in the order of `selectOpenDefects`, and
 * closed ones the latest first.
 */
export async function getDefectPage(
  store: Store,
  projectId: string,
  list: DefectList,
  cursor: DefectCursor | null,
): Promise<DefectPage> {
  const selectPage = list === 'open' ? selectOpenPage : selectClosedPage;
  const defects = await store.read((db) => selectPage(db, projectId, cursor));
  return { defects, nextCursor: defects[PAGE_DEFECT_COUNT - 1] ?? null };
}
