import { expect, it } from 'vitest';

import { createPrompt } from './prompt';

it.each([
  ['commas and line breaks', ['Dock 4', ' rebar ,,\r\ngrid  B2\n'], 'Dock 4, rebar, grid B2.'],
  ['Chinese and Arabic commas', ['钢筋，脚手架', 'خرسانة، حديد'], '钢筋, 脚手架, خرسانة, حديد.'],
  ['a decimal comma', ['rura 2,5 cala'], 'rura 2,5 cala.'],
  ['a repeated term', ['Dock 4', 'Dock 4, rebar'], 'Dock 4, rebar.'],
  ['no terms', ['', ' , '], ''],
])('builds the prompt from %s', (_, termLists, expectedPrompt) => {
  expect(createPrompt(termLists)).toBe(expectedPrompt);
});
