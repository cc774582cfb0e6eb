import { screen } from '@testing-library/react-native';

import { pressControl, resumeApp } from '../../test/controls';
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
