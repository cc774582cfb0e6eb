import { expect, it } from 'vitest';

import { useTestBrowser } from './support/testBrowser';

const browser = useTestBrowser();

it('keeps an unsynced entry and its photo over a reload', async () => {
  const phone = await browser.openPhone();
  await phone.signIn();
  await phone.set('device', { network: 'airplane' });
  const [{ projectId }] = await phone.setUp({
    projects: [{ name: 'Dock Street', entries: [{ text: 'Wall is cracked', photos: ['crack'] }] }],
  });

  await phone.restart();

  await phone.open(`/projects/${projectId}`);
  await phone.waitForText('Wall is cracked');
  const thumbnail = phone.page.locator('img[src^="blob:"]').last();
  const width = await thumbnail.evaluate((image) => image.decode().then(() => image.naturalWidth));
  expect(width).toBeGreaterThan(0);
});

it('erases the files of a deleted account from the browser', async () => {
  const phone = await browser.openPhone();
  await phone.signIn({ projects: [{ name: 'Dock Street', entries: [{ text: 'Slab poured' }] }] });
  const countDirectories = () =>
    phone.page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      return (await Array.fromAsync(root.keys())).length;
    });
  expect(await countDirectories()).toBe(1);

  await phone.open('/settings/delete-account');
  await phone.page.getByRole('textbox').fill('DELETE');
  await phone.press(/^Delete/);

  await expect.poll(countDirectories, { timeout: 30_000 }).toBe(0);
});
