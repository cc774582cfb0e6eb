import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTemporaryDatabase } from '@sitelog/server/dev/databases';
import { startDevServer } from '@sitelog/server/dev/devServer';

// The channel also closes when Jest is killed, so the server never outlives it.
const disconnection = once(process, 'disconnect');
// Ctrl-C reaches the whole process group. This process cleans up after Jest has exited.
process.on('SIGINT', () => undefined);

const database = await createTemporaryDatabase();
const dataDirectory = await mkdtemp(path.join(tmpdir(), 'sitelog-server-'));
try {
  const server = await startDevServer({
    port: 0,
    databaseUrl: database.url,
    dataDirectory,
    speech: 'fake',
    isSilent: true,
  });
  process.send?.(server.url);
  await disconnection;
  await server.close();
} finally {
  await database.drop();
  await rm(dataDirectory, { recursive: true, force: true });
}
