import { expect, it } from 'vitest';

import { delayDurationSchema, toDurationTexts } from './delayDuration';

it.each([
  ['2', '', 120],
  ['1,5', '', 90],
  ['1:30', '', 90],
  [' 1 ', '15', 75],
  ['', '90', 90],
  ['٢', '', 120],
  ['', '', null],
  ['0', '0', null],
])('reads %j hours and %j minutes as %j', (hours, minutes, expectedMin) => {
  expect(delayDurationSchema.parse({ hours, minutes })).toBe(expectedMin);
});

it.each([
  ['two', '', 'hours'],
  ['-1', '', 'hours'],
  ['9000', '', 'hours'],
  ['1', 'half', 'minutes'],
])('refuses %j hours and %j minutes at the field %s', (hours, minutes, expectedField) => {
  const { error } = delayDurationSchema.safeParse({ hours, minutes });

  expect(error.issues.map((issue) => issue.path)).toEqual([[expectedField]]);
});

it('leaves a part that is zero blank', () => {
  expect(toDurationTexts(120)).toEqual({ hours: '2', minutes: '' });
});
