import { MAX_TRANSCRIPT_LENGTH } from '@sitelog/protocol';
import { signIn } from '@sitelog/server/test/signIn';
import { pullRows } from '@sitelog/server/test/syncClient';
import { useTestServer } from '@sitelog/server/test/testServer';
import { describe, expect, it } from 'vitest';

import { discardRejection, listRejections, retryRejection } from '.';
import { createTestEntry } from '../../test/factories';
import {
  createErrorResponse,
  createPhonePair,
  createPhoneWithProject,
  failPushesContaining,
  getSyncState,
  getTitle,
  reconnect,
  syncInTurn,
  syncRepeatedly,
} from '../../test/syncFixtures';
import { updateEntryTitle } from '../entries';
import { editTranscript } from '../transcription';

const server = useTestServer({ runsWorkers: false });

async function saveThreeEntriesOffline() {
  const { phone, projectId } = await createPhoneWithProject(server);
  phone.setOffline(true);
  const entryIds = [];
  for (const title of ['First', 'Second', 'Third']) {
    entryIds.push(await createTestEntry(phone, projectId, { title }));
  }
  return { phone, entryIds };
}

function getSyncStates(phone, entryIds) {
  return Promise.all(entryIds.map((entryId) => getSyncState(phone, entryId)));
}

describe('a batch with one bad entry', () => {
  it('syncs the others when the server rejects it', async () => {
    const { phone, entryIds } = await saveThreeEntriesOffline();
    phone.interceptRequests(({ path, body }, sendRequest) =>
      path === '/sync/push' ? sendRequest({ body: body.replace('"Second"', '2') }) : undefined,
    );

    await reconnect(phone);

    expect(await getSyncStates(phone, entryIds)).toEqual(['synced', 'error', 'synced']);
    expect(await listRejections(phone.store)).toMatchObject([
      { id: entryIds[1], reason: 'invalid_mutation' },
    ]);
  });

  it('syncs the others when it keeps failing the whole request', async () => {
    const { phone, entryIds } = await saveThreeEntriesOffline();
    failPushesContaining(phone, 'Second');

    phone.setOffline(false);
    await syncRepeatedly(phone);

    expect(await getSyncStates(phone, entryIds)).toEqual(['synced', 'error', 'synced']);
    expect(await listRejections(phone.store)).toMatchObject([
      { id: entryIds[1], reason: 'server_failed' },
    ]);
  });

  it.each([
    ['on request', (phone, entryId) => retryRejection(phone.store, entryId)],
    ['at the next launch', (phone) => phone.restart()],
  ])('sends it again %s', async (_name, triggerRetry) => {
    const { phone, entryIds } = await saveThreeEntriesOffline();
    failPushesContaining(phone, 'Second');
    phone.setOffline(false);
    await syncRepeatedly(phone);
    phone.interceptRequests(null);

    await triggerRetry(phone, entryIds[1]);
    await phone.syncNow();

    expect(await getSyncState(phone, entryIds[1])).toBe('synced');
  });
});

it('sets nothing aside while every push fails', async () => {
  const { phone, entryIds } = await saveThreeEntriesOffline();
  phone.interceptRequests(({ path }) =>
    path === '/sync/push' ? createErrorResponse('internal_error') : undefined,
  );

  phone.setOffline(false);
  await syncRepeatedly(phone);

  expect(await getSyncStates(phone, entryIds)).toEqual(['local', 'local', 'local']);
});

