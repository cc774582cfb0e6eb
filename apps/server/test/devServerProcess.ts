import { startDevServer } from '../dev/devServer';
import { createLogger } from '../src/operations/logger';
import { closeOnSignal } from '../src/operations/shutdown';

const [databaseUrl, dataDirectory] = process.argv.slice(2);
const server = await startDevServer({
  port: 0,
  databaseUrl,
  dataDirectory,
  speech: 'fake',
  isSilent: true,
});
closeOnSignal(createLogger('silent'), server.close);
console.log(server.url);
