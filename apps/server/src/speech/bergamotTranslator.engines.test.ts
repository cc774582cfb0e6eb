import { cp, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, it } from 'vitest';

import { neverAbortedSignal, useTemporaryPaths } from '../../test/speechFixtures';
import { getPathSetting } from '../../test/speechPrograms';
import { createBergamotTranslator } from './bergamotTranslator';

// The models may have random weights, so no test depends on the meaning of a translation.
const installedDirectory = getPathSetting('TRANSLATION_MODELS_DIRECTORY');
const createPath = useTemporaryPaths();

/** Returns a `translate` function over copies of the pl-en model under the given names. */
async function createTestTranslator(copyNames = []) {
  const modelsDirectory = createPath();
  const sourceNames = { 'pl-en': 'pl-en', 'en-de': 'en-de' };
  for (const name of copyNames) sourceNames[name] = 'pl-en';
  for (const [name, sourceName] of Object.entries(sourceNames)) {
    const sourceDirectory = path.join(installedDirectory, sourceName);
    await cp(sourceDirectory, path.join(modelsDirectory, name), { recursive: true });
  }
  const translator = createBergamotTranslator(modelsDirectory);
  const translate = (sourceLanguage, targetLanguage, text = 'Rysa w ścianie.') =>
    translator.translate({ text, sourceLanguage, targetLanguage }, neverAbortedSignal);
  return { translate, modelsDirectory };
}

it('translates each sentence with a direct model', async () => {
  const { translate } = await createTestTranslator();
  const sentence = await translate('pl', 'en');

  const text = await translate('pl', 'en', 'Rysa w ścianie. Rysa w ścianie.');

  expect(sentence).toMatch(/\p{L}/u);
  expect(text).toBe(`${sentence} ${sentence}`);
});

it('pivots through English', async () => {
  const { translate } = await createTestTranslator();
  const expectedText = await translate('en', 'de', await translate('pl', 'en'));

  expect(await translate('pl', 'de')).toBe(expectedText);
});

it('names the pair that is missing', async () => {
  const { translate } = await createTestTranslator();

  await expect(translate('pl', 'fr')).rejects.toMatchObject({
    code: 'language_unsupported',
    message: expect.stringContaining('en-fr'),
  });
});

it('gives the same text after a model was freed and loaded again', async () => {
  const languages = ['es', 'fr', 'it', 'nl'];
  const { translate } = await createTestTranslator(languages.map((language) => `${language}-en`));
  const expectedText = await translate('pl', 'en');
  for (const language of languages) await translate(language, 'en');

  expect(await translate('pl', 'en')).toBe(expectedText);
});

it('translates again after a corrupt model has failed', async () => {
  const { translate, modelsDirectory } = await createTestTranslator(['es-en']);
  const expectedText = await translate('pl', 'en');
  const modelFile = path.join(modelsDirectory, 'es-en', 'model.bin');
  await rm(modelFile);
  await writeFile(modelFile, 'not a model');
  await expect(translate('es', 'en')).rejects.toThrow('Bergamot');

  expect(await translate('pl', 'en')).toBe(expectedText);
});
