/**
 * Returns a UUID (version 7) made of `timeMs` and the random bits of `randomUuid`. Such ids go to
 * the end of an index, so a sync rewrites a few of its pages instead of nearly all.
 */
export function createOrderedId(timeMs: number, randomUuid: string): string {
  const time = timeMs.toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUuid.slice(15)}`;
}
