import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, it, vi } from 'vitest';

import { runPocketSphinx } from '../../dev/localSpeechPrograms';
import { neverAbortedSignal, startHttpServer, useTemporaryPaths } from '../../test/speechFixtures';
import { requirePrograms, runFfmpeg, synthesizeSpeech } from '../../test/speechPrograms';
import { decodeAudio } from './decodeAudio';

const SENTENCE = 'Water is leaking from the pipe in the basement.';
const WAV_SIZE_OFFSETS = [4, 40];

requirePrograms('ffmpeg', 'flite', 'pocketsphinx_continuous');
const createPath = useTemporaryPaths();

const decodeFile = (audioFile) => decodeAudio(audioFile, neverAbortedSignal);

async function recognizeFile(audioFile) {
  return runPocketSphinx(await decodeFile(audioFile), neverAbortedSignal);
}

async function writeClip(content) {
  const audioFile = createPath('.m4a');
  await writeFile(audioFile, content);
  return audioFile;
}

function generateAudio(source, extension = '.wav') {
  return runFfmpeg(['-f', 'lavfi', '-i', source], createPath(extension));
}

it.each([
  ['22050', '1'],
  ['22050', '2'],
  ['44100', '1'],
  ['44100', '2'],
  ['48000', '1'],
  ['48000', '2'],
])('gives the spoken words for M4A at %s Hz with %s channels', async (rate, channelCount) => {
  const options = ['-ar', rate, '-ac', channelCount];
  const audioFile = await synthesizeSpeech(SENTENCE, createPath('.m4a'), options);

  expect(await recognizeFile(audioFile)).toBe(SENTENCE);
});

it('gives the spoken words for a WAV file whose header was never completed', async () => {
  const options = ['-ar', '44100', '-bitexact'];
  const bytes = await readFile(await synthesizeSpeech(SENTENCE, createPath('.wav'), options));
  for (const offset of WAV_SIZE_OFFSETS) bytes.writeUInt32LE(0, offset);

  expect(await recognizeFile(await writeClip(bytes))).toBe(SENTENCE);
});

it('detects a silent clip', async () => {
  const audioFile = await generateAudio('anoisesrc=duration=2:amplitude=0.001:seed=1', '.m4a');

  expect((await decodeFile(audioFile)).isSilent).toBe(true);
});

it('does not take quiet speech for silence', async () => {
  const audioFile = await synthesizeSpeech('Yes.', createPath('.m4a'), ['-af', 'volume=-25dB']);

  expect((await decodeFile(audioFile)).isSilent).toBe(false);
});

it('accepts a recording that stopped a second after the limit', async () => {
  const audioFile = await generateAudio('sine=duration=601:sample_rate=8000');

  expect((await decodeFile(audioFile)).durationSec).toBe(601);
});

it('refuses a clip that is too long', async () => {
  const audioFile = await generateAudio('sine=duration=700:sample_rate=8000');

  await expect(decodeFile(audioFile)).rejects.toMatchObject({ code: 'audio_too_long' });
});

it.each([
  ['an empty file', () => writeClip('')],
  ['text', () => writeClip('not audio')],
  ['a WAV file without samples', () => generateAudio('anullsrc,atrim=end_sample=0')],
  ['a video without sound', () => generateAudio('color=duration=0.1:size=16x16', '.mp4')],
  ['another audio format', () => generateAudio('sine=duration=1', '.flac')],
  [
    'a truncated M4A file',
    async () => {
      const bytes = await readFile(await generateAudio('sine=duration=2', '.m4a'));
      return writeClip(bytes.subarray(0, bytes.length / 2));
    },
  ],
])('refuses %s as unreadable', async (_, createFile) => {
  await expect(decodeFile(await createFile())).rejects.toMatchObject({ code: 'audio_unreadable' });
});

it('does not open a file that the clip names', async () => {
  const otherFile = await generateAudio('sine=duration=1');
  const audioFile = await writeClip(`ffconcat version 1.0\nfile ${path.basename(otherFile)}\n`);

  await expect(decodeFile(audioFile)).rejects.toMatchObject({ code: 'audio_unreadable' });
});

it('does not request a URL that the clip names', async () => {
  const handleRequest = vi.fn((_, response) => response.end());
  const url = await startHttpServer(handleRequest);
  const playlist = `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${url}/a.aac\n#EXT-X-ENDLIST\n`;

  await expect(decodeFile(await writeClip(playlist))).rejects.toThrow('not decodable');

  expect(handleRequest).not.toHaveBeenCalled();
});
