import { expect, it } from 'vitest';

import { listLayoutProblems } from './support/layoutProblems';
import { visitMainScreens } from './support/mainScreens';
import { useTestBrowser } from './support/testBrowser';

const TEST_TIMEOUT_MS = 400_000;

const browser = useTestBrowser();

it.each([
  ['in German at 320 points', { locale: 'de-DE', width: 320 }],
  ['at 200% text size', { textScale: 2 }],
])(
  'has no overflowing text or split word on any screen %s',
  async (_title, options) => {
    const phone = await browser.openPhone(options);

    await visitMainScreens(phone, async (name) => {
      const problems = await phone.runInLocale(() => listLayoutProblems(phone.page));
      // Lists truncate the user's own long texts by design.
      expect
        .soft(
          problems.filter((line) => !line.startsWith('truncated')),
          name,
        )
        .toEqual([]);
    });
  },
  TEST_TIMEOUT_MS,
);
