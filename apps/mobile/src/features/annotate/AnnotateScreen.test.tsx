import { getAnnotatablePhoto } from '@sitelog/core';
import { createTestEntry, createTestPhoto, createTestProject } from '@sitelog/core/test/factories';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { dragOnCanvas, layOutCanvas, tapCanvas } from '../../../test/captureDriver';
import { pressControl } from '../../../test/controls';
import { renderApp } from '../../../test/renderApp';

const start = { x: 100, y: 100 };
const end = { x: 200, y: 200 };
const label = { type: 'text', color: 'red', size: 38, center: { x: 200, y: 200 }, text: 'Crack' };

async function openSavedPhoto(shapes = null) {
  const size = { width: 800, height: 600 };
  const annotation = shapes && { crop: { x: 0, y: 0, ...size }, shapes };
  const app = await renderApp({
    isOffline: true,
    async seed(account) {
      const photo = await createTestPhoto(account, { ...size, annotation });
      await createTestEntry(account, await createTestProject(account), {
        clips: [],
        photos: [photo],
      });
      return photo.id;
    },
    url: (photoId) => `/annotate?photoId=${photoId}`,
  });
  await layOutCanvas();

  return {
    ...app,
    /** Presses `buttonName`, and returns the stored annotation once the screen has closed. */
    async closeWith(buttonName: string) {
      await pressControl(buttonName);
      await waitFor(() => expect(screen).toHavePathname('/'));
      return (await getAnnotatablePhoto(app.getAccount().store, app.data)).annotation;
    },
  };
}

it('is skipped with one tap', async () => {
  const app = await openSavedPhoto();

  expect(await app.closeWith('Close')).toBeNull();
});

it('draws with the chosen tool and colour', async () => {
  const app = await openSavedPhoto();

  await pressControl('Circle', 'radio');
  await pressControl('White', 'radio');
  dragOnCanvas(start, end);

  expect((await app.closeWith('Done')).shapes).toMatchObject([{ type: 'circle', color: 'white' }]);
});

it('crops with the zoom button', async () => {
  const app = await openSavedPhoto();

  await pressControl('Zoom', 'radio');
  await pressControl('Zoom in');

  expect((await app.closeWith('Done')).crop).toEqual({ x: 134, y: 100, width: 533, height: 400 });
});

it('redoes one of two undone shapes', async () => {
  const app = await openSavedPhoto();
  dragOnCanvas(start, end);
  dragOnCanvas(end, start);

  await pressControl('Undo');
  await pressControl('Undo');
  await pressControl('Redo');

  expect((await app.closeWith('Done')).shapes).toMatchObject([{ start: { x: 200, y: 200 } }]);
});

it('edits the label of a reopened annotation', async () => {
  const app = await openSavedPhoto([label]);
  await pressControl('Text', 'radio');

  tapCanvas(start);
  fireEvent.changeText(await screen.findByDisplayValue('Crack'), 'Crack > 3 mm');
  await pressControl('Update label');

  expect((await app.closeWith('Done')).shapes).toEqual([{ ...label, text: 'Crack > 3 mm' }]);
});

async function typeInLabel(text: string) {
  await openSavedPhoto([label]);
  await pressControl('Text', 'radio');
  tapCanvas(start);
  const input = await screen.findByDisplayValue('Crack');
  fireEvent.changeText(input, text);
  return input;
}

it('explains a pasted label that is too long', async () => {
  await typeInLabel('x'.repeat(201));

  expect(await screen.findByText('Keep this to 200 characters.')).toBeOnTheScreen();
});

it('does not remove a label when its emptied text is submitted', async () => {
  const input = await typeInLabel(' ');

  fireEvent(input, 'submitEditing');

  expect(screen.getByRole('heading', { name: 'Edit label' })).toBeOnTheScreen();
});

it('asks before discarding marks', async () => {
  const app = await openSavedPhoto();
  dragOnCanvas(start, end);

  await pressControl('Close');

  expect(await app.closeWith('Discard')).toBeNull();
});

it('keeps the marks when rendering fails', async () => {
  const app = await openSavedPhoto();
  jest.spyOn(app.services.annotationRenderer, 'render').mockRejectedValueOnce(new Error('timeout'));
  dragOnCanvas(start, end);

  await pressControl('Done');
  await screen.findByText('The photo wasn’t updated');

  expect((await app.closeWith('Done')).shapes).toHaveLength(1);
  expect(app.takeReportedErrors()).toHaveLength(1);
});
