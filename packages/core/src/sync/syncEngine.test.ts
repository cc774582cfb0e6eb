import { useTestServer } from '@sitelog/server/test/testServer';
import { describe, expect, it, vi } from 'vitest';

import { countWaitingEntries, getFirstDownloadProgress } from '.';
import { createTestClip, createTestEntry } from '../../test/factories';
import {
  createErrorResponse,
  createNetworkError,
  createPhonePair,
  createPhoneWithProject,
  createSyncPhone,
  getSyncState,
  getTitle,
  listEntryRows,
  listStoredFileNames,
  reconnect,
  syncInTurn,
  waitUntil,
} from '../../test/syncFixtures';
import { getUser, updateUser } from '../account';
import { deleteEntry, getEntry, updateEntryTitle } from '../entries';
import { getProject, updateProject } from '../projects';

const server = useTestServer({ runsWorkers: false });

describe('when sync runs', () => {
  it('syncs an entry after the write, unasked', async () => {
    const { phone, projectId } = await createPhoneWithProject(server);

    const entryId = await createTestEntry(phone, projectId);

    await expect(
      waitUntil(async () => (await getSyncState(phone, entryId)) === 'synced'),
    ).resolves.toBe(true);
  });

  it('keeps an entry waiting while offline, and syncs it on reconnect', async () => {
    const { phone, projectId } = await createPhoneWithProject(server);
    phone.setOffline(true);
    const entryId = await createTestEntry(phone, projectId);
    await phone.syncNow();
    expect(await countWaitingEntries(phone.store)).toBe(1);

    phone.setOffline(false);
    await waitUntil(async () => (await getSyncState(phone, entryId)) === 'synced');

    expect(await countWaitingEntries(phone.store)).toBe(0);
  });

  it('sends what is left after a restart', async () => {
    const { phone, projectId } = await createPhoneWithProject(server);
    phone.interceptRequests(() => Promise.reject(createNetworkError()));
    const entryId = await createTestEntry(phone, projectId);
    await phone.manager.close();
    phone.interceptRequests(null);

    await phone.restart();

    await expect(
      waitUntil(async () => (await getSyncState(phone, entryId)) === 'synced'),
    ).resolves.toBe(true);
  });

  it('tries again by itself after a server error', async () => {
    const { phone, projectId } = await createPhoneWithProject(server);
    phone.interceptRequests(() => createErrorResponse('service_unavailable'));
    const entryId = await createTestEntry(phone, projectId);
    await phone.syncNow();
    expect(phone.account.sync.status.getState().activity).toBe('failing');

    phone.interceptRequests(null);
    phone.clock.advanceTime(10_000);

    await expect(
      waitUntil(async () => (await getSyncState(phone, entryId)) === 'synced'),
    ).resolves.toBe(true);
  });

  it('pulls another phone’s change after 30 s in the foreground', async () => {
    const { phone, otherPhone, entryId } = await createPhonePair(server);
    await updateEntryTitle(otherPhone.store, entryId, 'Slab pour');
    await otherPhone.syncNow();

    phone.clock.advanceTime(30_000);

    await expect(
      waitUntil(async () => (await getTitle(phone, entryId)) === 'Slab pour'),
    ).resolves.toBe(true);
  });

  it('schedules the next poll five minutes ahead in the background', async () => {
    const { phone } = await createPhoneWithProject(server);
    await phone.syncNow();
    const schedule = vi.spyOn(phone.clock, 'schedule');

    phone.account.sync.setForeground(false);
    await phone.syncNow();

    expect(schedule).toHaveBeenCalledExactlyOnceWith(expect.any(Function), 300_000);
  });

  it('makes one request and no commit when there is nothing to do', async () => {
    const { phone } = await createPhonePair(server);
    const commits = [];
    phone.store.subscribe((commit) => commits.push(commit));
    phone.requests.length = 0;

    await phone.syncNow();

    expect(phone.requests).toHaveLength(1);
    expect(commits).toEqual([]);
  });
});

