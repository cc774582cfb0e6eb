import { startDevServer } from '../dev/devServer';
import { FILE_REMOVAL_QUEUE } from '../src/media/fileRemoval';

const [databaseUrl, dataDirectory] = process.argv.slice(2);
const { url } = await startDevServer({
  port: 0,
  databaseUrl,
  dataDirectory,
  speech: 'fake',
  isSilent: true,
  // A job that this process holds when it is killed is retried only after pg-boss's expiry time.
  extendApp: (_app, context) => context.jobQueue.offWork(FILE_REMOVAL_QUEUE),
});

process.on('disconnect', () => process.exit());
process.send(url);
