import { z } from 'zod';

import { parseSettings } from '../src/config/parseSettings';
import { exitWithError } from '../src/config/startupError';
import { createLogger } from '../src/operations/logger';
import { closeOnSignal } from '../src/operations/shutdown';
import { getDatabaseUrl } from './databases';
import { startDevServer } from './devServer';
import { devSettingsSchema } from './devSettings';

const settingsSchema = devSettingsSchema.extend({ HOST: z.string().optional() });

async function runDevServer(): Promise<void> {
  const settings = parseSettings(settingsSchema, process.env);
  const server = await startDevServer({
    port: settings.PORT,
    host: settings.HOST,
    databaseUrl: getDatabaseUrl(),
    dataDirectory: settings.DATA_DIRECTORY,
    speech: 'detect',
  });
  closeOnSignal(createLogger('warn'), server.close);
  console.log(`API: ${server.url}\nSpeech: ${server.speechDescription}`);
}

runDevServer().catch(exitWithError);
