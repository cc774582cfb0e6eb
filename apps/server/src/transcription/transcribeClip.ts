import { MAX_TRANSCRIPT_LENGTH, type Language, type TranscriptErrorCode } from '@sitelog/protocol';

import { PermanentSpeechError, type SpeechEngines, type SpeechRecognizer } from './engines';

export type TranscriptionOutcome =
  | { status: 'done'; original: string; text: string }
  | {
      status: 'failed';
      errorCode: TranscriptErrorCode;
      isRetryable: boolean;
      original: string | null;
    };

export interface Clip {
  audioFile: string;
  spokenLang: Language;
  transcriptLang: Language;
  prompt: string;
}

export interface ClipTranscription {
  outcome: TranscriptionOutcome;
  /** The duration of the audio that was recognized, and 0 when recognition failed. */
  audioSec: number;
  /** The cause of a failed outcome. */
  error?: unknown;
}

/** Control characters and lone surrogates cannot be stored, and an engine can emit both. */
function normalizeText(engineText: string): string {
  const text = engineText.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim();
  if (text.length > MAX_TRANSCRIPT_LENGTH) {
    throw new PermanentSpeechError(
      'transcript_too_long',
      `${text.length} characters exceed the limit of ${MAX_TRANSCRIPT_LENGTH}`,
    );
  }
  return text;
}

function toFailure(error: unknown, original: string | null): TranscriptionOutcome {
  if (error instanceof PermanentSpeechError) {
    return { status: 'failed', errorCode: error.code, isRetryable: false, original };
  }
  const errorCode = original === null ? 'engine_failed' : 'translation_failed';
  return { status: 'failed', errorCode, isRetryable: true, original };
}

/** Decodes, recognizes and translates one clip. Throws only when `signal` is aborted. */
export async function transcribeClip(
  { decodeAudio, translator }: Pick<SpeechEngines, 'decodeAudio' | 'translator'>,
  recognizer: SpeechRecognizer,
  { audioFile, spokenLang, transcriptLang, prompt }: Clip,
  signal: AbortSignal,
): Promise<ClipTranscription> {
  let original: string | null = null;
  let audioSec = 0;
  try {
    const audio = await decodeAudio(audioFile, signal);
    const request = { audio, language: spokenLang, prompt };
    original = audio.isSilent ? '' : normalizeText(await recognizer.recognize(request, signal));
    audioSec = audio.durationSec;
    if (original === '' || spokenLang === transcriptLang) {
      return { outcome: { status: 'done', original, text: original }, audioSec };
    }

    const translation = await translator.translate(
      { text: original, sourceLanguage: spokenLang, targetLanguage: transcriptLang },
      signal,
    );
    const text = normalizeText(translation);
    // The app would show an empty text as "No speech detected".
    if (text === '') throw new Error(`the translation into ${transcriptLang} is empty`);
    return { outcome: { status: 'done', original, text }, audioSec };
  } catch (error) {
    signal.throwIfAborted();
    return { outcome: toFailure(error, original), audioSec, error };
  }
}
