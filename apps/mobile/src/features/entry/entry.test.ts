import { getEntry } from '@sitelog/core';
import { createTestClip } from '@sitelog/core/test/factories';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressControl, typeText } from '../../../test/controls';
import { editTranscriptThroughScreens, openEntry } from '../../../test/diaryDriver';

async function buildTwoClips(account) {
  return {
    clips: [
      await createTestClip(account, { durationSec: 10 }),
      await createTestClip(account, { durationSec: 30 }),
    ],
  };
}

async function startPlayback() {
  const app = await openEntry(buildTwoClips);
  await pressControl('Play recording');
  await waitFor(() => expect(app.playback.getProps().isPlaying).toBe(true));
  return app;
}

it('shows the time at the offset where the entry was recorded', async () => {
  await openEntry(() => ({ recordedAt: '2027-01-11T13:00:00.000Z', tzOffsetMin: 60 }));

  expect(await screen.findByText('Entry at 14:00')).toBeOnTheScreen();
});

it('opens the maps app from coordinates at latitude 0', async () => {
  const app = await openEntry(() => ({ lat: 0, lng: 32.5 }));

  await pressControl('0.00000, 32.50000, Within 4 m', 'link');

  expect(app.services.openMap).toHaveBeenCalledWith(0, 32.5);
});

it('saves a title', async () => {
  await openEntry();
  await pressControl('More actions');
  await pressControl('Add a title');

  await typeText('Title', ' East scaffold ');
  await pressControl('Save');

  expect(await screen.findByRole('heading', { name: 'East scaffold' })).toBeOnTheScreen();
});

it('explains a title that is too long', async () => {
  await openEntry();
  await pressControl(/^Entry at/);

  await typeText('Title', 'x'.repeat(201));

  expect(await screen.findByText('Keep this to 200 characters.')).toBeOnTheScreen();
});

it('replaces an edit after a confirmed retry in a corrected language', async () => {
  await openEntry();
  await editTranscriptThroughScreens('Wrong language');
  await pressControl('More actions');
  await pressControl(/^Transcribe again/);

  await pressControl(/^Transcript language/);
  await typeText('Search languages', 'espanol');
  await pressControl(/^Español/, 'radio');
  await pressControl('Replace my edits');

  expect(await screen.findByText('Grieta en el muro B2')).toBeOnTheScreen();
});

it('says that no speech was detected in a silent clip', async () => {
  const transcribe = async ({ entryId }) => ({ entryId, status: 'done', original: '', text: '' });

  await openEntry(undefined, { services: { createTranscriber: () => ({ transcribe }) } });

  expect(await screen.findByText('No speech detected')).toBeOnTheScreen();
});

function openUntranslatedEntry() {
  const failure = { status: 'failed', errorCode: 'translation_failed', isRetryable: false };
  const transcribe = async ({ entryId }) => ({ entryId, ...failure, original: 'Brak burty' });
  return openEntry(() => ({ spokenLang: 'pl' }), {
    services: { createTranscriber: () => ({ transcribe }) },
  });
}

it('shows the spoken text when translation failed', async () => {
  await openUntranslatedEntry();

  expect(await screen.findByText('Brak burty')).toBeOnTheScreen();
});

it('starts an edit from the spoken text when translation failed', async () => {
  await openUntranslatedEntry();
  await screen.findByText('Brak burty');

  await pressControl('Edit transcript');

  expect(await screen.findByDisplayValue('Brak burty')).toBeOnTheScreen();
});

it('deletes the entry after a confirmation', async () => {
  const app = await openEntry();

  await pressControl('More actions');
  await pressControl('Delete entry');
  await screen.findByText('Delete this entry?');
  await pressControl('Delete entry');

  await screen.findByText('Entry deleted');
  expect(await getEntry(app.getAccount().store, app.data)).toBeNull();
});

it('shows no player for a transcript whose recording was lost', async () => {
  const app = await openEntry(undefined, { isOffline: true });
  await screen.findByRole('button', { name: 'Play recording' });

  await app.getAccount().store.write(({ db }) => db.run('delete from audio_clips'));

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Play recording' })).not.toBeOnTheScreen(),
  );
});

it('continues with the next clip when one ends', async () => {
  const app = await startPlayback();
  const firstUri = app.playback.getProps().uri;

  app.playback.playToEnd();

  await waitFor(() => expect(app.playback.getProps().uri).not.toBe(firstUri));
  expect(screen.getByText('0:10')).toBeOnTheScreen();
});

it('seeks into the second clip', async () => {
  const app = await startPlayback();
  const slider = screen.getByRole('slider');
  fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 200 } } });

  fireEvent(slider, 'responderRelease', { nativeEvent: { locationX: 100 } });

  await waitFor(() => expect(app.playback.getProps().startPositionSec).toBe(10));
});

it('changes the playback speed', async () => {
  const app = await startPlayback();

  await pressControl('Playback speed 1×');

  await waitFor(() => expect(app.playback.getProps().rate).toBe(1.5));
});
