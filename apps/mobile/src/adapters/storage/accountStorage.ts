import { open } from '@op-engineering/op-sqlite';
import type { AccountStorage, SqliteConnection } from '@sitelog/core';
import { Directory, Paths } from 'expo-file-system';

import { deleteIfExists } from './deleteIfExists';
import { createFileStore } from './fileStore';

function getAccountDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'accounts', userId);
}

function openConnection(directory: Directory): SqliteConnection {
  const location = decodeURIComponent(new URL(directory.uri).pathname);
  const database = open({ name: 'diary.sqlite', location });
  return {
    query: async (sql, parameters) => (await database.executeRaw(sql, parameters)).rawRows,
    close: () => database.closeAsync(),
  };
}

export const accountStorage: AccountStorage = {
  async openAccount(userId) {
    const accountDirectory = getAccountDirectory(userId);
    const mediaDirectory = new Directory(accountDirectory, 'media');
    mediaDirectory.create({ intermediates: true, idempotent: true });
    return { connection: openConnection(accountDirectory), files: createFileStore(mediaDirectory) };
  },

  deleteAccount: async (userId) => deleteIfExists(getAccountDirectory(userId)),
};
