import { startDevServer } from '../dev/devServer';
import { FILE_REMOVAL_QUEUE } from '../src/media/fileRemoval';
import { createLogger } from '../src/operations/logger';
import { closeOnSignal } from '../src/operations/shutdown';

const [databaseUrl, dataDirectory] = process.argv.slice(2);
const server = await startDevServer({
  port: 0,
  databaseUrl,
  dataDirectory,
  speech: 'fake',
  isSilent: true,
  // A job that this process holds when it is killed is retried only after pg-boss's expiry time.
  extendApp: (_app, context) => context.jobQueue.offWork(FILE_REMOVAL_QUEUE),
});
closeOnSignal(createLogger('silent'), server.close);
console.log(server.url);
