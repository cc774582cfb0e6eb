import type { Scenes } from '../scene';

export const scenes: Scenes = {
  'sign-off-loading': async (phone, capture) => {
    const [{ projectId }] = await phone.signIn({ projects: [{ name: 'Dock Street Block B' }] });
    // Reads take turns, so one that is held keeps every screen loading.
    await phone.set('queryFaults', { heldPattern: 'from "projects"' });
    await phone.restart();
    await phone.waitForText('Projects');

    const dayPath = `/projects/${projectId}/days/2027-01-11`;
    const paths = { archive: '/archive', sync: '/sync', paywall: '/paywall', 'day-sheet': dayPath };
    for (const [screenName, path] of Object.entries(paths)) {
      await phone.open(path);
      await capture(`${screenName}-loading`);
    }
    await phone.open(`${dayPath}/sign`);
  },
};
