import type { Hash } from 'node:crypto';
import type { FileHandle } from 'node:fs/promises';
import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { callbackify } from 'node:util';

import { HttpError } from '../http/httpError';
import { releaseBuffers } from './releaseBuffers';

/** Lets an upload keep arriving during a disk write, so that the next write is a larger one. */
const WRITE_BUFFER_BYTES = 1024 * 1024;

export interface Chunk {
  offset: number;
  /** Each buffer is emptied once it has been written. */
  body: AsyncIterable<Buffer>;
}

/** Leaves `target` open. `createWriteStream` would close it, or keep it from ever closing. */
function createFileWriter(target: FileHandle, startPosition: number): Writable {
  let position = startPosition;

  async function writePieces(pieces: { chunk: Buffer }[]): Promise<void> {
    const buffers = pieces.map(({ chunk }) => chunk);
    const byteCount = buffers.reduce((total, buffer) => total + buffer.length, 0);
    const { bytesWritten } = await target.writev(buffers, position);
    if (bytesWritten < byteCount) {
      const message = `wrote ${bytesWritten} of ${byteCount} bytes: the media volume is full`;
      throw new HttpError('service_unavailable', message);
    }
    position += bytesWritten;
    releaseBuffers(buffers);
  }

  return new Writable({ highWaterMark: WRITE_BUFFER_BYTES, writev: callbackify(writePieces) });
}

/**
 * Writes each piece at its own position as it arrives, and returns the position after the last.
 * A file's content is fixed, so requests that overlap write the same bytes and need no lock.
 */
export async function writeChunk(
  target: FileHandle,
  sizeBytes: number,
  chunk: Chunk,
  hash?: Hash,
): Promise<number> {
  const { size: uploadedBytes } = await target.stat();
  if (chunk.offset > uploadedBytes) {
    const message = `chunk offset ${chunk.offset} exceeds uploadedBytes ${uploadedBytes}`;
    throw new HttpError('upload_offset_mismatch', message);
  }

  let position = chunk.offset;
  async function* readPieces(): AsyncGenerator<Buffer> {
    for await (const bytes of chunk.body) {
      position += bytes.length;
      if (position > sizeBytes) {
        const message = `chunk at offset ${chunk.offset} ends beyond sizeBytes ${sizeBytes}`;
        throw new HttpError('invalid_request', message);
      }
      hash?.update(bytes);
      yield bytes;
    }
  }

  await pipeline(readPieces, createFileWriter(target, chunk.offset));
  return position;
}
