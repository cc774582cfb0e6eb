import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, it, vi } from 'vitest';

import { startHttpServer, useTemporaryPaths } from '../../test/speechFixtures';
import { createSpeechEngines, logSpeechProblems, speechSettingsSchema } from './speechEngines';

const createPath = useTemporaryPaths();

function parseSettings(engineUrl, modelsDirectory = 'models') {
  return speechSettingsSchema.parse({
    SPEECH_ENGINE_URL: engineUrl,
    TRANSLATION_MODELS_DIRECTORY: modelsDirectory,
  });
}

it('creates one recognizer for each distinct URL, however it is typed', () => {
  const settings = parseSettings(' http://gpu1:8080/, HTTP://GPU1:8080 https://gpu2/whisper,');

  const { recognizers } = createSpeechEngines(settings);

  expect(recognizers.map(({ id }) => id)).toEqual(['http://gpu1:8080', 'https://gpu2/whisper']);
});

it.each([undefined, '', 'gpu1:8080', 'gpu1'])('refuses the engine URL %j', (engineUrl) => {
  expect(() => parseSettings(engineUrl)).toThrow('SPEECH_ENGINE_URL');
});

it('refuses an engine URL with a password, which would reach the log', () => {
  expect(() => parseSettings('https://sitelog:secret@gpu1')).toThrow('user name or password');
});

it('logs the language pairs that are missing', async () => {
  const modelsDirectory = createPath();
  await mkdir(path.join(modelsDirectory, 'pl-en'), { recursive: true });
  await writeFile(path.join(modelsDirectory, 'pl-en', 'model.bin'), '');
  const engineUrl = await startHttpServer((_, response) => response.end());
  const warn = vi.fn();

  await logSpeechProblems(parseSettings(engineUrl, modelsDirectory), { warn });

  expect(warn.mock.calls[0][0]).toContain('en-nl, en-pl, pt-en');
});
