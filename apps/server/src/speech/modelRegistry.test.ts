import { createHash } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';

import { expect, it } from 'vitest';

import { runSpeechCommand, startHttpServer, useTemporaryPaths } from '../../test/speechFixtures';
import { fetchRegistry, installModel } from './modelRegistry';
import { readModel } from './translationModels';

const PAIR = { from: 'pl', to: 'en' };

const createPath = useTemporaryPaths();

function createEntry(name, { releaseStatus = 'Release', files = {} } = {}) {
  const uncompressedHash = createHash('sha256').update(name).digest('hex');
  return {
    architecture: 'base-memory',
    releaseStatus,
    files: {
      model: { path: `${name}.gz`, uncompressedHash },
      lexicalShortlist: { path: 'shortlist.gz' },
      vocab: { path: 'vocab.gz' },
      ...files,
    },
  };
}

/** Serves a registry in which the content of each file is its name. */
async function startRegistry(models) {
  const baseUrl = await startHttpServer((request, response) => {
    const name = request.url.slice(1).replace('.gz', '');
    if (name === 'models.json') response.end(JSON.stringify({ baseUrl, models }));
    else if (name === 'missing') response.writeHead(404).end();
    else response.end(gzipSync(name).subarray(0, name === 'truncated' ? -4 : undefined));
  });
  return `${baseUrl}/models.json`;
}

async function installEntries(entries, modelsDirectory) {
  const registry = await fetchRegistry(await startRegistry({ 'pl-en': entries }));
  return installModel(registry, PAIR, modelsDirectory);
}

async function readFileContents(modelsDirectory) {
  const { model, shortlist, vocabs } = await readModel(modelsDirectory, PAIR);
  return [model, shortlist, ...vocabs].map(String);
}

it('installs the released model, where the translator reads it', async () => {
  const modelsDirectory = createPath();
  const entries = [
    createEntry('experiment', { releaseStatus: null }),
    createEntry('android', { releaseStatus: 'Release Android' }),
    createEntry('release'),
  ];

  await installEntries(entries, modelsDirectory);

  expect(await readFileContents(modelsDirectory)).toEqual(['release', 'shortlist', 'vocab']);
});

it('installs separate source and target vocabularies', async () => {
  const modelsDirectory = createPath();
  const files = { vocab: undefined, srcVocab: { path: 'src.gz' }, trgVocab: { path: 'trg.gz' } };

  await installEntries([createEntry('model', { files })], modelsDirectory);

  expect(await readFileContents(modelsDirectory)).toEqual(['model', 'shortlist', 'src', 'trg']);
});

it('does not download an installed model again', async () => {
  const modelsDirectory = createPath();
  await installEntries([createEntry('model')], modelsDirectory);

  expect(await installEntries([createEntry('model')], modelsDirectory)).toBe('up to date');
});

it.each([
  ['SHA-256', { model: { path: 'new.gz', uncompressedHash: '0'.repeat(64) } }],
  ['not a complete gzip file', { vocab: { path: 'truncated.gz' } }],
  ['status 404', { vocab: { path: 'missing.gz' } }],
])('keeps only the installed model after the error "%s"', async (expectedMessage, files) => {
  const modelsDirectory = createPath();
  await installEntries([createEntry('old')], modelsDirectory);

  const installation = installEntries([createEntry('new', { files })], modelsDirectory);

  await expect(installation).rejects.toThrow(expectedMessage);
  expect(await readFileContents(modelsDirectory)).toEqual(['old', 'shortlist', 'vocab']);
  expect(await readdir(modelsDirectory)).toEqual(['pl-en']);
});

it('reports each pair from the command, which fails when one is unavailable', async () => {
  const entries = [createEntry('model')];
  const registryUrl = await startRegistry({ 'pl-en': entries, 'en-pl': entries, 'en-es': entries });

  const result = await runSpeechCommand(
    'downloadModels',
    ['PL', 'es', '--registry-url', registryUrl],
    { TRANSLATION_MODELS_DIRECTORY: createPath() },
  );

  expect(result).toMatchObject({
    exitCode: 1,
    stdout: 'pl-en: downloaded\nen-pl: downloaded\nen-es: downloaded',
    stderr: 'es-en: the registry has no released model',
  });
});
