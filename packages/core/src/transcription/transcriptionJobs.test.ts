import { expect, it } from 'vitest';

import { buildFailure, buildSuccess, setUpTranscription } from '../../test/transcriptionSetup';
import { getEntry } from '../entries';
import { editTranscript, retryTranscription } from './transcriptionJobs';

/** A finished transcript with one edit, and a stopped queue. */
async function setUpEditedTranscript() {
  const setup = await setUpTranscription();
  const { store, entryId } = setup;
  await setup.runQueue();
  await setup.stopQueue();
  await editTranscript(store, entryId, 'Edited text');

  async function confirmRetry(spokenLang = 'en') {
    const { editIds } = await setup.getTranscript();
    await retryTranscription(store, {
      entryId,
      spokenLang,
      transcriptLang: 'en',
      confirmedEditIds: editIds,
    });
  }
  return { ...setup, confirmRetry };
}

it('shows the latest edit', async () => {
  const { store, entryId, getTranscript } = await setUpEditedTranscript();

  await editTranscript(store, entryId, 'Second edit');

  expect(await getTranscript()).toMatchObject({ text: 'Second edit', edited: true });
});

it('keeps an edit that was made before the first result arrived', async () => {
  const { store, entryId, runQueue, getTranscript } = await setUpTranscription();
  await editTranscript(store, entryId, 'Typed by hand');

  await runQueue();

  expect(await getTranscript()).toMatchObject({ status: 'done', text: 'Typed by hand' });
});

it('replaces the edit when a confirmed retry succeeds', async () => {
  const { transcribe, confirmRetry, runQueue, getTranscript } = await setUpEditedTranscript();
  transcribe.mockResolvedValue(buildSuccess('New text'));

  await confirmRetry();
  await runQueue();

  expect(await getTranscript()).toMatchObject({ text: 'New text', edited: false });
});

it('keeps the edit when a confirmed retry fails', async () => {
  const { transcribe, confirmRetry, runQueue, getTranscript } = await setUpEditedTranscript();
  transcribe.mockResolvedValue(buildFailure({ isRetryable: false }));

  await confirmRetry();
  await runQueue();

  expect(await getTranscript()).toMatchObject({ status: 'failed', text: 'Edited text' });
});

it('keeps an edit that was made after the retry was confirmed', async () => {
  const { store, entryId, confirmRetry, runQueue, getTranscript } = await setUpEditedTranscript();
  await confirmRetry();
  await editTranscript(store, entryId, 'Later edit');

  await runQueue();

  expect(await getTranscript()).toMatchObject({ text: 'Later edit', edited: true });
});

it('sends a new requestId for a manual retry', async () => {
  const { transcribe, confirmRetry, runQueue } = await setUpEditedTranscript();

  await confirmRetry();
  await runQueue();

  const [[firstRequest], [secondRequest]] = transcribe.mock.calls;
  expect(secondRequest.requestId).not.toBe(firstRequest.requestId);
});

it('stores a corrected language when the retry succeeds', async () => {
  const { store, entryId, confirmRetry, runQueue } = await setUpEditedTranscript();

  await confirmRetry('pl');
  await runQueue();

  expect(await getEntry(store, entryId)).toMatchObject({ spokenLang: 'pl' });
});
