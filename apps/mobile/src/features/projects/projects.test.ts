import { getProject, listProjects } from '@sitelog/core';
import { createTestEntry, createTestProject } from '@sitelog/core/test/factories';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressControl, typeText } from '../../../test/controls';
import { changeOnOtherPhone, seedTwoProjects } from '../../../test/diaryDriver';
import { renderApp } from '../../../test/renderApp';

async function seedDiary(account) {
  const projectId = await createTestProject(account, { name: 'Dock Street', siteLabel: 'Leeds' });
  await createTestEntry(account, projectId, { recordedAt: '2027-01-10T16:00:00.000Z' });
  await createTestEntry(account, projectId, { recordedAt: '2027-01-11T07:50:00.000Z' });
  await createTestEntry(account, projectId, { recordedAt: '2027-01-11T09:15:00.000Z' });
  return projectId;
}

it('shows a project with its address, entry count and last activity', async () => {
  await renderApp({ seed: seedDiary });

  const name = 'Dock Street, Leeds, 3 entries · Today 09:15';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('groups the diary by day, newest first, with each day’s count', async () => {
  await renderApp({ seed: seedDiary, url: (projectId) => `/projects/${projectId}` });

  const headings = await screen.findAllByText(/^(Today|Yesterday), |^\d entr(y|ies)$/);

  expect(headings.map((heading) => heading.props.children)).toEqual([
    'Today, Mon 11 Jan',
    '2 entries',
    'Yesterday, Sun 10 Jan',
    '1 entry',
  ]);
});

it('counts the defects that are overdue on the project’s card', async () => {
  async function seed(account) {
    const projectId = await createTestProject(account);
    for (const defectDueDate of ['2027-01-10', '2027-01-11', null]) {
      await createTestEntry(account, projectId, { category: 'defect', defectDueDate });
    }
  }

  await renderApp({ seed, isOffline: true });

  const name = /3 open defects, 1 overdue$/;
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('requires a name for a new project', async () => {
  await renderApp();
  await pressControl('New project');

  await typeText('Project name', '   ');
  await pressControl('Create project');

  expect(await screen.findByText(/Give the project a name/)).toBeOnTheScreen();
});

it('creates one project on a double tap', async () => {
  const app = await renderApp();
  await pressControl('New project');
  await typeText('Project name', 'Dock Street');
  const button = screen.getByRole('button', { name: 'Create project' });

  await act(async () => fireEvent.press(button));
  await act(async () => fireEvent.press(button));

  await screen.findByRole('button', { name: 'Start log' });
  expect(await listProjects(app.getAccount().store)).toHaveLength(1);
});

describe('at the project limit', () => {
  async function buyPro() {
    await pressControl('Subscribe');
    await pressControl('Done');
  }

  it('continues to the sheet after Pro is bought', async () => {
    await renderApp({ seed: seedTwoProjects, isSynced: true });
    await pressControl('New project');

    await buyPro();

    expect(await screen.findByLabelText('Project name')).toBeOnTheScreen();
  });

  it('opens no sheet after a later purchase from Settings', async () => {
    await renderApp({ seed: seedTwoProjects, isSynced: true });
    await pressControl('New project');
    await pressControl('Close');
    await pressControl('Settings');
    await pressControl('Upgrade to Pro');

    await buyPro();
    await pressControl('Back');
    await pressControl('Actions for Mill Lane');

    await screen.findByText('Edit project');
    expect(screen.queryByLabelText('Project name', { includeHiddenElements: true })).toBeNull();
  });

  it('keeps the typed name when the limit is reached with the sheet open', async () => {
    const app = await renderApp();
    await pressControl('New project');
    await typeText('Project name', 'Canal Wharf');
    await changeOnOtherPhone(app.email, seedTwoProjects);
    await app.getAccount().sync.syncNow();
    await pressControl('Create project');

    await buyPro();

    expect(await screen.findByLabelText('Project name')).toHaveDisplayValue('Canal Wharf');
  });
});

it('asks before closing a form with typed text', async () => {
  await renderApp();
  await pressControl('New project');
  await typeText('Client', 'Northgate Estates');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('saves the site words from the project sheet', async () => {
  const app = await renderApp({ seed: seedDiary });
  await pressControl('Actions for Dock Street');
  await pressControl('Edit project');

  await typeText('Site words', 'Harlow Concrete, grid B2');
  await typeText('Project name', 'Dock Street B');
  await pressControl('Save');

  await screen.findByText('Dock Street B');
  expect(await getProject(app.getAccount().store, app.data)).toMatchObject({
    vocabulary: 'Harlow Concrete, grid B2',
  });
});

it('archives a project without a swipe', async () => {
  await renderApp({ seed: seedDiary });

  await pressControl('Actions for Dock Street');
  await pressControl('Archive');

  expect(await screen.findByRole('button', { name: 'Archived, 1' })).toBeOnTheScreen();
});

it('archives a project with a swipe', async () => {
  await renderApp({ seed: seedDiary });
  await screen.findByText('Dock Street');

  fireEvent(screen.getByText('Dock Street'), 'swipeableWillOpen');
  await pressControl('Archive');

  expect(await screen.findByRole('button', { name: 'Archived, 1' })).toBeOnTheScreen();
});

it('restores a project from the archive', async () => {
  await renderApp({ seed: seedDiary });
  await pressControl('Actions for Dock Street');
  await pressControl('Archive');
  await pressControl('Archived, 1');

  await pressControl('Actions for Dock Street');
  await pressControl('Restore');

  expect(await screen.findByText('Nothing in the archive')).toBeOnTheScreen();
});

it('states how many entries a deletion removes, and how many have not synced', async () => {
  const app = await renderApp({ seed: seedDiary, isSynced: true });
  await screen.findByText('Dock Street');
  await app.getAccount().transcription.run();
  await app.getAccount().sync.syncNow();
  app.setAirplaneMode(true);
  await createTestEntry(app.getAccount(), app.data);

  await pressControl('Actions for Dock Street');
  await pressControl('Delete');

  expect(await screen.findByText(/^Its 4 entries/)).toBeOnTheScreen();
  expect(screen.getByText('1 entry has not synced yet')).toBeOnTheScreen();
});

it('offers the export before a deletion', async () => {
  const app = await renderApp({ seed: seedDiary });
  await pressControl('Actions for Dock Street');
  await pressControl('Delete');

  await pressControl('Export a copy first');

  await screen.findByText('What you get');
  expect(screen).toHavePathname(`/projects/${app.data}/export`);
});

it('returns to Projects after a project is deleted from its diary', async () => {
  await renderApp({ seed: seedDiary, url: (projectId) => `/projects/${projectId}` });

  await pressControl('More actions');
  await pressControl('Delete');
  await pressControl('Delete project');

  expect(await screen.findByText('Create your first project')).toBeOnTheScreen();
});
