import { expect, it } from 'vitest';

import { addDays, formatDateHeading, formatDuration, formatTime, toLocalDate } from './localTime';

it('formats a time at the offset where it was recorded', () => {
  expect(formatTime('2027-01-11T13:00:00.000Z', 60, 'en-GB')).toBe('14:00');
});

it('takes the local date from the offset, not from UTC', () => {
  expect(toLocalDate('2027-01-11T23:30:00.000Z', 60)).toBe('2027-01-12');
});

it('starts a date heading with a capital letter', () => {
  expect(formatDateHeading('2027-01-08', 'es', { weekday: 'long' })).toBe('Viernes');
});

it('adds days across the end of a month', () => {
  expect(addDays('2027-03-01', -1)).toBe('2027-02-28');
});

it.each([
  [24.9, '0:24'],
  [600, '10:00'],
  [3723, '1:02:03'],
])('formats %s seconds as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});
