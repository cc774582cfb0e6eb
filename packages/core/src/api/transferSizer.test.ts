import { expect, it } from 'vitest';

import { createTestClock } from '../../test/testClock';
import { ApiError } from './apiError';
import { createTransferSizer } from './transferSizer';

const MAX_SIZE_BYTES = 8 * 1024 * 1024;
const TIMEOUT_MS = 60_000;

function createLink() {
  const clock = createTestClock();
  const sizer = createTransferSizer(clock, MAX_SIZE_BYTES);

  /** Returns whether each of `count` transfers ended before the timeout. */
  async function runTransfers(count, bytesPerSec) {
    const outcomes = [];
    while (outcomes.length < count) {
      const durationMs = (sizer.getSizeBytes() / bytesPerSec) * 1000;
      const transfer = sizer.measureTransfer(sizer.getSizeBytes(), async () => {
        clock.advanceTime(Math.min(durationMs, TIMEOUT_MS));
        if (durationMs > TIMEOUT_MS) throw new ApiError({ kind: 'unreachable' }, 'timeout');
      });
      outcomes.push(
        await transfer.then(
          () => true,
          () => false,
        ),
      );
    }
    return outcomes;
  }
  return { sizer, runTransfers };
}

it('reaches the maximum after two transfers on a fast link', async () => {
  const { sizer, runTransfers } = createLink();

  await runTransfers(2, 10e6);

  expect(sizer.getSizeBytes()).toBe(MAX_SIZE_BYTES);
});

it('never times out at 3 kB a second', async () => {
  expect(await createLink().runTransfers(4, 3000)).toEqual([true, true, true, true]);
});

it('times out once when a fast link becomes slow', async () => {
  const { runTransfers } = createLink();
  await runTransfers(3, 10e6);

  expect(await runTransfers(3, 3000)).toEqual([false, true, true]);
});
