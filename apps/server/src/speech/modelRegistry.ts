import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import { z } from 'zod';

import { getErrorMessage } from '../operations/errorCauses';
import {
  getModelDirectory,
  getPairName,
  MODEL_FILE_NAMES,
  type LanguagePair,
} from './translationModels';

export const MOZILLA_REGISTRY_URL =
  'https://storage.googleapis.com/moz-fx-translations-data--303e-prod-translations-data/db/models.json';

const DOWNLOAD_TIMEOUT_MS = 15 * 60_000;
/** The statuses of models that Firefox ships, the preferred first. */
const RELEASE_STATUSES = ['Release', 'Release Desktop', 'Release Android'];

const registrySchema = z.object({
  baseUrl: z.url(),
  // Only a chosen model is parsed in full, so that an unrelated entry cannot break a download.
  models: z.record(z.string(), z.array(z.looseObject({ releaseStatus: z.string().nullish() }))),
});
export type Registry = z.infer<typeof registrySchema>;

const fileSchema = z.object({ path: z.string() });
const commonFiles = {
  model: fileSchema.extend({ uncompressedHash: z.string() }),
  lexicalShortlist: fileSchema.optional(),
};
const modelFilesSchema = z.union([
  z.object({ ...commonFiles, srcVocab: fileSchema, trgVocab: fileSchema }),
  z.object({ ...commonFiles, vocab: fileSchema }),
]);
type ModelFiles = z.infer<typeof modelFilesSchema>;

async function fetchBytes(url: string): Promise<Buffer> {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
    if (!response.ok) throw new Error(`status ${response.status}`);
    return Buffer.from(await response.arrayBuffer());
  } catch (error) {
    throw new Error(`cannot download ${url}: ${getErrorMessage(error)}`, { cause: error });
  }
}

export async function fetchRegistry(registryUrl: string): Promise<Registry> {
  const bytes = await fetchBytes(registryUrl);
  try {
    return registrySchema.parse(JSON.parse(bytes.toString()));
  } catch (error) {
    throw new Error(`${registryUrl} is not a model registry`, { cause: error });
  }
}

function getReleasedFiles(registry: Registry, pair: LanguagePair): ModelFiles {
  const models = registry.models[getPairName(pair)] ?? [];
  const [model] = RELEASE_STATUSES.flatMap((status) =>
    models.filter(({ releaseStatus }) => releaseStatus === status),
  );
  if (!model) throw new Error('the registry has no released model');
  const { data: files } = modelFilesSchema.safeParse(model.files);
  if (!files) throw new Error('the registry entry lacks the model, its hash or a vocabulary');
  return files;
}

async function hashModel(modelDirectory: string): Promise<string | undefined> {
  const modelFile = path.join(modelDirectory, MODEL_FILE_NAMES.model);
  if (!existsSync(modelFile)) return undefined;
  const hash = createHash('sha256');
  await pipeline(createReadStream(modelFile), hash);
  return hash.digest('hex');
}

async function downloadFiles(baseUrl: string, files: ModelFiles, directory: string): Promise<void> {
  const filesByRole: Record<string, { path: string } | undefined> = files;
  for (const [role, fileName] of Object.entries(MODEL_FILE_NAMES)) {
    const file = filesByRole[role];
    if (!file) continue;
    const url = `${baseUrl.replace(/\/$/, '')}/${file.path}`;
    // The registry hashes only the model. gzip's own checksum covers the other files.
    const bytes = await promisify(gunzip)(await fetchBytes(url)).catch((error: unknown) => {
      throw new Error(`${url} is not a complete gzip file`, { cause: error });
    });
    await writeFile(path.join(directory, fileName), bytes, { flush: true });
  }
}

/** Installs the pair's released model. A failed download leaves the installed one as it is. */
export async function installModel(
  registry: Registry,
  pair: LanguagePair,
  modelsDirectory: string,
): Promise<'downloaded' | 'up to date'> {
  const files = getReleasedFiles(registry, pair);
  const expectedHash = files.model.uncompressedHash;
  const modelDirectory = getModelDirectory(modelsDirectory, pair);
  if ((await hashModel(modelDirectory)) === expectedHash) return 'up to date';

  await mkdir(modelsDirectory, { recursive: true });
  const stagingDirectory = await mkdtemp(path.join(modelsDirectory, '.download-'));
  try {
    // `mkdtemp` gives access to its owner only, and the server may run as another user.
    const downloadDirectory = getModelDirectory(stagingDirectory, pair);
    await mkdir(downloadDirectory);
    await downloadFiles(registry.baseUrl, files, downloadDirectory);
    const actualHash = await hashModel(downloadDirectory);
    if (actualHash !== expectedHash) {
      throw new Error(`the model's SHA-256 is ${actualHash}, expected ${expectedHash}`);
    }
    await rm(modelDirectory, { recursive: true, force: true });
    await rename(downloadDirectory, modelDirectory);
    return 'downloaded';
  } finally {
    await rm(stagingDirectory, { recursive: true });
  }
}
