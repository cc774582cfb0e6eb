import { createHash } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export async function digest(algorithm: string, bytes: Uint8Array) {
  return Uint8Array.from(createHash(algorithm.replace('-', '')).update(bytes).digest()).buffer;
}
