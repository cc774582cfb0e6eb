import { createTestProject } from '@sitelog/core/test/factories';
import { screen, waitFor } from '@testing-library/react-native';

import { pressControl, typeText } from '../../../test/controls';
import { renderApp, renderSignedOutApp } from '../../../test/renderApp';

async function selectArabic() {
  await pressControl(/Interface language/);
  await pressControl(/العربية/, 'radio');
  await screen.findByText('الإعدادات');
  await waitFor(() => expect(screen.queryByRole('radio')).toBeNull());
}

it("starts in the first of the phone's languages that it has", async () => {
  await renderSignedOutApp({ deviceLocales: ['ja-JP', 'pl-PL', 'en-GB'] });

  expect(await screen.findByText('Wyślij kod')).toBeOnTheScreen();
});

it('asks for the code e-mail in the interface language', async () => {
  const fetch = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
  await renderSignedOutApp({ deviceLocales: ['de-DE'], services: { fetch } });

  await typeText('E-Mail-Adresse', 'polier@example.com');
  await pressControl('Code senden');

  await waitFor(() => expect(fetch).toHaveBeenCalled());
  expect(JSON.parse(fetch.mock.lastCall[1].body)).toMatchObject({ language: 'de' });
});

it('mirrors the layout when Arabic is selected', async () => {
  const app = await renderApp({ url: '/settings' });

  await selectArabic();

  expect(app.services.applyLayoutDirection).toHaveBeenLastCalledWith('rtl');
});

it('keeps the selected language after a restart', async () => {
  const app = await renderApp({ url: '/settings' });
  await selectArabic();

  await app.restart();

  expect(await screen.findByText('أنشئ مشروعك الأول')).toBeOnTheScreen();
});

it('leaves the direction alone during a recording', async () => {
  const app = await renderApp({ seed: (account) => createTestProject(account), url: '/settings' });
  await app.getAccount().capture.startRecording(app.data);

  await selectArabic();

  expect(app.services.applyLayoutDirection).not.toHaveBeenCalledWith('rtl');
});

it('finds a language by its name in the interface language', async () => {
  await renderApp({ deviceLocales: ['de-DE'], url: '/settings' });
  await pressControl(/Gesprochene Sprache/);

  await typeText('Sprache suchen', ' TURKISCH');

  expect(await screen.findByRole('radio', { name: /Türkçe/ })).toBeOnTheScreen();
  expect(screen.getAllByRole('radio')).toHaveLength(1);
});
