import http from 'node:http';
import https from 'node:https';
import { text as readText } from 'node:stream/consumers';

import { z } from 'zod';

import {
  PermanentSpeechError,
  type RecognitionRequest,
  type SpeechRecognizer,
} from '../transcription/engines';
import { encodeWav } from './encodeWav';

const HEALTH_TIMEOUT_MS = 2000;
const BASE_TIMEOUT_MS = 120_000;
/** A large model on two CPU threads needs about 1.2 s for each second of audio. */
const TIMEOUT_MS_PER_AUDIO_SEC = 5000;
const MAX_QUOTED_BODY_LENGTH = 200;

/** Whisper's own rule for a window without speech. Both conditions must hold. */
const NO_SPEECH_PROBABILITY = 0.6;
const LOW_CONFIDENCE_LOG_PROBABILITY = -1;

const segmentSchema = z.object({
  text: z.string(),
  no_speech_prob: z.number().nullish(),
  avg_logprob: z.number().nullish(),
});
const inferenceSchema = z.object({ segments: z.array(segmentSchema) });

function containsSpeech(segment: z.infer<typeof segmentSchema>): boolean {
  return (
    (segment.no_speech_prob ?? 0) <= NO_SPEECH_PROBABILITY ||
    (segment.avg_logprob ?? 0) >= LOW_CONFIDENCE_LOG_PROBABILITY
  );
}

/** Sets every field that varies, because the server can keep those of a request that failed. */
function createForm({ audio, language, prompt }: RecognitionRequest): FormData {
  const form = new FormData();
  form.set('file', new Blob([encodeWav(audio.pcm)], { type: 'audio/wav' }), 'clip.wav');
  form.set('language', language);
  form.set('prompt', prompt);
  form.set('translate', 'false');
  form.set('temperature', '0');
  form.set('suppress_nst', 'true');
  form.set('split_on_word', 'true');
  form.set('no_language_probabilities', 'true');
  form.set('response_format', 'verbose_json');
  return form;
}

/** `fetch` gives up after 300 s without response headers, and a long clip can take longer. */
async function postForm(
  url: string,
  form: FormData,
  signal: AbortSignal,
): Promise<{ status: number; body: string }> {
  const encodedForm = new Response(form);
  const headers = Object.fromEntries(encodedForm.headers.entries());
  const requestBody = Buffer.from(await encodedForm.arrayBuffer());
  const { request } = url.startsWith('https:') ? https : http;
  const response = await new Promise<http.IncomingMessage>((resolve, reject) => {
    request(url, { method: 'POST', headers, signal, agent: false }, resolve)
      .on('error', reject)
      .end(requestBody);
  });
  return { status: response.statusCode ?? 0, body: await readText(response) };
}

function checkStatus(status: number, body: string, engineUrl: string): void {
  // Some versions report an error with status 200.
  if (status === 200 && !body.startsWith('{"error"')) return;
  const excerpt = body.slice(0, MAX_QUOTED_BODY_LENGTH);
  const message = `the speech engine at ${engineUrl} answered ${status}: ${excerpt}`;
  const isRefusal = status >= 400 && status < 500 && status !== 429;
  throw isRefusal ? new PermanentSpeechError('refused', message) : new Error(message);
}

function parseSegments(body: string, engineUrl: string): z.infer<typeof segmentSchema>[] {
  try {
    return inferenceSchema.parse(JSON.parse(body)).segments;
  } catch {
    // The parser's message can quote the transcript, which must stay out of the log.
    throw new PermanentSpeechError(
      'invalid_response',
      `the speech engine at ${engineUrl} did not answer with verbose_json`,
    );
  }
}

/** A client of whisper.cpp's `whisper-server` at `engineUrl`, which has no trailing slash. */
export function createWhisperRecognizer(engineUrl: string): SpeechRecognizer {
  return {
    id: engineUrl,

    checkHealth: () =>
      fetch(`${engineUrl}/health`, {
        method: 'HEAD',
        signal: AbortSignal.timeout(HEALTH_TIMEOUT_MS),
      }).then(
        (response) => response.ok,
        () => false,
      ),

    async recognize(request, signal) {
      const timeoutMs = BASE_TIMEOUT_MS + request.audio.durationSec * TIMEOUT_MS_PER_AUDIO_SEC;
      const timeoutSignal = AbortSignal.timeout(Math.ceil(timeoutMs));
      const { status, body } = await postForm(
        `${engineUrl}/inference`,
        createForm(request),
        AbortSignal.any([signal, timeoutSignal]),
      ).catch((error: unknown) => {
        const reason = timeoutSignal.aborted ? 'timed out' : 'is unreachable';
        throw new Error(`the speech engine at ${engineUrl} ${reason}`, { cause: error });
      });

      checkStatus(status, body, engineUrl);
      return parseSegments(body, engineUrl)
        .filter(containsSpeech)
        .map((segment) => segment.text)
        .join('');
    },
  };
}
