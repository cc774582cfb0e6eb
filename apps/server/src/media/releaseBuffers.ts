import { MessageChannel } from 'node:worker_threads';

const { port1: closedPort } = new MessageChannel();
closedPort.close();

/**
 * Frees the memory of `buffers` now, and leaves them empty. V8 would free a request body's buffers
 * only in full collections, one for every 16 MB or so. A buffer that shares its memory is kept.
 */
export function releaseBuffers(buffers: Buffer[]): void {
  const arrayBuffers = buffers.flatMap(({ buffer, byteLength }) =>
    buffer instanceof ArrayBuffer && buffer.byteLength === byteLength ? [buffer] : [],
  );
  // Node 20 lacks `ArrayBuffer.transfer(0)`. A closed port drops whatever is transferred to it.
  closedPort.postMessage(null, arrayBuffers);
}
