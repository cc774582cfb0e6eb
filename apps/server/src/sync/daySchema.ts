// The synced tables whose rows belong to one day of a project.

import type { SignedItem, Weather } from '@sitelog/protocol';
import {
  boolean,
  date,
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../database/columns';
import { createRowIndexes, rowColumns } from './rowColumns';

const dayColumns = { ...rowColumns, projectId: uuid().notNull(), date: date().notNull() };

const resourceColumns = {
  ...dayColumns,
  createdAt: isoTimestamp().notNull(),
  isRemoved: boolean().notNull(),
  originalNameId: uuid(),
};

export const daySheets = pgTable(
  'day_sheets',
  {
    ...dayColumns,
    weather: text().$type<Weather>(),
    temperatureC: doublePrecision(),
    note: text(),
    isNoWorkDay: boolean().notNull(),
    noWorkReason: text(),
  },
  (table) => createRowIndexes('day_sheets', table),
);

export const crews = pgTable(
  'crews',
  {
    ...resourceColumns,
    company: text().notNull(),
    trade: text(),
    peopleCount: smallint().notNull(),
    hours: doublePrecision(),
  },
  (table) => createRowIndexes('crews', table),
);

export const equipment = pgTable(
  'equipment',
  {
    ...resourceColumns,
    name: text().notNull(),
    workingHours: doublePrecision(),
    idleHours: doublePrecision(),
  },
  (table) => createRowIndexes('equipment', table),
);

export const signOffs = pgTable(
  'sign_offs',
  {
    ...dayColumns,
    revision: integer().notNull(),
    signerName: text().notNull(),
    signature: text().notNull(),
    signedAt: isoTimestamp().notNull(),
    tzOffsetMin: smallint().notNull(),
    items: jsonb().$type<SignedItem[]>().notNull(),
    receivedAt: isoTimestamp().notNull(),
  },
  (table) => createRowIndexes('sign_offs', table),
);
