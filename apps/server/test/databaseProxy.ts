import { once } from 'node:events';
import net from 'node:net';

import { createTemporaryDatabase } from '../dev/databases';

/** A new database behind a TCP proxy, which can go down and come back as PostgreSQL would. */
export async function startProxiedDatabase() {
  const database = await createTemporaryDatabase();
  const url = new URL(database.url);
  const host = url.searchParams.get('host') ?? decodeURIComponent(url.hostname);
  const port = Number(url.port || 5432);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let shouldDisconnect = () => false;

  const proxy = net.createServer((client) => {
    const upstream = net.connect(target);
    const disconnect = () => [client, upstream].forEach((socket) => socket.destroy());
    for (const socket of [client, upstream]) socket.on('error', disconnect).on('close', disconnect);
    sockets.add(client);
    client.on('data', (bytes) => (shouldDisconnect(bytes) ? disconnect() : upstream.write(bytes)));
    upstream.pipe(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${proxy.address().port}`;
  url.searchParams.delete('host');

  return {
    url: url.href,
    stop() {
      shouldDisconnect = () => true;
      for (const socket of sockets) socket.destroy();
    },
    /** Drops each connection at the moment that it sends `sql`. */
    disconnectOn: (sql) => void (shouldDisconnect = (bytes) => bytes.includes(sql)),
    resume: () => void (shouldDisconnect = () => false),
    async close() {
      proxy.close();
      await database.drop();
    },
  };
}
