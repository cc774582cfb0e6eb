import { fileURLToPath } from 'node:url';

import { z } from 'zod';

import { portSchema } from '../src/config/parseSettings';

/** The settings that `npm run dev` and `npm run dev:server` share. */
export const devSettingsSchema = z.object({
  PORT: portSchema.default(3000),
  DATA_DIRECTORY: z.string().default(fileURLToPath(new URL('../../../.data', import.meta.url))),
});
