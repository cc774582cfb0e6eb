import { ROW_SCHEMAS, TABLE_NAMES } from '@sitelog/protocol';

import * as serverTables from '../../../../apps/server/src/sync/schema';
import { SYNCED_TABLES } from '../../src/database/schema';

async function readTables(db, tables, tableNames) {
  const snapshot = {};
  for (const name of tableNames) {
    const rows = await db.select().from(tables[name]);
    snapshot[name] = rows
      .map((row) => ROW_SCHEMAS[name].parse(row))
      .sort((first, second) => first.id.localeCompare(second.id));
  }
  return snapshot;
}

export function readServerRows({ server }, tableNames = TABLE_NAMES) {
  return readTables(server.context.db, serverTables, tableNames);
}

export function readPhoneRows(phone, tableNames = TABLE_NAMES) {
  return phone.store.read((db) => readTables(db, SYNCED_TABLES, tableNames));
}
