import { buffer } from 'node:stream/consumers';

import { expect, it } from 'vitest';

import { neverAbortedSignal, startHttpServer } from '../../test/speechFixtures';
import { PermanentSpeechError } from '../transcription/engines';
import { createWhisperRecognizer } from './whisperRecognizer';

const REQUEST = {
  audio: { pcm: Buffer.alloc(320), durationSec: 0.01, isSilent: false },
  language: 'pl',
  prompt: 'Żuraw, oś B2.',
};

async function recognizeWithResponse(status, body, forms = []) {
  const engineUrl = await startHttpServer(async (request, response) => {
    const content = new Response(await buffer(request), { headers: request.headers });
    forms.push(Object.fromEntries(await content.formData()));
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  return createWhisperRecognizer(engineUrl).recognize(REQUEST, neverAbortedSignal);
}

it('sends the language and the prompt, and asks for no translation', async () => {
  const forms = [];

  await recognizeWithResponse(200, { segments: [] }, forms);

  expect(forms).toMatchObject([{ language: 'pl', prompt: 'Żuraw, oś B2.', translate: 'false' }]);
});

it('leaves out the segments that Whisper rates as no speech', async () => {
  const segments = [
    { text: ' Rysa', no_speech_prob: 0.9, avg_logprob: -0.2 },
    { text: ' w ścianie.', no_speech_prob: 0.1, avg_logprob: -1.5 },
    { text: ' Dziękuję za uwagę.', no_speech_prob: 0.9, avg_logprob: -1.5 },
  ];

  expect(await recognizeWithResponse(200, { segments })).toBe(' Rysa w ścianie.');
});

it.each([
  [429, 'busy'],
  [500, { error: 'failed to process audio' }],
  [200, { error: 'failed to read audio data' }],
])('treats status %i with %j as retryable', async (status, body) => {
  const error = await recognizeWithResponse(status, body).catch((error) => error);

  expect(error.message).toContain(`answered ${status}`);
  expect(error).not.toBeInstanceOf(PermanentSpeechError);
});

it('treats status 400 as a refusal', async () => {
  await expect(recognizeWithResponse(400, 'Invalid request')).rejects.toMatchObject({
    code: 'refused',
  });
});

it.each(['<html>', { text: 'no segments' }])('refuses the response %j', async (body) => {
  await expect(recognizeWithResponse(200, body)).rejects.toMatchObject({
    code: 'invalid_response',
  });
});
