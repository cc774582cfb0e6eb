import { expect, it } from 'vitest';

import { joinSentences, splitSentences } from './sentences';

it.each([
  ['en', 'The gap is 2.5 mm. Fix it.', ['The gap is 2.5 mm.', 'Fix it.']],
  ['zh', '墙上有裂缝。需要检查。', ['墙上有裂缝。', '需要检查。']],
  ['hi', 'दीवार में दरार है। जाँच करें।', ['दीवार में दरार है।', 'जाँच करें।']],
])('splits text in %s into sentences', (language, text, expectedSentences) => {
  expect(splitSentences(text, language)).toEqual(expectedSentences);
});

it('joins Chinese sentences without spaces', () => {
  expect(joinSentences(['墙上有裂缝。', '需要检查。'], 'zh')).toBe('墙上有裂缝。需要检查。');
});
