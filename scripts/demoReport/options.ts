import { accessSync, constants, statSync, type Stats } from 'node:fs';
import path from 'node:path';

import {
  findLanguage,
  LANGUAGE_CODES,
  LANGUAGES,
  lineSchema,
  MAX_LINE_LENGTH,
  type Language,
} from '@sitelog/protocol';
import { Command, InvalidArgumentError } from 'commander';

export interface DemoOptions {
  audioFiles: string[];
  photoFiles: string[];
  spokenLang: Language;
  transcriptLang: Language;
  /** Empty for the default title. */
  title: string;
  outputFile: string;
}

interface Flags {
  audio?: string[];
  photo?: string[];
  spokenLanguage: Language;
  transcriptLanguage?: Language;
  title?: string;
  outputFile: string;
}

/** npm runs a script in the repository's root, and keeps the caller's directory in INIT_CWD. */
function resolvePath(file: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', file);
}

function findStats(file: string): Stats | undefined {
  return statSync(file, { throwIfNoEntry: false });
}

function appendInputFile(value: string, files: string[] = []): string[] {
  const file = resolvePath(value);
  try {
    accessSync(file, constants.R_OK);
  } catch {
    throw new InvalidArgumentError('The file does not exist or cannot be read.');
  }
  if (!findStats(file)?.isFile()) throw new InvalidArgumentError('It is not a file.');
  return [...files, file];
}

function parseOutputFile(value: string): string {
  const file = resolvePath(value);
  if (findStats(file)?.isDirectory()) throw new InvalidArgumentError('It is a directory.');
  return file;
}

function parseLanguage(value: string): Language {
  const name = value.trim().toLowerCase();
  const language =
    findLanguage(value) ??
    LANGUAGE_CODES.find((code) => LANGUAGES[code].englishName.toLowerCase() === name);
  if (!language) throw new InvalidArgumentError(`Use one of: ${LANGUAGE_CODES.join(', ')}.`);
  return language;
}

function parseTitle(value: string): string {
  const { data: title } = lineSchema.safeParse(value);
  if (title === undefined)
    throw new InvalidArgumentError(`The limit is ${MAX_LINE_LENGTH} characters.`);
  return title;
}

/** Compares inodes, so that a link to a file counts as that file. */
function isSameFile(file: string, otherFile: string): boolean {
  const [stats, otherStats] = [findStats(file), findStats(otherFile)];
  return stats?.ino === otherStats?.ino && stats?.dev === otherStats?.dev;
}

/** Reads the command line. A mistake in it prints one line and ends the process. */
export function parseOptions(): DemoOptions {
  const command = new Command('npm run demo:report --')
    .description('Signs in, captures, syncs, transcribes and writes a PDF report, without the app.')
    .option('--audio <file>', 'a recording; can be repeated', appendInputFile)
    .option('--photo <file>', 'a photo; can be repeated', appendInputFile)
    .option('--spoken-language <code>', 'the language of the recordings', parseLanguage, 'en')
    .option(
      '--transcript-language <code>',
      'the language of the text (default: as spoken)',
      parseLanguage,
    )
    .option('--title <text>', "the report's title", parseTitle)
    .requiredOption('--output-file <file>', 'where the PDF goes', parseOutputFile)
    .parse();
  const {
    audio = [],
    photo = [],
    title = '',
    outputFile,
    spokenLanguage,
    transcriptLanguage,
  } = command.opts<Flags>();

  const inputFiles = [...audio, ...photo];
  if (inputFiles.length === 0) command.error('error: give at least one --audio or --photo');
  if (inputFiles.some((file) => isSameFile(file, outputFile))) {
    command.error(`error: --output-file ${outputFile} is also an input file`);
  }
  return {
    audioFiles: audio,
    photoFiles: photo,
    spokenLang: spokenLanguage,
    transcriptLang: transcriptLanguage ?? spokenLanguage,
    title,
    outputFile,
  };
}
