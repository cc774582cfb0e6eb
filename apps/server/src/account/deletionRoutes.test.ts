import { describe, expect, it } from 'vitest';

import { createTestEmail, getWrongCode, requestCode, verifyCode } from '../../test/signIn';
import { useTestServer } from '../../test/testServer';
import { findAccount } from './accounts';

const server = useTestServer({ runsWorkers: false });

async function submitForm(path, fields, acceptLanguage = 'en') {
  const response = await fetch(server.url + path, {
    method: 'POST',
    headers: { 'accept-language': acceptLanguage },
    body: new URLSearchParams(fields),
  });
  return response.text();
}

async function requestDeletionCode(email) {
  await submitForm('/delete-account', { email });
  return server.mailbox.getLatestCode(email);
}

function confirmDeletion(email, code) {
  return submitForm('/delete-account/confirm', { email, code });
}

it('warns that a store subscription continues', async () => {
  const response = await server.sendRequest('GET', '/delete-account');

  expect(response.body.toString()).toContain('Cancel it in the App Store or Google Play');
});

it('deletes the account with the e-mailed code', async () => {
  const { user, sendRequest } = await server.createAccount();

  const html = await confirmDeletion(user.email, await requestDeletionCode(user.email));

  expect(html).toContain('Your account is deleted');
  expect((await sendRequest('GET', '/sync/pull')).body.code).toBe('account_deleted');
});

it('keeps the account and shows the form again after a wrong code', async () => {
  const { user } = await server.createAccount();

  const html = await confirmDeletion(
    user.email,
    getWrongCode(await requestDeletionCode(user.email)),
  );

  expect(html).toContain('That code is wrong or has expired');
  expect(await findAccount(server.context.db, user.email)).toBeDefined();
});

it('does not accept a sign-in code', async () => {
  const { user } = await server.createAccount();

  await confirmDeletion(user.email, await requestCode(server, user.email));

  expect(await findAccount(server.context.db, user.email)).toBeDefined();
});

it('sends a code that cannot sign in', async () => {
  const email = createTestEmail();

  const response = await verifyCode(server, email, await requestDeletionCode(email));

  expect(response.body.code).toBe('code_invalid');
});

it('shows the same page for a known and an unknown address', async () => {
  const { user } = await server.createAccount();
  const unknownEmail = createTestEmail();

  const knownHtml = await submitForm('/delete-account', { email: user.email });
  const unknownHtml = await submitForm('/delete-account', { email: unknownEmail });

  expect(unknownHtml.replaceAll(unknownEmail, user.email)).toBe(knownHtml);
});

it('tells the owner of an address without an account that there is nothing to delete', async () => {
  const email = createTestEmail();

  const html = await confirmDeletion(email, await requestDeletionCode(email));

  expect(html).toContain('Nothing to delete');
});

it('shows an invalid address again as text', async () => {
  const html = await submitForm('/delete-account', { email: '"><img src=x>' });

  expect(html).toContain('value="&quot;&gt;&lt;img src=x&gt;"');
});

describe("in the browser's language", () => {
  it.each([
    ['ja,de-AT;q=0.9,en;q=0.8', 'Konto löschen'],
    ['es-MX', 'Elimina tu cuenta'],
    ['fr', 'Supprimer votre compte'],
    ['pl', 'Usuń konto'],
    ['ja', 'Delete your account'],
  ])('answers %s with the heading %s', async (acceptLanguage, expectedHeading) => {
    const headers = { 'accept-language': acceptLanguage };

    const response = await server.sendRequest('GET', '/delete-account', undefined, headers);

    expect(response.body.toString()).toContain(`<h1>${expectedHeading}</h1>`);
  });

  it('runs right to left in Arabic', async () => {
    const html = await submitForm('/delete-account', { email: createTestEmail() }, 'ar-SA');

    expect(html).toContain('<html lang="ar" dir="rtl">');
  });

  it('shows an error', async () => {
    const html = await submitForm('/delete-account', { email: 'foreman' }, 'pl');

    expect(html).toContain('Podaj adres w rodzaju');
  });

  it('sends the code', async () => {
    const email = createTestEmail();

    await submitForm('/delete-account', { email }, 'de');

    expect(server.mailbox.getEmails(email)[0].message.subject).toContain('Ihr Code zum Löschen');
  });

  it('accepts a code typed in Arabic digits', async () => {
    const { user } = await server.createAccount();
    const code = await requestDeletionCode(user.email);

    await confirmDeletion(
      user.email,
      code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]),
    );

    expect(await findAccount(server.context.db, user.email)).toBeUndefined();
  });
});
