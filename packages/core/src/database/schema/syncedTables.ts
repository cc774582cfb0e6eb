import type { TableName } from '@sitelog/protocol';

import * as dayTables from './days';
import * as otherTables from './synced';

/** Fails to compile until there is a table under each of the protocol's names. */
export const SYNCED_TABLES = { ...otherTables, ...dayTables } satisfies Record<
  TableName | 'users',
  unknown
>;
