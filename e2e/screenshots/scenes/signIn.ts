import type { Scenes } from '../scene';

export const scenes: Scenes = {
  'sign-in-code-wrong': async (phone, capture) => {
    await phone.waitForText('Walk the site');
    await capture('sign-in-first-use');

    await phone.set('device', { network: 'airplane' });
    await phone.waitForText('Connect to sign in');
    await capture('sign-in-offline');
    await phone.set('device', { network: 'wifi' });

    await phone.page.getByLabel('E-mail address').fill('foreman@');
    await phone.press('Send code');
    await phone.waitForText('Enter an address');
    await capture('sign-in-invalid-address');

    await phone.page.getByLabel('E-mail address').fill(phone.email);
    await phone.press('Send code');
    await phone.page.getByLabel('Sign-in code').fill('481');
    await capture('sign-in-code');

    const code = await phone.getSignInCode();
    await phone.page.getByLabel('Sign-in code').fill(code === '481516' ? '481517' : '481516');
    await phone.waitForText('That code is wrong');
  },

  'sign-in-rate-limited': async (phone, capture) => {
    await phone.page.getByLabel('E-mail address').fill('foreman@example.com');
    await phone.failRequests('/auth/request-code');
    await phone.press('Send code');
    await phone.waitForText('We couldn’t sign you in');
    await capture('sign-in-server-error');

    await phone.failRequests('/auth/request-code', 'rate_limited');
    await phone.press('Send code');
    await phone.waitForText('Too many tries');
  },

  'sign-in-session-ended': async (phone) => {
    await phone.signIn();
    await phone.failRequests('/sync', 'refresh_refused');
    await phone.restart();
    await phone.waitForText('Please sign in again');
  },
};
