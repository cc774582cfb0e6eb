// The synced tables whose rows belong to one day of a project.

import type { SignedItem, Weather } from '@sitelog/protocol';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

const dayColumns = { id: text().primaryKey(), projectId: text().notNull(), date: text().notNull() };

const resourceColumns = {
  ...dayColumns,
  createdAt: text().notNull(),
  isRemoved: integer({ mode: 'boolean' }).notNull(),
  originalNameId: text(),
};

export const daySheets = sqliteTable(
  'day_sheets',
  {
    ...dayColumns,
    weather: text().$type<Weather>(),
    temperatureC: real(),
    note: text(),
    isNoWorkDay: integer({ mode: 'boolean' }).notNull(),
    noWorkReason: text(),
  },
  (table) => [index('day_sheets_day').on(table.projectId, table.date)],
);

export const crews = sqliteTable(
  'crews',
  {
    ...resourceColumns,
    company: text().notNull(),
    trade: text(),
    peopleCount: integer().notNull(),
    hours: real(),
  },
  (table) => [index('crews_day').on(table.projectId, table.date)],
);

export const equipment = sqliteTable(
  'equipment',
  {
    ...resourceColumns,
    name: text().notNull(),
    workingHours: real(),
    idleHours: real(),
  },
  (table) => [index('equipment_day').on(table.projectId, table.date)],
);

export const signOffs = sqliteTable(
  'sign_offs',
  {
    ...dayColumns,
    revision: integer().notNull(),
    signerName: text().notNull(),
    signature: text().notNull(),
    signedAt: text().notNull(),
    tzOffsetMin: integer().notNull(),
    items: text({ mode: 'json' }).$type<SignedItem[]>().notNull(),
    receivedAt: text(),
  },
  (table) => [index('sign_offs_day').on(table.projectId, table.date)],
);
