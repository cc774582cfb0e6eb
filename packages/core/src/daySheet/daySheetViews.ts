import type { Crew, DaySheet, Equipment } from '@sitelog/protocol';
import { and, between, eq, not, sql } from 'drizzle-orm';

import type { Database } from '../database/database';
import { deriveId } from '../database/deriveId';
import { groupByDate } from '../database/groupRows';
import { crews, daySheets, equipment, signOffs } from '../database/schema';
import type { Store } from '../database/store';
import { isOnDates, type Day } from './days';

export type DaySheetFields = Omit<DaySheet, 'id' | keyof Day>;

export const EMPTY_DAY_SHEET_FIELDS: DaySheetFields = {
  weather: null,
  temperatureC: null,
  note: null,
  isNoWorkDay: false,
  noWorkReason: null,
};

export interface DayTotals {
  peopleCount: number;
  /** People times hours, over the crews that have hours. */
  labourHours: number;
  workingHours: number;
  idleHours: number;
}

/** A day's sheet with the crews and equipment that are not removed, in the order of adding. */
export interface DaySheetView extends DaySheet {
  crews: Crew[];
  equipment: Equipment[];
  totals: DayTotals;
}

export function getDaySheetId({ projectId, date }: Day): string {
  return deriveId('daySheet', projectId, date);
}

/** Returns whether the sheet's own fields say anything, whatever its crews and equipment. */
export function hasDaySheetFields(sheet: DaySheetFields): boolean {
  const { weather, temperatureC, note, isNoWorkDay } = sheet;
  return isNoWorkDay || weather !== null || temperatureC !== null || note !== null;
}

export function hasDaySheetContent(sheet: DaySheetView): boolean {
  return hasDaySheetFields(sheet) || sheet.crews.length + sheet.equipment.length > 0;
}

function sumValues(values: (number | null)[]): number {
  return values.reduce<number>((total, value) => total + (value ?? 0), 0);
}

function buildView(sheet: DaySheet, dayCrews: Crew[], dayEquipment: Equipment[]): DaySheetView {
  return {
    ...sheet,
    // The row keeps its reason, so that a mistaken tap on the switch loses nothing.
    noWorkReason: sheet.isNoWorkDay ? sheet.noWorkReason : null,
    crews: dayCrews,
    equipment: dayEquipment,
    totals: {
      peopleCount: sumValues(dayCrews.map((crew) => crew.peopleCount)),
      labourHours: sumValues(dayCrews.map((crew) => crew.peopleCount * (crew.hours ?? 0))),
      workingHours: sumValues(dayEquipment.map((item) => item.workingHours)),
      idleHours: sumValues(dayEquipment.map((item) => item.idleHours)),
    },
  };
}

function buildEmptySheet(day: Day): DaySheet {
  return {
    id: getDaySheetId(day),
    projectId: day.projectId,
    date: day.date,
    ...EMPTY_DAY_SHEET_FIELDS,
  };
}

/** Returns the sheets by date. A date whose sheet has no content is left out. */
export async function selectDaySheets(
  db: Database,
  projectId: string,
  dates: readonly string[],
): Promise<Map<string, DaySheetView>> {
  const sheetGroups = groupByDate(
    await db
      .select()
      .from(daySheets)
      .where(isOnDates(daySheets, projectId, dates)),
  );
  const crewGroups = groupByDate(
    await db
      .select()
      .from(crews)
      .where(and(isOnDates(crews, projectId, dates), not(crews.isRemoved)))
      .orderBy(crews.createdAt, crews.company, crews.id),
  );
  const equipmentGroups = groupByDate(
    await db
      .select()
      .from(equipment)
      .where(and(isOnDates(equipment, projectId, dates), not(equipment.isRemoved)))
      .orderBy(equipment.createdAt, equipment.name, equipment.id),
  );

  const views = dates.map((date) =>
    buildView(
      sheetGroups.get(date)?.[0] ?? buildEmptySheet({ projectId, date }),
      crewGroups.get(date) ?? [],
      equipmentGroups.get(date) ?? [],
    ),
  );
  return new Map(views.filter(hasDaySheetContent).map((view) => [view.date, view]));
}

/** Returns an empty sheet for a day that has none. */
export async function selectDaySheet(db: Database, day: Day): Promise<DaySheetView> {
  const sheets = await selectDaySheets(db, day.projectId, [day.date]);
  return sheets.get(day.date) ?? buildView(buildEmptySheet(day), [], []);
}

export function getDaySheet(store: Store, day: Day): Promise<DaySheetView> {
  return store.read((db) => selectDaySheet(db, day));
}

/** Both ends are included. */
export interface DateBounds {
  fromDate: string;
  toDate: string;
}

const ALL_DATES: DateBounds = { fromDate: '1000-01-01', toDate: '9999-12-31' };

/** Returns the dates that have sheet content or a sign-off, oldest first. */
export async function selectDaySheetDates(
  db: Database,
  projectId: string,
  { fromDate, toDate }: DateBounds = ALL_DATES,
): Promise<string[]> {
  const { isNoWorkDay, weather, temperatureC, note } = daySheets;
  const hasFields = sql`(${isNoWorkDay} or coalesce(${weather}, ${temperatureC}, ${note}) is not null)`;
  const sources = [
    { table: daySheets, condition: hasFields },
    { table: crews, condition: not(crews.isRemoved) },
    { table: equipment, condition: not(equipment.isRemoved) },
    { table: signOffs, condition: undefined },
  ];

  const dates = new Set<string>();
  for (const { table, condition } of sources) {
    const rows = await db
      .selectDistinct({ date: table.date })
      .from(table)
      .where(and(eq(table.projectId, projectId), between(table.date, fromDate, toDate), condition));
    for (const row of rows) dates.add(row.date);
  }
  return [...dates].sort();
}

export function getDaySheetDates(
  store: Store,
  projectId: string,
  bounds?: DateBounds,
): Promise<string[]> {
  return store.read((db) => selectDaySheetDates(db, projectId, bounds));
}