describe('two phones', () => {
  it('gives a new phone every field of an entry', async () => {
    const { phone, otherPhone, entryId } = await createPhonePair(server, {
      title: '墙体 "B2" 50%',
    });

    expect(await getEntry(otherPhone.store, entryId)).toEqual(await getEntry(phone.store, entryId));
  });

  it('keeps changes to different fields of one project', async () => {
    const { phone, otherPhone, projectId } = await createPhonePair(server);
    otherPhone.setOffline(true);
    await updateProject(otherPhone.store, projectId, { client: 'Northgate' });
    await updateProject(phone.store, projectId, { name: 'Block C' });
    await phone.syncNow();

    await reconnect(otherPhone);
    await phone.syncNow();

    const expected = { name: 'Block C', client: 'Northgate' };
    expect(await getProject(phone.store, projectId)).toMatchObject(expected);
    expect(await getProject(otherPhone.store, projectId)).toMatchObject(expected);
  });

  it('shares the default languages', async () => {
    const { phone, otherPhone } = await createPhonePair(server);

    await updateUser(phone.store, { defaultSpokenLang: 'pl' });
    await syncInTurn(phone, otherPhone);

    expect(await getUser(otherPhone.store)).toMatchObject({ defaultSpokenLang: 'pl' });
  });

  it('keeps an entry deleted when an older phone syncs, and removes its files there', async () => {
    const { phone, otherPhone, entryId } = await createPhonePair(server);
    await deleteEntry(otherPhone.store, entryId);

    await syncInTurn(otherPhone, phone, otherPhone);

    expect(await listEntryRows(phone)).toEqual([]);
    expect(await listEntryRows(otherPhone)).toEqual([]);
    expect(await listStoredFileNames(phone)).toEqual([]);
  });

  it('does not let a page overwrite an edit made while it was on its way', async () => {
    const { phone, otherPhone, entryId } = await createPhonePair(server);
    await updateEntryTitle(otherPhone.store, entryId, 'Earlier');
    await otherPhone.syncNow();
    phone.interceptRequests(async (_request, sendRequest) => {
      const response = await sendRequest();
      phone.setOffline(true);
      await updateEntryTitle(phone.store, entryId, 'Later');
      return response;
    });

    await phone.syncNow();

    expect(await getTitle(phone, entryId)).toBe('Later');
  });
});

describe('a phone that has pulled part of the diary', () => {
  async function createPartlyFilledPhone() {
    const { phone, projectId } = await createPhoneWithProject(server);
    phone.setOffline(true);
    for (let index = 0; index < 20; index++) await createTestEntry(phone, projectId);
    await reconnect(phone);
    const pullOnePage = (url, init) => {
      if (!url.includes('/sync/pull')) return fetch(url, init);
      if (!url.includes('cursor=0')) return Promise.reject(createNetworkError());
      return fetch(url.replace(/limit=\d+/, 'limit=10'), init);
    };
    const newPhone = await createSyncPhone(server, { email: phone.email, fetch: pullOnePage });
    return { phone, newPhone };
  }

  it('reports its progress', async () => {
    const { phone, newPhone } = await createPartlyFilledPhone();

    const progress = await getFirstDownloadProgress(newPhone.store);

    expect(progress).toBeGreaterThan(0);
    expect(progress).toBeLessThan(1);
    expect(await getFirstDownloadProgress(phone.store)).toBeNull();
  });

  it('takes nothing from the server', async () => {
    const { phone, newPhone } = await createPartlyFilledPhone();

    await syncInTurn(newPhone, phone);

    expect((await listEntryRows(newPhone)).length).toBeLessThan(20);
    expect(await listEntryRows(phone)).toHaveLength(20);
  });
});

describe('an unreliable network', () => {
  it('stores one entry when its push arrives twice at once', async () => {
    const { phone, projectId } = await createPhoneWithProject(server);
    phone.interceptRequests(async (_request, sendRequest) => {
      const [response] = await Promise.all([sendRequest(), sendRequest()]);
      return response;
    });

    await createTestEntry(phone, projectId, { clips: [await createTestClip(phone)] });
    await phone.syncNow();

    const otherPhone = await createSyncPhone(server, { email: phone.email });
    expect(await listEntryRows(otherPhone)).toHaveLength(1);
  });

  it.each([200, 401])('treats a login page with status %i as offline', async (status) => {
    const { phone, projectId } = await createPhoneWithProject(server);
    phone.interceptRequests(() => new Response('<html>Log in</html>', { status }));
    const entryId = await createTestEntry(phone, projectId);

    await phone.syncNow();

    expect(phone.account.sync.status.getState().activity).toBe('offline');
    expect(phone.manager.state.getState().status).toBe('signedIn');
    expect(await getSyncState(phone, entryId)).toBe('local');
  });
});

it('syncs a title that contains U+0000 and half an emoji', async () => {
  const { otherPhone, entryId } = await createPhonePair(server, { title: 'Wall\0 B2\ud83d' });

  expect(await getTitle(otherPhone, entryId)).toBe('Wall B2');
});
