import { screen, waitFor } from '@testing-library/react-native';

import { pressControl, typeText } from '../controls';
import { requestCode } from '../diaryDriver';
import { createTestEmail, getSignInCode } from '../harness/testAccount';
import { renderApp, renderSignedOutApp } from '../renderApp';

it('asks for a connection on an offline first launch', async () => {
  await renderSignedOutApp({ isOffline: true });

  expect(await screen.findByText('Connect to sign in')).toBeOnTheScreen();
});

it('explains an incomplete e-mail address', async () => {
  await renderSignedOutApp();

  await typeText('E-mail address', 'foreman@');
  await pressControl('Send code');

  expect(await screen.findByText('Enter an address like you@company.com.')).toBeOnTheScreen();
});

it.each([
  ['with a space', (code) => `${code.slice(0, 3)} ${code.slice(3)}`],
  ['in Arabic digits', (code) => code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit])],
])('accepts an untidy address and a code %s', async (_description, formatCode) => {
  const email = createTestEmail();
  await renderSignedOutApp();
  await requestCode(` ${email.toUpperCase()} `);

  await typeText('Sign-in code', formatCode(await getSignInCode(email)));

  expect(await screen.findByText('Create your first project')).toBeOnTheScreen();
});

it('explains a wrong code', async () => {
  const email = createTestEmail();
  await renderSignedOutApp();
  await requestCode(email);

  await typeText('Sign-in code', (await getSignInCode(email)) === '000000' ? '000001' : '000000');

  expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
});

it('accepts a code that is pasted behind a wrong one', async () => {
  const email = createTestEmail();
  await renderSignedOutApp();
  await requestCode(email);
  const code = await getSignInCode(email);
  const wrongCode = code === '000000' ? '000001' : '000000';
  await typeText('Sign-in code', wrongCode);
  await screen.findByText(/That code is wrong/);

  await typeText('Sign-in code', wrongCode + code);

  expect(await screen.findByText('Create your first project')).toBeOnTheScreen();
});

it('opens Projects offline with a stored session', async () => {
  await renderApp({ isOffline: true });

  expect(await screen.findByText('Create your first project')).toBeOnTheScreen();
});

it('leads from an unknown link back to Projects', async () => {
  await renderApp({ url: '/no-such-screen' });

  await pressControl('Go to projects');

  expect(await screen.findByText('Create your first project')).toBeOnTheScreen();
});

it('starts on a second try when the secure storage was unreadable', async () => {
  const app = await renderApp({ isOffline: true });
  const readItem = jest.spyOn(app.services.secureStorage, 'getItem');
  readItem.mockRejectedValueOnce(new Error('keychain is locked'));
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);

  const restart = app.restart();
  await waitFor(() => expect(readItem).toHaveBeenCalled());
  await pressControl('Try again');
  await restart;

  expect(await screen.findByText('Create your first project')).toBeOnTheScreen();
});
