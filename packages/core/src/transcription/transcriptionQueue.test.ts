import { expect, it } from 'vitest';

import { buildFailure, buildSuccess, setUpTranscription } from '../../test/transcriptionSetup';
import { ApiError } from '../api/apiError';
import { mediaFiles } from '../database/schema';
import { deleteEntry, getEntry } from '../entries';

const ALL_ATTEMPT_DELAYS_MS = [0, 30_000, 120_000, 600_000];

it('joins the texts of the clips in order', async () => {
  const { transcribe, runQueue, getTranscript } = await setUpTranscription({ clipCount: 2 });
  transcribe
    .mockResolvedValueOnce(buildSuccess('First'))
    .mockResolvedValueOnce(buildSuccess('Second'));

  await runQueue();

  expect(await getTranscript()).toMatchObject({
    status: 'done',
    text: 'First\n\nSecond',
    originalText: null,
  });
});

it('keeps the spoken text beside a translation', async () => {
  const { transcribe, runQueue, getTranscript } = await setUpTranscription({ spokenLang: 'pl' });
  transcribe.mockResolvedValue(buildSuccess('Crack', 'Pęknięcie'));

  await runQueue();

  expect(await getTranscript()).toMatchObject({ text: 'Crack', originalText: 'Pęknięcie' });
});

it('sends no request before the audio is uploaded', async () => {
  const { transcribe, runQueue } = await setUpTranscription({ isUploaded: false });

  await runQueue();

  expect(transcribe).not.toHaveBeenCalled();
});

it('stays pending until a pull has delivered the file row of the clip', async () => {
  const { store, runQueue, getTranscript } = await setUpTranscription();
  await store.write(({ db }) => db.delete(mediaFiles));

  await runQueue();

  expect(await getTranscript()).toMatchObject({ status: 'pending' });
});

it('sends no request while offline', async () => {
  const { transcribe, runQueue, network } = await setUpTranscription();
  network.setState({ isConnected: false });

  await runQueue();

  expect(transcribe).not.toHaveBeenCalled();
});

it.each([
  [[0, 29_999], 1],
  [[0, 30_000, 119_999], 2],
  [[0, 30_000, 120_000, 599_999], 3],
  [[...ALL_ATTEMPT_DELAYS_MS, 3_600_000], 4],
])('after the delays %j has made %i attempts', async (delaysMs, expectedCount) => {
  const { transcribe, runQueueAfter } = await setUpTranscription();
  transcribe.mockResolvedValue(buildFailure());

  await runQueueAfter(...delaysMs);

  expect(transcribe).toHaveBeenCalledTimes(expectedCount);
});

it('fails after the fourth attempt', async () => {
  const { transcribe, runQueueAfter, getTranscript } = await setUpTranscription();
  transcribe.mockResolvedValue(buildFailure());

  await runQueueAfter(...ALL_ATTEMPT_DELAYS_MS);

  expect(await getTranscript()).toMatchObject({
    status: 'failed',
    errorCode: 'engine_failed',
    attempts: 4,
  });
});

it('fails at once when the failure is not retryable', async () => {
  const { transcribe, runQueue, getTranscript } = await setUpTranscription();
  transcribe.mockResolvedValue(buildFailure({ errorCode: 'audio_unreadable', isRetryable: false }));

  await runQueue();

  expect(await getTranscript()).toMatchObject({ status: 'failed', attempts: 1 });
});

it('keeps the retry schedule across a restart', async () => {
  const { transcribe, runQueue, stopQueue } = await setUpTranscription();
  transcribe.mockResolvedValue(buildFailure());
  await runQueue();

  await stopQueue();
  await runQueue();

  expect(transcribe).toHaveBeenCalledTimes(1);
});

it('does not wait for days after the clock is set back', async () => {
  const { transcribe, runQueue, clock, getTranscript } = await setUpTranscription();
  transcribe.mockResolvedValueOnce(buildFailure());
  await runQueue();

  clock.setTime('2027-01-09T10:42:00.000Z');
  await runQueue();

  expect(await getTranscript()).toMatchObject({ status: 'done' });
});

it.each([{ kind: 'unreachable' }, { kind: 'unavailable', code: 'transcription_quota_exceeded' }])(
  'uses no attempt on %j',
  async (failure) => {
    const { transcribe, runQueueAfter, getTranscript } = await setUpTranscription();
    transcribe.mockRejectedValue(new ApiError(failure, 'simulated'));

    await runQueueAfter(...ALL_ATTEMPT_DELAYS_MS);

    expect(await getTranscript()).toMatchObject({ status: 'pending', attempts: 0 });
  },
);

it('asks again with the same request while the server is processing', async () => {
  const { transcribe, runQueueAfter } = await setUpTranscription();
  transcribe.mockResolvedValueOnce({ status: 'processing' });

  await runQueueAfter(0, 1000);

  const [[firstRequest], [secondRequest]] = transcribe.mock.calls;
  expect(secondRequest).toEqual(firstRequest);
});

it('keeps the spoken text of every clip when translation fails', async () => {
  const { transcribe, runQueue, getTranscript } = await setUpTranscription({
    spokenLang: 'pl',
    clipCount: 2,
  });
  const failure = { errorCode: 'translation_failed', isRetryable: false };
  transcribe
    .mockResolvedValueOnce(buildFailure({ ...failure, original: 'Pierwszy' }))
    .mockResolvedValueOnce(buildFailure({ ...failure, original: 'Drugi' }));

  await runQueue();

  expect(await getTranscript()).toMatchObject({
    status: 'failed',
    originalText: 'Pierwszy\n\nDrugi',
  });
});

it('keeps the spoken text of a slow clip that follows a failed one', async () => {
  const { transcribe, runQueue, getTranscript } = await setUpTranscription({ clipCount: 2 });
  transcribe
    .mockResolvedValueOnce(buildFailure({ errorCode: 'audio_unreadable', isRetryable: false }))
    .mockResolvedValueOnce({ status: 'processing' })
    .mockResolvedValueOnce(buildSuccess('Second'));

  await runQueue();

  expect(await getTranscript()).toMatchObject({ status: 'failed', originalText: 'Second' });
});

it('keeps the spoken text of an earlier attempt that recognized more clips', async () => {
  const { transcribe, runQueueAfter, getTranscript } = await setUpTranscription({
    spokenLang: 'pl',
    clipCount: 2,
  });
  transcribe
    .mockResolvedValueOnce(buildFailure({ errorCode: 'translation_failed', original: 'Pierwszy' }))
    .mockResolvedValueOnce(buildFailure({ errorCode: 'translation_failed', original: 'Drugi' }))
    .mockResolvedValueOnce(buildFailure({ errorCode: 'engine_failed' }))
    .mockResolvedValueOnce(buildFailure({ errorCode: 'translation_failed', original: 'Drugi' }));

  await runQueueAfter(0, 30_000);

  expect(await getTranscript()).toMatchObject({ originalText: 'Pierwszy\n\nDrugi' });
});

it('drops a result for an entry that was deleted meanwhile', async () => {
  const { store, entryId, transcribe, runQueue } = await setUpTranscription();
  transcribe.mockImplementation(async () => {
    await deleteEntry(store, entryId);
    return buildSuccess();
  });

  await runQueue();

  expect(await getEntry(store, entryId)).toBeNull();
});
