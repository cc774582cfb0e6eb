import { fileURLToPath } from 'node:url';

import { createTestJpeg } from '@sitelog/core/test/factories';
import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import sharp from 'sharp';

import { dragOnCanvas, layOutCanvas, openCapture, pinchCanvas } from '../captureDriver';
import { pressControl } from '../controls';

async function readImage(app, fileId: string) {
  const uri = await app.getAccount().files.getUri(`${fileId}.jpg`);
  const { data, info } = await sharp(fileURLToPath(uri))
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    uri,
    size: [info.width, info.height],
    /** Rounds each channel to off, half or full, which removes JPEG noise. */
    getColor(x: number, y: number) {
      const offset = (y * info.width + x) * info.channels;
      return [...data.subarray(offset, offset + 3)].map((value) => Math.round(value / 128));
    },
  };
}

function listShownUris() {
  return screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source?.uri);
}

const [BLUE, GREEN, YELLOW] = [
  [0, 0, 2],
  [0, 2, 0],
  [2, 2, 0],
];

/** Returns a photo of 4000 by 3000 that is blue, with a green top left quarter. */
async function createQuarteredPhoto() {
  const quarter = await createTestJpeg({ width: 2000, height: 1500, color: '#00ff00' });
  return sharp({ create: { width: 4000, height: 3000, channels: 3, background: '#0000ff' } })
    .composite([{ input: quarter, left: 0, top: 0 }])
    .jpeg()
    .toBuffer();
}

async function photographIntoAnnotate() {
  const app = await openCapture({ permissions: { microphone: 'undetermined' } });
  app.photoPicker.queueCameraPhoto({ bytes: await createQuarteredPhoto() });
  await pressControl('Photo');
  await layOutCanvas();
  return app;
}

it('Acceptance 2: an entry recorded offline waits, then syncs and is transcribed', async () => {
  const app = await openCapture({ isOffline: true, isSynced: true });
  await app.speak(20);

  const entry = await app.saveEntry();

  expect(entry.clips).toMatchObject([{ durationSec: 20 }]);
  expect(await screen.findByText('Transcript pending')).toBeVisible();
  expect(await screen.findByText('1 entry waiting to sync')).toBeVisible();

  app.setAirplaneMode(false);
  await pressControl(/Crack in wall B2/);

  expect(await screen.findByText('Transcribed')).toBeVisible();
  expect(await screen.findByText('Backed up')).toBeVisible();
});

it('Acceptance 4: an entry is saved without a location when the permission is denied', async () => {
  const app = await openCapture({ permissions: { location: 'denied' } });
  await app.speak(3);

  await app.saveEntry();
  await pressControl(/^10:42/);

  expect(await screen.findByText('Location not recorded')).toBeVisible();
  expect(await screen.findByText('Location access was turned off')).toBeVisible();
});

it('Acceptance 5: a recording stops by itself at 10:00 and its clip is saved', async () => {
  const app = await openCapture({ isOffline: true });

  await app.speak(602);

  expect(await screen.findByText('1 clip recorded')).toBeVisible();
  expect(screen.getByText('Stopped at the 10-minute limit')).toBeVisible();
  expect(app.recorder.isRecording()).toBe(false);
  expect((await app.saveEntry()).clips).toMatchObject([{ durationSec: 600 }]);
});

it('Acceptance 6: the entry shows a cropped photo with an arrow, and keeps the original', async () => {
  const app = await photographIntoAnnotate();

  pinchCanvas({ x: 0, y: 0 }, 2);
  dragOnCanvas({ x: 100, y: 100 }, { x: 300, y: 100 });
  await pressControl('Done');
  const [photo] = (await app.saveEntry()).photos;
  await pressControl(/1 photo/);

  const annotated = await readImage(app, photo.annotatedFileId);
  expect(annotated.size).toEqual([2000, 1500]);
  expect(annotated.getColor(1000, 500)).toEqual(YELLOW);
  expect(annotated.getColor(1900, 1400)).toEqual(GREEN);

  const shown = await readImage(app, photo.printFileId);
  expect(shown.getColor(500, 250)).toEqual(YELLOW);
  await waitFor(() => expect(listShownUris()).toContain(shown.uri));

  const original = await readImage(app, photo.originalFileId);
  expect(original.size).toEqual([4000, 3000]);
  expect([original.getColor(1000, 500), original.getColor(3900, 2900)]).toEqual([GREEN, BLUE]);
});

it('draws an arrow on an uncropped 4000 by 3000 photo where it was dragged, at 2,048 pixels', async () => {
  const app = await photographIntoAnnotate();

  dragOnCanvas({ x: 250, y: 225 }, { x: 350, y: 225 });
  await pressControl('Done');

  const annotated = await readImage(app, (await app.saveEntry()).photos[0].annotatedFileId);
  expect(annotated.size).toEqual([2048, 1536]);
  expect([annotated.getColor(1536, 1152), annotated.getColor(1536, 1100)]).toEqual([YELLOW, BLUE]);
});
