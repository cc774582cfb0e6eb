import { describe, expect, it } from 'vitest';

import { parseHours, parseNumber } from './parseNumber';

describe('parseNumber', () => {
  it.each([
    ['7,5', 7.5],
    [' 7.5 ', 7.5],
    ['7.', 7],
    [',5', 0.5],
    ['+3', 3],
    ['٧٫٥', 7.5],
    ['۱۲', 12],
    ['१२', 12],
    ['７．５', 7.5],
    ['\u22124', -4],
    ['\u2013 4', -4],
    ['\u061c-٤', -4],
    ['-0', 0],
  ])('reads %j as %d', (text, expected) => {
    expect(parseNumber(text)).toBe(expected);
  });

  it.each(['', '-', '.', 'seven', '7 5', '7,5,1', '1,200', '1e3', '0x10', 'Infinity', '7½'])(
    'refuses %j',
    (text) => {
      expect(parseNumber(text)).toBeNull();
    },
  );
});

describe('parseHours', () => {
  it.each(['7,5', '7:30', '07:30', '7h30', '7.5 h', '٧:٣٠'])('reads %j as 7.5', (text) => {
    expect(parseHours(text)).toBe(7.5);
  });

  it.each(['7:75', '7:3', ':30', '-7:30', 'h'])('refuses %j', (text) => {
    expect(parseHours(text)).toBeNull();
  });
});
