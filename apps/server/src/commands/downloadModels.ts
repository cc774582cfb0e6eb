import { LANGUAGE_CODES, type Language } from '@sitelog/protocol';
import { Command, Option } from 'commander';

import { getErrorMessage } from '../operations/errorCauses';
import { fetchRegistry, installModel, MOZILLA_REGISTRY_URL } from '../speech/modelRegistry';
import { getPairName, getRequiredPairs } from '../speech/translationModels';
import { parseLanguageArgument } from './languageArgument';

async function downloadModels(
  languages: Language[],
  options: { modelsDirectory: string; registryUrl: string },
): Promise<void> {
  const pairs = getRequiredPairs(languages);
  if (pairs.length === 0) throw new Error('English alone needs no model: name another language');
  const registry = await fetchRegistry(options.registryUrl);
  for (const pair of pairs) {
    try {
      const result = await installModel(registry, pair, options.modelsDirectory);
      console.log(`${getPairName(pair)}: ${result}`);
    } catch (error) {
      console.error(`${getPairName(pair)}: ${getErrorMessage(error)}`);
      process.exitCode = 1;
    }
  }
}

function collectLanguages(value: string, languages: Language[] = []): Language[] {
  const addedLanguages =
    value === 'all' ? LANGUAGE_CODES : value.split(',').filter(Boolean).map(parseLanguageArgument);
  return [...languages, ...addedLanguages];
}

const program = new Command('npm run models:download --')
  .description("Downloads Mozilla's models that translate each language from and into English.")
  .argument('<languages...>', 'language codes such as pl es, or all', collectLanguages)
  .addOption(
    new Option('--models-directory <directory>', 'where to store the models')
      .env('TRANSLATION_MODELS_DIRECTORY')
      .makeOptionMandatory(),
  )
  .option('--registry-url <url>', 'the list of models', MOZILLA_REGISTRY_URL)
  .action(downloadModels);

await program
  .parseAsync()
  .catch((error: unknown) => program.error(`error: ${getErrorMessage(error)}`));
