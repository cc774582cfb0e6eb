import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

/** Returns a UUID (version 8) that every phone computes alike from the same `parts`. */
export function deriveId(...parts: string[]): string {
  const hex = bytesToHex(sha256(JSON.stringify(parts)));
  const groups = [
    hex.slice(0, 8),
    hex.slice(8, 12),
    `8${hex.slice(13, 16)}`,
    `8${hex.slice(17, 20)}`,
  ];
  return [...groups, hex.slice(20, 32)].join('-');
}
