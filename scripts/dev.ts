import { Command } from 'commander';

import { getDatabaseUrl } from '../apps/server/dev/databases';
import { startDevServer } from '../apps/server/dev/devServer';
import { devSettingsSchema } from '../apps/server/dev/devSettings';
import { parseSettings, portSchema } from '../apps/server/src/config/parseSettings';
import { exitWithError } from '../apps/server/src/config/startupError';
import { checkChromium } from './dev/checkChromium';
import { checkPreviewPort, startMetro, waitForBundle } from './dev/metro';
import { registerPreviewRoutes } from './dev/previewRoutes';

const settingsSchema = devSettingsSchema.extend({ PREVIEW_PORT: portSchema.min(1).default(8081) });

interface DevOptions {
  lan?: boolean;
  fakeSpeech?: boolean;
}

async function runDev({ lan: isOnLan = false, fakeSpeech }: DevOptions): Promise<void> {
  const settings = parseSettings(settingsSchema, process.env);
  checkChromium();
  await checkPreviewPort(settings.PREVIEW_PORT);

  const server = await startDevServer({
    port: settings.PORT,
    host: isOnLan ? '0.0.0.0' : '127.0.0.1',
    databaseUrl: getDatabaseUrl(),
    dataDirectory: settings.DATA_DIRECTORY,
    speech: fakeSpeech ? 'fake' : 'detect',
    extendApp: registerPreviewRoutes,
  });
  console.log('Bundling the app. The first time takes a minute or two.');
  const apiPort = new URL(server.url).port;
  const metro = startMetro({ port: settings.PREVIEW_PORT, apiPort, isOnLan });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, metro.stop);

  const previewUrl = `http://localhost:${settings.PREVIEW_PORT}`;
  void waitForBundle(previewUrl).then(() => {
    console.log(`\nAPI:     ${server.url}\nSpeech:  ${server.speechDescription}`);
    console.log(`Preview: ${previewUrl}\n\nPress Ctrl-C to stop.`);
  }, console.error);

  const hasMetroFailed = await metro.exited;
  await server.close();
  process.exit(hasMetroFailed ? 1 : 0);
}

new Command('npm run dev --')
  .description('Starts the API, its workers and the browser preview.')
  .option('--lan', "listen on the local network too, for a phone's development build")
  .option('--fake-speech', 'answer with sample text even if speech programs are installed')
  .action(runDev)
  .parseAsync()
  .catch(exitWithError);
