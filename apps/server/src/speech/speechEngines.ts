import { LANGUAGE_CODES } from '@sitelog/protocol';
import { execa } from 'execa';
import type { Logger } from 'pino';
import { z } from 'zod';

import type { SpeechEngines } from '../transcription/engines';
import { createBergamotTranslator } from './bergamotTranslator';
import { decodeAudio } from './decodeAudio';
import { findMissingPairs, getPairName, getRequiredPairs } from './translationModels';
import { createWhisperRecognizer } from './whisperRecognizer';

const ENGINE_URL_MESSAGE = 'must be URLs such as http://127.0.0.1:8080, separated by commas';

const engineUrlSchema = z
  .url({ protocol: /^https?$/, error: ENGINE_URL_MESSAGE })
  .transform((url) => new URL(url))
  // The URL is logged and stored as the recognizer's id, and `fetch` refuses credentials in it.
  .refine((url) => !url.username && !url.password, 'must hold no user name or password')
  .transform((url) => url.href.replace(/\/+$/, ''));

export const speechSettingsSchema = z.object({
  SPEECH_ENGINE_URL: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(engineUrlSchema).min(1, ENGINE_URL_MESSAGE)),
  TRANSLATION_MODELS_DIRECTORY: z.string(),
});
type SpeechSettings = z.infer<typeof speechSettingsSchema>;

export function createSpeechEngines(settings: SpeechSettings): SpeechEngines {
  return {
    decodeAudio,
    recognizers: [...new Set(settings.SPEECH_ENGINE_URL)].map(createWhisperRecognizer),
    translator: createBergamotTranslator(settings.TRANSLATION_MODELS_DIRECTORY),
  };
}

/** Says at start-up what would make transcriptions fail. The rest of the server still works. */
export async function logSpeechProblems(
  settings: SpeechSettings,
  logger: Pick<Logger, 'warn'>,
): Promise<void> {
  const modelsDirectory = settings.TRANSLATION_MODELS_DIRECTORY;
  const missingPairs = findMissingPairs(modelsDirectory, getRequiredPairs(LANGUAGE_CODES));
  if (missingPairs.length > 0) {
    const names = missingPairs.map(getPairName).join(', ');
    logger.warn(`${modelsDirectory} lacks translation models (npm run models:download): ${names}`);
  }

  const ffmpegResult = await execa('ffmpeg', ['-version'], { reject: false });
  if (ffmpegResult.failed) logger.warn('ffmpeg is not on PATH, so no audio can be decoded');

  for (const engineUrl of settings.SPEECH_ENGINE_URL) {
    const isHealthy = await createWhisperRecognizer(engineUrl).checkHealth();
    if (!isHealthy) logger.warn(`the speech engine at ${engineUrl} is not ready`);
  }
}
