import { z } from 'zod';

import { StartupError } from './startupError';

const PORT_MESSAGE = 'must be a port number from 0 to 65535';

export const portSchema = z.coerce
  .number(PORT_MESSAGE)
  .int(PORT_MESSAGE)
  .min(0, PORT_MESSAGE)
  .max(65_535, PORT_MESSAGE);

/** Throws a `StartupError` that lists every invalid setting by name, and never its value. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv,
): Settings {
  // `NAME=` in an .env file means that the setting is not set.
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim()]);
  const values: Record<string, string> = Object.fromEntries(entries.filter(([, value]) => value));
  const result = schema.safeParse(values, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    (issue) => `  ${String(issue.path[0])}: ${issue.message}`,
  );
  throw new StartupError(['Invalid settings (see .env.example):', ...problems].join('\n'));
}
