import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { beforeAll, expect, it, vi } from 'vitest';

import { neverAbortedSignal, useTemporaryPaths } from '../../test/speechFixtures';
import { createBergamotTranslator } from './bergamotTranslator';
import { getPairName } from './translationModels';

const modelsDirectory = useTemporaryPaths()();

beforeAll(async () => {
  for (const pairName of ['pl-en', 'es-en', 'fr-en', 'it-en', 'nl-en', 'en-de']) {
    const directory = path.join(modelsDirectory, pairName);
    await mkdir(directory, { recursive: true });
    for (const fileName of ['model.bin', 'vocab.spm']) {
      await writeFile(path.join(directory, fileName), '');
    }
  }
});

/** The thread answers with the names of the models that it applied. */
function createTestTranslator() {
  const loadedNames = new Set();
  const thread = {
    initialize: async () => loadedNames.clear(),
    terminate: vi.fn(),
    loadModel: vi.fn(async (pair) => loadedNames.add(getPairName(pair))),
    freeModel: async (pair) => loadedNames.delete(getPairName(pair)),
    translate: vi.fn(async (pairs) => {
      const names = pairs.map(getPairName);
      if (!names.every((name) => loadedNames.has(name))) throw new Error('model is not loaded');
      return [names.join(' ')];
    }),
  };
  const translator = createBergamotTranslator(modelsDirectory, () => thread);
  const translate = (sourceLanguage, targetLanguage = 'en') =>
    translator.translate({ text: 'Text.', sourceLanguage, targetLanguage }, neverAbortedSignal);
  return { translate, thread, loadedNames };
}

it('pivots through English', async () => {
  expect(await createTestTranslator().translate('pl', 'de')).toBe('pl-en en-de');
});

it('loads a model once', async () => {
  const { translate, thread } = createTestTranslator();

  await Promise.all([translate('pl'), translate('pl')]);

  expect(thread.loadModel).toHaveBeenCalledOnce();
});

it('frees the least recently used model to load a fifth', async () => {
  const { translate, loadedNames } = createTestTranslator();

  for (const language of ['pl', 'es', 'fr', 'it', 'pl', 'nl']) await translate(language);

  expect(loadedNames).toEqual(new Set(['pl-en', 'fr-en', 'it-en', 'nl-en']));
});

it('replaces the thread after a failure', async () => {
  const { translate, thread } = createTestTranslator();
  thread.translate.mockRejectedValueOnce(new Error('abort'));
  await expect(translate('pl')).rejects.toThrow('abort');

  expect(await translate('pl')).toBe('pl-en');
  expect(thread.terminate).toHaveBeenCalledOnce();
});
