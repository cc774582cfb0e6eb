const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60_000;

/**
 * Returns the delay after `failureCount` failures in a row. Half of it is random, so that phones
 * do not all return at the same moment after an outage.
 */
export function getBackoffDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return Math.round((ceilingMs * (1 + Math.random())) / 2);
}
