import type { Language, TranscriptErrorCode } from '@sitelog/protocol';

export const SAMPLE_RATE_HZ = 16_000;
export const BYTES_PER_SAMPLE = 2;

export interface DecodedAudio {
  /** Mono, signed 16-bit little-endian samples at `SAMPLE_RATE_HZ`. */
  pcm: Buffer;
  durationSec: number;
  isSilent: boolean;
}

export interface RecognitionRequest {
  audio: DecodedAudio;
  language: Language;
  /** Words that the speaker is likely to use. May be empty. */
  prompt: string;
}

/** One engine, which takes one request at a time. */
export interface SpeechRecognizer {
  /** Equal in every process that uses this engine, so that only one of them sends it requests. */
  id: string;
  checkHealth(): Promise<boolean>;
  recognize(request: RecognitionRequest, signal: AbortSignal): Promise<string>;
}

interface TranslationRequest {
  text: string;
  sourceLanguage: Language;
  targetLanguage: Language;
}

export interface Translator {
  translate(request: TranslationRequest, signal: AbortSignal): Promise<string>;
}

export interface SpeechEngines {
  decodeAudio(audioFile: string, signal: AbortSignal): Promise<DecodedAudio>;
  recognizers: SpeechRecognizer[];
  translator: Translator;
}

/** A failure that another attempt would repeat. Any other error from an engine is retryable. */
export class PermanentSpeechError extends Error {
  override readonly name = 'PermanentSpeechError';

  constructor(
    readonly code: TranscriptErrorCode,
    message: string,
  ) {
    super(message);
  }
}
