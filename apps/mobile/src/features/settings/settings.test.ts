import { getUser } from '@sitelog/core';
import { createTestEntry, createTestProject } from '@sitelog/core/test/factories';
import { act, screen, waitFor } from '@testing-library/react-native';

import { approvePendingPurchases } from '../../../dev/fakeBilling';
import { pressControl, typeText } from '../../../test/controls';
import { renderApp } from '../../../test/renderApp';

async function sendSupportMessage(options) {
  const app = await renderApp({ url: '/settings/support', ...options });
  await typeText('Your message', 'Can I add our logo?');
  await pressControl('Send message');
  return app;
}

describe('Settings', () => {
  it('brings a default language to another phone', async () => {
    const app = await renderApp({ url: '/settings' });
    await pressControl(/^Spoken language/);
    await pressControl(/^Polski/, 'radio');
    await screen.findByRole('button', { name: 'Spoken language, Polski' });
    await app.getAccount().sync.syncNow();

    const otherApp = await renderApp({ email: app.email });

    expect(await getUser(otherApp.getAccount().store)).toMatchObject({ defaultSpokenLang: 'pl' });
  });

  it('lists a recently chosen language first in the picker', async () => {
    await renderApp({ url: '/settings' });
    await pressControl(/^Spoken language/);
    await pressControl(/^Polski/, 'radio');
    await screen.findByRole('button', { name: 'Spoken language, Polski' });

    await pressControl(/^Transcript language/);

    await waitFor(() => expect(screen.getAllByRole('radio')[1]).toHaveAccessibleName(/^Polski/));
  });

  it('says before signing out that unsynced entries stay on the phone', async () => {
    const seed = async (account) => createTestEntry(account, await createTestProject(account));
    await renderApp({ seed, isOffline: true, url: '/settings' });

    await pressControl('Sign out');

    expect(await screen.findByText(/^Unsynced work stays on this phone/)).toBeOnTheScreen();
  });

  it('signs out offline', async () => {
    await renderApp({ isOffline: true, url: '/settings' });

    await pressControl('Sign out');
    await screen.findByText('Sign out?');
    await pressControl('Sign out');

    expect(await screen.findByText('Connect to sign in')).toBeOnTheScreen();
  });

  it('disables account deletion until the word is typed', async () => {
    await renderApp({ url: '/settings/delete-account' });

    await typeText('Type DELETE to confirm', 'DEL');

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('stays signed in when deletion cannot reach the server', async () => {
    await renderApp({ isOffline: true, url: '/settings/delete-account' });

    await typeText('Type DELETE to confirm', 'delete ');
    await pressControl('Delete my account');

    expect(await screen.findByText('We couldn’t confirm the deletion')).toBeOnTheScreen();
  });
});

describe('Support', () => {
  it('queues a message offline and sends it on reconnecting', async () => {
    const app = await sendSupportMessage({ isOffline: true });
    await screen.findByText('Waiting to send');

    app.setAirplaneMode(false);

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  it('marks a Pro member’s message as priority', async () => {
    await sendSupportMessage({ plan: 'pro' });

    expect(await screen.findByText('Sent as priority')).toBeOnTheScreen();
  });

  it('asks before leaving with an unsent message', async () => {
    await renderApp({ url: '/settings/support' });
    await typeText('Your message', 'Half a thought');

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Paywall', () => {
  it('states the renewal terms of the selected package', async () => {
    await renderApp({ url: '/paywall' });

    await pressControl('Monthly, £9.99 a month', 'radio');

    expect(await screen.findByText(/^Renews at £9.99 each month/)).toBeOnTheScreen();
  });

  it.each([
    ['cancelled', 'Purchase cancelled'],
    ['pending', 'Your payment is pending'],
  ])('explains a %s purchase', async (outcome, expectedText) => {
    const app = await renderApp({ url: '/paywall' });
    app.sandbox.setState({ outcome });

    await pressControl('Subscribe');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('explains a failed purchase and reports its cause', async () => {
    const app = await renderApp({ url: '/paywall' });
    app.sandbox.setState({ outcome: 'failed' });

    await pressControl('Subscribe');

    expect(await screen.findByText('The store couldn’t complete this')).toBeOnTheScreen();
    expect(app.takeReportedErrors()).toHaveLength(1);
  });

  it('grants Pro when a pending payment completes', async () => {
    const app = await renderApp({ url: '/paywall' });
    app.sandbox.setState({ outcome: 'pending' });
    await pressControl('Subscribe');
    await screen.findByText('Your payment is pending');

    act(() => approvePendingPurchases(app.sandbox));

    expect(await screen.findByText('You have SiteLog Pro')).toBeOnTheScreen();
  });

  it('says so when there is nothing to restore', async () => {
    await renderApp({ url: '/paywall' });

    await pressControl('Restore purchase');

    expect(await screen.findByText('No subscription found')).toBeOnTheScreen();
  });
});
