import { readdir } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';

import { vi } from 'vitest';

import { getUploadStatus } from './syncClient';

/** Polls until `assert` stops throwing. The timeout is long because CI machines are loaded. */
export function waitForAssertion(assert) {
  return vi.waitFor(assert, { timeout: 40_000, interval: 20 });
}

/**
 * Starts the upload of a recording from `pushRecording`, and stalls once the server holds its first
 * `sentByteCount` bytes.
 */
export async function startStalledUpload(serverUrl, account, recording, sentByteCount) {
  const { file, bytes, mediaPath } = recording;
  const request = http.request(serverUrl + mediaPath, {
    method: 'PUT',
    agent: false,
    headers: {
      authorization: `Bearer ${account.session.sessionToken}`,
      'content-type': 'application/octet-stream',
      'content-length': bytes.length,
    },
  });
  const outcome = new Promise((resolve) => {
    request.on('response', (response) => resolve(json(response)));
    request.on('error', resolve);
  });
  request.write(bytes.subarray(0, sentByteCount));
  await waitForAssertion(async () => {
    const { uploadedBytes } = await getUploadStatus(account, file);
    if (uploadedBytes !== sentByteCount) throw new Error(`uploadedBytes is ${uploadedBytes}`);
  });

  return {
    dropConnection: () => request.destroy(),
    /** Sends the remaining bytes and returns the response's body. */
    finish(remainingBytes = bytes.subarray(sentByteCount)) {
      request.end(remainingBytes);
      return outcome;
    },
  };
}

/** Returns the names of all files that the media volume holds for `account`. */
export async function listStoredFiles(server, account) {
  const directory = path.join(server.context.mediaDirectory, 'users', account.user.id);
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}
