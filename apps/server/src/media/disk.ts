import { mkdir, open, readdir, rename, stat, type FileHandle } from 'node:fs/promises';
import type { Stats } from 'node:fs';
import path from 'node:path';

const BLOCK_BYTES = 512 * 1024;

/** Resolves to undefined when `operation` fails because its path does not exist. */
export async function ignoreMissingPath<Result>(
  operation: Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return undefined;
    throw error;
  }
}

export function findFileStats(filePath: string): Promise<Stats | undefined> {
  return ignoreMissingPath(stat(filePath));
}

/** Returns no names for a directory that does not exist. */
export async function listDirectory(directory: string): Promise<string[]> {
  return (await ignoreMissingPath(readdir(directory))) ?? [];
}

/** Reads `source` from its start and leaves it open, which `createReadStream` cannot. */
export async function* readBlocks(source: FileHandle): AsyncGenerator<Buffer> {
  for (let position = 0; ;) {
    const { bytesRead, buffer } = await source.read({
      buffer: Buffer.allocUnsafe(BLOCK_BYTES),
      position,
    });
    if (bytesRead === 0) return;
    position += bytesRead;
    yield buffer.subarray(0, bytesRead);
  }
}

async function flushDirectory(directory: string): Promise<void> {
  const handle = await open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/**
 * Creates `directory` and its parents below `rootDirectory`, so that they survive a power cut. It
 * flushes existing ones too, because the request that created them may not have done so yet.
 */
export async function createDirectoryDurably(
  rootDirectory: string,
  directory: string,
): Promise<void> {
  await mkdir(directory, { recursive: true });
  let parent = rootDirectory;
  for (const name of path.relative(rootDirectory, directory).split(path.sep)) {
    await flushDirectory(parent);
    parent = path.join(parent, name);
  }
}

/** Renames a file that has been flushed, so that the new name survives a power cut. */
export async function moveFileDurably(sourcePath: string, targetPath: string): Promise<void> {
  await rename(sourcePath, targetPath);
  await flushDirectory(path.dirname(targetPath));
}
