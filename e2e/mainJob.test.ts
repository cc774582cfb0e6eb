import { readFile } from 'node:fs/promises';

import { expect, it } from 'vitest';

import { getSampleText } from '../apps/server/dev/fakeSpeechEngines';
import { readPdf } from '../packages/core/test/readPdf';
import type { Phone } from './support/phone';
import { useTestBrowser } from './support/testBrowser';

const TEST_TIMEOUT_MS = 300_000;

const browser = useTestBrowser();

async function signInWithCode(phone: Phone) {
  await phone.page.getByLabel('E-mail address').fill(phone.email);
  await phone.press('Send code');
  await phone.waitForText('Check your e-mail');
  await phone.page.getByLabel('Sign-in code').fill(await phone.getSignInCode());
}

async function createProject(phone: Phone, name: string) {
  await phone.press('New project');
  await phone.page.getByLabel('Project name').fill(name);
  await phone.press('Create project');
}

async function recordEntryWithPhoto(phone: Phone) {
  await phone.press('Start log');
  await phone.press(/^Record$/);
  await phone.waitForText(/^0:(0[2-9]|[1-5]\d)$/);
  await phone.press(/^Photo$/);
  await phone.press('Shutter');
  await phone.press('Done');
  await phone.waitForText('1 of 20 photos');
  await phone.press('Save');
}

async function savePdf(phone: Phone) {
  const download = phone.page.waitForEvent('download');
  await phone.press('Save to files');
  return readPdf(await readFile(await (await download).path()), { readsImages: true });
}

it(
  'turns a recording and a photo into a transcript and a PDF',
  async () => {
    const phone = await browser.openPhone();
    await signInWithCode(phone);
    await createProject(phone, 'Dock Street');

    await recordEntryWithPhoto(phone);
    await phone.waitForText(getSampleText('en'));
    await phone.press(/^Report$/);
    await phone.press('Generate');
    await phone.page
      .getByRole('img', { name: 'PDF page 1' })
      .and(phone.page.locator('[aria-busy=false]'))
      .waitFor();

    const { pages } = await savePdf(phone);
    expect(pages.at(-1).text).toContain(getSampleText('en'));
    expect(pages.at(-1).images).toHaveLength(1);
  },
  TEST_TIMEOUT_MS,
);
