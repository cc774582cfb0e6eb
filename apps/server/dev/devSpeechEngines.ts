import which from 'which';

import { parseSettings } from '../src/config/parseSettings';
import { decodeAudio } from '../src/speech/decodeAudio';
import { createSpeechEngines, speechSettingsSchema } from '../src/speech/speechEngines';
import type { SpeechEngines, SpeechRecognizer, Translator } from '../src/transcription/engines';
import { createFakeSpeechEngines, fakeRecognizer, fakeTranslator } from './fakeSpeechEngines';
import { runApertium, runPocketSphinx } from './localSpeechPrograms';

const pocketSphinxRecognizer: SpeechRecognizer = {
  id: 'pocketsphinx',
  checkHealth: async () => true,
  recognize: (request, signal) =>
    request.language === 'en'
      ? runPocketSphinx(request.audio, signal)
      : fakeRecognizer.recognize(request, signal),
};

const apertiumTranslator: Translator = {
  translate: (request, signal) =>
    request.sourceLanguage === 'en' && request.targetLanguage === 'es'
      ? runApertium(request.text, signal)
      : fakeTranslator.translate(request, signal),
};

/** Returns the most faithful engines that this machine has, and a sentence that names them. */
export function createDevSpeechEngines(environment = process.env): {
  engines: SpeechEngines;
  description: string;
} {
  if (environment.SPEECH_ENGINE_URL) {
    const settings = parseSettings(speechSettingsSchema, environment);
    return {
      engines: createSpeechEngines(settings),
      description: `whisper.cpp at ${settings.SPEECH_ENGINE_URL.join(', ')} and Mozilla's translation models`,
    };
  }

  const isInstalled = (program: string): boolean =>
    which.sync(program, { path: environment.PATH, nothrow: true }) !== null;
  if (!isInstalled('ffmpeg') || !isInstalled('pocketsphinx_continuous')) {
    return {
      engines: createFakeSpeechEngines(),
      description: 'sample text only (install ffmpeg and PocketSphinx for real English speech)',
    };
  }

  const hasApertium = isInstalled('apertium');
  return {
    engines: {
      decodeAudio,
      recognizers: [pocketSphinxRecognizer],
      translator: hasApertium ? apertiumTranslator : fakeTranslator,
    },
    description: hasApertium
      ? 'PocketSphinx for English and Apertium into Spanish; sample text for other languages'
      : 'PocketSphinx for English; sample text for other languages and for translations',
  };
}
