import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { API_HEADER_NAME, ERROR_STATUSES } from '@sitelog/protocol';
import { eq } from 'drizzle-orm';
import { vi } from 'vitest';

import { getEntry } from '../src';
import { entries, mediaFiles, projects } from '../src/database/schema';
import { entrySyncState } from '../src/sync/syncState';
import { createTestEntry, createTestProject } from './factories';
import { createIdleTranscriber, createTestPhone } from './testPhone';

/** A phone that does not transcribe, so that only the test changes its rows. */
export function createSyncPhone(server, options = {}) {
  return createTestPhone(server, { createTranscriber: createIdleTranscriber, ...options });
}

export async function createPhoneWithProject(server, options = {}) {
  const phone = await createSyncPhone(server, options);
  const projectId = await createTestProject(phone);
  await phone.syncNow();
  return { phone, projectId };
}

/** Two phones of one account, which both have one synced entry. */
export async function createPhonePair(server, entryValues = {}) {
  const { phone, projectId } = await createPhoneWithProject(server);
  const entryId = await createTestEntry(phone, projectId, entryValues);
  await phone.syncNow();
  const otherPhone = await createSyncPhone(server, { email: phone.email });
  await phone.syncNow();
  return { phone, otherPhone, projectId, entryId };
}

export async function syncInTurn(...phones) {
  for (const phone of phones) await phone.syncNow();
}

export async function reconnect(phone) {
  phone.setOffline(false);
  await phone.syncNow();
}

export function waitUntil(isMet) {
  return vi.waitUntil(isMet, { timeout: 30_000, interval: 10 });
}

export async function getSyncState({ store }, entryId) {
  const row = await store.read((db) =>
    db.select({ state: entrySyncState }).from(entries).where(eq(entries.id, entryId)).get(),
  );
  return row?.state ?? null;
}

export async function getTitle({ store }, entryId) {
  return (await getEntry(store, entryId)).title;
}

export function listEntryRows({ store }) {
  return store.read((db) => db.select().from(entries));
}

export function listProjectRows({ store }) {
  return store.read((db) => db.select().from(projects));
}

export function listFileRows({ store }) {
  return store.read((db) => db.select().from(mediaFiles));
}

function getMediaDirectory(phone) {
  return path.join(phone.dataDirectory, phone.account.userId, 'media');
}

export function listStoredFileNames(phone) {
  return readdir(getMediaDirectory(phone));
}

/** Returns the file's bytes, after downloading them if need be. */
export async function readMediaFile(phone, fileId) {
  const fileName = await phone.account.media.ensureLocalFile(fileId);
  return readFile(path.join(getMediaDirectory(phone), fileName));
}

export function createErrorResponse(code) {
  const init = { status: ERROR_STATUSES[code], headers: { [API_HEADER_NAME]: '1' } };
  return Response.json({ code, message: 'injected by a test' }, init);
}

export function createNetworkError() {
  return new TypeError('Network request failed');
}

/** Makes the server fail every push that contains `text`. */
export function failPushesContaining(phone, text) {
  phone.interceptRequests(({ path: requestPath, body }) => {
    if (requestPath === '/sync/push' && body.includes(text)) {
      return createErrorResponse('internal_error');
    }
  });
}

/** Syncs often enough for a batch that keeps failing to be bisected. */
export function syncRepeatedly(phone) {
  return syncInTurn(phone, phone, phone, phone);
}
