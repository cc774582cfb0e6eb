import { expect, it } from 'vitest';

import { getExcerpt } from './getExcerpt';

it('puts a short text on one line', () => {
  expect(getExcerpt('Toe board\nmissing ', 20)).toBe('Toe board missing');
});

it('cuts between words', () => {
  expect(getExcerpt('Toe board missing', 12)).toBe('Toe board…');
});

it('cuts a text without spaces between characters', () => {
  expect(getExcerpt('墙体🚧裂缝', 3)).toBe('墙体🚧…');
});
