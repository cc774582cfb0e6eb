import type { Entry } from '@sitelog/protocol';
import { and, count, eq, getTableName } from 'drizzle-orm';

import { Rejection } from '../rejection';
import type { audioClips, photos } from '../schema';
import { matchIds } from '../tables';
import type { CreateRule, LoadCreateRule, RuleContext } from './createRule';
import { assignDefectNumbers } from './defectNumbers';

export function loadEntryRule(context: RuleContext): CreateRule<Entry> {
  return {
    acceptRow: (entry) => ({ ...entry, receivedAt: context.receivedAt }),
    finish: () => assignDefectNumbers(context),
  };
}

export function limitRowsPerEntry<Row extends { entryId: string }>(
  table: typeof audioClips | typeof photos,
  maxRowCount: number,
): LoadCreateRule<Row> {
  return async ({ transaction, batch }, newRows) => {
    const entryIds = newRows.map((row) => row.entryId);
    const groups = await transaction
      .select({ entryId: table.entryId, rowCount: count() })
      .from(table)
      .where(and(eq(table.userId, batch.user.id), matchIds(table.entryId, entryIds)))
      .groupBy(table.entryId);
    const rowCounts = new Map(groups.map(({ entryId, rowCount }) => [entryId, rowCount]));

    return {
      acceptRow(row) {
        const rowCount = rowCounts.get(row.entryId) ?? 0;
        if (rowCount >= maxRowCount) {
          const message = `entry ${row.entryId} has ${maxRowCount} rows in ${getTableName(table)}`;
          return new Rejection('entry_limit_exceeded', message);
        }
        rowCounts.set(row.entryId, rowCount + 1);
        return row;
      },
    };
  };
}
