import { randomBytes } from 'node:crypto';

import { getFileName } from '@sitelog/protocol';
import { useTestServer } from '@sitelog/server/test/testServer';
import { describe, expect, it, vi } from 'vitest';

import { exportAndRead, openTestProject } from '../../test/exportFixtures';
import { createTestClip, createTestEntry } from '../../test/factories';
import { createPhonePair, createPhoneWithProject } from '../../test/syncFixtures';
import { localFiles, mediaFiles } from '../database/schema';
import { getExportSummary } from './exportSummary';
import { ARCHIVE_STORE_NAME } from './writeArchive';

const server = useTestServer({ runsWorkers: false });

async function openProjectWithClip(sizeBytes = 2000) {
  const { account, projectId } = await openTestProject();
  const clip = await createTestClip(account, { bytes: randomBytes(sizeBytes) });
  await createTestEntry(account, projectId, { clips: [clip] });
  return { account, projectId, clipName: getFileName(clip.file) };
}

function getArchiveSize({ files }) {
  return files.getSizeBytes(ARCHIVE_STORE_NAME);
}

describe('files that are not on this phone', () => {
  it('counts them beforehand', async () => {
    const { otherPhone, projectId } = await createPhonePair(server);

    const summary = await getExportSummary(otherPhone.store, projectId);

    expect(summary).toMatchObject({ remoteFileCount: 1, remoteBytes: 2000 });
  });

  it('downloads them', async () => {
    const { otherPhone, projectId } = await createPhonePair(server);

    const { getRows, getBytes } = await exportAndRead(otherPhone, projectId);

    expect(getBytes(getRows('recordings.csv')[0].File)).toHaveLength(2000);
  });

  it('asks before leaving them out when offline', async () => {
    const { otherPhone, projectId } = await createPhonePair(server);
    otherPhone.setOffline(true);

    await expect(exportAndRead(otherPhone, projectId)).rejects.toMatchObject({
      failure: { kind: 'files_missing', fileCount: 1 },
    });
  });

  it('lists them in an archive that still verifies', async () => {
    const { otherPhone, projectId } = await createPhonePair(server);
    otherPhone.setOffline(true);

    const archive = await exportAndRead(otherPhone, projectId, { allowsMissingFiles: true });

    const [row] = archive.getRows('recordings.csv');
    expect(row['File included']).toBe('no');
    expect(archive.getRows('missing-files.csv')).toMatchObject([{ File: row.File }]);
    expect(archive.getText('SHA256SUMS')).toBe(archive.computeChecksums());
  });

  it('lists a file whose row has not arrived', async () => {
    const { account, projectId } = await openProjectWithClip();
    await account.store.write(({ db }) => db.delete(mediaFiles));

    const archive = await exportAndRead(account, projectId, { allowsMissingFiles: true });

    expect(archive.getRows('missing-files.csv')[0].Reason).toMatch(/^Not yet uploaded/);
  });

  it('lists a damaged file instead of failing its checksum', async () => {
    const { account, projectId, clipName } = await openProjectWithClip();
    await account.files.deleteFile(clipName);
    await account.files.appendBytes(clipName, randomBytes(2000));

    const archive = await exportAndRead(account, projectId, { allowsMissingFiles: true });

    expect(archive.getRows('missing-files.csv')[0].Reason).toMatch(/damaged/);
  });

  it("replaces a damaged file with the server's copy", async () => {
    const { phone, projectId } = await createPhoneWithProject(server);
    const bytes = randomBytes(2000);
    const clip = await createTestClip(phone, { bytes });
    await createTestEntry(phone, projectId, { clips: [clip] });
    await phone.syncNow();
    await phone.files.appendBytes(getFileName(clip.file), randomBytes(1));

    const { getRows, getBytes } = await exportAndRead(phone, projectId);

    expect(getBytes(getRows('recordings.csv')[0].File)).toEqual(bytes);
  });

  it('cancels without waiting for a download', async () => {
    const { account, projectId } = await openProjectWithClip();
    await account.store.write(async ({ db, timestamp }) => {
      await db.delete(localFiles);
      await db.update(mediaFiles).set({ uploadedAt: timestamp });
    });
    const controller = new AbortController();
    const ensureLocalFile = () => new Promise(() => controller.abort());
    const source = { ...account, account: { media: { ensureLocalFile } } };

    const result = exportAndRead(source, projectId, { signal: controller.signal });

    await expect(result).rejects.toMatchObject({ failure: { kind: 'cancelled' } });
  });
});

describe('the archive on this phone', () => {
  it('is refused when it would not fit', async () => {
    const { account, projectId } = await openProjectWithClip();
    vi.spyOn(account.files, 'getAvailableBytes').mockResolvedValue(1_000_000);

    await expect(exportAndRead(account, projectId)).rejects.toMatchObject({
      failure: { kind: 'storage_full' },
    });
  });

  it('is refused when it would fit but its copy for sharing would not', async () => {
    const { account, projectId } = await openProjectWithClip(1_000_000);
    vi.spyOn(account.files, 'getAvailableBytes').mockResolvedValue(101_500_000);

    const result = exportAndRead(account, projectId, { reservesShareCopy: true });

    await expect(result).rejects.toMatchObject({
      failure: { kind: 'no_space_to_share', requiredBytes: 102_018_000 },
    });
  });

  it('replaces the previous one', async () => {
    const { account, projectId } = await openProjectWithClip();
    const first = await exportAndRead(account, projectId);

    const second = await exportAndRead(account, projectId);

    expect(second.sizeBytes).toBe(first.sizeBytes);
  });

  it('is deleted when the export is cancelled', async () => {
    const { account, projectId } = await openProjectWithClip(3_000_000);
    const controller = new AbortController();
    const onProgress = ({ completedCount }) => completedCount > 1_000_000 && controller.abort();

    const result = exportAndRead(account, projectId, { signal: controller.signal, onProgress });

    await expect(result).rejects.toMatchObject({ failure: { kind: 'cancelled' } });
    expect(await getArchiveSize(account)).toBeNull();
  });

  it('is deleted when a write fails', async () => {
    const { account, projectId } = await openProjectWithClip(3_000_000);
    const { appendBytes } = account.files;
    vi.spyOn(account.files, 'appendBytes')
      .mockImplementationOnce(appendBytes)
      .mockRejectedValue(new Error('ENOSPC'));

    await expect(exportAndRead(account, projectId)).rejects.toThrow('ENOSPC');

    expect(await getArchiveSize(account)).toBeNull();
  });

  it('is abandoned when a file is deleted after its verification', async () => {
    const { account, projectId, clipName } = await openProjectWithClip();
    const { getSha256 } = account.files;
    vi.spyOn(account.files, 'getSha256').mockImplementation((name) =>
      getSha256(name).finally(() => account.files.deleteFile(clipName)),
    );

    await expect(exportAndRead(account, projectId)).rejects.toMatchObject({
      failure: { kind: 'project_changed' },
    });
  });

  it('is deleted at the start after a crash', async () => {
    const { phone, projectId } = await createPhoneWithProject(server);
    await exportAndRead(phone, projectId);

    await phone.restart();

    expect(await getArchiveSize(phone)).toBeNull();
  });
});
