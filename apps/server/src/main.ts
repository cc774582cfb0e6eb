import { fileURLToPath } from 'node:url';

import { program } from 'commander';

import { finishRestore } from './backup/finishRestore';
import { parseSettings } from './config/parseSettings';
import { createServerOptions } from './config/serverOptions';
import { settingsSchema, type Settings } from './config/settings';
import { exitWithError } from './config/startupError';
import { listenOnPort } from './http/listen';
import { createMetricsApp } from './operations/metrics';
import { closeOnSignal } from './operations/shutdown';
import { createServer, type ServerOptions } from './server';
import { logSpeechProblems } from './speech/speechEngines';

function loadConfiguration(): { settings: Settings; options: ServerOptions } {
  const settings = parseSettings(settingsSchema, process.env);
  // The path is the same from src/main.ts and from dist/main.js.
  const migrationsDirectory = fileURLToPath(new URL('../migrations', import.meta.url));
  const options = { ...createServerOptions(settings, process.env), migrationsDirectory };
  return { settings, options };
}

async function runServer(): Promise<void> {
  const { settings, options } = loadConfiguration();
  const { logger } = options;
  const server = await createServer(options);
  const metricsApp = await createMetricsApp(server.app, server.context);

  closeOnSignal(logger, async () => {
    await metricsApp.close();
    await server.close();
  });

  if (settings.METRICS_PORT !== undefined) {
    await listenOnPort(metricsApp, settings.METRICS_HOST, settings.METRICS_PORT, 'METRICS_PORT');
  }
  if (settings.PROCESS_ROLE !== 'worker') {
    await listenOnPort(server.app, settings.HOST, settings.PORT);
  }
  logger.info({ role: settings.PROCESS_ROLE }, 'started');

  for (const store of ['apple', 'google'] as const) {
    if (!options.storeClients[store]) logger.warn({ store }, 'store has no settings: no purchases');
  }
  if (options.runsWorkers) await logSpeechProblems(settings, logger);
}

async function runFinishRestore(): Promise<void> {
  const server = await createServer({ ...loadConfiguration().options, runsWorkers: false });
  const summary = await finishRestore(server.context);
  await server.close();
  console.log(`Deleted accounts removed again: ${summary.deletedAccountCount}
Newer accounts recreated: ${summary.recreatedAccountCount}
Files found on disk and marked as uploaded: ${summary.adoptedFileCount}
Files missing from disk, which phones will upload again: ${summary.missingFileCount}
The restore is finished. Start the servers.`);
}

program.name('npm start --').description('The SiteLog server. Its settings are in .env.example.');
program
  .command('serve', { isDefault: true })
  .description('run the API, the workers or both, as PROCESS_ROLE says')
  .action(runServer);
program
  .command('finish-restore')
  .description('run once after restoring a backup, while the servers are stopped')
  .action(runFinishRestore);
program.parseAsync().catch(exitWithError);
