import type { Scenes } from '../scene';

export const scenes: Scenes = {
  'sign-in-account-deleted': async (phone, capture) => {
    await phone.signIn({ projects: [{ name: 'Dock Street Block B' }] });
    await phone.open('/settings');
    await phone.waitForText('Free plan');
    await capture('settings-free');

    await phone.press('Interface language');
    await capture('settings-interface-language');
    await phone.press('Close');

    await phone.press('Sign out');
    await phone.waitForText('Sign out?');
    await capture('settings-sign-out');
    await phone.press('Cancel');

    await phone.press('Contact support');
    await phone.press('Send message');
    await phone.waitForText('Write a message');
    await capture('support-invalid');

    await phone.set('device', { network: 'airplane' });
    await phone.page.getByLabel('Your message').fill('Can I add our logo to the reports?');
    await phone.press('Send message');
    await phone.waitForText('Waiting to send');
    await capture('support-queued');
    await phone.press('Back');

    await phone.press('Delete account and data');
    await phone.waitForText('Your whole diary goes');
    await capture('delete-account-unconfirmed');

    await phone.page.getByLabel('Type DELETE to confirm').fill('DELETE');
    await phone.press('Delete my account');
    await phone.waitForText('No connection');
    await capture('delete-account-offline');

    await phone.set('device', { network: 'wifi' });
    await phone.press('Delete my account');
    await phone.waitForText('Your account has been deleted');
  },

  'support-priority': async (phone, capture) => {
    await phone.signIn();
    await phone.set('purchases', { isAvailable: false });
    await phone.open('/paywall?reason=projectLimit');
    await phone.waitForText('Prices couldn’t be loaded');
    await capture('paywall-unavailable');

    await phone.set('purchases', { isAvailable: true });
    await phone.press('Try again');
    await phone.waitForText('Annual');
    await capture('paywall-limit-reached');

    const expectedTexts = {
      cancelled: 'Purchase cancelled',
      failed: 'The store couldn’t complete this',
      pending: 'Your payment is pending',
      purchased: 'You have SiteLog Pro',
    };
    for (const [outcome, expectedText] of Object.entries(expectedTexts)) {
      await phone.set('purchases', { outcome });
      await phone.press('Subscribe');
      await phone.waitForText(expectedText);
      await capture(`paywall-${outcome}`);
    }

    await phone.open('/settings');
    await phone.waitForText('Manage subscription');
    await capture('settings-pro');
    await phone.press('Contact support');
    await phone.waitForText('As a Pro member');
  },
};
