import { EventEmitter } from 'node:events';

import { expect, it, vi } from 'vitest';

import { neverAbortedSignal } from '../../test/speechFixtures';
import { checkOnEvent } from './waiting';

const HOUR_MS = 60 * 60_000;

function createTrigger(intervalMs) {
  return { emitter: new EventEmitter(), eventName: 'change', intervalMs };
}

it('checks again at once after an event that arrived during a check', async () => {
  const trigger = createTrigger(HOUR_MS);
  const check = vi.fn(async () => 'value');
  check.mockImplementationOnce(async () => void trigger.emitter.emit('change'));

  expect(await checkOnEvent(check, trigger, neverAbortedSignal)).toBe('value');
});

it('checks again after the interval when no event arrives', async () => {
  const check = vi.fn(async () => 'value').mockResolvedValueOnce(undefined);

  expect(await checkOnEvent(check, createTrigger(1), neverAbortedSignal)).toBe('value');
});

it('returns undefined when the signal is aborted', async () => {
  const controller = new AbortController();
  const result = checkOnEvent(async () => undefined, createTrigger(HOUR_MS), controller.signal);

  controller.abort();

  expect(await result).toBeUndefined();
});
