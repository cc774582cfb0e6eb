import { fileURLToPath } from 'node:url';

import { z } from 'zod';

import { parseSettings, portSchema } from '../src/config/parseSettings';
import { exitWithError } from '../src/config/startupError';
import { createLogger } from '../src/operations/logger';
import { closeOnSignal } from '../src/operations/shutdown';
import { getDatabaseUrl } from './databases';
import { startDevServer } from './devServer';

const devSettingsSchema = z.object({
  PORT: portSchema.default(3000),
  HOST: z.string().optional(),
  DATA_DIRECTORY: z.string().default(fileURLToPath(new URL('../../../.data', import.meta.url))),
});

async function runDevServer(): Promise<void> {
  const settings = parseSettings(devSettingsSchema, process.env);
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
