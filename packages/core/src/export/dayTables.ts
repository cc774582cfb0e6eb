import type { Crew, Equipment } from '@sitelog/protocol';

import type { DaySheetView } from '../daySheet/daySheetViews';
import { createTable, type Columns, type CsvTable } from './csvTable';

/** Null when crews were on site without any hours, since 0 would state that nobody worked. */
function getLabourHours({ crews, totals }: DaySheetView): number | null {
  const isUnrecorded = crews.length > 0 && crews.every((crew) => crew.hours === null);
  return isUnrecorded ? null : totals.labourHours;
}

const DAY_SHEET_COLUMNS: Columns<DaySheetView> = {
  Date: (sheet) => sheet.date,
  Weather: (sheet) => sheet.weather,
  'Temperature (°C)': (sheet) => sheet.temperatureC,
  'No work': (sheet) => sheet.isNoWorkDay,
  'No work reason': (sheet) => sheet.noWorkReason,
  People: (sheet) => sheet.totals.peopleCount,
  'Labour hours': getLabourHours,
  'Equipment working hours': (sheet) => sheet.totals.workingHours,
  'Equipment idle hours': (sheet) => sheet.totals.idleHours,
  Note: (sheet) => sheet.note,
};

const CREW_COLUMNS: Columns<Crew> = {
  Date: (crew) => crew.date,
  Company: (crew) => crew.company,
  Trade: (crew) => crew.trade,
  People: (crew) => crew.peopleCount,
  'Hours each': (crew) => crew.hours,
  'Labour hours': (crew) => crew.hours && crew.hours * crew.peopleCount,
};

const EQUIPMENT_COLUMNS: Columns<Equipment> = {
  Date: (item) => item.date,
  Equipment: (item) => item.name,
  'Working hours': (item) => item.workingHours,
  'Idle hours': (item) => item.idleHours,
};

export function createDayTables(daySheets: DaySheetView[]): CsvTable[] {
  const crews = daySheets.flatMap((sheet) => sheet.crews);
  const equipment = daySheets.flatMap((sheet) => sheet.equipment);
  return [
    createTable('day-sheets', DAY_SHEET_COLUMNS, daySheets),
    createTable('crews', CREW_COLUMNS, crews),
    createTable('equipment', EQUIPMENT_COLUMNS, equipment),
  ];
}
