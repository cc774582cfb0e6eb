import { once } from 'node:events';
import { createServer } from 'node:net';

import getPort from 'get-port';
import { expect, inject, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase } from '../apps/server/dev/databases';
import { spawnDev } from './support/devProcess';

async function runFailingDev(environment) {
  const { subprocess } = await spawnDev(environment);
  const { exitCode, all } = await subprocess;
  return { exitCode, lines: all.split('\n') };
}

it('says what to do when the database is unreachable', async () => {
  const port = await getPort();

  const result = await runFailingDev({ DATABASE_URL: `postgres://127.0.0.1:${port}/sitelog` });

  expect(result).toEqual({
    exitCode: 1,
    lines: [
      expect.stringContaining(`Cannot connect to PostgreSQL at 127.0.0.1:${port}`),
      expect.stringContaining('Start PostgreSQL, or set DATABASE_URL'),
    ],
  });
});

it("names the setting to change when the preview's port is busy", async () => {
  const { port } = new URL(inject('previewUrl'));

  const result = await runFailingDev({ PREVIEW_PORT: port });

  expect(result).toEqual({
    exitCode: 1,
    lines: [expect.stringMatching(`^Port ${port} is already in use.* set PREVIEW_PORT`)],
  });
});

it("names the setting to change when the API's port is busy", async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const server = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const { port } = server.address();

  const result = await runFailingDev({ DATABASE_URL: database.url, PORT: `${port}` });

  expect(result).toEqual({
    exitCode: 1,
    lines: [expect.stringMatching(`^Port ${port} is already in use.* set PORT`)],
  });
});

it('says what to do when Chromium is missing', async () => {
  const result = await runFailingDev({ CHROMIUM_PATH: '/nonexistent/chromium' });

  expect(result).toEqual({
    exitCode: 1,
    lines: ['Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.'],
  });
});
