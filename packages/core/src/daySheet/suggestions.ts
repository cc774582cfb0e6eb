import { and, desc, eq, max, not } from 'drizzle-orm';

import { crews, equipment } from '../database/schema';
import type { Store } from '../database/store';
import { foldText } from '../text/foldText';

const MAX_SUGGESTION_COUNT = 8;

/** The names that a project has used, most recent first. */
export interface DaySheetSuggestions {
  /** Each company with each trade that it has had. */
  crews: { company: string; trade: string | null }[];
  equipmentNames: string[];
}

export function getDaySheetSuggestions(
  store: Store,
  projectId: string,
): Promise<DaySheetSuggestions> {
  return store.read(async (db) => {
    const crewRows = await db
      .select({ company: crews.company, trade: crews.trade })
      .from(crews)
      .where(and(eq(crews.projectId, projectId), not(crews.isRemoved)))
      .groupBy(crews.company, crews.trade)
      .orderBy(desc(max(crews.date)), crews.company);
    const equipmentRows = await db
      .select({ name: equipment.name })
      .from(equipment)
      .where(and(eq(equipment.projectId, projectId), not(equipment.isRemoved)))
      .groupBy(equipment.name)
      .orderBy(desc(max(equipment.date)), equipment.name);
    return { crews: crewRows, equipmentNames: equipmentRows.map((row) => row.name) };
  });
}

/** Returns the first few distinct `names` that contain `typedText`, whatever case and accents. */
export function filterNameSuggestions(names: (string | null)[], typedText: string): string[] {
  const query = foldText(typedText.trim());
  const matches = new Map<string, string>();
  for (const name of names) {
    if (name === null) continue;
    const key = foldText(name);
    if (key.includes(query) && !matches.has(key)) matches.set(key, name);
  }
  return [...matches.values()].filter((name) => name !== typedText).slice(0, MAX_SUGGESTION_COUNT);
}
