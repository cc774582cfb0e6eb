import type { DaySheet } from '@sitelog/protocol';

import type { Database } from '../database/database';
import type { Store } from '../database/store';
import { selectSignOffViews, type SignOffView } from '../signOff/signOffViews';
import type { Day } from './days';
import { EMPTY_DAY_SHEET_FIELDS, selectDaySheets } from './daySheetViews';

export type SignOffState = 'unsigned' | 'signed' | 'changed';

/** What the diary shows under a day's heading. */
export interface DaySummary extends Pick<DaySheet, 'weather' | 'temperatureC' | 'isNoWorkDay'> {
  peopleCount: number;
  signOffState: SignOffState;
}

function getSignOffState(signOff: SignOffView | undefined): SignOffState {
  if (!signOff) return 'unsigned';
  return signOff.changes.length > 0 ? 'changed' : 'signed';
}

/** Reads the entries of a day only if that day is signed, and never those of another day. */
async function selectDaySummary(db: Database, { projectId, date }: Day): Promise<DaySummary> {
  const sheet = (await selectDaySheets(db, projectId, [date])).get(date);
  const signOff = (await selectSignOffViews(db, projectId, [date])).get(date);
  const { weather, temperatureC, isNoWorkDay } = sheet ?? EMPTY_DAY_SHEET_FIELDS;
  return {
    weather,
    temperatureC,
    isNoWorkDay,
    peopleCount: sheet?.totals.peopleCount ?? 0,
    signOffState: getSignOffState(signOff),
  };
}

export function getDaySummary(store: Store, day: Day): Promise<DaySummary> {
  return store.read((db) => selectDaySummary(db, day));
}
