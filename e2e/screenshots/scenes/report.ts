import { randomUUID } from 'node:crypto';

import { openPhone, type Phone } from '../../support/phone';
import type { Scenes } from '../scene';

const LONG_TITLE =
  'Joint inspection of the north and east wings before handover to the fit-out contractor';

async function openBuilder(phone: Phone, project = 'demo') {
  const [{ projectId }] = await phone.signIn({
    projects: [project],
    preferences: { inspectorName: 'A. Inspector' },
  });
  await phone.open(`/projects/${projectId}/reports/new`);
  return projectId;
}

function choose({ page }: Phone, role: 'radio' | 'switch' | 'checkbox', name: string | RegExp) {
  return page.getByRole(role, { name }).last().click();
}

async function generateReport(phone: Phone) {
  await phone.press('Generate');
  await phone.waitForText(/^Page 1 of/);
}

async function seedOnOtherPhone({ page, email }: Phone, project) {
  const previewUrl = new URL(page.url()).origin;
  const otherPhone = await openPhone(page.context().browser(), { previewUrl });
  const [{ projectId }] = await otherPhone.signIn({ email, projects: [project], isSynced: true });
  await otherPhone.close();
  return projectId;
}

/** Gives each pulled report a second volume, because a real one needs 18 MB of photos. */
function addSecondVolume({ page }: Phone) {
  return page.route(/\/sync\/pull/, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    for (const report of json.rows?.reports ?? []) report.fileIds.push(randomUUID());
    await route.fulfill({ response, json });
  });
}

