import { launchChromium } from '@sitelog/core/dev/chromium';
import { createSilentWav, pushLinkedReport } from '@sitelog/server/test/audioLinks';
import { buildMutation } from '@sitelog/server/test/mutations';
import { applyMutations, uploadRecording } from '@sitelog/server/test/syncClient';
import { useTestServer } from '@sitelog/server/test/testServer';
import { beforeAll, beforeEach, expect, it } from 'vitest';

const server = useTestServer({ runsWorkers: false });
let browser, page, account, report;

beforeAll(async () => {
  browser = await launchChromium();
  return () => browser.close();
});

beforeEach(async () => {
  account = await server.createAccount();
  const recording = await uploadRecording(account, createSilentWav(24), { extension: 'wav' });
  const link = await pushLinkedReport(account, recording);
  report = link.report;
  page = await browser.newPage();
  await page.goto(server.url + link.linkPath);
  return () => page.close();
});

it('plays a linked clip from the position that the recipient chose', async () => {
  await page.locator('audio').evaluate((audio) => {
    audio.addEventListener('timeupdate', () => (audio.dataset.startSec ??= audio.currentTime));
  });
  await page.getByRole('slider', { name: 'Position' }).fill('20');

  await page.getByRole('button', { name: 'Play' }).click();

  await page.getByText('0:24 / 0:24').waitFor();
  const startSec = await page.locator('audio').getAttribute('data-start-sec');
  expect(Number(startSec)).toBeGreaterThanOrEqual(20);
});

it('says so when a linked clip cannot be loaded', async () => {
  await applyMutations(account, [buildMutation('deleteReport', report.rowId)]);

  await page.getByRole('button', { name: 'Play' }).click();

  expect(await page.getByRole('alert').textContent()).toContain('could not be played');
});
