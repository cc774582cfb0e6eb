import type { Transcriber } from '@sitelog/core';
import type { Language } from '@sitelog/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

const ENGLISH_TEXT = 'Crack in wall B2';
const CANNED_TEXTS: Partial<Record<Language, string>> = {
  de: 'Riss in Wand B2',
  es: 'Grieta en el muro B2',
  fr: 'Fissure dans le mur B2',
  pl: 'Pęknięcie w ścianie B2',
};

function getCannedText(language: Language): string {
  return CANNED_TEXTS[language] ?? ENGLISH_TEXT;
}

/** Answers every clip with one sentence, in English where it has no translation of it. */
export const cannedTranscriber: Transcriber = {
  transcribe: async ({ entryId, spokenLang, transcriptLang }) => ({
    entryId,
    status: 'done',
    original: getCannedText(spokenLang),
    text: getCannedText(transcriptLang),
  }),
};

export type TranscriptionFailures = StoreApi<{ remainingCount: number }>;

export function createTranscriptionFailures(remainingCount = 0): TranscriptionFailures {
  return createStore(() => ({ remainingCount }));
}

/** Fails retryably while `failures` has a count left, and otherwise asks `transcriber`. */
export function createFakeTranscriber(
  failures: TranscriptionFailures,
  transcriber: Transcriber = cannedTranscriber,
): Transcriber {
  return {
    async transcribe(request) {
      const { remainingCount } = failures.getState();
      if (remainingCount === 0) return transcriber.transcribe(request);

      failures.setState({ remainingCount: remainingCount - 1 });
      return {
        entryId: request.entryId,
        status: 'failed',
        errorCode: 'engine_failed',
        isRetryable: true,
        original: null,
      };
    },
  };
}
