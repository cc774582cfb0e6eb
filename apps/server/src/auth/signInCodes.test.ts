import { describe, expect, it, onTestFinished } from 'vitest';

import { findTablesContaining } from '../../test/storedData';
import { createTestEmail, getWrongCode, requestCode, signIn, verifyCode } from '../../test/signIn';
import { useTestServer } from '../../test/testServer';
import { signInCodes } from './schema';

const server = useTestServer({ runsWorkers: false });

async function createPendingSignIn() {
  const email = createTestEmail();
  return { email, code: await requestCode(server, email) };
}

function sendWrongGuesses({ email, code }, guessCount) {
  const guesses = Array.from({ length: guessCount }, () => getWrongCode(code));
  return Promise.all(guesses.map((guess) => verifyCode(server, email, guess)));
}

function refuseRecipients(reply) {
  server.mailbox.setRefusalReply(reply);
  onTestFinished(() => server.mailbox.setRefusalReply(null));
}

async function requestCodesDuringOutage(email, requestCount) {
  refuseRecipients('451');
  await Promise.all(Array.from({ length: requestCount }, () => requestCode(server, email)));
  server.mailbox.setRefusalReply(null);
}

describe('POST /auth/request-code', () => {
  it('sends the code in the subject, the text and the HTML', async () => {
    const { email, code } = await createPendingSignIn();

    const [{ message }] = server.mailbox.getEmails(email);

    expect(message).toMatchObject({
      subject: `${code} is your SiteLog sign-in code`,
      text: expect.stringContaining(code),
      html: expect.stringContaining(code),
    });
  });

  it('answers the same for a known and an unknown address', async () => {
    const { user } = await server.createAccount();

    const known = await server.sendRequest('POST', '/auth/request-code', { email: user.email });
    const unknown = await server.sendRequest('POST', '/auth/request-code', {
      email: createTestEmail(),
    });

    expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
  });

  it('stores the code only as a hash', async () => {
    const { code } = await createPendingSignIn();

    const rows = await server.context.db.select().from(signInCodes);

    expect(rows.flatMap(Object.values)).not.toContain(code);
  });

  it('does not store an address that has not signed in', async () => {
    const { email } = await createPendingSignIn();

    expect(await findTablesContaining(server, email)).toEqual([]);
  });

  it.each(['foreman', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'refuses the address %j',
    async (email) => {
      const response = await server.sendRequest('POST', '/auth/request-code', { email });

      expect(response.body.code).toBe('invalid_request');
    },
  );

  it.each([
    ['a temporary failure', '451', 'service_unavailable'],
    ['a refusal to relay', '550 5.7.1', 'service_unavailable'],
    ['a refused sender', '553 5.1.8', 'service_unavailable'],
    ['an unknown mailbox', '550 5.1.1', 'invalid_request'],
  ])('answers %s (SMTP %s) with %s', async (_title, reply, expectedCode) => {
    refuseRecipients(reply);

    const response = await server.sendRequest('POST', '/auth/request-code', {
      email: createTestEmail(),
    });

    expect(response.body.code).toBe(expectedCode);
  });

  it("does not count codes that an SMTP outage stopped toward the address's limit", async () => {
    const email = createTestEmail();
    await requestCodesDuringOutage(email, 5);

    const response = await server.sendRequest('POST', '/auth/request-code', { email });

    expect(response.status).toBe(200);
  });

  it('keeps the earlier code valid when a new one cannot be sent', async () => {
    const { email, code } = await createPendingSignIn();

    await requestCodesDuringOutage(email, 1);

    expect((await verifyCode(server, email, code)).status).toBe(200);
  });
});

describe('POST /auth/verify-code', () => {
  it("creates a free account in the phone's language", async () => {
    const { email, code } = await createPendingSignIn();

    const response = await server.sendRequest('POST', '/auth/verify-code', {
      email,
      code,
      language: 'pl',
    });

    expect(response.body.user).toMatchObject({
      email,
      plan: 'free',
      defaultSpokenLang: 'pl',
      defaultTranscriptLang: 'pl',
    });
  });

  it('finds the same account from an address and a code as people type them', async () => {
    const { user } = await signIn(server, 'foreman@example.com');
    const code = await requestCode(server, 'foreman@example.com');

    const pastedCode = `${code.slice(0, 3)} ${code.slice(3)}`;
    const response = await verifyCode(server, ' Foreman@Example.COM ', pastedCode);

    expect(response.body.user.id).toBe(user.id);
  });

  it('accepts the code at the fifth attempt', async () => {
    const pending = await createPendingSignIn();
    await sendWrongGuesses(pending, 4);

    const response = await verifyCode(server, pending.email, pending.code);

    expect(response.status).toBe(200);
  });

  it('refuses the code after five concurrent wrong guesses', async () => {
    const pending = await createPendingSignIn();
    await sendWrongGuesses(pending, 5);

    const response = await verifyCode(server, pending.email, pending.code);

    expect(response.body.code).toBe('code_invalid');
  });

  it('compares only five of thirty concurrent guesses', async () => {
    await server.context.db.delete(signInCodes);
    const pending = await createPendingSignIn();

    await sendWrongGuesses(pending, 30);

    expect(await server.context.db.select().from(signInCodes)).toMatchObject([{ attemptCount: 5 }]);
  });

  it('accepts a code once, even when it is sent twice at the same time', async () => {
    const { email, code } = await createPendingSignIn();

    const responses = await Promise.all([
      verifyCode(server, email, code),
      verifyCode(server, email, code),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
  });

  it('refuses a code after ten minutes', async () => {
    const { email, code } = await createPendingSignIn();
    server.advanceTime(10 * 60_000);

    const response = await verifyCode(server, email, code);

    expect(response.body.code).toBe('code_invalid');
  });

  it('gives a new code its own five attempts', async () => {
    const pending = await createPendingSignIn();
    await sendWrongGuesses(pending, 5);

    const response = await verifyCode(
      server,
      pending.email,
      await requestCode(server, pending.email),
    );

    expect(response.status).toBe(200);
  });

  it('answers the same for a wrong code and for an address without one', async () => {
    const [wrongGuess] = await sendWrongGuesses(await createPendingSignIn(), 1);

    const unknownAddress = await verifyCode(server, createTestEmail(), '123456');

    expect(unknownAddress.body).toEqual(wrongGuess.body);
  });
});
