// Runs in a Web Worker, because only there can a browser write to a file in place.
import type { SqlValue } from '@sitelog/core';
import type * as SqliteWasm from '@sqlite.org/sqlite-wasm';

export type StorageRequest =
  | { type: 'open'; userId: string; sqliteUrl: string }
  | { type: 'query'; sql: string; parameters: SqlValue[] }
  | { type: 'append'; file: FileSystemFileHandle; bytes: Uint8Array }
  | { type: 'close' };

export type StorageResponse = { rows: unknown[][] } | { errorMessage: string };

interface SyncFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<{
    getSize(): number;
    write(bytes: Uint8Array, options: { at: number }): void;
    close(): void;
  }>;
}

let opened: { pool: SqliteWasm.SAHPoolUtil; database: SqliteWasm.Database } | null = null;

async function openDatabase(userId: string, sqliteUrl: string): Promise<void> {
  // Held until this worker ends. After a reload, the previous worker can still have the files open.
  await new Promise((resolve) => {
    void navigator.locks.request(userId, (lock) => new Promise(() => resolve(lock)));
  });
  const sqliteModule: typeof SqliteWasm = await import(/* @metro-ignore */ sqliteUrl);
  const sqlite = await sqliteModule.default();
  const pool = await sqlite.installOpfsSAHPoolVfs({ directory: `${userId}/database` });
  const database = new pool.OpfsSAHPoolDb('/diary.sqlite');
  // A browser has no shared memory for SQLite, so WAL mode needs an exclusive lock.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  opened = { pool, database };
}

async function appendBytes(file: SyncFileHandle, bytes: Uint8Array): Promise<void> {
  const handle = await file.createSyncAccessHandle();
  try {
    handle.write(bytes, { at: handle.getSize() });
  } finally {
    handle.close();
  }
}

async function handleRequest(request: StorageRequest): Promise<unknown[][]> {
  if (request.type === 'open') await openDatabase(request.userId, request.sqliteUrl);
  if (!opened) throw new Error(`request ${request.type} arrived before open`);

  if (request.type === 'query') {
    const { sql, parameters: bind } = request;
    return opened.database.exec(sql, { bind, rowMode: 'array', returnValue: 'resultRows' });
  }
  if (request.type === 'append') await appendBytes(request.file as SyncFileHandle, request.bytes);
  if (request.type === 'close') {
    opened.database.close();
    opened.pool.pauseVfs();
  }
  return [];
}

self.onmessage = ({ data, ports: [port] }: MessageEvent<StorageRequest>) => {
  const sendResponse = (response: StorageResponse): void => port?.postMessage(response);
  handleRequest(data).then(
    (rows) => sendResponse({ rows }),
    (error) => sendResponse({ errorMessage: String(error) }),
  );
};
