import { getFileName } from '@sitelog/protocol';
import { eq } from 'drizzle-orm';

import type { ApiClient } from '../api/apiClient';
import { mediaFiles } from '../database/schema';
import type { Store } from '../database/store';
import type { FileStore } from '../ports';

export interface MediaDownloader {
  /**
   * Returns the file's name in the file store, after downloading it if it is not on this phone.
   * Rejects with `ApiError` when it cannot be downloaded now.
   */
  ensureLocalFile(fileId: string): Promise<string>;
  stop(): Promise<void>;
}

export interface DownloaderDependencies {
  userId: string;
  store: Store;
  files: FileStore;
  api: ApiClient;
}

// PLACEHOLDER: does not download yet.
export function createMediaDownloader({ store }: DownloaderDependencies): MediaDownloader {
  return {
    async ensureLocalFile(fileId) {
      const file = await store.read((db) =>
        db.select().from(mediaFiles).where(eq(mediaFiles.id, fileId)).get(),
      );
      if (!file) throw new Error(`mediaFiles has no row ${fileId}`);
      return getFileName(file);
    },
    stop: async () => {},
  };
}
