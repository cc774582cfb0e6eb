import { getFileName, getRemotePath, type MediaFile } from '@sitelog/protocol';

import { ApiError } from '../api/apiError';
import type { TransferSizer } from '../api/transferSizer';
import { getPartialFileName } from './fileDeletions';
import { isFileIntact, type FileTransferDependencies } from './uploadFile';

/** Downloads the bytes that are still missing. The file gets its name only once it is verified. */
export async function downloadFile(
  { userId, files, api }: FileTransferDependencies,
  sizer: TransferSizer,
  file: MediaFile,
): Promise<void> {
  const path = `/media/${getRemotePath(userId, file)}`;
  const partialName = getPartialFileName(getFileName(file));

  let offset = (await files.getSizeBytes(partialName)) ?? 0;
  while (offset < file.sizeBytes) {
    const length = Math.min(sizer.getSizeBytes(), file.sizeBytes - offset);
    const headers = { range: `bytes=${offset}-${offset + length - 1}` };
    const bytes = await sizer.measureTransfer(length, () => api({ method: 'GET', path, headers }));
    if (bytes.length === 0) break;
    await files.appendBytes(partialName, bytes);
    offset += bytes.length;
  }

  if (!(await isFileIntact(files, partialName, file))) {
    await files.deleteFile(partialName);
    throw new ApiError(
      { kind: 'invalid_response' },
      `${path} does not match sha256 ${file.sha256}`,
    );
  }
  await files.renameFile(partialName, getFileName(file));
}
