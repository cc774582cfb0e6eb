import { createTestEntry, createTestProject } from '@sitelog/core/test/factories';
import { screen, waitFor } from '@testing-library/react-native';

import { pressControl, resumeApp, typeText } from '../../../test/controls';
import { renderApp } from '../../../test/renderApp';

async function seedProjects(account) {
  const projectId = await createTestProject(account, { name: 'Dock Street' });
  await createTestEntry(account, projectId, {
    title: 'Pump arrived late',
    category: 'delay',
    recordedAt: '2027-01-05T07:50:00.000Z',
  });
  await createTestEntry(account, projectId, { title: 'Pęknięcie w ścianie', category: 'defect' });
  const otherId = await createTestProject(account, { name: 'Mill Lane' });
  await createTestEntry(account, otherId, { title: 'Pump serviced' });
  return projectId;
}

async function openDiary() {
  const app = await renderApp({
    seed: seedProjects,
    url: (projectId) => `/projects/${projectId}`,
    isOffline: true,
  });
  await screen.findByText('Pęknięcie w ścianie');
  return app;
}

async function jumpToDate(app, localDate) {
  await pressControl('Go to a date');
  await waitFor(() => expect(app.datePicker.isMounted()).toBe(true));
  app.datePicker.selectDate(localDate);
}

describe('Diary', () => {
  it('shows only the entries of the chosen category', async () => {
    await openDiary();

    await pressControl('Delays', 'radio');

    await waitFor(() => expect(screen.queryByText('Pęknięcie w ścianie')).toBeNull());
    expect(screen.getByText('Pump arrived late')).toBeOnTheScreen();
  });

  it('explains a category without entries', async () => {
    await openDiary();

    await pressControl('Visitors', 'radio');

    expect(await screen.findByText('Nothing in this category')).toBeOnTheScreen();
  });

  it('leaves out later entries after a jump to a date', async () => {
    const app = await openDiary();

    await jumpToDate(app, '2027-01-05');

    await waitFor(() => expect(screen.queryByText('Pęknięcie w ścianie')).toBeNull());
    expect(screen.getByText('Pump arrived late')).toBeOnTheScreen();
  });

  it('gives a heading to an empty day that the user jumps to', async () => {
    const app = await openDiary();

    await jumpToDate(app, '2027-01-07');

    expect(await screen.findByRole('heading', { name: 'Thu 7 Jan' })).toBeOnTheScreen();
  });

  it('moves on to the new day when the app is resumed the next morning', async () => {
    const app = await openDiary();

    app.clock.setTime('2027-01-12T07:00:00.000Z');
    resumeApp();

    expect(await screen.findByRole('heading', { name: 'Today, Tue 12 Jan' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Yesterday, Mon 11 Jan' })).toBeOnTheScreen();
  });

  it('moves on to the new day when midnight passes in the foreground', async () => {
    const app = await openDiary();
    app.clock.advanceTime(Date.parse('2027-01-11T23:59:00.000Z') - app.clock.getTimeMs());

    app.clock.advanceTime(60_000);

    expect(await screen.findByRole('heading', { name: 'Yesterday, Mon 11 Jan' })).toBeOnTheScreen();
  });

  it('names on an “after” entry the defect that it closed', async () => {
    async function seed(account) {
      const projectId = await createTestProject(account);
      await createTestEntry(account, projectId, {
        category: 'defect',
        defectClosedAt: '2027-01-11T10:42:00.000Z',
        defectClosingEntryId: await createTestEntry(account, projectId, { title: 'Made good' }),
      });
      return projectId;
    }

    await renderApp({ seed, isSynced: true, url: (projectId) => `/projects/${projectId}` });

    const name = /Repair of defect 1.*Made good/;
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('shows the number of open defects on the project’s card', async () => {
    await renderApp({ seed: seedProjects, isOffline: true });

    expect(
      await screen.findByRole('button', { name: /^Dock Street.*1 open defect$/ }),
    ).toBeOnTheScreen();
  });
});

describe('Search', () => {
  it('highlights a match that was typed without accents', async () => {
    await openDiary();
    await pressControl('Search');

    await typeText('Search your diary', 'peknie');

    expect(await screen.findByText('Pęknięcie')).toHaveStyle({ backgroundColor: '#FFD21F' });
  });

  it('widens from this project to all', async () => {
    await openDiary();
    await pressControl('Search');
    await typeText('Search your diary', 'serviced');
    await screen.findByText('Nothing found');

    await pressControl('All projects', 'radio');

    expect(
      await screen.findByRole('button', { name: /Mill Lane, Pump serviced/ }),
    ).toBeOnTheScreen();
  });

  it('opens a result', async () => {
    await renderApp({ seed: seedProjects, url: '/search', isOffline: true });
    await typeText('Search your diary', 'late');

    await pressControl(/Pump arrived late/);

    expect(await screen.findByRole('heading', { name: 'Pump arrived late' })).toBeOnTheScreen();
  });
});
