import { expect, it } from 'vitest';

import { useTestBrowser } from './support/testBrowser';

const browser = useTestBrowser();

it('archives a swiped project in a right-to-left layout', async () => {
  const phone = await browser.openPhone({ locale: 'ar' });
  const { page } = phone;
  await phone.signIn({ projects: [{ name: 'Canal Wharf' }], isSynced: true });
  const { y } = await page.getByText('Canal Wharf').boundingBox();

  await page.mouse.move(300, y);
  await page.mouse.down();
  await page.mouse.move(60, y, { steps: 8 });
  const archiveButton = page.getByRole('button', { name: 'Archive', exact: true });
  await archiveButton.waitFor();
  await page.mouse.up();
  await archiveButton.click();

  await page.getByText('Canal Wharf').waitFor({ state: 'hidden' });
  expect(await page.getByRole('button', { name: /^Archived/ }).count()).toBe(1);
});

it('mirrors the layout when Arabic is chosen in Settings', async () => {
  const phone = await browser.openPhone();
  await phone.signIn();
  await phone.open('/settings');
  await phone.press('Interface language');

  await phone.page.getByRole('radio', { name: /العربية/ }).click();

  await phone.page.locator('html[dir=rtl]').waitFor();
  const backButton = await phone.page.getByRole('button', { name: 'رجوع' }).boundingBox();
  expect(backButton.x).toBeGreaterThan(phone.page.viewportSize().width / 2);
});
