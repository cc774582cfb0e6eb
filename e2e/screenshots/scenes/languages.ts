import type { Phone } from '../../support/phone';
import type { Scenes } from '../scene';

/** A loading screen has one or two buttons. */
const LOADED_BUTTON_INDEX = 2;

async function openScreen(phone: Phone, route: string) {
  await phone.open(route);
  await phone.page.waitForURL((url) => url.pathname === route);
  const buttons = phone.page.getByRole('button');
  await buttons.or(phone.page.getByRole('switch')).nth(LOADED_BUTTON_INDEX).waitFor();
}

/** The main screens, for a quick look at a language, width or text size. */
export const scenes: Scenes = {
  'languages-paywall': async (phone, capture) => {
    const { page } = phone;
    await page.getByRole('textbox').waitFor();
    await capture('languages-sign-in');

    const [{ projectId, entries }] = await phone.signIn({ projects: ['demo'], isSynced: true });
    await phone.waitForText(/Harbour Yard/);
    await capture('languages-projects');

    const date = await page.evaluate(() =>
      new Date(Date.now() - 2 * 86_400_000).toLocaleDateString('sv'),
    );
    const scrollingRoutes = {
      diary: `/projects/${projectId}`,
      entry: `/entries/${entries[1].entryId}`,
      'day-sheet': `/projects/${projectId}/days/${date}`,
      'report-builder': `/projects/${projectId}/reports/new`,
      settings: '/settings',
    };
    for (const [name, route] of Object.entries(scrollingRoutes)) {
      await openScreen(phone, route);
      await capture(`languages-${name}`);
      await page.mouse.move(160, 400);
      await page.mouse.wheel(0, 480);
      await capture(`languages-${name}-scrolled`);
    }

    await openScreen(phone, `/projects/${projectId}/capture`);
    await capture('languages-capture');

    await phone.open('/paywall');
    await page.getByRole('radio').first().waitFor();
  },
};
