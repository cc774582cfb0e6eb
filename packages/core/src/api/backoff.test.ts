import { expect, it } from 'vitest';

import { getBackoffDelayMs } from './backoff';

it.each([
  [1, 1000, 2000],
  [3, 4000, 8000],
  [5000, 150_000, 300_000],
])('spreads the delays after %i failures between %i and %i ms', (failureCount, minMs, maxMs) => {
  const delays = Array.from({ length: 100 }, () => getBackoffDelayMs(failureCount));

  expect(Math.min(...delays)).toBeGreaterThanOrEqual(minMs);
  expect(Math.max(...delays)).toBeLessThanOrEqual(maxMs);
  expect(new Set(delays).size).toBeGreaterThan(1);
});
