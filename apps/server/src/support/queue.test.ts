import { describe, expect, it } from 'vitest';

import { buildSupportRequest } from '../../test/mutations';
import { JOB_POLL_OPTIONS, listJobStates, skipJobDelays } from '../../test/storedData';
import { applyMutations } from '../../test/syncClient';
import { useTestServer } from '../../test/testServer';
import { SUPPORT_QUEUE } from './queue';

const server = useTestServer();

function waitForJobs(expectedStates) {
  const listOpenStates = async () =>
    (await listJobStates(server, SUPPORT_QUEUE)).filter((state) => state !== 'completed');
  return expect.poll(listOpenStates, JOB_POLL_OPTIONS).toEqual(expectedStates);
}

/** Waits until the queue is empty, and returns what support has received from the account. */
async function receiveMessages({ user }) {
  await waitForJobs([]);
  return server.mailbox
    .getEmails(server.context.supportEmail)
    .map((email) => email.message)
    .filter((message) => message.replyTo.text === user.email);
}

it("marks a Pro account's request as priority", async () => {
  const account = await server.createAccount({ plan: 'pro' });

  await applyMutations(account, [buildSupportRequest({ message: 'Raport nie ma okładki' })]);

  const [message] = await receiveMessages(account);
  expect(message.subject).toBe(`[Priority] Support request from ${account.user.email}`);
  expect(message.text).toContain('Raport nie ma okładki');
});

it('ignores the priority that a free account claims', async () => {
  const account = await server.createAccount();

  await applyMutations(account, [buildSupportRequest({ priority: true })]);

  const [message] = await receiveMessages(account);
  expect(message.subject).toBe(`Support request from ${account.user.email}`);
});

it('sends a request once when it is pushed twice', async () => {
  const account = await server.createAccount();
  const mutations = [buildSupportRequest()];

  await Promise.all([applyMutations(account, mutations), applyMutations(account, mutations)]);

  expect(await receiveMessages(account)).toHaveLength(1);
});

it('sends a request once after an SMTP outage', async () => {
  const account = await server.createAccount();
  server.mailbox.setRefusalReply('451');
  await applyMutations(account, [buildSupportRequest()]);
  await waitForJobs(['retry']);

  server.mailbox.setRefusalReply(null);
  await skipJobDelays(server);

  expect(await receiveMessages(account)).toHaveLength(1);
});

describe('while one account has a backlog', () => {
  const apiOnlyServer = useTestServer({ runsWorkers: false });

  it("another account's request is sent first", async () => {
    const backlog = Array.from({ length: 10 }, () => buildSupportRequest());
    await applyMutations(await apiOnlyServer.createAccount(), backlog);
    const request = buildSupportRequest();
    await applyMutations(await apiOnlyServer.createAccount(), [request]);

    const [nextJob] = await apiOnlyServer.context.jobQueue.fetch(SUPPORT_QUEUE);

    expect(nextJob.data.supportRequestId).toBe(request.rowId);
  });
});
