import type { Entry } from '@sitelog/protocol';
import { and, eq, sql } from 'drizzle-orm';

import { Rejection } from '../rejection';
import { audioClips, photos } from '../schema';
import { matchIds } from '../tables';
import type { CreateRule, LoadCreateRule, RuleContext } from './createRule';
import { assignDefectNumbers } from './defectNumbers';

const LIMITED_TABLES = { audioClips, photos };

export function loadEntryRule(context: RuleContext): CreateRule<Entry> {
  return {
    acceptRow: (entry) => Object.assign(entry, { receivedAt: context.receivedAt }),
    finish: () => assignDefectNumbers(context),
  };
}

export function limitRowsPerEntry<Row extends { id: string; entryId: string }>(
  tableName: keyof typeof LIMITED_TABLES,
  maxRowCount: number,
): LoadCreateRule<Row> {
  const table = LIMITED_TABLES[tableName];
  return async ({ transaction, batch }, newRows) => {
    const entryIds = newRows.map((row) => row.entryId);
    const groups = await transaction
      .select({ entryId: table.entryId, ids: sql<string[]>`json_agg(${table.id})` })
      .from(table)
      .where(and(eq(table.userId, batch.user.id), matchIds(table.entryId, entryIds)))
      .groupBy(table.entryId);
    const idsByEntry = new Map(groups.map(({ entryId, ids }) => [entryId, ids]));

    return {
      acceptRow(row) {
        // An earlier mutation of this push may have deleted one.
        const liveIds = (idsByEntry.get(row.entryId) ?? []).filter(
          (id) => !batch.tombstones[tableName].has(id),
        );
        if (liveIds.length >= maxRowCount) {
          const message = `entry ${row.entryId} has ${maxRowCount} rows in ${tableName}`;
          return new Rejection('entry_limit_exceeded', message);
        }
        idsByEntry.set(row.entryId, [...liveIds, row.id]);
        return row;
      },
    };
  };
}
