import { MAX_TRANSCRIPT_LENGTH } from '@sitelog/protocol';
import { expect, it, vi } from 'vitest';

import { neverAbortedSignal } from '../../test/speechFixtures';
import { PermanentSpeechError } from './engines';
import { transcribeClip } from './transcribeClip';

async function getOutcome({
  decodeAudio = async () => ({ pcm: Buffer.alloc(0), durationSec: 1, isSilent: false }),
  recognize = async () => 'Pęknięcie',
  translate = async () => 'Crack',
  transcriptLang = 'en',
} = {}) {
  const engines = { decodeAudio, translator: { translate } };
  const clip = { audioFile: 'clip.m4a', spokenLang: 'pl', transcriptLang, prompt: '' };
  const { outcome } = await transcribeClip(engines, { recognize }, clip, neverAbortedSignal);
  return outcome;
}

it('does not translate when the languages are the same', async () => {
  const outcome = await getOutcome({ transcriptLang: 'pl' });

  expect(outcome).toEqual({ status: 'done', original: 'Pęknięcie', text: 'Pęknięcie' });
});

it('gives empty text for silence without asking the recognizer', async () => {
  const recognize = vi.fn();

  const outcome = await getOutcome({ decodeAudio: async () => ({ isSilent: true }), recognize });

  expect(outcome).toEqual({ status: 'done', original: '', text: '' });
  expect(recognize).not.toHaveBeenCalled();
});

it('removes characters that PostgreSQL cannot store', async () => {
  const outcome = await getOutcome({ recognize: async () => ' Rysa\0\n w\ud800 ścianie 🧱 ' });

  expect(outcome.original).toBe('Rysa w ścianie 🧱');
});

it('reports undecodable audio as a failure that is not retryable', async () => {
  const decodeAudio = () => Promise.reject(new PermanentSpeechError('audio_unreadable', ''));

  const outcome = await getOutcome({ decodeAudio });

  expect(outcome).toMatchObject({ errorCode: 'audio_unreadable', isRetryable: false });
});

it("reports a recognizer's error as retryable", async () => {
  const outcome = await getOutcome({ recognize: () => Promise.reject(new Error('status 500')) });

  expect(outcome).toMatchObject({ errorCode: 'engine_failed', isRetryable: true, original: null });
});

it.each([
  ['fails', () => Promise.reject(new Error('out of memory'))],
  ['is empty', async () => ' '],
])('keeps the text as spoken when the translation %s', async (_, translate) => {
  const outcome = await getOutcome({ translate });

  expect(outcome).toEqual({
    status: 'failed',
    errorCode: 'translation_failed',
    isRetryable: true,
    original: 'Pęknięcie',
  });
});

it('refuses a text above the length limit', async () => {
  const outcome = await getOutcome({
    recognize: async () => 'a'.repeat(MAX_TRANSCRIPT_LENGTH + 1),
  });

  expect(outcome).toMatchObject({ errorCode: 'transcript_too_long', isRetryable: false });
});
