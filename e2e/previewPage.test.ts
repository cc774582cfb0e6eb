import { expect, it } from 'vitest';

import { createEmail } from './support/phone';
import { useTestBrowser } from './support/testBrowser';

const POLL_OPTIONS = { timeout: 90_000 };

const browser = useTestBrowser();

async function signInWithPanelCode({ page, app }) {
  await app.getByLabel('E-mail address').fill(createEmail());
  await app.getByRole('button', { name: 'Send code' }).click();
  await app.getByLabel('Sign-in code').fill(await page.getByLabel('Sign-in code').innerText());
}

it('shows a newcomer a filled diary after one click', async () => {
  const { page, app } = await browser.openPreviewPage();

  await page.getByRole('button', { name: 'Sign in and load demo project' }).click();

  await expect.poll(() => app.getByText('North scaffold').isVisible(), POLL_OPTIONS).toBe(true);
});

it('puts the phone offline in airplane mode', async () => {
  const { page, app } = await browser.openPreviewPage();

  await page.getByRole('radio', { name: 'Airplane' }).check();

  await expect.poll(() => app.getByText('Connect to sign in').isVisible(), POLL_OPTIONS).toBe(true);
});

it('opens a second phone on the account that signed in with the code from the panel', async () => {
  const { page, app } = await browser.openPreviewPage();
  await signInWithPanelCode({ page, app });
  await app.getByRole('button', { name: 'New project' }).click();
  await app.getByLabel('Project name').fill('Dock Street');
  const pushResponse = page.waitForResponse(/\/sync\/push$/);
  await app.getByRole('button', { name: 'Create project' }).click();
  await pushResponse;

  const secondPage = page.context().waitForEvent('page');
  await page.getByRole('link', { name: 'Open a second phone on this account' }).click();

  const project = (await secondPage).getByTitle('Phone').contentFrame().getByText('Dock Street');
  await expect.poll(() => project.isVisible(), POLL_OPTIONS).toBe(true);
});

it('makes a second tab wait until the first is closed', async () => {
  const { page } = await browser.openPreviewPage();
  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());
  await secondTab.getByText('This phone is open in another tab').waitFor();

  await page.close();

  await expect.poll(() => secondTab.getByTitle('Phone').isVisible(), POLL_OPTIONS).toBe(true);
});
