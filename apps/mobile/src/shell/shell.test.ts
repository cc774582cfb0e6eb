import { createTestEntry, createTestProject } from '@sitelog/core/test/factories';
import { screen } from '@testing-library/react-native';

import { pressControl, resumeApp, setAppState } from '../../test/controls';
import { renderApp } from '../../test/renderApp';

async function openProjects() {
  const app = await renderApp({ isOffline: true });
  await screen.findByText('Create your first project');
  return app;
}

it('syncs when the app returns to the foreground', async () => {
  const app = await openProjects();
  const syncNow = jest.spyOn(app.getAccount().sync, 'syncNow');

  resumeApp();

  expect(syncNow).toHaveBeenCalled();
});

it('slows the polling in the background', async () => {
  const app = await openProjects();
  const setForeground = jest.spyOn(app.getAccount().sync, 'setForeground');

  setAppState('background');

  expect(setForeground).toHaveBeenLastCalledWith(false);
});

it('starts and opens a diary while the server never answers', async () => {
  async function seed(account) {
    await createTestEntry(account, await createTestProject(account), { title: 'Slab pour' });
  }
  const app = await renderApp({ seed, isOffline: true });
  const fetch = jest.fn(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  app.services.fetch = fetch;
  app.setAirplaneMode(false);

  await app.restart();
  await pressControl(/^Dock Street Block B/);

  expect(await screen.findByText('Slab pour')).toBeOnTheScreen();
  expect(fetch).toHaveBeenCalled();
});

it('recovers from a failed database read with Try again', async () => {
  const app = await openProjects();
  // React logs each error that a boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const error = new Error('disk I/O error');
  const read = jest.spyOn(app.getAccount().store, 'read').mockRejectedValue(error);
  await pressControl('Settings');
  await screen.findByRole('button', { name: 'Try again' });
  read.mockRestore();

  await pressControl('Try again');

  expect(await screen.findByRole('heading', { name: /^(Projects|Settings)$/ })).toBeOnTheScreen();
  expect(app.takeReportedErrors()).toContain(error);
  logError.mockRestore();
});
