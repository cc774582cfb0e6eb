/** A problem that the operator can fix. Its message says how, so it needs no stack trace. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
