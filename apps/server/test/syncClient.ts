import { randomBytes } from 'node:crypto';

import { getRemotePath, MAX_UPLOAD_CHUNK_BYTES, pullResponseSchema } from '@sitelog/protocol';

import { buildAudioClip, buildEntry, buildMediaFile, buildProject } from './mutations';

// Each function takes an account from `createAccount`, and mutations from `mutations.ts`.

function getSuccessBody({ status, body }) {
  if (status !== 200) throw new Error(`request failed with ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Returns `'applied'` or the rejection code of each mutation. */
export async function pushMutations(account, mutations) {
  const body = getSuccessBody(await account.sendRequest('POST', '/sync/push', { mutations }));
  return body.results.map((result) => result.code ?? result.status);
}

/** Pushes mutations that a test depends on, and throws if one is rejected. */
export async function applyMutations(account, mutations) {
  const outcomes = await pushMutations(account, mutations);
  if (outcomes.some((outcome) => outcome !== 'applied')) {
    throw new Error(`a mutation was rejected: ${outcomes.join(', ')}`);
  }
}

export async function pullPage(account, cursor = 0) {
  const response = await account.sendRequest('GET', `/sync/pull?cursor=${cursor}`);
  pullResponseSchema.parse(getSuccessBody(response));
  return response.body;
}

export function getMediaPath(account, file) {
  return `/media/${getRemotePath(account.user.id, { id: file.rowId, ...file.values })}`;
}

export function uploadChunk(account, file, bytes, offset = 0) {
  return account.sendRequest('PUT', `${getMediaPath(account, file)}?offset=${offset}`, bytes);
}

export async function uploadFile(account, file, bytes) {
  for (let offset = 0; offset < bytes.length; offset += MAX_UPLOAD_CHUNK_BYTES) {
    const chunk = bytes.subarray(offset, offset + MAX_UPLOAD_CHUNK_BYTES);
    getSuccessBody(await uploadChunk(account, file, chunk, offset));
  }
}

export async function getUploadStatus(account, file) {
  return getSuccessBody(await account.sendRequest('GET', `${getMediaPath(account, file)}/status`));
}

/** Pushes a new project with an entry, its clip and the clip's file row. It uploads nothing. */
export async function pushRecording(account, bytes = randomBytes(2000), fileValues = {}) {
  const project = buildProject();
  const entry = buildEntry(project);
  const file = buildMediaFile(entry, bytes, fileValues);
  const clip = buildAudioClip(entry, { fileId: file.rowId });
  const mutations = [project, entry, file, clip];
  await applyMutations(account, mutations);
  return { project, entry, file, clip, bytes, mutations, mediaPath: getMediaPath(account, file) };
}

export async function uploadRecording(account, bytes?, fileValues?) {
  const recording = await pushRecording(account, bytes, fileValues);
  await uploadFile(account, recording.file, recording.bytes);
  return recording;
}

/** Pushes `mutations`, and returns them as a phone would replay them after a restore. */
export async function acknowledgeMutations(account, mutations) {
  const body = getSuccessBody(await account.sendRequest('POST', '/sync/push', { mutations }));
  return mutations.map((mutation, index) => ({
    ...mutation,
    appliedAtUs: body.results[index].appliedAtUs,
  }));
}

export async function pullRows(account, cursor = 0) {
  return (await pullPage(account, cursor)).rows;
}
