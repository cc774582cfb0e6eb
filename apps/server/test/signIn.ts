import { randomUUID } from 'node:crypto';

export function createTestEmail() {
  return `${randomUUID()}@example.com`;
}

/** Asks for a sign-in code and returns the one that arrived by SMTP. */
export async function requestCode(server, email) {
  await server.sendRequest('POST', '/auth/request-code', { email });
  return server.mailbox.getLatestCode(email);
}

export function verifyCode(server, email, code) {
  return server.sendRequest('POST', '/auth/verify-code', { email, code });
}

/** Signs in as a phone does, and returns the same shape as `server.createAccount`. */
export async function signIn(server, email = createTestEmail()) {
  const { body } = await verifyCode(server, email, await requestCode(server, email));
  const { user, ...session } = body;
  return {
    user,
    session,
    sendRequest: authorizeRequests(server.sendRequest, session.sessionToken),
  };
}

export function authorizeRequests(sendRequest, sessionToken) {
  return (method, requestPath, body?, headers = {}) =>
    sendRequest(method, requestPath, body, { authorization: `Bearer ${sessionToken}`, ...headers });
}

export function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}