describe('an outbox of several batches', () => {
  /** Two of these do not fit in a phone's first batches. */
  const createLongText = (character) => character.repeat(MAX_TRANSCRIPT_LENGTH);

  /** A restart resets the batch size, which grows on a fast link. */
  async function createOfflinePhone() {
    const { phone, entryId } = await createPhonePair(server);
    phone.setOffline(true);
    await phone.restart();
    return { phone, entryId };
  }

  async function getServerTitle({ email }) {
    return (await pullRows(await signIn(server, email))).entries[0].title;
  }

  it('does not send again the batch before one that failed', async () => {
    const { phone, entryId } = await createOfflinePhone();
    await editTranscript(phone.store, entryId, createLongText('一'));
    await editTranscript(phone.store, entryId, createLongText('二'));
    phone.interceptRequests(({ body }) =>
      body?.includes('二') ? createErrorResponse('service_unavailable') : undefined,
    );

    await reconnect(phone);
    await phone.syncNow();

    expect(phone.requests.filter(({ body }) => body?.includes('一'))).toHaveLength(1);
  });

  it('sends the second batch before the first is answered', async () => {
    const { phone, entryId } = await createOfflinePhone();
    await editTranscript(phone.store, entryId, createLongText('一'));
    await editTranscript(phone.store, entryId, createLongText('二'));
    let inFlightCount = 0;
    const inFlightCounts = [];
    phone.interceptRequests(({ path }, sendRequest) => {
      if (path !== '/sync/push') return undefined;
      inFlightCounts.push(++inFlightCount);
      return sendRequest().finally(() => (inFlightCount -= 1));
    });

    await reconnect(phone);

    expect(Math.max(...inFlightCounts)).toBe(2);
  });

  it('does not apply a later batch that depends on a rejected mutation', async () => {
    const { phone, entryId } = await createOfflinePhone();
    await updateEntryTitle(phone.store, entryId, 'Rejected');
    await editTranscript(phone.store, entryId, createLongText('x'));
    await editTranscript(phone.store, entryId, createLongText('y'));
    await updateEntryTitle(phone.store, entryId, 'Later');
    phone.interceptRequests(({ path, body }, sendRequest) =>
      path === '/sync/push' ? sendRequest({ body: body.replace('"Rejected"', '2') }) : undefined,
    );

    await reconnect(phone);

    expect(await getServerTitle(phone)).not.toBe('Later');
  });

  it('keeps the order of edits when the second batch overtakes the first', async () => {
    const { phone, entryId } = await createOfflinePhone();
    await updateEntryTitle(phone.store, entryId, 'Earlier');
    await editTranscript(phone.store, entryId, createLongText('x'));
    await editTranscript(phone.store, entryId, createLongText('y'));
    await updateEntryTitle(phone.store, entryId, 'Later');
    let releaseFirstBatch;
    const secondAnswer = new Promise((resolve) => (releaseFirstBatch = resolve));
    phone.interceptRequests(async ({ body }, sendRequest) => {
      if (body?.includes('Earlier')) await secondAnswer;
      return sendRequest().finally(releaseFirstBatch);
    });

    await reconnect(phone);

    expect(await getServerTitle(phone)).toBe('Later');
  });
});

it('splits an outbox that exceeds the size of one request', async () => {
  const { phone, entryId } = await createPhonePair(server);
  phone.setOffline(true);
  for (let count = 0; count < 20; count++) {
    await editTranscript(phone.store, entryId, '裂'.repeat(MAX_TRANSCRIPT_LENGTH));
  }

  await reconnect(phone);

  expect(await getSyncState(phone, entryId)).toBe('synced');
});

it("keeps a mutation that is answered with another mutation's result", async () => {
  const { phone, entryIds } = await saveThreeEntriesOffline();
  phone.interceptRequests(({ path, body }, sendRequest) => {
    if (path !== '/sync/push') return undefined;
    const request = JSON.parse(body);
    request.mutations.reverse();
    return sendRequest({ body: JSON.stringify(request) });
  });

  await reconnect(phone);

  expect(await getSyncStates(phone, entryIds)).toEqual(['local', 'local', 'local']);
  expect(phone.reportedErrors.splice(0)).toMatchObject([
    { message: expect.stringContaining('does not answer') },
  ]);
});

describe('a rejected edit', () => {
  async function createRejectedEdit() {
    const pair = await createPhonePair(server, { title: 'Original' });
    failPushesContaining(pair.phone, 'Rejected');
    await updateEntryTitle(pair.phone.store, pair.entryId, 'Rejected');
    await syncRepeatedly(pair.phone);
    return pair;
  }

  it('is not overwritten by a pull', async () => {
    const { phone, otherPhone, entryId } = await createRejectedEdit();

    await updateEntryTitle(otherPhone.store, entryId, 'From the other phone');
    await syncInTurn(otherPhone, phone);

    expect(await getTitle(phone, entryId)).toBe('Rejected');
  });

  it('holds back later edits of the row, so that a retry keeps their order', async () => {
    const { phone, otherPhone, entryId } = await createRejectedEdit();
    await updateEntryTitle(phone.store, entryId, 'Later');
    await phone.syncNow();
    phone.interceptRequests(null);

    await retryRejection(phone.store, entryId);
    await syncInTurn(phone, otherPhone);

    expect(await getTitle(otherPhone, entryId)).toBe('Later');
  });

  it("gives way to the server's value when it is discarded", async () => {
    const { phone, entryId } = await createRejectedEdit();

    await discardRejection(phone.store, entryId);
    await phone.syncNow();

    expect(await getTitle(phone, entryId)).toBe('Original');
    expect(await getSyncState(phone, entryId)).toBe('synced');
  });
});
