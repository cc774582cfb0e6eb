import { createTestEntry, createTestProject } from '@sitelog/core/test/factories';
import { screen } from '@testing-library/react-native';

import { pressControl, typeText } from './controls';
import { getSignInCode, setUpAccount } from './harness/testAccount';
import { createTestPhone } from './harness/testPhone';
import { renderApp } from './renderApp';

export async function seedTwoProjects(account) {
  await createTestProject(account, { name: 'Dock Street' });
  await createTestProject(account, { name: 'Mill Lane' });
}

/** Signs in on a new phone, runs `seed(account)` there, and syncs it. */
export function changeOnOtherPhone(email, seed) {
  return setUpAccount(createTestPhone(), { email, seed, isSynced: true });
}

export async function requestCode(email: string) {
  await typeText('E-mail address', email);
  await pressControl('Send code');
  await screen.findByText('Check your e-mail');
}

export async function signInThroughScreens(email: string) {
  await requestCode(email);
  await typeText('Sign-in code', await getSignInCode(email));
  await screen.findByRole('heading', { name: 'Projects' });
}

/** Starts on Projects, and ends in the new project's diary. */
export async function createProjectThroughScreens(name: string) {
  await pressControl('New project');
  await submitProjectSheet(name);
}

export async function submitProjectSheet(name: string) {
  await typeText('Project name', name);
  await pressControl('Create project');
  await screen.findByText('Your diary starts here');
}

/** Opens Entry Detail on a new entry. `buildValues(account)` overrides the entry's values. */
export function openEntry(buildValues?, options = {}) {
  return renderApp({
    seed: async (account) =>
      createTestEntry(account, await createTestProject(account), await buildValues?.(account)),
    url: (entryId) => `/entries/${entryId}`,
    ...options,
  });
}

export async function editTranscriptThroughScreens(text: string) {
  await screen.findByText('Transcribed');
  await pressControl('Edit transcript');
  await typeText('Transcript', text);
  await pressControl('Save');
  await screen.findByText('Edited');
}
