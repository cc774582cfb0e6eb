import {
  getFileName,
  getRemotePath,
  uploadStatusSchema,
  type MediaFile,
  type UploadStatus,
} from '@sitelog/protocol';

import { requestJson, type ApiClient } from '../api/apiClient';
import type { TransferSizer } from '../api/transferSizer';
import type { FileStore } from '../ports';

export interface FileTransferDependencies {
  userId: string;
  files: FileStore;
  api: ApiClient;
}

/** Returns whether the bytes stored under `fileName` are exactly those that `file` describes. */
export async function isFileIntact(
  files: FileStore,
  fileName: string,
  file: MediaFile,
): Promise<boolean> {
  const sizeBytes = await files.getSizeBytes(fileName);
  return sizeBytes === file.sizeBytes && (await files.getSha256(fileName)) === file.sha256;
}

/** Sends the bytes that the server lacks, and returns the time at which it confirmed the file. */
export async function uploadFile(
  { userId, files, api }: FileTransferDependencies,
  sizer: TransferSizer,
  file: MediaFile,
  onProgress: (uploadedBytes: number) => void,
): Promise<string> {
  const path = `/media/${getRemotePath(userId, file)}`;
  // A file that fits in one chunk is sent without asking first: resending bytes is harmless.
  let status: UploadStatus =
    file.sizeBytes <= sizer.getSizeBytes()
      ? { uploadedBytes: 0, uploadedAt: null }
      : await requestJson(api, { method: 'GET', path: `${path}/status` }, uploadStatusSchema);

  while (status.uploadedAt === null) {
    const offset = status.uploadedBytes;
    onProgress(offset);
    const length = Math.min(sizer.getSizeBytes(), file.sizeBytes - offset);
    const bytes = await files.readBytes(getFileName(file), offset, length);
    if (bytes.length === 0) throw new Error(`file ${file.id} ends at offset ${offset}`);
    const request = { method: 'PUT', path: `${path}?offset=${offset}`, bytes } as const;
    status = await sizer.measureTransfer(length, () =>
      requestJson(api, request, uploadStatusSchema),
    );
  }
  return status.uploadedAt;
}
