import type { FileStore } from '@sitelog/core';

import { encodeBase64 } from '../base64';
import type { DevControls } from '../devControls';

interface MovableFileHandle extends FileSystemFileHandle {
  move(newName: string): Promise<void>;
}

function ignoreNotFound(error: Error): null {
  if (error.name === 'NotFoundError') return null;
  throw error;
}

export function createFileStore(
  directory: FileSystemDirectoryHandle,
  device: DevControls['device'],
  appendToFile: (file: FileSystemFileHandle, bytes: Uint8Array) => Promise<void>,
): FileStore {
  // A File and its object URL are snapshots, so any change to the file removes them from here.
  const snapshots = new Map<string, { file: File; objectUrl?: string }>();

  async function getSnapshot(name: string): Promise<{ file: File; objectUrl?: string }> {
    const snapshot = snapshots.get(name) ?? {
      file: await (await directory.getFileHandle(name)).getFile(),
    };
    snapshots.set(name, snapshot);
    return snapshot;
  }

  async function getFile(name: string): Promise<File> {
    return (await getSnapshot(name)).file;
  }

  async function appendBytes(name: string, bytes: Uint8Array): Promise<void> {
    await appendToFile(await directory.getFileHandle(name, { create: true }), bytes);
    snapshots.delete(name);
  }

  async function deleteFile(name: string): Promise<void> {
    await directory.removeEntry(name).catch(ignoreNotFound);
    snapshots.delete(name);
  }

  return {
    appendBytes,
    deleteFile,
    getSizeBytes: (name) => getFile(name).then((file) => file.size, ignoreNotFound),
    readBase64: async (name) => encodeBase64(await getFile(name)),

    async getUri(name) {
      const snapshot = await getSnapshot(name).catch(ignoreNotFound);
      // As on a phone, a missing file has a URI that fails to load.
      if (!snapshot) return `blob:${location.origin}/missing/${name}`;
      return (snapshot.objectUrl ??= URL.createObjectURL(snapshot.file));
    },

    async getSha256(name) {
      const digest = await crypto.subtle.digest(
        'SHA-256',
        await (await getFile(name)).arrayBuffer(),
      );
      return [...new Uint8Array(digest)].map((byte) => byte.toString(16).padStart(2, '0')).join('');
    },

    async readBytes(name, offset, length) {
      const file = await getFile(name);
      return new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
    },

    async importFile(sourceUri, name) {
      const bytes = new Uint8Array(await (await fetch(sourceUri)).arrayBuffer());
      await deleteFile(name);
      await appendBytes(name, bytes);
      URL.revokeObjectURL(sourceUri);
    },

    async renameFile(name, newName) {
      const handle = (await directory.getFileHandle(name)) as MovableFileHandle;
      await handle.move(newName);
      snapshots.delete(name);
      snapshots.delete(newName);
    },

    async getAvailableBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return device.getState().availableBytes ?? quota - usage;
    },
  };
}
