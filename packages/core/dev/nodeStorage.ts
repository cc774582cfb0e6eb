import { createHash } from 'node:crypto';
import { createReadStream, statSync } from 'node:fs';
import { appendFile, copyFile, mkdir, open, readFile, rename, rm, statfs } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';

import Libsql from 'libsql';

import type { AccountStorage, FileStore, SecureStorage, SqliteConnection, SqlValue } from '../src';

function openSqliteConnection(filePath: string): SqliteConnection {
  const database = new Libsql(filePath);
  const runners = new Map<string, (parameters: SqlValue[]) => unknown[][]>();
  let isOpen = true;

  function prepareRunner(sql: string): (parameters: SqlValue[]) => unknown[][] {
    const statement = database.prepare(sql);
    if (statement.columns().length > 0) {
      return (parameters) => statement.raw().all(parameters) as unknown[][];
    }
    return (parameters) => {
      statement.run(parameters);
      return [];
    };
  }

  return {
    async query(sql, parameters) {
      // A prepared statement would outlive the connection, unlike on a phone.
      if (!isOpen) throw new Error(`database ${filePath} is closed`);
      const runStatement = runners.get(sql) ?? prepareRunner(sql);
      runners.set(sql, runStatement);
      return runStatement(parameters);
    },
    async close() {
      isOpen = false;
      runners.clear();
      database.close();
    },
  };
}

function createFileStore(directory: string): FileStore {
  const getPath = (name: string): string => path.join(directory, name);
  return {
    getUri: async (name) => pathToFileURL(getPath(name)).href,
    getSizeBytes: async (name) => statSync(getPath(name), { throwIfNoEntry: false })?.size ?? null,
    async getSha256(name) {
      const hash = createHash('sha256');
      await pipeline(createReadStream(getPath(name)), hash);
      return hash.digest('hex');
    },
    async readBytes(name, offset, length) {
      const handle = await open(getPath(name));
      try {
        const bytes = new Uint8Array(length);
        const { bytesRead } = await handle.read(bytes, 0, length, offset);
        return bytes.subarray(0, bytesRead);
      } finally {
        await handle.close();
      }
    },
    readBase64: (name) => readFile(getPath(name), 'base64'),
    appendBytes: (name, bytes) => appendFile(getPath(name), bytes),
    async importFile(sourceUri, name) {
      // The source can be on another volume, where rename fails.
      await copyFile(fileURLToPath(sourceUri), getPath(name));
      await rm(fileURLToPath(sourceUri));
    },
    renameFile: (name, newName) => rename(getPath(name), getPath(newName)),
    deleteFile: (name) => rm(getPath(name), { force: true }),
    async getAvailableBytes() {
      const { bavail, bsize } = await statfs(directory);
      return bavail * bsize;
    },
  };
}

export function createNodeAccountStorage(dataDirectory: string): AccountStorage {
  return {
    async openAccount(userId) {
      const mediaDirectory = path.join(dataDirectory, userId, 'media');
      await mkdir(mediaDirectory, { recursive: true });
      return {
        connection: openSqliteConnection(path.join(dataDirectory, userId, 'diary.sqlite')),
        files: createFileStore(mediaDirectory),
      };
    },
    deleteAccount: (userId) =>
      rm(path.join(dataDirectory, userId), { recursive: true, force: true }),
  };
}

export function createMemorySecureStorage(): SecureStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}
