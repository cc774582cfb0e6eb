import { getEntry } from '@sitelog/core';
import { screen } from '@testing-library/react-native';

import { openCapture } from '../captureDriver';
import { pressControl } from '../controls';
import { editTranscriptThroughScreens, openEntry } from '../diaryDriver';

it('Acceptance 3: Polish speech gives an English transcript, with the Polish text viewable', async () => {
  const app = await openCapture({ transcriber: 'server' });
  await app.speak(3);
  await pressControl(/^Spoken language/);
  await pressControl(/^Polski/, 'radio');
  await app.saveEntry();

  await pressControl(/Crack in wall B2/);
  await screen.findByText('Transcribed');
  expect(screen.getByText(/Crack in wall B2/)).toBeOnTheScreen();

  await pressControl('Polski, as spoken', 'radio');
  expect(await screen.findByText(/Pęknięcie w ścianie B2/)).toBeOnTheScreen();
});

it('Acceptance 8: four failed attempts offer a retry, and a later success fills the text', async () => {
  const app = await openEntry(undefined, { isOffline: true });
  app.failTranscriptions(4);
  app.setAirplaneMode(false);
  await app.getAccount().sync.syncNow();
  for (const delayMs of [0, 30_000, 120_000, 600_000]) {
    app.clock.advanceTime(delayMs);
    await app.getAccount().transcription.run();
  }
  expect(await screen.findByText('Transcription failed')).toBeOnTheScreen();

  await pressControl('Retry transcription');
  await pressControl('Transcribe');

  expect(await screen.findByText('Crack in wall B2')).toBeOnTheScreen();
});

it('Acceptance 9: declining the retry confirmation leaves an edited transcript unchanged', async () => {
  const app = await openEntry();
  await editTranscriptThroughScreens('Crack in wall B3');

  await pressControl('More actions');
  await pressControl(/^Transcribe again/);
  await screen.findByText('Replace your edits?');
  await pressControl('Keep my edits');

  const { store, transcription } = app.getAccount();
  await transcription.run();
  expect(screen.getByText('Crack in wall B3')).toBeOnTheScreen();
  expect((await getEntry(store, app.data)).transcript).toMatchObject({
    text: 'Crack in wall B3',
    edited: true,
  });
});
