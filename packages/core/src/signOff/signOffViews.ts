import type { SignOff } from '@sitelog/protocol';
import { desc } from 'drizzle-orm';

import type { Database } from '../database/database';
import { groupByDate } from '../database/groupRows';
import { inList } from '../database/inList';
import { crews, equipment, signOffs } from '../database/schema';
import type { Store } from '../database/store';
import { isOnDates, type Day } from '../daySheet/days';
import { compareItems, type DayChange, type SignOffComparison } from './compareItems';
import { selectDayItems } from './dayItems';

/** A day's current sign-off, and what has happened to the day since. */
export interface SignOffView extends SignOffComparison {
  current: SignOff;
  /** Newest first. */
  earlier: SignOff[];
}

export type SignOffState = 'unsigned' | 'signed' | 'changed';

export function getSignOffState(signOff: SignOffView | null): SignOffState {
  if (!signOff) return 'unsigned';
  return signOff.changes.length > 0 ? 'changed' : 'signed';
}

/** A removed crew or piece of equipment keeps its row, and so its name. */
async function addRemovedNames(db: Database, changes: DayChange[]): Promise<void> {
  const deletions = changes.filter((change) => change.type === 'deleted');
  if (deletions.length === 0) return;
  const ids = deletions.map((change) => change.id);
  const rows = await db
    .select({ id: crews.id, name: crews.company })
    .from(crews)
    .where(inList(crews.id, ids))
    .unionAll(
      db
        .select({ id: equipment.id, name: equipment.name })
        .from(equipment)
        .where(inList(equipment.id, ids)),
    );
  const names = new Map(rows.map((row) => [row.id, row.name]));
  for (const change of deletions) change.name = names.get(change.id) ?? null;
}

/** Returns the sign-offs by date. A date that is not signed is left out. */
export async function selectSignOffViews(
  db: Database,
  projectId: string,
  dates: readonly string[],
): Promise<Map<string, SignOffView>> {
  const groups = groupByDate(
    await db
      .select()
      .from(signOffs)
      .where(isOnDates(signOffs, projectId, dates))
      .orderBy(desc(signOffs.revision), desc(signOffs.id)),
  );
  const views = new Map<string, SignOffView>();
  if (groups.size === 0) return views;

  const itemGroups = await selectDayItems(db, projectId, [...groups.keys()]);
  for (const [date, [current, ...earlier]] of groups) {
    if (!current) continue;
    views.set(date, { current, earlier, ...compareItems(current, itemGroups.get(date) ?? []) });
  }
  await addRemovedNames(
    db,
    [...views.values()].flatMap((view) => view.changes),
  );
  return views;
}

export async function getSignOffView(store: Store, day: Day): Promise<SignOffView | null> {
  const views = await store.read((db) => selectSignOffViews(db, day.projectId, [day.date]));
  return views.get(day.date) ?? null;
}
