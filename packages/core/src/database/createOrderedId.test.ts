import { randomUUID } from 'node:crypto';

import { idSchema } from '@sitelog/protocol';
import { expect, it } from 'vitest';

import { createOrderedId } from './createOrderedId';

it.each([0, Date.parse('2027-01-11T10:42:00.000Z')])('returns a valid id at time %i', (timeMs) => {
  expect(idSchema.safeParse(createOrderedId(timeMs, randomUUID())).success).toBe(true);
});

it('sorts a later id after an earlier one', () => {
  const earlierId = createOrderedId(0xfff, 'ffffffff-ffff-4fff-bfff-ffffffffffff');
  const laterId = createOrderedId(0x1000, '00000000-0000-4000-8000-000000000000');

  expect([laterId, earlierId].sort()).toEqual([earlierId, laterId]);
});

it('keeps the last group of randomUuid', () => {
  const randomUuid = randomUUID();

  expect(createOrderedId(1, randomUuid).slice(-12)).toBe(randomUuid.slice(-12));
});
