import { existsSync } from 'node:fs';

import type { Language } from '@sitelog/protocol';
import { Command } from 'commander';

import { parseSettings } from '../config/parseSettings';
import { getErrorMessage } from '../operations/errorCauses';
import { createSpeechEngines, speechSettingsSchema } from '../speech/speechEngines';
import { createPrompt } from '../transcription/prompt';
import { transcribeClip } from '../transcription/transcribeClip';
import { parseLanguageArgument } from './languageArgument';

/** Sends the file to every engine in turn, so that one run tests them all. */
async function transcribeFile(
  audioFile: string,
  options: { spokenLanguage: Language; transcriptLanguage?: Language; vocabulary?: string },
): Promise<void> {
  if (!existsSync(audioFile)) throw new Error(`${audioFile} does not exist`);
  const engines = createSpeechEngines(parseSettings(speechSettingsSchema, process.env));
  const { spokenLanguage: spokenLang, transcriptLanguage: transcriptLang = spokenLang } = options;
  const prompt = createPrompt([options.vocabulary ?? '']);
  const clip = { audioFile, spokenLang, transcriptLang, prompt };
  const { signal } = new AbortController();

  for (const recognizer of engines.recognizers) {
    if (engines.recognizers.length > 1) console.log(recognizer.id);
    const { outcome, error } = await transcribeClip(engines, recognizer, clip, signal);
    if (outcome.original === '') console.log('No speech detected');
    if (outcome.original) console.log(`${spokenLang}: ${outcome.original}`);
    if (outcome.status === 'failed') {
      console.error(`error: ${audioFile}: ${getErrorMessage(error)} (${outcome.errorCode})`);
      process.exitCode = 1;
    } else if (outcome.text !== '' && transcriptLang !== spokenLang) {
      console.log(`${transcriptLang}: ${outcome.text}`);
    }
  }
}

const program = new Command('npm run transcribe --')
  .description('Transcribes a file with SPEECH_ENGINE_URL and TRANSLATION_MODELS_DIRECTORY.')
  .argument('<file>', 'an M4A or WAV file of up to ten minutes')
  .requiredOption('--spoken-language <code>', 'such as pl', parseLanguageArgument)
  .option('--transcript-language <code>', 'the spoken language by default', parseLanguageArgument)
  .option('--vocabulary <terms>', 'names and trade terms, separated by commas')
  .action(transcribeFile);

await program
  .parseAsync()
  .catch((error: unknown) => program.error(`error: ${getErrorMessage(error)}`));
