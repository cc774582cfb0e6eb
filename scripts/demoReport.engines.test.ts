import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createTestJpeg } from '@sitelog/core/test/factories';
import { createTemporaryDirectory } from '@sitelog/core/test/testStore';
import { requirePrograms, synthesizeSpeech } from '@sitelog/server/test/speechPrograms';
import { expect, it } from 'vitest';

import { runDemoReport } from './test/runDemoReport';

const LOCAL_ENGINES = { SPEECH_ENGINE_URL: '' };

requirePrograms('ffmpeg', 'flite', 'pocketsphinx_continuous', 'apertium');

it('prints the photo, the Spanish text and the English words that were spoken', async () => {
  const directory = await createTemporaryDirectory();
  await synthesizeSpeech(
    'Water is leaking from the pipe in the basement.',
    path.join(directory, 'note.m4a'),
  );
  await writeFile(path.join(directory, 'site.jpg'), await createTestJpeg());
  const inputs = ['--audio', 'note.m4a', '--photo', 'site.jpg'];

  const result = await runDemoReport(
    directory,
    [...inputs, '--transcript-language', 'es'],
    LOCAL_ENGINES,
  );

  const [, day] = (await result.readReport()).pages;
  expect(day.text).toMatch(/agua.*en inglés water is leaking/i);
  expect(day.images).toHaveLength(1);
});

it('joins recordings of different formats in order', async () => {
  const directory = await createTemporaryDirectory();
  await synthesizeSpeech(
    'We stopped work because of heavy rain.',
    path.join(directory, 'first.mp3'),
  );
  await synthesizeSpeech(
    'The delivery arrived late this morning.',
    path.join(directory, 'second.ogg'),
  );

  const result = await runDemoReport(
    directory,
    ['--audio', 'first.mp3', '--audio', 'second.ogg'],
    LOCAL_ENGINES,
  );

  expect((await result.readReport()).text).toMatch(/heavy rain.*this morning/i);
});
