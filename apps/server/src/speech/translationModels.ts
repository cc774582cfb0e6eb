import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Language } from '@sitelog/protocol';

const PIVOT_LANGUAGE = 'en';

/** The files in a pair's directory, keyed by their names in Mozilla's registry. */
export const MODEL_FILE_NAMES = {
  model: 'model.bin',
  lexicalShortlist: 'shortlist.bin',
  vocab: 'vocab.spm',
  srcVocab: 'source-vocab.spm',
  trgVocab: 'target-vocab.spm',
} as const;

export interface LanguagePair {
  from: Language;
  to: Language;
}

export interface ModelBuffers {
  model: Uint8Array;
  shortlist: Uint8Array;
  vocabs: Uint8Array[];
}

export function getPairName({ from, to }: LanguagePair): string {
  return `${from}-${to}`;
}

/** Returns the models to apply in turn. Each of Mozilla's translates from or into English. */
export function getTranslationSteps({ from, to }: LanguagePair): LanguagePair[] {
  const steps: LanguagePair[] = [
    { from, to: PIVOT_LANGUAGE },
    { from: PIVOT_LANGUAGE, to },
  ];
  return steps.filter((step) => step.from !== step.to);
}

/** Returns the models needed to translate from and into each of `languages`. */
export function getRequiredPairs(languages: Language[]): LanguagePair[] {
  return [...new Set(languages)].flatMap((language) =>
    getTranslationSteps({ from: language, to: language }),
  );
}

export function getModelDirectory(modelsDirectory: string, pair: LanguagePair): string {
  return path.join(modelsDirectory, getPairName(pair));
}

export function findMissingPairs(modelsDirectory: string, pairs: LanguagePair[]): LanguagePair[] {
  return pairs.filter(
    (pair) =>
      !existsSync(path.join(getModelDirectory(modelsDirectory, pair), MODEL_FILE_NAMES.model)),
  );
}

export async function readModel(
  modelsDirectory: string,
  pair: LanguagePair,
): Promise<ModelBuffers> {
  const getPath = (role: keyof typeof MODEL_FILE_NAMES): string =>
    path.join(getModelDirectory(modelsDirectory, pair), MODEL_FILE_NAMES[role]);
  const vocabPaths = existsSync(getPath('srcVocab'))
    ? [getPath('srcVocab'), getPath('trgVocab')]
    : [getPath('vocab')];
  const shortlistPath = getPath('lexicalShortlist');
  return {
    model: await readFile(getPath('model')),
    shortlist: existsSync(shortlistPath) ? await readFile(shortlistPath) : new Uint8Array(),
    vocabs: await Promise.all(vocabPaths.map((vocabPath) => readFile(vocabPath))),
  };
}
