import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { openCapture } from '../../../test/captureDriver';
import { pressControl } from '../../../test/controls';

const LOCATION_TIMEOUT_MS = 15_000;

/** Records for a few seconds while the location provider does not answer. */
async function recordWithoutFix() {
  const app = await openCapture({ isOffline: true, permissions: { microphone: 'undetermined' } });
  app.location.setMode('pending');
  await pressControl('Record');
  await app.speak(3);
  return app;
}

async function openEntryWithoutFix() {
  const app = await recordWithoutFix();
  const { id } = await app.saveEntry();
  act(() => router.navigate(`/entries/${id}`));
  await screen.findByText('It will be added to this entry');
  return app;
}

it('keeps searching on Capture between a stored fix and the query that reads it', async () => {
  const app = await recordWithoutFix();
  const { store, capture } = app.getAccount();
  const { read } = store;
  let releaseReads;
  const release = new Promise((resolve) => (releaseReads = resolve));
  jest.spyOn(store, 'read').mockImplementation((query) => release.then(() => read(query)));

  await act(async () => {
    const searchEnd = new Promise((resolve) => capture.state.subscribe(resolve));
    app.location.deliverFix();
    await searchEnd;
  });

  const searchingText = screen.queryByText('Finding your location…');
  releaseReads();
  expect(searchingText).not.toBeNull();
});

it('shows the coordinates of a fix that arrives after Save', async () => {
  const app = await openEntryWithoutFix();

  app.location.deliverFix();

  expect(await screen.findByText('53.79312, -1.53874')).toBeOnTheScreen();
});

it('says that no position was found once the search has ended', async () => {
  const app = await openEntryWithoutFix();

  act(() => app.clock.advanceTime(LOCATION_TIMEOUT_MS));

  expect(await screen.findByText('No position was found in time')).toBeOnTheScreen();
});
