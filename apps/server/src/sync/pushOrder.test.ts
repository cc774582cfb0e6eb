import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import { buildEntry, buildProject } from '../../test/mutations';
import { applyMutations, pullRows } from '../../test/syncClient';
import { useTestServer } from '../../test/testServer';

const server = useTestServer({ runsWorkers: false });
let account, project, pushId;

beforeEach(async () => {
  account = await server.createAccount();
  project = buildProject();
  pushId = randomUUID();
  await applyMutations(account, [project]);
});

function sendFirstPush(mutations = [buildEntry(project)]) {
  return account.sendRequest('POST', '/sync/push', { pushId, mutations });
}

function sendSecondPush() {
  const mutations = [buildEntry(project)];
  return account.sendRequest('POST', '/sync/push', { previousPushId: pushId, mutations });
}

it('applies a push that follows the one that it names', async () => {
  await sendFirstPush();

  await sendSecondPush();

  expect((await pullRows(account)).entries).toHaveLength(2);
});

it('applies nothing of a push that overtakes the one that it names', async () => {
  await sendSecondPush();

  expect((await pullRows(account)).entries).toEqual([]);
});

it('refuses a push when the one that it names had a rejection', async () => {
  await sendFirstPush([buildEntry(project), buildEntry(buildProject())]);

  expect((await sendSecondPush()).body.code).toBe('push_out_of_order');
});

it('refuses a push when another has come in between', async () => {
  await sendFirstPush();
  await applyMutations(account, [buildEntry(project)]);

  expect((await sendSecondPush()).body.code).toBe('push_out_of_order');
});
