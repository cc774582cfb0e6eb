import type { AccountStorage } from '@sitelog/core';

import { getLibraryUrl } from '../devApi';
import type { DevControls } from '../devControls';
import { createFileStore } from './fileStore';
import type { StorageRequest, StorageResponse } from './storageWorker';

function callWorker(worker: Worker, request: StorageRequest): Promise<unknown[][]> {
  const { port1, port2 } = new MessageChannel();
  return new Promise((resolve, reject) => {
    port1.onmessage = ({ data }: MessageEvent<StorageResponse>) => {
      port1.close();
      if ('rows' in data) resolve(data.rows);
      else reject(new Error(data.errorMessage));
    };
    worker.postMessage(request, [port2]);
  });
}

async function applyQueryFaults(faults: DevControls['queryFaults'], sql: string): Promise<void> {
  const matchesSql = (pattern: string | null): boolean =>
    pattern !== null && new RegExp(pattern, 'i').test(sql);

  if (matchesSql(faults.getState().heldPattern)) await new Promise(faults.subscribe);
  if (matchesSql(faults.getState().failingPattern)) throw new Error('simulated disk I/O error');
}

/** Keeps each account in a directory of the browser's origin private file system. */
export function createAccountStorage({ device, queryFaults }: DevControls): AccountStorage {
  return {
    async openAccount(userId) {
      const worker = new Worker(new URL('./storageWorker', window.location.href));
      const sqliteUrl = getLibraryUrl('sqlite', 'index.mjs');
      await callWorker(worker, { type: 'open', userId, sqliteUrl });

      const root = await navigator.storage.getDirectory();
      const accountDirectory = await root.getDirectoryHandle(userId);
      const mediaDirectory = await accountDirectory.getDirectoryHandle('media', { create: true });
      return {
        files: createFileStore(mediaDirectory, device, async (file, bytes) => {
          await callWorker(worker, { type: 'append', file, bytes });
        }),
        connection: {
          async query(sql, parameters) {
            await applyQueryFaults(queryFaults, sql);
            return callWorker(worker, { type: 'query', sql, parameters });
          },
          async close() {
            await callWorker(worker, { type: 'close' });
            worker.terminate();
          },
        },
      };
    },

    async deleteAccount(userId) {
      const root = await navigator.storage.getDirectory();
      await root.removeEntry(userId, { recursive: true });
    },
  };
}
