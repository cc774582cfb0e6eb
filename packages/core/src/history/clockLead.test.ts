import { expect, it } from 'vitest';

import { getClockLead } from './clockLead';

const recordedAt = '2027-01-11T10:00:00.000Z';

it.each([
  ['has not been received', null],
  ['was received days later', '2027-01-15T10:00:00.000Z'],
  ['was received a minute earlier', '2027-01-11T09:59:00.000Z'],
])('finds no lead for an entry that %s', (_description, receivedAt) => {
  expect(getClockLead({ recordedAt, receivedAt })).toBeNull();
});

it.each([
  ['2027-01-11T09:45:00.000Z', 15, 'minutes'],
  ['2027-01-11T09:00:10.000Z', 1, 'hours'],
  ['2027-01-09T10:05:00.000Z', 2, 'days'],
])('rounds the lead over a receipt at %s to %i %s', (receivedAt, count, unit) => {
  expect(getClockLead({ recordedAt, receivedAt })).toEqual({ count, unit });
});
