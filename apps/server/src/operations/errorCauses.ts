/** Returns `error` followed by its chain of causes. */
export function listCauses(error: unknown): Error[] {
  return error instanceof Error ? [error, ...listCauses(error.cause)] : [];
}

/** Returns the code of a system error (`ENOSPC`) or a PostgreSQL error (`57P01`). */
export function getErrorCode(error: unknown): string | undefined {
  const hasCode = error instanceof Error && 'code' in error;
  return hasCode && error.code !== undefined ? String(error.code) : undefined;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
