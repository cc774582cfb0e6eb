import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { beforeEach, expect, it } from 'vitest';

import { useTestServer } from '../../test/testServer';
import { copyLines, createLineEncoder } from './copyRows';

const server = useTestServer({ runsWorkers: false });
const notes = pgTable('notes', { id: integer(), text: text() });
const columns = [notes.id, notes.text];

/** Enough to fill the socket, so that an error arrives while rows are still being sent. */
const rows = Array.from({ length: 100 }, (_, id) => ({ id, text: 'x'.repeat(100_000) }));

beforeEach(async () => {
  await server.context.db.execute(
    'drop table if exists notes; create table notes (id integer primary key, text text not null)',
  );
});

function copyNotes(noteRows) {
  return server.context.db.transaction((transaction) =>
    copyLines(transaction, notes, columns, noteRows.map(createLineEncoder(columns))),
  );
}

it('inserts rows that span many chunks', async () => {
  await copyNotes(rows);

  expect(await server.context.db.$count(notes)).toBe(rows.length);
});

it("rejects with PostgreSQL's error when the first of many rows is refused", async () => {
  await expect(copyNotes([{ id: -1, text: null }, ...rows])).rejects.toThrow(/not-null/);
});

it('leaves the connection usable after an error', async () => {
  await Promise.allSettled([copyNotes([{ id: -1, text: null }, ...rows])]);

  await copyNotes([{ id: 1, text: 'B2' }]);

  expect(await server.context.db.$count(notes)).toBe(1);
});

it('rejects when the connection closes during the copy', async () => {
  const copy = server.context.db.transaction((transaction) => {
    function* encodeLines() {
      yield* rows.slice(0, 50).map(createLineEncoder(columns));
      transaction.$client.connection.stream.destroy();
      yield* rows.slice(50).map(createLineEncoder(columns));
    }
    return copyLines(transaction, notes, columns, encodeLines());
  });

  await expect(copy).rejects.toThrow();
});
