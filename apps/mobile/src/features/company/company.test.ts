import { getCompanyProfile, updateCompanyLogo } from '@sitelog/core';
import { screen } from '@testing-library/react-native';

import { pressControl, typeText } from '../../../test/controls';
import { renderApp } from '../../../test/renderApp';

const LOGO = 'data:image/png;base64,AAAA';

function renderCompany(logo = null) {
  return renderApp({
    seed: async ({ store }) => logo && updateCompanyLogo(store, logo),
    url: '/settings/company',
    isOffline: true,
  });
}

it('saves the company name', async () => {
  await renderCompany();

  await pressControl('Company name, Not set');
  await typeText('Company name', ' Harlow Build ');
  await pressControl('Save');

  expect(
    await screen.findByRole('button', { name: 'Company name, Harlow Build' }),
  ).toBeOnTheScreen();
});

it('shows a chosen logo on the cover', async () => {
  const app = await renderCompany();
  app.photoPicker.queueLibraryPhoto();

  await pressControl('Choose a logo');

  expect(await screen.findByLabelText('Your company logo')).toBeOnTheScreen();
});

it('keeps the logo when the chosen file is not a picture', async () => {
  const app = await renderCompany(LOGO);
  app.photoPicker.queueLibraryPhoto({ bytes: Buffer.from('text') });

  await pressControl('Choose another logo');

  await screen.findByText('That picture couldn’t be used');
  expect((await getCompanyProfile(app.getAccount().store)).logo).toBe(LOGO);
});

it('removes the logo after a confirmation', async () => {
  await renderCompany(LOGO);

  await pressControl('Remove logo');
  await pressControl('Remove');

  expect(await screen.findByRole('button', { name: 'Choose a logo' })).toBeOnTheScreen();
});
