import { getEntry, removeEntryPhoto, updatePhotoCaption } from '@sitelog/core';
import { createTestFile, createTestPhoto } from '@sitelog/core/test/factories';
import { act, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { dragOnCanvas, layOutCanvas } from '../../../test/captureDriver';
import { pressControl, typeText } from '../../../test/controls';
import { openEntry } from '../../../test/diaryDriver';

const ANNOTATION = { crop: { x: 0, y: 0, width: 32, height: 24 }, shapes: [] };

jest.mock('@sitelog/core', () => {
  const core = jest.requireActual('@sitelog/core');
  return { ...core, updatePhotoCaption: jest.fn(core.updatePhotoCaption) };
});

/** Opens the first of `photoCount` annotated photos. */
async function openViewer(photoCount: number, values = {}) {
  const photos = [];
  const app = await openEntry(
    async (account) => {
      while (photos.length < photoCount) {
        const annotated = await createTestFile(account, 'annotated', 'jpg');
        photos.push(await createTestPhoto(account, { annotation: ANNOTATION, annotated }));
      }
      return { photos, ...values };
    },
    { isOffline: true },
  );
  await pressControl(`Photo 1 of ${photoCount}`);
  await screen.findByText(`1 of ${photoCount}`);
  return { ...app, photos };
}

function swipe(translation) {
  const events = [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { state: State.END, ...translation },
  ];
  return act(async () => fireGestureHandler(getByGestureTestId('photo-pan'), events));
}

it('shows the original of an annotated photo in one tap', async () => {
  const { photos } = await openViewer(1);

  await pressControl('Original', 'radio');

  await waitFor(() =>
    expect(JSON.stringify(screen.getByLabelText('Photo 1 of 1').props.source)).toContain(
      photos[0].original.id,
    ),
  );
});

it('shows a new mark-up although the original was chosen before', async () => {
  await openViewer(1);
  await pressControl('Original', 'radio');
  await pressControl('Mark up');
  await layOutCanvas();
  dragOnCanvas({ x: 100, y: 100 }, { x: 200, y: 200 });

  await pressControl('Done');

  expect(await screen.findByRole('radio', { name: 'Marked up', checked: true })).toBeVisible();
});

it('goes to the next photo with a button', async () => {
  await openViewer(2);

  await pressControl('Next photo');

  expect(await screen.findByText('2 of 2')).toBeVisible();
});

it('goes to the next photo with a swipe', async () => {
  await openViewer(2);

  await swipe({ translationX: -100, translationY: 10 });

  expect(await screen.findByText('2 of 2')).toBeVisible();
});

it('stays on the photo after a slanted vertical drag', async () => {
  await openViewer(2);

  await swipe({ translationX: -100, translationY: 300 });

  expect(screen.getByText('1 of 2')).toBeVisible();
});

it('saves a caption, which the entry shows under the photo', async () => {
  await openViewer(1);
  await pressControl('Add a caption');

  await typeText('Caption', 'Missing toe board');
  await pressControl('Save');
  await screen.findByRole('button', { name: 'Missing toe board' });
  await pressControl('Close');

  expect(
    await screen.findByRole('button', { name: 'Photo 1 of 1, Missing toe board' }),
  ).toBeOnTheScreen();
});

it('opens the caption without the error of an abandoned save', async () => {
  await openViewer(1);
  await pressControl('Add a caption');
  await typeText('Caption', 'Missing toe board');
  jest.mocked(updatePhotoCaption).mockRejectedValueOnce(new Error('disk I/O'));
  await pressControl('Save');
  await screen.findByText(/^That didn’t work/);
  await pressControl('Close');
  await pressControl('Discard');

  await pressControl('Add a caption');

  await screen.findByLabelText('Caption');
  expect(screen.queryByText(/^That didn’t work/)).toBeNull();
});

it('removes the photo after a confirmation', async () => {
  const app = await openViewer(1);
  await pressControl('Remove photo');
  await screen.findByText('Remove this photo?');

  await pressControl('Remove photo');

  await waitFor(() => expect(screen).toHavePathname(`/entries/${app.data}`));
  expect((await getEntry(app.getAccount().store, app.data)).photos).toEqual([]);
});

it('explains why the only photo of an entry without clips stays', async () => {
  await openViewer(1, { clips: [] });

  await pressControl('Remove photo');

  expect(await screen.findByText(/^This photo is all that the entry has/)).toBeOnTheScreen();
});

it('shows another photo when this one is removed meanwhile', async () => {
  const app = await openViewer(2);

  await removeEntryPhoto(app.getAccount().store, app.data, app.photos[0].id);

  expect(await screen.findByText('1 of 1')).toBeVisible();
});
