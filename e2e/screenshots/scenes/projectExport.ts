import type { Phone } from '../../support/phone';
import type { Scenes } from '../scene';

const PROJECT = {
  name: 'Dock Street Block B',
  entries: [
    { daysAgo: 1, time: '08:10', text: 'Scaffold handed over.', photos: ['scaffold', 'crane'] },
    { daysAgo: 0, time: '07:40', text: 'Crack in wall B2.', photos: ['crack'] },
  ],
};

/** After the next sign-in and sync, the phone has the account's rows without their files. */
async function reinstallApp({ page, restart }: Phone) {
  const { origin } = new URL(page.url());
  await page.goto('about:blank');
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await restart();
}

export const scenes: Scenes = {
  'export-ready-missing-files': async (phone, capture) => {
    const [{ projectId }] = await phone.signIn({ projects: [PROJECT], isSynced: true });
    await phone.open(`/projects/${projectId}/export`);
    await phone.waitForText(/^One ZIP file/);
    await capture('export-default');

    await phone.set('device', { availableBytes: 20_000_000 });
    await phone.press(/^Export$/);
    await phone.waitForText('The export wasn’t made');
    await capture('export-storage-full');
    await phone.set('device', { availableBytes: 5_000_000_000 });
    await phone.press(/^Export$/);
    await phone.waitForText('Your export is ready');
    await capture('export-ready');

    await reinstallApp(phone);
    await phone.signIn({ isSynced: true });
    await phone.open(`/projects/${projectId}/export`);
    await phone.waitForText(/^SiteLog will download/);
    await capture('export-remote-files');

    await phone.set('device', { network: 'airplane' });
    await capture('export-offline');
    await phone.press(/^Export$/);
    await phone.waitForText('Export anyway');
    await capture('export-missing-files');
    await phone.press('Export anyway');
    await phone.waitForText('Your export is ready');
  },

  'export-progress': async (phone, capture) => {
    const [empty, full] = await phone.signIn({ projects: [{ name: 'Canal Wharf' }, PROJECT] });
    await phone.open(`/projects/${empty.projectId}/export`);
    await phone.waitForText('Nothing to export yet');
    await capture('export-empty');

    await phone.open(`/projects/${full.projectId}/export`);
    await phone.waitForText(/^One ZIP file/);
    await phone.set('queryFaults', { heldPattern: 'from "transcript_edits"' });
    await phone.press(/^Export$/);
    await phone.waitForText(/^Collecting files/);
  },

  'export-first-download': async (phone, capture) => {
    await phone.failRequests('/sync/pull', 'service_unavailable');
    const [{ projectId }] = await phone.signIn({ projects: [PROJECT] });
    await phone.open(`/projects/${projectId}/reports/new`);
    await phone.waitForText('Your diary is still downloading');
    await capture('report-builder-first-download');

    await phone.open(`/projects/${projectId}/export`);
    await phone.waitForText(/the export may be missing entries/);
  },

  'export-loading': async (phone) => {
    const [{ projectId }] = await phone.signIn({ projects: [{ name: 'Canal Wharf' }] });
    await phone.set('queryFaults', { heldPattern: 'filter \\(where "local_files"' });
    await phone.open(`/projects/${projectId}/export`);
    await phone.page.getByLabel('Loading').last().waitFor();
  },
};
