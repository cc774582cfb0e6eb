import { expect, it } from 'vitest';

import { readArchive } from '../../test/readArchive';
import { CHUNK_BYTES, createArchiveWriter } from './archiveWriter';

function createMemoryArchive() {
  const chunks = [];
  const writer = createArchiveWriter(
    async (bytes) => void chunks.push(bytes),
    Date.UTC(2027, 0, 11),
  );
  return { writer, chunks };
}

it('passes a large file on while it is being written', async () => {
  const { writer, chunks } = createMemoryArchive();

  await writer.addFile('large.bin', async (writeChunk) => {
    for (let index = 0; index < 5; index += 1) await writeChunk(new Uint8Array(CHUNK_BYTES));
  });

  expect(chunks).toHaveLength(5);
});

it('holds more than 65,535 files', async () => {
  const { writer, chunks } = createMemoryArchive();
  const [content, sha256] = [new Uint8Array(1), '0'.repeat(64)];

  for (let index = 0; index < 66_000; index += 1) {
    await writer.addFile(`${index}.bin`, (writeChunk) => writeChunk(content), sha256);
  }
  await writer.finish();

  expect(readArchive(Buffer.concat(chunks)).paths).toHaveLength(66_001);
});
