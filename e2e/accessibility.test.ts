import axe from 'axe-core';
import { expect, it } from 'vitest';

import { visitMainScreens } from './support/mainScreens';
import type { Phone } from './support/phone';
import { useTestBrowser } from './support/testBrowser';

const TEST_TIMEOUT_MS = 400_000;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const browser = useTestBrowser();

/** Returns one line for each element of the app that breaks a rule, in either theme. */
async function listViolations({ page }: Phone) {
  await page.evaluate(axe.source);
  const lines = [];
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    const { violations } = await page.evaluate(async (tags) => {
      await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
      return window.axe.run('#root, [aria-modal]', { runOnly: tags, resultTypes: ['violations'] });
    }, WCAG_TAGS);
    for (const { id, nodes } of violations) {
      lines.push(...nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`));
    }
  }
  return [...new Set(lines)];
}

it('has no accessibility violation on Sign-in', async () => {
  const phone = await browser.openPhone();
  await phone.waitForText('Send code');

  expect(await listViolations(phone)).toEqual([]);
});

it(
  'has no accessibility violation on any screen of a filled diary',
  async () => {
    const phone = await browser.openPhone();

    await visitMainScreens(phone, async (name) => {
      expect.soft(await listViolations(phone), name).toEqual([]);
    });
  },
  TEST_TIMEOUT_MS,
);
