import { expect, it, vi } from 'vitest';

import { createTestClock } from '../../test/testClock';
import { createBackgroundTask } from './backgroundTask';

function createTask(work) {
  const clock = createTestClock();
  const reportError = vi.fn();
  return { clock, reportError, task: createBackgroundTask(work, clock, reportError) };
}

it('runs once more for all the requests that arrive during a run', async () => {
  const work = vi.fn(async () => null);
  const { task } = createTask(work);
  work.mockImplementationOnce(async () => {
    void task.run();
    void task.run();
    return null;
  });

  await task.run();

  expect(work).toHaveBeenCalledTimes(2);
});

it('reports an error and runs again later', async () => {
  const error = new Error('disk full');
  const work = vi.fn(async () => null).mockRejectedValueOnce(error);
  const { task, clock, reportError } = createTask(work);
  await task.run();

  clock.advanceTime(30_000);
  await task.waitUntilIdle();

  expect(reportError).toHaveBeenCalledWith(error);
  expect(work).toHaveBeenCalledTimes(2);
});

it('does not run after it is stopped', async () => {
  const work = vi.fn(async () => 1000);
  const { task, clock } = createTask(work);
  await task.run();

  await task.stop();
  clock.advanceTime(1000);
  await task.run();

  expect(work).toHaveBeenCalledOnce();
});
