import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '../api/apiClient';
import type { Store } from '../database/store';
import type { MediaDownloader } from '../media/mediaDownloader';
import type { Clock, Connectivity, FileStore, ReportError } from '../ports';

export interface SyncStatus {
  activity: 'idle' | 'syncing' | 'offline' | 'failing';
}

export interface SyncEngine {
  status: StoreApi<SyncStatus>;
  /** Pushes, pulls and uploads now. Resolves when nothing more can be done, and never rejects. */
  syncNow(): Promise<void>;
  stop(): Promise<void>;
}

export interface SyncDependencies {
  userId: string;
  store: Store;
  files: FileStore;
  api: ApiClient;
  media: MediaDownloader;
  clock: Clock;
  connectivity: Connectivity;
  reportError: ReportError;
}

// PLACEHOLDER
export function startSyncEngine(_dependencies: SyncDependencies): SyncEngine {
  const status = createStore<SyncStatus>(() => ({ activity: 'idle' }));
  return { status, syncNow: async () => {}, stop: async () => {} };
}
