import { shareAsync } from 'expo-sharing';

import {
  createCacheFile,
  createContainer,
  Directory,
  File,
  Paths,
  readText,
} from '../../test/libraries/expoFileSystem';
import { setPlatform } from '../../test/libraries/platform';
import { createFileSharing } from './fileSharing';

jest.mock('expo-crypto', () => jest.requireActual('../../test/libraries/expoCrypto'));
jest.mock('expo-file-system', () => jest.requireActual('../../test/libraries/expoFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE_NAME = 'Łódź #2 100%.pdf';

beforeEach(() => {
  createContainer();
  shareAsync.mockReset().mockResolvedValue(undefined);
});

function createReport() {
  const { uri } = createCacheFile('6f1c.pdf', '%PDF');
  return { uri, fileName: FILE_NAME, contentType: 'application/pdf' };
}

it('shares a copy under the name that the recipient sees', async () => {
  await createFileSharing().shareFile(createReport());

  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect(decodeURIComponent(uri).endsWith(`/${FILE_NAME}`)).toBe(true);
  expect([readText(uri), mimeType]).toEqual(['%PDF', 'application/pdf']);
});

it('shares a file whose name has brackets', async () => {
  await createFileSharing().shareFile({ ...createReport(), fileName: 'Block [A].pdf' });

  expect(shareAsync.mock.lastCall[0]).toMatch(/\/Block%20%5BA%5D\.pdf$/);
});

it('shares the same report again without a second copy', async () => {
  const fileSharing = createFileSharing();
  const report = createReport();
  await fileSharing.shareFile(report);

  await fileSharing.shareFile(report);

  const [[firstUri], [secondUri]] = shareAsync.mock.calls;
  expect(secondUri).toBe(firstUri);
});

it('shares the new content of a file that has been rewritten', async () => {
  const fileSharing = createFileSharing();
  const report = createReport();
  await fileSharing.shareFile(report);
  new File(report.uri).write('%PDF-2');

  await fileSharing.shareFile(report);

  expect(readText(shareAsync.mock.lastCall[0])).toBe('%PDF-2');
});

it('leaves no partial copy when the storage fills', async () => {
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (destination) => {
    destination.write('%P');
    throw new Error('ENOSPC');
  });

  await expect(createFileSharing().shareFile(createReport())).rejects.toThrow('ENOSPC');

  expect(new Directory(Paths.cache, 'shared').list()).toEqual([]);
});

it('opens one sheet for a double tap', async () => {
  const fileSharing = createFileSharing();

  await Promise.all([createReport(), createReport()].map(fileSharing.shareFile));

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

it('deletes the copies at the next launch', async () => {
  await createFileSharing().shareFile(createReport());

  createFileSharing();

  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
});

it('saves through the share sheet on iOS, with an unknown outcome', async () => {
  expect(await createFileSharing().saveFile(createReport())).toBe('unknown');
  expect(shareAsync).toHaveBeenCalled();
});

it('saves to the picked directory on Android', async () => {
  setPlatform('android');
  Directory.pickDirectoryAsync.mockResolvedValue(Paths.document);

  expect(await createFileSharing().saveFile(createReport())).toBe('saved');
  expect(readText(new File(Paths.document, FILE_NAME).uri)).toBe('%PDF');
});

it('saves a large file on Android in chunks', async () => {
  setPlatform('android');
  Directory.pickDirectoryAsync.mockResolvedValue(Paths.document);
  const text = '0123456789'.repeat(900_000);
  const { uri } = createCacheFile('large.zip', text);
  const write = jest.spyOn(File.prototype, 'write');

  await createFileSharing().saveFile({ ...createReport(), uri });

  expect(readText(new File(Paths.document, FILE_NAME).uri) === text).toBe(true);
  expect(write.mock.calls.every(([chunk]) => chunk.length < text.length / 2)).toBe(true);
});

it('leaves no partial file when saving fails on Android', async () => {
  setPlatform('android');
  Directory.pickDirectoryAsync.mockResolvedValue(Paths.document);
  const report = createReport();
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });

  await expect(createFileSharing().saveFile(report)).rejects.toThrow('ENOSPC');

  expect(Paths.document.list()).toEqual([]);
});

it("treats closing Android's picker as a cancellation", async () => {
  setPlatform('android');
  const error = Object.assign(new Error('cancelled'), { code: 'ERR_PICKER_CANCELLED' });
  Directory.pickDirectoryAsync.mockRejectedValue(error);

  expect(await createFileSharing().saveFile(createReport())).toBe('cancelled');
});
