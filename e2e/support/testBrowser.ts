import type { Browser } from 'playwright-core';
import { afterAll, beforeAll, inject, onTestFinished } from 'vitest';

import { createContext, launchBrowser } from './browser';
import { openPhone, type PhoneOptions } from './phone';

/** Shares one Chromium between the tests of a file. What a test opens is closed after it. */
export function useTestBrowser() {
  const previewUrl = inject('previewUrl');
  let browser: Browser;
  beforeAll(async () => void (browser = await launchBrowser()));
  afterAll(() => browser.close());

  return {
    async openPhone(options: Omit<PhoneOptions, 'previewUrl'> = {}) {
      const phone = await openPhone(browser, { ...options, previewUrl });
      onTestFinished(phone.close);
      return phone;
    },

    /** Opens the page that a developer sees: the phone in a frame, and the dev panel. */
    async openPreviewPage() {
      const context = await createContext(browser, { viewport: { width: 1280, height: 900 } });
      onTestFinished(() => context.close());
      const page = await context.newPage();
      await page.goto(previewUrl);
      await page.getByRole('region', { name: 'Account' }).waitFor();
      return { page, app: page.getByTitle('Phone').contentFrame() };
    },
  };
}
