import type { Clock } from '../ports';
import { isUnreachableError } from './apiError';

const MIN_SIZE_BYTES = 16 * 1024;
const INITIAL_SIZE_BYTES = 128 * 1024;
const MAX_GROWTH_FACTOR = 8;
/** Far enough below the request timeout that a link can slow down several times over. */
const TARGET_DURATION_MS = 8000;

/** Sizes requests so that a fast link needs few, and a slow link finishes each before timeout. */
export interface TransferSizer {
  getSizeBytes(): number;
  /** Runs a transfer of `sizeBytes`, and adapts the size to its duration or its failure. */
  measureTransfer<Result>(sizeBytes: number, transfer: () => Promise<Result>): Promise<Result>;
}

export function createTransferSizer(clock: Clock, maxSizeBytes: number): TransferSizer {
  let currentSizeBytes = INITIAL_SIZE_BYTES;

  function setSize(sizeBytes: number): void {
    currentSizeBytes = Math.floor(Math.max(MIN_SIZE_BYTES, Math.min(sizeBytes, maxSizeBytes)));
  }

  return {
    getSizeBytes: () => currentSizeBytes,

    async measureTransfer(sizeBytes, transfer) {
      const startMs = clock.getTimeMs();
      try {
        const result = await transfer();
        const durationMs = Math.max(1, clock.getTimeMs() - startMs);
        const factor = Math.min(MAX_GROWTH_FACTOR, TARGET_DURATION_MS / durationMs);
        // A small transfer that ends in time says nothing against a larger size.
        setSize(factor < 1 ? sizeBytes * factor : Math.max(currentSizeBytes, sizeBytes * factor));
        return result;
      } catch (error) {
        if (isUnreachableError(error)) setSize(Math.min(INITIAL_SIZE_BYTES, currentSizeBytes / 2));
        throw error;
      }
    },
  };
}
