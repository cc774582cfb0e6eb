import { Mutex } from 'async-mutex';

import { PermanentSpeechError, type Translator } from '../transcription/engines';
import { startBergamotThread, type BergamotThread } from './bergamotThread';
import { joinSentences, splitSentences } from './sentences';
import {
  findMissingPairs,
  getPairName,
  getTranslationSteps,
  readModel,
  type LanguagePair,
} from './translationModels';

/** Each model reserves a 128 MB workspace besides its weights, and WebAssembly has 2 GB in all. */
const MAX_LOADED_MODEL_COUNT = 4;
const TRANSLATION_TIMEOUT_MS = 300_000;

/** Translates with the Mozilla models in `modelsDirectory`, one text at a time. */
export function createBergamotTranslator(
  modelsDirectory: string,
  startThread: () => BergamotThread = startBergamotThread,
): Translator {
  const mutex = new Mutex();
  let thread: BergamotThread | undefined;
  /** In order of use, the least recent first. */
  const loadedPairs = new Map<string, LanguagePair>();

  async function getThread(signal: AbortSignal): Promise<BergamotThread> {
    if (!thread) {
      thread = startThread();
      await thread.initialize(signal);
    }
    return thread;
  }

  async function loadModel(pair: LanguagePair, signal: AbortSignal): Promise<void> {
    const currentThread = await getThread(signal);
    const wasLoaded = loadedPairs.delete(getPairName(pair));
    if (!wasLoaded) {
      const [leastRecentPair] = loadedPairs.values();
      if (leastRecentPair && loadedPairs.size === MAX_LOADED_MODEL_COUNT) {
        await currentThread.freeModel(leastRecentPair, signal);
        loadedPairs.delete(getPairName(leastRecentPair));
      }
      await currentThread.loadModel(pair, await readModel(modelsDirectory, pair), signal);
    }
    loadedPairs.set(getPairName(pair), pair);
  }

  async function translateSentences(
    steps: LanguagePair[],
    sentences: string[],
    stopSignal: AbortSignal,
  ): Promise<string[]> {
    const timeoutSignal = AbortSignal.timeout(TRANSLATION_TIMEOUT_MS);
    const signal = AbortSignal.any([stopSignal, timeoutSignal]);
    try {
      for (const pair of steps) await loadModel(pair, signal);
      return await (await getThread(signal)).translate(steps, sentences, signal);
    } catch (error) {
      // A WebAssembly instance is unusable after an abort, so the next text gets a new thread.
      await thread?.terminate();
      thread = undefined;
      loadedPairs.clear();
      throw timeoutSignal.aborted ? timeoutSignal.reason : error;
    }
  }

  return {
    async translate({ text, sourceLanguage, targetLanguage }, signal) {
      const steps = getTranslationSteps({ from: sourceLanguage, to: targetLanguage });
      const missingNames = findMissingPairs(modelsDirectory, steps).map(getPairName);
      if (missingNames.length > 0) {
        throw new PermanentSpeechError(
          'language_unsupported',
          `${modelsDirectory} has no translation model for ${missingNames.join(' and ')}`,
        );
      }

      const sentences = splitSentences(text, sourceLanguage);
      const translations = await mutex.runExclusive(() =>
        translateSentences(steps, sentences, signal),
      );
      return joinSentences(translations, targetLanguage);
    },
  };
}
