import type { FileStore } from '../ports';
import { CaptureError } from './captureError';

const LOW_STORAGE_BYTES = 200_000_000;
/** Left free so that the database can still commit what was captured. */
const RESERVED_STORAGE_BYTES = 10_000_000;

export type StorageLevel = 'sufficient' | 'low' | 'full';

export async function getStorageLevel(files: FileStore): Promise<StorageLevel> {
  const availableBytes = await files.getAvailableBytes();
  if (availableBytes < RESERVED_STORAGE_BYTES) return 'full';
  return availableBytes < LOW_STORAGE_BYTES ? 'low' : 'sufficient';
}

export async function assertStorageAvailable(files: FileStore): Promise<void> {
  if ((await getStorageLevel(files)) === 'full') {
    throw new CaptureError('storage_full', `availableBytes is below ${RESERVED_STORAGE_BYTES}`);
  }
}
