export type { SyncEngine, SyncStatus } from './syncEngine';
export type { SyncState } from './syncState';