export const scenes: Scenes = {
  'report-builder-no-entries-in-period': async (phone, capture) => {
    await openBuilder(phone);
    await phone.waitForText(/^About/);
    await capture('report-builder-default');

    await choose(phone, 'radio', 'Last 7 days');
    await phone.page.getByLabel('Title').fill('Weekly site inspection');
    await phone.press(/^All \d+ entries/);
    await phone.page
      .getByRole('button', { name: /^Show the entries/ })
      .nth(1)
      .click();
    await phone.page
      .getByRole('checkbox', { name: /\d\d:\d\d/ })
      .first()
      .click();
    await capture('report-builder-entries');
    await phone.press('Done');
    await phone.press('All categories');
    await choose(phone, 'checkbox', 'Delay');
    await capture('report-builder-categories');
    await phone.press('Done');
    await capture('report-builder-week');

    await choose(phone, 'radio', 'Dates…');
    await capture('report-builder-dates');
    await phone.press('Done');
    await choose(phone, 'switch', 'Audio links');
    await phone.press(/^Report language/);
    await capture('report-builder-language');
    await choose(phone, 'radio', 'Español');
    await capture('report-builder-audio-links');

    await choose(phone, 'radio', 'Last month');
  },

  'report-builder-earlier-defects': async (phone) => {
    const entries = [
      { daysAgo: 12, text: 'Toe board missing.', details: { category: 'defect' } },
      { text: 'Slab poured.' },
    ];
    await openBuilder(phone, { name: 'Dock Street', entries });
    await choose(phone, 'switch', /^Earlier open defects/);
  },

  'report-builder-loading': async (phone) => {
    await phone.set('queryFaults', { heldPattern: 'select "local_date" from "entries"' });
    await openBuilder(phone, { name: 'Dock Street Block B' });
  },

  'report-list-empty': async (phone, capture) => {
    await openBuilder(phone, { name: 'Dock Street Block B' });
    await phone.waitForText('Nothing to report yet');
    await capture('report-builder-empty');
    await phone.press('Past reports');
    await phone.waitForText('No reports yet');
  },

  'report-builder-progress': async (phone, capture) => {
    await phone.signIn();
    await phone.set('device', { network: 'airplane' });
    const entries = [{ title: 'Slab pour' }];
    const [{ projectId }] = await phone.setUp({ projects: [{ name: 'Dock Street', entries }] });
    await phone.open(`/projects/${projectId}/reports/new`);
    await phone.waitForText('1 transcript isn’t ready yet');
    await capture('report-builder-offline');

    await phone.set('device', { availableBytes: 1000 });
    await phone.press('Generate');
    await phone.waitForText('The report wasn’t made');
    await capture('report-builder-error');

    await phone.set('device', { availableBytes: null });
    await phone.holdRequests('/dev/print');
    await phone.press('Generate');
    await phone.waitForText(/^Laying out/);
  },

  'report-builder-photos-missing': async (phone, capture) => {
    const entries = [{ text: 'Toe board missing.', photos: ['scaffold', 'crack'] }];
    const projectId = await seedOnOtherPhone(phone, { name: 'Dock Street', entries });
    await phone.signIn();
    await phone.open(`/projects/${projectId}/reports/new`);
    await phone.waitForText(/will be downloaded first/);
    await capture('report-builder-photos-remote');

    await phone.set('device', { network: 'airplane' });
    await phone.waitForText('2 photos aren’t on this phone');
    await capture('report-builder-photos-offline');
    await phone.press('Generate');
    await phone.waitForText('Generate anyway');
  },

  'report-list-volumes': async (phone, capture) => {
    const days = [{ daysAgo: 0, sheet: { isNoWorkDay: true, noWorkReason: 'Hard frost' } }];
    await addSecondVolume(phone);
    const projectId = await openBuilder(phone, { name: 'Dock Street', days });
    await phone.waitForText(/^About/);
    await capture('report-builder-only-day-sheet');
    await generateReport(phone);
    await phone.waitForText('Volume 2');
    await phone.page.locator('canvas[aria-busy=false]').first().waitFor();
    await capture('report-preview-volumes');
    await choose(phone, 'radio', 'Volume 2');
    await phone.waitForText('Not on this phone yet');
    await capture('report-preview-not-downloaded');
    await phone.open(`/projects/${projectId}/reports`);
    await phone.waitForText('2 volumes');
  },

  'report-preview-drawing': async (phone) => {
    await openBuilder(phone, { name: 'Dock Street', entries: [{ text: 'Slab poured.' }] });
    await phone.page.route(/pdf\.min\.mjs/, () => {});
    await phone.press('Generate');
    await phone.page.locator('.pdf-view').waitFor();
  },

  'report-preview-error': async (phone) => {
    await openBuilder(phone, { name: 'Dock Street', entries: [{ text: 'Slab poured.' }] });
    await phone.page.route(/pdf\.min\.mjs/, (route) => route.abort());
    await phone.press('Generate');
    await phone.waitForText('The pages can’t be shown');
  },

  'report-list-delete': async (phone, capture) => {
    const projectId = await openBuilder(phone);
    await choose(phone, 'radio', 'Last 7 days');
    await phone.page.getByLabel('Title').fill('Weekly site inspection');
    await generateReport(phone);
    await capture('report-preview-full');

    await phone.open(`/projects/${projectId}/reports/new`);
    await phone.page.getByLabel('Title').fill(LONG_TITLE);
    await choose(phone, 'switch', 'Audio links');
    await phone.press('Generate');
    await phone.waitForText(/^Audio links until/);
    await phone.waitForText(/^Page 1 of/);
    await capture('report-preview-audio-links');

    await phone.open(`/projects/${projectId}/reports`);
    await phone.waitForText('Past reports');
    await capture('report-list-full');
    await phone.set('device', { network: 'airplane' });
    await phone.press(`Actions for ${LONG_TITLE}`);
    await capture('report-list-actions');
    await phone.press('Turn off audio links');
    await phone.waitForText('Turn off audio links?');
    await capture('report-list-turn-off-links');
    await phone.press(/^Turn off$/);
    await capture('report-list-offline');
    await phone.press(`Actions for ${LONG_TITLE}`);
    await phone.press('Delete report');
    await phone.waitForText('Delete this report?');
  },
};
