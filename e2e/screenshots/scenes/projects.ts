import type { Scenes } from '../scene';

const LONG_NAME = 'Northern Gateway Interchange and Southbound Relief Road, Phase Two East';

export const scenes: Scenes = {
  'diary-empty': async (phone, capture) => {
    await phone.signIn();
    await phone.waitForText('Create your first project');
    await capture('projects-empty');

    await phone.press('New project');
    await phone.waitForText('Site words');
    await capture('project-form-new');

    await phone.page.getByLabel('Client').fill('Northgate Estates');
    await phone.press('Create project');
    await phone.waitForText('Give the project a name');
    await capture('project-form-invalid');

    await phone.press('Close');
    await phone.waitForText('Discard your changes?');
    await capture('project-form-discard');

    await phone.press('Keep editing');
    await phone.page.getByLabel('Project name').fill('Dock Street Block B');
    await phone.press('Create project');
    await phone.waitForText('Your diary starts here');
  },

  'archive-empty': async (phone, capture) => {
    await phone.signIn({
      isPro: true,
      isSynced: true,
      projects: [
        {
          name: 'Dock Street Block B',
          siteLabel: '14 Dock Street, Leeds',
          entries: [
            {
              time: '07:50',
              clips: [],
              photos: ['crane', 'scaffold', 'rebar'],
              details: { category: 'defect' },
              dueInDays: -1,
            },
          ],
        },
        { name: 'Canal Wharf', isArchived: true },
      ],
    });
    await phone.set('device', { network: 'airplane' });
    await phone.setUp({
      projects: [
        { name: LONG_NAME, siteLabel: LONG_NAME, entries: [{ daysAgo: 3 }, { daysAgo: 4 }] },
      ],
    });
    await phone.waitForText('2 entries waiting to sync');
    await capture('projects-offline');

    const card = await phone.page.getByText('Dock Street Block B').boundingBox();
    const swipeY = card?.y ?? 0;
    await phone.page.mouse.move(250, swipeY);
    await phone.page.mouse.down();
    await phone.page.mouse.move(40, swipeY, { steps: 8 });
    await phone.page.getByRole('button', { name: 'Archive', exact: true }).waitFor();
    await phone.page.mouse.up();
    await capture('projects-swiped');

    await phone.press(`Actions for ${LONG_NAME}`);
    await phone.waitForText('Edit project');
    await capture('projects-menu');

    await phone.press('Delete');
    await phone.waitForText('have not synced yet');
    await capture('projects-delete');
    await phone.press('Cancel');

    await phone.open('/archive');
    await phone.waitForText('Canal Wharf');
    await capture('archive-full');

    await phone.press('Actions for Canal Wharf');
    await phone.press('Restore');
    await phone.waitForText('Nothing in the archive');
  },

  'projects-loading': async (phone, capture) => {
    await phone.signIn();
    await phone.open('/no-such-screen');
    await phone.waitForText('This isn’t here');
    await capture('not-found-link');

    await phone.set('queryFaults', { failingPattern: 'from "projects"' });
    await phone.restart();
    await phone.waitForText('Something went wrong');
    await capture('error-boundary-failed-read');

    await phone.set('queryFaults', { failingPattern: null, heldPattern: 'from "projects"' });
    await phone.restart();
    await phone.page.getByRole('progressbar').waitFor();
  },
};
