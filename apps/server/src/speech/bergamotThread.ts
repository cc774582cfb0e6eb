import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { z } from 'zod';

import type { LanguagePair, ModelBuffers } from './translationModels';

const replySchema = z.object({
  result: z.unknown().optional(),
  error: z.object({ message: z.string().optional() }).optional(),
});
const translationsSchema = z.array(z.object({ target: z.object({ text: z.string() }) }));

/** Bergamot's runtime in a worker thread. The caller awaits each call before making the next. */
export interface BergamotThread {
  loadModel(pair: LanguagePair, buffers: ModelBuffers, signal: AbortSignal): Promise<void>;
  freeModel(pair: LanguagePair, signal: AbortSignal): Promise<void>;
  translate(pairs: LanguagePair[], sentences: string[], signal: AbortSignal): Promise<string[]>;
  initialize(signal: AbortSignal): Promise<void>;
  terminate(): Promise<void>;
}

export function startBergamotThread(): BergamotThread {
  // The build emits this file beside the server's bundle.
  const worker = new Worker(new URL('./bergamotWorker.js', import.meta.url), { execArgv: [] });
  // A thread keeps the process alive only while a call listens for its reply.
  worker.unref();

  async function callMethod(name: string, args: unknown[], signal: AbortSignal): Promise<unknown> {
    worker.postMessage({ id: 1, name, args });
    const [reply] = await once(worker, 'message', { signal });
    const { result, error } = replySchema.parse(reply);
    if (error) throw new Error(`Bergamot's ${name} failed: ${error.message ?? 'no message'}`);
    return result;
  }

  return {
    async initialize(signal) {
      await callMethod('initialize', [{}], signal);
    },
    async loadModel(pair, buffers, signal) {
      await callMethod('loadTranslationModel', [pair, buffers], signal);
    },
    async freeModel(pair, signal) {
      await callMethod('freeTranslationModel', [pair], signal);
    },
    async translate(pairs, sentences, signal) {
      const texts = sentences.map((text) => ({ text, html: false, qualityScores: false }));
      const result = await callMethod('translate', [{ models: pairs, texts }], signal);
      return translationsSchema.parse(result).map(({ target }) => target.text);
    },
    async terminate() {
      await worker.terminate();
    },
  };
}
