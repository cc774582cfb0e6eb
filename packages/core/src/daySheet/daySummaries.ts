import type { DaySheet } from '@sitelog/protocol';

import type { Database } from '../database/database';
import type { Store } from '../database/store';
import { getSignOffState, selectSignOffViews, type SignOffState } from '../signOff/signOffViews';
import type { Day } from './days';
import { EMPTY_DAY_SHEET_FIELDS, selectDaySheets } from './daySheetViews';

/** What the diary shows under a day's heading. */
export interface DaySummary extends Pick<DaySheet, 'weather' | 'temperatureC' | 'isNoWorkDay'> {
  peopleCount: number;
  signOffState: SignOffState;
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
    signOffState: getSignOffState(signOff ?? null),
  };
}

export function getDaySummary(store: Store, day: Day): Promise<DaySummary> {
  return store.read((db) => selectDaySummary(db, day));
}
