import type { Browser, BrowserContext, BrowserContextOptions } from 'playwright-core';

import { launchChromium } from '../../packages/core/dev/chromium';

export const DEFAULT_LOCALE = 'en-GB';

const ACTION_TIMEOUT_MS = 60_000;
const NAVIGATION_TIMEOUT_MS = 120_000;

/** Chromium's fake microphone beeps, and its fake webcam shows a test pattern. */
export function launchBrowser(): Promise<Browser> {
  return launchChromium([
    '--disable-gpu',
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
  ]);
}

export async function createContext(
  browser: Browser,
  options: BrowserContextOptions,
): Promise<BrowserContext> {
  const context = await browser.newContext({ locale: DEFAULT_LOCALE, ...options });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  // Without Metro's sockets, saving a source file does not reload the page during a run.
  await context.routeWebSocket(/./, () => {});
  return context;
}
