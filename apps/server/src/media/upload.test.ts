import { randomBytes, randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { MAX_UPLOAD_CHUNK_BYTES } from '@sitelog/protocol';
import { beforeEach, describe, expect, it } from 'vitest';

import { buildMediaFile, buildMutation, buildReport } from '../../test/mutations';
import {
  applyMutations,
  getMediaPath,
  getUploadStatus,
  pullPage,
  pullRows,
  pushRecording,
  uploadChunk,
  uploadFile,
} from '../../test/syncClient';
import { useTestServer } from '../../test/testServer';
import { listStoredFiles, startStalledUpload } from '../../test/uploads';
import { findMediaFile } from './mediaFiles';
import { getSharedPath } from './partialFiles';

const STORAGE_LIMIT_BYTES = 2_000_000;

const server = useTestServer({ runsWorkers: false, storageLimitBytes: STORAGE_LIMIT_BYTES });
let account, recording, file, bytes;

beforeEach(async () => {
  account = await server.createAccount();
  recording = await pushRecording(account, randomBytes(1_200_000));
  ({ file, bytes } = recording);
});

async function expectStoredBytes() {
  const { body } = await account.sendRequest('GET', recording.mediaPath);
  expect(bytes.equals(body)).toBe(true);
}

async function pushSecondFile() {
  const secondFile = buildMediaFile(recording.entry, bytes);
  await applyMutations(account, [secondFile]);
  return secondFile;
}

describe('uploading', () => {
  it('joins chunks into the file', async () => {
    await uploadChunk(account, file, bytes.subarray(0, 700));
    await uploadChunk(account, file, bytes.subarray(700), 700);

    await expectStoredBytes();
  });

  it('leaves no partial file after several chunks', async () => {
    await uploadChunk(account, file, bytes.subarray(0, 700));
    await uploadChunk(account, file, bytes.subarray(700, 900), 700);
    await uploadChunk(account, file, bytes.subarray(900), 900);

    expect(await listStoredFiles(server, account)).toEqual([`${file.rowId}.m4a`]);
  });

  it('leaves one file on the volume', async () => {
    await uploadFile(account, file, bytes);

    expect(await listStoredFiles(server, account)).toEqual([`${file.rowId}.m4a`]);
  });

  it('tells other phones through a pull', async () => {
    const { cursor } = await pullPage(account);

    const { body } = await uploadChunk(account, file, bytes);

    const { mediaFiles } = await pullRows(account, cursor);
    expect(mediaFiles).toMatchObject([{ id: file.rowId, uploadedAt: body.uploadedAt }]);
  });

  it('answers a repeated upload like the first', async () => {
    const firstResponse = await uploadChunk(account, file, bytes);

    const { body } = await uploadChunk(account, file, bytes);

    expect(body).toEqual(firstResponse.body);
  });

  it('accepts a repeated chunk', async () => {
    await uploadChunk(account, file, bytes.subarray(0, 700));

    const { body } = await uploadChunk(account, file, bytes.subarray(0, 700));

    expect(body).toEqual({ uploadedBytes: 700, uploadedAt: null });
  });

  it("stores a report's PDF", async () => {
    const report = buildReport(recording.project);
    const pdf = buildMediaFile(report, bytes);
    await applyMutations(account, [report, pdf]);

    await uploadFile(account, pdf, bytes);

    const { headers } = await account.sendRequest('GET', getMediaPath(account, pdf));
    expect(headers.get('content-type')).toBe('application/pdf');
  });
});

describe('interruptions', () => {
  it('resumes at the byte after a dropped connection', async () => {
    const upload = await startStalledUpload(server.url, account, recording, 12_345);
    upload.dropConnection();

    await uploadChunk(account, file, bytes.subarray(12_345), 12_345);

    await expectStoredBytes();
  });

  it('asks for the last byte again when a crash interrupted verification', async () => {
    const { db, mediaDirectory } = server.context;
    const storedFile = await findMediaFile(db, mediaDirectory, account.user.id, file.rowId);
    const partialPath = getSharedPath(mediaDirectory, storedFile);
    await mkdir(path.dirname(partialPath), { recursive: true });
    await writeFile(partialPath, bytes);

    const status = await getUploadStatus(account, file);

    expect(status).toEqual({ uploadedBytes: bytes.length - 1, uploadedAt: null });
  });

  it('holds no database connection while a body streams', async () => {
    const upload = await startStalledUpload(server.url, account, recording, 100);

    const { totalCount, idleCount } = server.context.db.$client;

    upload.dropConnection();
    expect(idleCount).toBe(totalCount);
  });

  it('confirms each of several concurrent uploads of one file alike', async () => {
    const responses = await Promise.all([1, 2, 3].map(() => uploadChunk(account, file, bytes)));

    const status = await getUploadStatus(account, file);
    expect(responses.map(({ body }) => body)).toEqual([status, status, status]);
    await expectStoredBytes();
  });

  it('keeps a confirmed file intact when a stalled request then sends wrong bytes', async () => {
    const upload = await startStalledUpload(server.url, account, recording, 100);
    await uploadFile(account, file, bytes);

    await upload.finish(randomBytes(bytes.length - 100));

    await expectStoredBytes();
  });

  it('refuses a file whose entry was deleted during the upload', async () => {
    const upload = await startStalledUpload(server.url, account, recording, 100);
    await applyMutations(account, [buildMutation('deleteEntry', recording.entry.rowId)]);

    const body = await upload.finish();

    expect(body.code).toBe('file_not_registered');
    expect(await listStoredFiles(server, account)).not.toContain(`${file.rowId}.m4a`);
  });
});

describe('refusals', () => {
  it('discards an upload whose checksum differs', async () => {
    const { body } = await uploadChunk(account, file, randomBytes(bytes.length));

    expect(body.code).toBe('upload_checksum_mismatch');
    expect(await listStoredFiles(server, account)).toEqual([]);
  });

  it('refuses an offset that would leave a gap', async () => {
    const { body } = await uploadChunk(account, file, bytes.subarray(700), 700);

    expect(body.code).toBe('upload_offset_mismatch');
  });

  it('refuses more bytes than the row declares', async () => {
    const { body } = await uploadChunk(account, file, Buffer.concat([bytes, bytes]));

    expect(body.code).toBe('invalid_request');
  });

  it('refuses a chunk above the limit', async () => {
    const { body } = await uploadChunk(account, file, Buffer.alloc(MAX_UPLOAD_CHUNK_BYTES + 1));

    expect(body.code).toBe('request_too_large');
  });

  it.each(['PUT', 'GET'])("forbids %s on another account's path", async (method) => {
    const otherAccount = await server.createAccount();

    const response = await otherAccount.sendRequest(method, recording.mediaPath);

    expect(response).toMatchObject({ status: 403, body: { code: 'forbidden' } });
  });

  it.each([
    ['an unknown file', () => [file.rowId, randomUUID()]],
    ['another entry', () => [recording.entry.rowId, randomUUID()]],
    ['a parent directory', () => [file.rowId, `..%2F${file.rowId}`]],
  ])('refuses a path that names %s', async (_, getReplacement) => {
    const mediaPath = recording.mediaPath.replace(...getReplacement());

    const { body } = await account.sendRequest('PUT', mediaPath, bytes);

    expect(body.code).toBe('file_not_registered');
  });
});

describe('the storage limit', () => {
  it('refuses the first chunk of a file that does not fit', async () => {
    await uploadFile(account, file, bytes);

    const { body } = await uploadChunk(account, await pushSecondFile(), bytes.subarray(0, 10));

    expect(body.code).toBe('storage_limit_exceeded');
  });

  it('counts unfinished uploads', async () => {
    await uploadChunk(account, file, bytes.subarray(0, -1));

    const { body } = await uploadChunk(account, await pushSecondFile(), bytes);

    expect(body.code).toBe('storage_limit_exceeded');
  });

  it('gives back the room of a deleted project', async () => {
    await uploadFile(account, file, bytes);
    await applyMutations(account, [buildMutation('deleteProject', recording.project.rowId)]);
    const nextRecording = await pushRecording(account, bytes);

    const { status } = await uploadChunk(account, nextRecording.file, bytes);

    expect(status).toBe(200);
  });
});

describe('downloading', () => {
  it('returns the requested range', async () => {
    await uploadFile(account, file, bytes);

    const headers = { range: 'bytes=100-199' };
    const response = await account.sendRequest('GET', recording.mediaPath, undefined, headers);

    expect(response).toMatchObject({ status: 206, body: bytes.subarray(100, 200) });
  });

  it('refuses a file that is still being uploaded', async () => {
    await uploadChunk(account, file, bytes.subarray(0, 700));

    const { body } = await account.sendRequest('GET', recording.mediaPath);

    expect(body.code).toBe('file_not_uploaded');
  });
});
