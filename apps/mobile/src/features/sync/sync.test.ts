import {
  deleteProject,
  getDiaryPage,
  listProjects,
  updateCompanyName,
  updatePreferences,
} from '@sitelog/core';
import { createTestCrew, signTestDay } from '@sitelog/core/test/dayFactories';
import { createTestEntry, createTestPhoto, createTestProject } from '@sitelog/core/test/factories';
import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, typeText } from '../../../test/controls';
import { changeOnOtherPhone, seedTwoProjects } from '../../../test/diaryDriver';
import { renderApp } from '../../../test/renderApp';

async function seedPhotoEntry(account) {
  const projectId = await createTestProject(account, { name: 'Canal Wharf' });
  await createTestEntry(account, projectId, {
    clips: [],
    photos: [await createTestPhoto(account)],
  });
  return projectId;
}

/** Shows an entry that was saved offline in a project that another phone has deleted. */
async function openDeletedProjectRejection({ hasCrew = false } = {}) {
  const seed = async (account) => [
    await createTestProject(account, { name: 'Dock Street' }),
    await createTestProject(account, { name: 'Mill Lane' }),
  ];
  const app = await renderApp({ seed, isSynced: true, isOffline: true });
  const [deletedId, otherId] = app.data;
  await createTestEntry(app.getAccount(), deletedId, { title: 'Slab pour' });
  if (hasCrew) await createTestCrew(app.getAccount(), { projectId: deletedId, date: '2027-01-11' });
  await changeOnOtherPhone(app.email, ({ store }) => deleteProject(store, deletedId));
  app.setAirplaneMode(false);
  await pressControl('1 item needs your attention');
  await screen.findByText('Discard');
  return { ...app, otherId };
}

it('opens from the banner a list that says why an entry is waiting', async () => {
  await renderApp({ seed: seedPhotoEntry, isOffline: true });

  await pressControl('1 entry waiting to sync');

  expect(await screen.findByText('Waiting for a signal')).toBeOnTheScreen();
});

it('counts other changes below the waiting entries', async () => {
  await renderApp({ seed: seedPhotoEntry, isOffline: true });

  const name = '1 entry waiting to sync. And 1 other change';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

describe('when only a sign-off waits', () => {
  async function signDayOffline() {
    const seed = (account) => createTestProject(account);
    const app = await renderApp({ seed, isSynced: true, isOffline: true });
    await signTestDay(app.getAccount(), { projectId: app.data, date: '2027-01-11' });
  }

  it('shows the banner', async () => {
    await signDayOffline();

    expect(await screen.findByText('1 change waiting to sync')).toBeOnTheScreen();
  });

  it('warns before signing out', async () => {
    await signDayOffline();
    await pressControl('Settings');

    await pressControl('Sign out');

    expect(await screen.findByText(/^Unsynced work stays on this phone/)).toBeOnTheScreen();
  });
});

it('names a waiting day sheet and company profile', async () => {
  async function seed(account) {
    const projectId = await createTestProject(account);
    await createTestCrew(account, { projectId, date: '2026-03-09' });
    await updateCompanyName(account.store, 'Apex');
  }

  await renderApp({ seed, isOffline: true, url: '/sync' });

  expect(await screen.findByRole('button', { name: /^Day sheet for .*2026/ })).toBeOnTheScreen();
  expect(screen.getByText('Company name and logo')).toBeOnTheScreen();
});

it('shows another phone’s project after a pull to refresh', async () => {
  const app = await renderApp();
  const emptyTitle = await screen.findByText('Create your first project');
  await app.getAccount().sync.syncNow();
  await changeOnOtherPhone(app.email, seedPhotoEntry);

  fireEvent(emptyTitle, 'refresh');

  expect(await screen.findByText('Canal Wharf')).toBeOnTheScreen();
});

it('shows another phone’s entry after a pull to refresh in the diary', async () => {
  const seed = (account) => createTestProject(account);
  const app = await renderApp({ seed, isSynced: true, url: (id) => `/projects/${id}` });
  const emptyTitle = await screen.findByText('Your diary starts here');
  await app.getAccount().sync.syncNow();
  await changeOnOtherPhone(app.email, (account) =>
    createTestEntry(account, app.data, { title: 'Slab pour' }),
  );

  fireEvent(emptyTitle, 'refresh');

  expect(await screen.findByText('Slab pour')).toBeOnTheScreen();
});

it('says that photos wait for Wi-Fi', async () => {
  const app = await renderApp({ seed: seedPhotoEntry, isOffline: true, url: '/sync' });
  await updatePreferences(app.getAccount().store, { uploadsPhotosOnWifiOnly: true });

  app.network.setState({ isConnected: true, isMetered: true });

  expect(await screen.findByText('Photos wait for Wi-Fi')).toBeOnTheScreen();
});

it('moves an entry out of a project that another phone deleted', async () => {
  const app = await openDeletedProjectRejection();

  await pressControl('Move to another project');
  await pressControl('Mill Lane');

  await screen.findByText('Everything is backed up');
  const { entries } = await getDiaryPage(app.getAccount().store, app.otherId, null);
  expect(entries).toMatchObject([{ title: 'Slab pour' }]);
});

it('moves a day sheet into an existing project only after a confirmation', async () => {
  await openDeletedProjectRejection({ hasCrew: true });
  await pressControl('Move to another project');
  await pressControl('Mill Lane');

  await pressControl('Merge and move');

  expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
});

it('moves a rejected entry to a project that is created for it', async () => {
  const app = await openDeletedProjectRejection();

  await pressControl('Move to another project');
  await screen.findByText('Move to');
  await pressControl('New project');
  await typeText('Project name', 'Canal Wharf');
  await pressControl('Create project');

  await screen.findByText('Everything is backed up');
  expect(await listProjects(app.getAccount().store)).toContainEqual(
    expect.objectContaining({ name: 'Canal Wharf', entryCount: 1 }),
  );
});

it('says on its card and in its diary that another phone deleted a project', async () => {
  await openDeletedProjectRejection();
  await pressControl('Back');

  await pressControl(/^Dock Street.*Deleted on another phone$/);

  expect(await screen.findByRole('button', { name: 'Choose what to do' })).toBeOnTheScreen();
});

it('discards a rejected entry after a confirmation', async () => {
  await openDeletedProjectRejection();

  await pressControl('Discard');
  await screen.findByText('Discard this for good?');
  await pressControl('Discard');

  expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
});

it('syncs a project over the free limit by itself after an upgrade', async () => {
  const app = await renderApp({ seed: seedPhotoEntry, isOffline: true, url: '/sync' });
  await changeOnOtherPhone(app.email, seedTwoProjects);
  app.setAirplaneMode(false);

  await pressControl('Upgrade to Pro');
  await pressControl('Subscribe');
  await pressControl('Done');

  expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
});

it('downloads a whole project with Keep on this phone', async () => {
  const { email, data: projectId } = await changeOnOtherPhone(undefined, seedPhotoEntry);
  await renderApp({ email, url: `/projects/${projectId}` });
  await pressControl('More actions');
  await pressControl(/^Keep on this phone, Download its photos/);

  await pressControl('Keep on this phone', 'switch');

  expect(await screen.findByText('Everything is on this phone')).toBeOnTheScreen();
});
