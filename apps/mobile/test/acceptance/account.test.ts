import { listProjects } from '@sitelog/core';
import { screen } from '@testing-library/react-native';

import { pressControl, typeText } from '../controls';
import {
  createProjectThroughScreens,
  submitProjectSheet,
  seedTwoProjects,
  signInThroughScreens,
} from '../diaryDriver';
import { createTestEmail } from '../harness/testAccount';
import { renderApp, renderSignedOutApp } from '../renderApp';

it('Acceptance 1: a third project on a free account opens the Paywall and is not created', async () => {
  const app = await renderSignedOutApp();
  await signInThroughScreens(createTestEmail());
  for (const name of ['Dock Street', 'Mill Lane']) {
    await createProjectThroughScreens(name);
    await pressControl('Back');
  }

  await pressControl('New project');

  expect(await screen.findByText(/The free plan holds 2 projects/)).toBeOnTheScreen();
  expect(screen).toHavePathname('/paywall');
  expect(await listProjects(app.getAccount().store)).toHaveLength(2);
});

it('Acceptance 10: buying Pro allows a third project, and restore reinstates Pro on a fresh install', async () => {
  const app = await renderApp({ seed: seedTwoProjects, isSynced: true });
  await pressControl('New project');
  await pressControl('Subscribe');
  await screen.findByText('You have SiteLog Pro');
  await pressControl('Done');
  await submitProjectSheet('Canal Wharf');
  await app.getAccount().sync.syncNow();

  // A second phone gets the third project only if the server accepted it.
  await renderApp({ email: app.email });
  expect(await screen.findByText('Canal Wharf')).toBeOnTheScreen();

  // Only an account that the server does not know as Pro shows that Restore did the work.
  await renderApp({ email: app.email, url: '/settings/delete-account' });
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressControl('Delete my account');
  await screen.findByText('Your account has been deleted');
  const freshInstall = await renderApp({ email: app.email, url: '/paywall' });
  await screen.findByText('Annual');
  freshInstall.sandbox.setState(app.sandbox.getState());

  await pressControl('Restore purchase');

  expect(await screen.findByText('You have SiteLog Pro')).toBeOnTheScreen();
});

it('Acceptance 11: deleting the account signs out, and signing in again shows no projects', async () => {
  const app = await renderApp({ seed: seedTwoProjects, isSynced: true, url: '/settings' });
  await pressControl('Delete account and data');
  await typeText('Type DELETE to confirm', 'DELETE');

  await pressControl('Delete my account');
  await screen.findByText('Your account has been deleted');
  await signInThroughScreens(app.email);

  expect(await screen.findByText('Create your first project')).toBeOnTheScreen();
});
