import { readFile, writeFile } from 'node:fs/promises';

import { MAX_CLIP_DURATION_SEC } from '@sitelog/protocol';
import { describe, expect, it, vi } from 'vitest';

import { createDevSpeechEngines } from '../../dev/devSpeechEngines';
import { neverAbortedSignal, runSpeechCommand, useTemporaryPaths } from '../../test/speechFixtures';
import {
  getPathSetting,
  requirePrograms,
  synthesizeSpeech,
  useWhisperServer,
} from '../../test/speechPrograms';
import { useTestServer } from '../../test/testServer';
import { createTestClip, startTestWorker } from '../../test/transcription';
import { createSpeechEngines, speechSettingsSchema } from './speechEngines';

// The models may have random weights, so no test depends on the words that they give.
const SENTENCE = 'Water is leaking from the pipe in the basement.';

requirePrograms('ffmpeg', 'flite', 'pocketsphinx_continuous', 'apertium');
const modelsDirectory = getPathSetting('TRANSLATION_MODELS_DIRECTORY');
const whisperServer = useWhisperServer();
const server = useTestServer({ runsWorkers: false });
const createPath = useTemporaryPaths();

function getSettings() {
  return { SPEECH_ENGINE_URL: whisperServer.url, TRANSLATION_MODELS_DIRECTORY: modelsDirectory };
}

function createProductionEngines() {
  return createSpeechEngines(speechSettingsSchema.parse(getSettings()));
}

async function setUpSpokenClip(engines, ffmpegOptions = []) {
  await startTestWorker(server, engines);
  const bytes = await readFile(await synthesizeSpeech(SENTENCE, createPath('.m4a'), ffmpegOptions));
  return createTestClip(server, await server.createAccount(), { bytes });
}

async function waitForResult(clip, fields = {}) {
  for (;;) {
    const { body } = await clip.transcribe(fields);
    if (body.status !== 'processing') return body;
  }
}

describe('the production engines', () => {
  it('recognize and translate a clip', async () => {
    const clip = await setUpSpokenClip(createProductionEngines());

    const result = await waitForResult(clip, { spokenLang: 'pl', transcriptLang: 'de' });

    expect(result).toMatchObject({ status: 'done', original: expect.stringMatching(/\S/) });
    expect(result.text).not.toBe(result.original);
  });

  it('recover from an error in the engine', async () => {
    const { recognizers, decodeAudio } = createProductionEngines();
    const audioFile = await synthesizeSpeech(SENTENCE, createPath('.m4a'));
    const audio = await decodeAudio(audioFile, neverAbortedSignal);
    const recognize = (language) =>
      recognizers[0].recognize({ audio, language, prompt: '' }, neverAbortedSignal);
    await expect(recognize('pl-PL')).rejects.toThrow('answered 500');

    expect(await recognize('en')).toMatch(/\S/);
  });

  it('fail retryably while the engine is down, and succeed after its restart', async () => {
    const clip = await setUpSpokenClip(createProductionEngines());

    await whisperServer.kill();
    const resultWhileDown = await waitForResult(clip);
    await whisperServer.start();
    const resultAfterRestart = await waitForResult(clip);

    expect(resultWhileDown).toMatchObject({ errorCode: 'engine_failed', isRetryable: true });
    expect(resultAfterRestart.status).toBe('done');
  });

  it('complete a ten-minute clip in one job that outlasts a request', async () => {
    const engines = createProductionEngines();
    const recognize = vi.spyOn(engines.recognizers[0], 'recognize');
    const clip = await setUpSpokenClip(engines, ['-af', `apad=whole_dur=${MAX_CLIP_DURATION_SEC}`]);

    whisperServer.pause();
    const firstResponse = await clip.transcribe();
    whisperServer.resume();
    const result = await waitForResult(clip);

    expect([firstResponse.body.status, result.status]).toEqual(['processing', 'done']);
    expect(recognize.mock.calls).toMatchObject([
      [{ audio: { durationSec: expect.closeTo(MAX_CLIP_DURATION_SEC, 0) } }, expect.anything()],
    ]);
  });
});

describe('the development engines', () => {
  it('give the spoken English words and their Spanish translation', async () => {
    const clip = await setUpSpokenClip(createDevSpeechEngines({ PATH: process.env.PATH }).engines);

    const result = await waitForResult(clip, { transcriptLang: 'es' });

    expect(result).toMatchObject({ original: SENTENCE, text: expect.stringContaining('sótano') });
  });
});

describe('the transcribe command', () => {
  const runTranscribe = (audioFile, settings = getSettings()) =>
    runSpeechCommand(
      'transcribe',
      [audioFile, '--spoken-language', 'pl', '--transcript-language', 'en'],
      settings,
    );

  it('prints the text in both languages', async () => {
    const result = await runTranscribe(await synthesizeSpeech(SENTENCE, createPath('.m4a')));

    expect(result).toMatchObject({
      exitCode: 0,
      stdout: expect.stringMatching(/^pl: .+\nen: .+$/),
    });
  });

  it('explains a file that cannot be decoded in one line', async () => {
    const audioFile = createPath('.m4a');
    await writeFile(audioFile, 'not audio');

    const result = await runTranscribe(audioFile);

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toMatch(/^error: .*not decodable audio.*$/);
  });

  it('names a missing setting', async () => {
    const audioFile = await synthesizeSpeech(SENTENCE, createPath('.m4a'));

    const result = await runTranscribe(audioFile, { SPEECH_ENGINE_URL: whisperServer.url });

    expect(result.stderr).toContain('TRANSLATION_MODELS_DIRECTORY');
  });
});
