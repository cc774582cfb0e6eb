import sharp from 'sharp';

import type { Phone } from '../../support/phone';
import type { Scenes } from '../scene';

const TRANSPARENT_LOGO = `<svg xmlns="http://www.w3.org/2000/svg" width="1800" height="1200" viewBox="0 0 90 60">
  <path d="M0 60V24L20 10v50z" fill="#16447e"/><path d="M26 60V0l26 16v44z" fill="#e8590c"/><path d="M58 60V30h32v30z" fill="#16447e"/>
</svg>`;

async function chooseLogo(phone: Phone, buffer: Buffer) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.press(/^Choose (a|another) logo/);
  await (await fileChooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
}

async function saveName(phone: Phone, name: string) {
  await phone.page.getByRole('textbox', { name: 'Company name' }).fill(name);
  await phone.press('Save');
  await phone.page.getByRole('button', { name: `Company name, ${name}` }).waitFor();
}

export const scenes: Scenes = {
  'company-long-name': async (phone, capture) => {
    await phone.signIn();
    await phone.open('/settings/company');
    await phone.waitForText('Not set');
    await capture('company-empty');

    await phone.press(/^Company name/);
    await capture('company-name');
    await saveName(phone, 'Harlow Build Ltd');
    await chooseLogo(phone, await sharp(Buffer.from(TRANSPARENT_LOGO)).png().toBuffer());
    await phone.waitForText('Remove logo');
    await capture('company-full');

    await phone.press('Remove logo');
    await capture('company-remove-logo');
    await phone.press('Cancel');
    await chooseLogo(phone, Buffer.from('text'));
    await phone.waitForText('That picture couldn’t be used');
    await capture('company-logo-error');

    await phone.press(/^Company name/);
    await saveName(
      phone,
      'Przedsiębiorstwo Budowlano-Montażowe Północ Spółka z ograniczoną odpowiedzialnością',
    );
  },
};
