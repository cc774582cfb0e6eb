import { randomUUID } from 'node:crypto';

import type { Browser, Page } from 'playwright-core';

import type { DevControls } from '../../apps/mobile/dev/browser/devControls';
import { PHONE_WINDOW_NAME } from '../../apps/mobile/dev/browser/phoneRemote';
import type { SetupRequest } from '../../apps/mobile/dev/demo/accountSetup';
import { API_HEADER_NAME, ERROR_STATUSES, type ErrorCode } from '../../packages/protocol/src';
import { createContext, DEFAULT_LOCALE } from './browser';

const HEIGHTS_BY_WIDTH: Record<number, number> = { 320: 640, 390: 844, 430: 932 };

export interface PhoneOptions {
  previewUrl: string;
  width?: number;
  /** The phone's language. It sets the layout direction, and the texts in `runInLocale`. */
  locale?: string;
  textScale?: number;
  pixelRatio?: number;
}

type ControlState<Name extends keyof DevControls> = ReturnType<DevControls[Name]['getState']>;

export function createEmail(): string {
  return `site.${randomUUID().slice(0, 8)}@example.com`;
}

async function loadPhoneWindow(page: Page, url: string, fontScale: number) {
  const bundleResponse = page.waitForResponse(/\.bundle/, { timeout: 0 });
  await page.goto(url);
  const response = await bundleResponse;
  if (!response.ok()) {
    const { message } = await (await fetch(response.url())).json();
    throw new Error(`Metro could not bundle the app: ${message}`);
  }
  await page.waitForFunction(() => window.phone);
  await page.evaluate((fontScale) => {
    window.phone?.controls.device.setState({ fontScale });
    return window.phone?.showLanguage('en');
  }, fontScale);
}

/** Starts the app on an empty phone, without the preview page around it. */
export async function openPhone(browser: Browser, options: PhoneOptions) {
  const {
    previewUrl,
    width = 390,
    locale = DEFAULT_LOCALE,
    textScale = 1,
    pixelRatio = 1,
  } = options;
  const context = await createContext(browser, {
    viewport: { width, height: HEIGHTS_BY_WIDTH[width] ?? 844 },
    deviceScaleFactor: pixelRatio,
    isMobile: true,
    locale,
  });
  await context.addInitScript(`window.name = '${PHONE_WINDOW_NAME}'`);
  await context.addInitScript(
    (languages) => Object.defineProperty(navigator, 'languages', { value: languages }),
    [locale, DEFAULT_LOCALE],
  );
  const page = await context.newPage();
  page.on('pageerror', (error) => console.error(`Uncaught in the app: ${error.stack}`));
  page.on('console', (message) => {
    if (message.text().startsWith('Background error:')) console.error(message.text());
  });
  await loadPhoneWindow(page, previewUrl, textScale);

  const email = createEmail();
  const matchPath = (pathPrefix: string) => (url: URL) => url.pathname.startsWith(pathPrefix);
  const setUp = (request: SetupRequest) =>
    page.evaluate((request) => window.phone?.setUpAccount(request) ?? [], request);

  const showLanguage = (tag: string) =>
    page.evaluate((tag) => window.phone?.showLanguage(tag), tag);

  return {
    page,
    email,
    setUp,

    /** Signs in to a new account, or to `request.email`, and returns the ids of its projects. */
    signIn: (request: SetupRequest = {}) => setUp({ email, ...request }),

    /** Pushes the route `path`. */
    open: (path: string) => page.evaluate((path) => window.phone?.openRoute(path), path),

    /** Ends the app at once, as a crash does, and starts it again with its data and controls. */
    restart: () => loadPhoneWindow(page, previewUrl, textScale),

    /** Changes what the dev panel changes, as in `set('device', { network: 'airplane' })`. */
    set: <Name extends keyof DevControls>(name: Name, changes: Partial<ControlState<Name>>) =>
      page.evaluate(([name, changes]) => window.phone?.controls[name].setState(changes), [
        name,
        changes,
      ] as const),

    /** Shows the phone's language during `action`. Otherwise controls are found in English. */
    async runInLocale<Result>(action: () => Promise<Result>) {
      await showLanguage(locale);
      return action().finally(() => showLanguage('en'));
    },

    getSignInCode: (address = email) =>
      page.evaluate((address) => window.phone?.fetchSignInCode(address) ?? '', address),

    interruptRecording: () => page.evaluate(() => window.phone?.interruptRecording()),

    /** Leaves the matching API requests unanswered. */
    holdRequests: (pathPrefix: string) => page.route(matchPath(pathPrefix), () => {}),

    /** Answers the matching API requests with the server's error `code`. */
    failRequests: (pathPrefix: string, code: ErrorCode = 'internal_error') =>
      page.route(matchPath(pathPrefix), (route) =>
        route.fulfill({
          status: ERROR_STATUSES[code],
          headers: { [API_HEADER_NAME]: '1', 'access-control-expose-headers': API_HEADER_NAME },
          json: { code, message: 'simulated failure' },
        }),
      ),

    /** Presses the last matching button, which is the topmost when a sheet is open. */
    press: (name: string | RegExp) => page.getByRole('button', { name }).last().click(),

    waitForText: (text: string | RegExp) =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),

    close: () => context.close(),
  };
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;
