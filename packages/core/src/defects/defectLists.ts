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

export interface DefectPage {
  defects: EntryView[];
  nextOffset: number | null;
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

/** Open defects come in the order of `selectOpenDefects`, and closed ones the latest first. */
export async function getDefectPage(
  store: Store,
  projectId: string,
  list: DefectList,
  offset: number,
): Promise<DefectPage> {
  const defects = await store.read((db) =>
    selectEntryViews(db, {
      where: isInList(projectId, list),
      orderBy: LISTS[list].orderBy,
      limit: PAGE_DEFECT_COUNT,
      offset,
    }),
  );
  const isFull = defects.length === PAGE_DEFECT_COUNT;
  return { defects, nextOffset: isFull ? offset + PAGE_DEFECT_COUNT : null };
}
