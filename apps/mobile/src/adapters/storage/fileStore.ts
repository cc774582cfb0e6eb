import type { FileStore } from '@sitelog/core';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { File, FileMode, Paths, type Directory, type FileHandle } from 'expo-file-system';

import { deleteIfExists } from './deleteIfExists';

function withHandle<Result>(
  file: File,
  mode: FileMode,
  work: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

function formatHex(buffer: ArrayBuffer): string {
  return Array.from(new Uint8Array(buffer), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function createFileStore(directory: Directory): FileStore {
  const getFile = (name: string): File => new File(directory, name);

  return {
    getUri: async (name) => getFile(name).uri,
    readBase64: async (name) => getFile(name).base64(),
    importFile: async (sourceUri, name) =>
      new File(sourceUri).move(getFile(name), { overwrite: true }),
    renameFile: async (name, newName) => getFile(name).move(getFile(newName), { overwrite: true }),
    deleteFile: async (name) => deleteIfExists(getFile(name)),
    getAvailableBytes: async () => Paths.availableDiskSpace,

    async getSizeBytes(name) {
      const file = getFile(name);
      return file.exists ? file.size : null;
    },

    // The native digest takes the whole file, which the protocol's size limits keep affordable.
    getSha256: async (name) =>
      formatHex(await digest(CryptoDigestAlgorithm.SHA256, await getFile(name).bytes())),

    readBytes: async (name, offset, length) =>
      withHandle(getFile(name), FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),

    // On a full iOS disk a handle throws, whereas `File.write` with `append` raises a native exception.
    async appendBytes(name, bytes) {
      const file = getFile(name);
      if (!file.exists) file.create();
      withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
    },
  };
}
