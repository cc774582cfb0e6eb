import { findLanguage, LANGUAGE_CODES, type Language } from '@sitelog/protocol';
import { InvalidArgumentError } from 'commander';

export function parseLanguageArgument(value: string): Language {
  const language = findLanguage(value);
  if (!language) throw new InvalidArgumentError(`Expected one of: ${LANGUAGE_CODES.join(' ')}`);
  return language;
}
