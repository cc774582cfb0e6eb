import { interceptPulls } from '../../support/pulls';
import type { Scenes } from '../scene';

export const scenes: Scenes = {
  'diary-loading': async (phone, capture) => {
    const [{ projectId }] = await phone.signIn({ projects: ['demo'], isSynced: true });
    await phone.setUp({ projects: [{ name: 'Mill Lane Homes', siteLabel: 'Plots 1–12, Otley' }] });
    await phone.waitForText('Mill Lane Homes');
    await capture('projects-full');

    await phone.open(`/projects/${projectId}`);
    await phone.waitForText('Start log');
    await capture('diary-full');

    await phone.page.getByRole('radio', { name: 'Defects' }).click();
    await phone.waitForText('Defect list');
    await capture('diary-filtered');
    await phone.page.getByRole('radio', { name: 'Visitors' }).click();
    await phone.waitForText('Nothing in this category');
    await capture('diary-no-match');
    await phone.page.getByRole('radio', { name: 'All' }).click();

    await phone.press('Search');
    await phone.waitForText('Find any entry');
    await capture('search-first-use');
    await phone.page.getByRole('searchbox').fill('b2');
    await phone.waitForText('Pęknięcie');
    await capture('search-results');
    await phone.page.getByRole('searchbox').fill('asbestos');
    await phone.waitForText('Nothing found');
    await capture('search-no-match');
    await phone.press('Back');

    await phone.press('More actions');
    await phone.waitForText('Past reports');
    await capture('diary-menu');

    await phone.press('Keep on this phone');
    await phone.waitForText('Everything is on this phone');
    await capture('diary-keep');
    await phone.press('Close');

    await phone.press('Back');
    await phone.set('queryFaults', { heldPattern: 'from "entries"' });
    await phone.open(`/projects/${projectId}`);
    await phone.page.getByRole('progressbar').waitFor();
  },

  'diary-repair': async (phone) => {
    const defect = { time: '00:01', title: 'Crack in wall B2', photos: ['scaffold'], clips: [] };
    const [{ projectId, entries }] = await phone.signIn({
      projects: [
        { name: 'Canal Wharf', entries: [{ ...defect, details: { category: 'defect' } }] },
      ],
      isSynced: true,
    });
    await phone.set('device', { camera: 'granted', location: 'granted' });
    await phone.open(`/entries/${entries[0].entryId}`);
    for (const name of ['Close defect', 'Take an “after” photo', 'Shutter', 'Done', 'Save']) {
      await phone.press(name);
    }
    await phone.waitForText('After the repair');
    await phone.open(`/projects/${projectId}`);
    await phone.waitForText('Repair of defect');
  },

  'diary-deleted-elsewhere': async (phone, capture) => {
    await phone.signIn();
    await phone.holdRequests('/media');
    await interceptPulls(phone, ({ rows, tombstones }) => {
      for (const { projectId } of rows.entries)
        tombstones.push({ table: 'projects', id: projectId });
    });
    const entries = [{ title: 'Slab pour', text: 'The pump arrived late.' }];
    await phone.setUp({ projects: [{ name: 'Mill Lane Homes', entries }] });
    await phone.waitForText('Deleted on another phone');
    await capture('projects-deleted-elsewhere');

    await phone.press(/^Mill Lane Homes/);
    await phone.waitForText('Choose what to do');
  },

  'sync-done': async (phone, capture) => {
    await phone.signIn();
    await phone.set('device', { network: 'airplane' });
    const [{ projectId }] = await phone.setUp({
      projects: [
        {
          name: 'Dock Street Block B',
          client: 'Northgate Estates',
          entries: [
            { time: '09:15', photos: ['rebar'] },
            { time: '07:50', title: 'Slab pour', errorCode: 'engine_failed' },
            { daysAgo: 1, time: '16:05', text: '' },
          ],
        },
      ],
    });
    await phone.open(`/projects/${projectId}`);
    await phone.waitForText('Transcript pending');
    await capture('diary-offline');

    await phone.press('3 entries waiting to sync');
    await phone.waitForText('You’re offline');
    await capture('sync-offline');

    await phone.failRequests('/sync', 'service_unavailable');
    await phone.set('device', { network: 'wifi' });
    await phone.waitForText('SiteLog isn’t answering');
    await capture('sync-server-error');

    await phone.page.unrouteAll();
    await phone.press('Sync now');
    // The arriving transcript queues the entry once more.
    await phone.press('Back');
    await phone.page.getByText(/Transcript pending|Transcribing/).waitFor({ state: 'hidden' });
    await phone.open('/sync');
    await phone.waitForText('Everything is backed up');
  },
};
