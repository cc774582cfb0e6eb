import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, concatBytes } from '@noble/hashes/utils';
import { Zip, ZipPassThrough } from 'fflate';

export const CHUNK_BYTES = 1024 * 1024;
/** Pending chunks become the arguments of one call. */
const MAX_PENDING_CHUNK_COUNT = 1000;

/** Unix as the host system keeps `unzip` from reading names in a DOS code page. */
const UNIX_FILE_ATTRIBUTES = { os: 3, attrs: 0o644 << 16 };

/** Receives a file's content in order. Text is written as UTF-8. */
type WriteChunk = (chunk: Uint8Array | string) => Promise<void>;
type WriteContent = (writeChunk: WriteChunk) => Promise<void>;

/** Writes a ZIP of any size. Each call must settle before the next one starts. */
export interface ArchiveWriter {
  /** Hashes the content unless `knownSha256` is given. */
  addFile(path: string, writeContent: WriteContent, knownSha256?: string): Promise<void>;
  addText(path: string, text: string): Promise<void>;
  /** Adds `SHA256SUMS` and the central directory. */
  finish(): Promise<void>;
}

/** Files are stored uncompressed: media would not shrink, and Hermes deflates slowly. */
export function createArchiveWriter(
  appendBytes: (bytes: Uint8Array) => Promise<void>,
  modifiedAtMs: number,
): ArchiveWriter {
  const encoder = new TextEncoder();
  const checksumLines: string[] = [];
  const pendingChunks: Uint8Array[] = [];
  let pendingBytes = 0;

  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
    pendingBytes += chunk.length;
  });

  function flushChunks(): Promise<void> {
    pendingBytes = 0;
    return appendBytes(concatBytes(...pendingChunks.splice(0)));
  }

  const addFile: ArchiveWriter['addFile'] = async (path, writeContent, knownSha256) => {
    const stream = Object.assign(new ZipPassThrough(path), UNIX_FILE_ATTRIBUTES);
    stream.mtime = modifiedAtMs;
    zip.add(stream);
    const hash = sha256.create();
    await writeContent(async (chunk) => {
      const bytes = typeof chunk === 'string' ? encoder.encode(chunk) : chunk;
      if (!knownSha256) hash.update(bytes);
      stream.push(bytes);
      if (pendingBytes >= CHUNK_BYTES || pendingChunks.length >= MAX_PENDING_CHUNK_COUNT)
        await flushChunks();
    });
    stream.push(new Uint8Array(0), true);
    checksumLines.push(`${knownSha256 ?? bytesToHex(hash.digest())}  ${path}\n`);
  };

  return {
    addFile,
    addText: (path, text) => addFile(path, (writeChunk) => writeChunk(text)),
    async finish() {
      await addFile('SHA256SUMS', (writeChunk) => writeChunk(checksumLines.join('')));
      zip.end();
      await flushChunks();
    },
  };
}
