import { API_HEADER_NAME } from '../../../packages/protocol/src';
import type { Phone } from '../../support/phone';
import type { Scenes } from '../scene';

const RAINY_DAY = { daysAgo: 0, sheet: { weather: 'rain' } } as const;

/** Answers every push with the code that `getCode` gives for each mutation's name. Null applies it. */
function rejectMutations(phone: Phone, getCode: (name: string) => string | null) {
  return phone.page.route('**/sync/push', (route) => {
    const { epoch, mutations } = route.request().postDataJSON();
    const results = mutations.map(({ id, name }) =>
      getCode(name) === null
        ? { id, status: 'applied', appliedAtUs: 1 }
        : { id, status: 'rejected', code: getCode(name), message: 'simulated rejection' },
    );
    return route.fulfill({
      headers: { [API_HEADER_NAME]: '1', 'access-control-expose-headers': API_HEADER_NAME },
      json: { epoch, receivedAt: new Date().toISOString(), results },
    });
  });
}

export const scenes: Scenes = {
  'sync-discard': async (phone, capture) => {
    await phone.signIn();
    await phone.holdRequests('/media');
    await phone.setUp({
      projects: [
        { name: 'Mill Lane Homes', entries: [{ title: 'Slab pour', photos: ['slabPour'] }] },
      ],
    });
    await phone.press('1 entry waiting to sync');
    await phone.waitForText('Uploading');
    await capture('sync-uploading');
    await phone.press('Back');

    await rejectMutations(phone, (name) =>
      name === 'createProject' ? 'project_limit_exceeded' : 'row_missing',
    );
    await phone.setUp({
      projects: [{ name: 'Canal Wharf', entries: [{}, {}], days: [RAINY_DAY] }],
    });
    await phone.waitForText('needs your attention');
    await capture('projects-rejected');

    await phone.press('1 item needs your attention');
    await phone.waitForText('Upgrade to Pro');
    await capture('sync-rejected');

    await phone.press('Move to another project');
    await phone.waitForText('Move to');
    await capture('sync-move');
    await phone.press(/^Mill Lane Homes$/);
    await phone.waitForText('Merge and move');
    await capture('sync-merge');
    await phone.press('Cancel');

    await phone.press('Discard');
    await phone.waitForText('Discard this for good?');
  },

  'sync-photo-removed': async (phone) => {
    const entry = { title: 'East scaffold, bay 4', photos: ['scaffold'] };
    const [{ entries }] = await phone.signIn({
      projects: [{ name: 'Dock Street Block B', entries: [entry] }],
      isSynced: true,
    });
    await rejectMutations(phone, () => 'row_deleted');
    await phone.open(`/entries/${entries[0].entryId}`);
    await phone.press('Photo 1 of 1');
    await phone.press('Add a caption');
    await phone.page.getByRole('textbox').fill('Toe board missing');
    await phone.press('Save');
    await phone.open('/sync');
    await phone.waitForText('Keep the photo');
  },

  'sync-day-rejected': async (phone, capture) => {
    await phone.signIn();
    await phone.set('device', { network: 'airplane' });
    const days = [RAINY_DAY, { ...RAINY_DAY, daysAgo: 1 }];
    await phone.setUp({ projects: [{ name: 'Canal Wharf', days }] });
    await phone.open('/sync');
    await phone.waitForText('Day sheet for');
    await capture('sync-days-waiting');

    await rejectMutations(phone, (name) => (name === 'updateDaySheet' ? 'invalid_mutation' : null));
    await phone.set('device', { network: 'cellular' });
    await phone.waitForText('Needs attention');
  },

  'projects-first-download': async (phone) => {
    await phone.failRequests('/sync/pull', 'service_unavailable');
    await phone.signIn();
    await phone.waitForText('Getting your diary');
  },
};
