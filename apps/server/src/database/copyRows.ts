import { pipeline } from 'node:stream/promises';

import { getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { from as copyFrom } from 'pg-copy-streams';

import type { Transaction } from './database';

/** PostgreSQL stores one chunk while the next is encoded. */
const CHUNK_LENGTH = 32_000;

const SPECIAL_CHARACTERS = /[\\\t\n\r]/g;
const ESCAPES: Record<string, string> = { '\\': '\\\\', '\t': '\\t', '\n': '\\n', '\r': '\\r' };

/** These types have no value that needs an escape. */
const PLAIN_TYPES = /^(uuid|date|timestamp|boolean|smallint|integer|bigint|double precision)[^[]*$/;

function escapeText(text: string): string {
  // Few texts need an escape, and a search costs less than a replacement that finds nothing.
  if (text.search(SPECIAL_CHARACTERS) === -1) return text;
  return text.replace(SPECIAL_CHARACTERS, (character) => ESCAPES[character] ?? character);
}

/** Returns a function that encodes a row's values for `columns` as a line for `copyLines`. */
export function createLineEncoder(columns: PgColumn[]): (row: Record<string, unknown>) => string {
  const fields = columns.map((column) => ({
    name: column.name,
    encodeValue: PLAIN_TYPES.test(column.getSQLType())
      ? String
      : (value: unknown) => escapeText(String(column.mapToDriverValue(value))),
  }));
  return (row) =>
    fields
      .map(({ name, encodeValue }) => {
        const value = row[name];
        return value === null || value === undefined ? '\\N' : encodeValue(value);
      })
      .join('\t');
}

function* joinLines(lines: Iterable<string>): Generator<string> {
  let chunk = '';
  for (const line of lines) {
    chunk += `${line}\n`;
    if (chunk.length < CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
  }
  yield chunk;
}

/** Inserts a row for each of `lines` with COPY, which takes PostgreSQL half as long as INSERT. */
export function copyLines(
  transaction: Transaction,
  table: PgTable,
  columns: PgColumn[],
  lines: Iterable<string>,
): Promise<void> {
  const names = columns.map((column) => `"${toSnakeCase(column.name)}"`);
  const statement = `copy "${getTableName(table)}" (${names.join()}) from stdin`;
  return pipeline(joinLines(lines), transaction.$client.query(copyFrom(statement)));
}
