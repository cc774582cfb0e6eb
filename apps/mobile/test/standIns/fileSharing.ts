import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import type { OutgoingFile } from '../../src/services';

type ReceivedFile = OutgoingFile & { bytes: Buffer };

async function receiveFile(file: OutgoingFile): Promise<ReceivedFile> {
  if (/[/\\]/.test(file.fileName)) throw new Error(`fileName ${file.fileName} contains a slash`);
  return { ...file, bytes: await readFile(fileURLToPath(file.uri)) };
}

/** Keeps each file that leaves the app, with its bytes. A missing file rejects. */
export function createFakeFileSharing() {
  const fileSharing = {
    sharedFiles: [] as ReceivedFile[],
    savedFiles: [] as ReceivedFile[],
    saveOutcome: 'saved' as 'saved' | 'cancelled' | 'unknown',

    shareFile: jest.fn(async (file: OutgoingFile) => {
      fileSharing.sharedFiles.push(await receiveFile(file));
    }),
    saveFile: jest.fn(async (file: OutgoingFile) => {
      const receivedFile = await receiveFile(file);
      if (fileSharing.saveOutcome !== 'cancelled') fileSharing.savedFiles.push(receivedFile);
      return fileSharing.saveOutcome;
    }),
  };
  return fileSharing;
}
