import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Like Drizzle's `inArray`, with one bound parameter however long `values` is. */
export function inList(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
