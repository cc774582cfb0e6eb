import type { Page } from 'playwright-core';

const QUIET_PERIOD_MS = 250;
/** A running timer or spinner never lets the page become quiet. */
const MAX_SETTLE_MS = 1500;

/** A string, because tsx adds helpers to named functions that do not exist in the page. */
const WAIT_UNTIL_SETTLED = `new Promise((resolve) => {
  let timer = setTimeout(resolve, ${QUIET_PERIOD_MS});
  new MutationObserver(() => {
    clearTimeout(timer);
    timer = setTimeout(resolve, ${QUIET_PERIOD_MS});
  }).observe(document.body, { attributes: true, childList: true, subtree: true });
  setTimeout(resolve, ${MAX_SETTLE_MS});
}).then(() => document.fonts.ready).then(() => true)`;

export type Theme = 'light' | 'dark';

export async function captureScreen(page: Page, theme: Theme, filePath: string): Promise<void> {
  await page.emulateMedia({ colorScheme: theme });
  await page.evaluate(WAIT_UNTIL_SETTLED);
  await page.screenshot({ path: filePath, animations: 'disabled' });
}
