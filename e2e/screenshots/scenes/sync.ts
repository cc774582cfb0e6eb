import { API_HEADER_NAME } from '../../../packages/protocol/src';
import type { Phone } from '../../support/phone';
import type { Scenes } from '../scene';

/** Answers every push as the server does when another phone has used up the free projects. */
function rejectProjects(phone: Phone) {
  return phone.page.route('**/sync/push', (route) => {
    const { epoch, mutations } = route.request().postDataJSON();
    const results = mutations.map(({ id, name }) => ({
      id,
      status: 'rejected',
      code: name === 'createProject' ? 'project_limit_exceeded' : 'row_missing',
      message: 'simulated rejection',
    }));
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

    await rejectProjects(phone);
    await phone.setUp({ projects: [{ name: 'Canal Wharf', entries: [{}, {}] }] });
    await phone.waitForText('needs your attention');
    await capture('projects-rejected');

    await phone.press('1 item needs your attention');
    await phone.waitForText('Upgrade to Pro');
    await capture('sync-rejected');

    await phone.press('Move to another project');
    await phone.waitForText('Move to');
    await capture('sync-move');
    await phone.press('Close');

    await phone.press('Discard');
    await phone.waitForText('Discard this for good?');
  },

  'projects-first-download': async (phone) => {
    await phone.failRequests('/sync/pull', 'service_unavailable');
    await phone.signIn();
    await phone.waitForText('Getting your diary');
  },
};
