import axe from 'axe-core';
import { expect, it } from 'vitest';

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
    const [{ projectId, entries }] = await phone.signIn({ projects: ['demo'], isSynced: true });
    const project = `/projects/${projectId}`;
    const { entryId, photoIds } = entries[5];
    const yesterday = new Date(Date.now() - 86_400_000).toLocaleDateString('en-CA');
    const expectedTexts = {
      '/archive': 'Nothing in the archive',
      '/search': 'Find anything you logged',
      '/sync': 'Sync now',
      '/paywall': 'Annual',
      '/settings': 'Free plan',
      '/settings/company': 'Company name',
      '/settings/support': 'Send message',
      '/settings/delete-account': 'Your whole diary goes',
      [project]: 'North scaffold',
      [`${project}/defects`]: 'Crack in wall B2',
      [`${project}/days/${yesterday}`]: 'Tower crane',
      [`${project}/days/${yesterday}/sign`]: 'Clear',
      [`${project}/reports`]: /report/i,
      [`${project}/reports/new`]: 'Generate',
      [`${project}/export`]: 'What you get',
      [`${project}/capture`]: 'Save',
      [`/entries/${entryId}`]: 'Transcribed',
      [`/entries/${entryId}/history`]: 'History',
      [`/entries/${entryId}/photos?photoId=${photoIds[0]}`]: 'Marked up',
      [`/annotate?photoId=${photoIds[0]}`]: 'Arrow',
    };

    expect.soft(await listViolations(phone), '/').toEqual([]);
    for (const [path, expectedText] of Object.entries(expectedTexts)) {
      await phone.open(path);
      await phone.waitForText(expectedText);
      expect.soft(await listViolations(phone), path).toEqual([]);
      await phone.page.goBack();
      await phone.waitForText('New project');
    }
    await phone.press('New project');
    await phone.waitForText('Site words');
    expect.soft(await listViolations(phone), 'project sheet').toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
