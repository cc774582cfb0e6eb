import { createTestProject } from '@sitelog/core/test/factories';
import { screen } from '@testing-library/react-native';

import { renderApp, renderSignedOutApp } from './renderApp';

it('starts a fresh install on the sign-in route', async () => {
  await renderSignedOutApp();

  expect(screen).toHavePathname('/sign-in');
});

it('keeps the session and the data over a restart', async () => {
  const app = await renderApp({ seed: (account) => createTestProject(account, { name: 'Quay' }) });
  const previousAccount = app.getAccount();

  await app.restart();

  expect(await screen.findByText('Quay')).toBeOnTheScreen();
  expect(app.getAccount()).not.toBe(previousAccount);
});

it('shows synced data on a second phone', async () => {
  const { email } = await renderApp({
    seed: (account) => createTestProject(account, { name: 'Quay' }),
    isSynced: true,
  });

  await renderApp({ email, isOffline: true });

  expect(await screen.findByText('Quay')).toBeOnTheScreen();
});
