import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** Writes `bytes` under a new name in `temporaryDirectory`, and returns the file's URI. */
export async function writeTemporaryFile(
  temporaryDirectory: string,
  extension: string,
  bytes: Uint8Array,
): Promise<string> {
  const filePath = path.join(temporaryDirectory, `${randomUUID()}.${extension}`);
  await writeFile(filePath, bytes);
  return pathToFileURL(filePath).href;
}
