import type { Scenes } from '../scene';

/** Finds everything by route and role, so that it runs with any `--locale`. */
export const scenes: Scenes = {
  'languages-paywall': async (phone, capture) => {
    const { page } = phone;
    await page.getByRole('textbox').waitFor();
    await capture('languages-sign-in');

    const [{ projectId, entries }] = await phone.signIn({ projects: ['demo'] });
    await phone.waitForText(/Harbour Yard/);
    await capture('languages-projects');

    const today = await page.evaluate(() => new Date().toLocaleDateString('sv'));
    const routes = {
      diary: `/projects/${projectId}`,
      entry: `/entries/${entries[0].entryId}`,
      defects: `/projects/${projectId}/defects`,
      'day-sheet': `/projects/${projectId}/days/${today}`,
      'sign-off': `/projects/${projectId}/days/${today}/sign`,
      'report-builder': `/projects/${projectId}/reports/new`,
      settings: '/settings',
      capture: `/projects/${projectId}/capture`,
    };
    for (const [name, route] of Object.entries(routes)) {
      await phone.open(route);
      await page.waitForURL((url) => url.pathname === route);
      await page.getByRole('button').first().waitFor();
      await capture(`languages-${name}`);
    }

    await phone.open('/paywall');
    await page.getByRole('radio').first().waitFor();
  },
};
