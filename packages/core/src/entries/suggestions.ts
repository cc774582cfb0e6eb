import { and, desc, eq, max, type SQL } from 'drizzle-orm';

import { entries } from '../database/schema';
import type { Store } from '../database/store';
import { getDaySheetSuggestions } from '../daySheet/suggestions';

/** Bounds the values that are filtered on each keystroke. */
const MAX_VALUE_COUNT = 500;

async function listRecentValues(
  store: Store,
  column: typeof entries.siteLocation | typeof entries.defectCompany,
  condition: SQL | undefined,
): Promise<string[]> {
  const rows = await store.read((db) =>
    db
      .select({ value: column })
      .from(entries)
      .where(condition)
      .groupBy(column)
      .orderBy(desc(max(entries.recordedAt)))
      .limit(MAX_VALUE_COUNT),
  );
  return rows.flatMap(({ value }) => value ?? []);
}

/** Lists the locations on site that the project's entries have, the most recently used first. */
export function listSiteLocations(store: Store, projectId: string): Promise<string[]> {
  return listRecentValues(store, entries.siteLocation, eq(entries.projectId, projectId));
}

/** Lists the companies of the project's defects and then of its crews, the most recent first. */
export async function listProjectCompanies(store: Store, projectId: string): Promise<string[]> {
  const isDefect = and(eq(entries.projectId, projectId), eq(entries.category, 'defect'));
  const defectCompanies = await listRecentValues(store, entries.defectCompany, isDefect);
  const { crews } = await getDaySheetSuggestions(store, projectId);
  return [...defectCompanies, ...crews.map((crew) => crew.company)];
}
