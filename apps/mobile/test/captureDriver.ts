import { getDiaryPage, getDraftContent } from '@sitelog/core';
import { createTestProject } from '@sitelog/core/test/factories';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressControl } from './controls';
import { renderApp } from './renderApp';

const CANVAS_SIZE = { width: 400, height: 300 };

/** Opens a new project's diary and presses `buttonName`, which leads to Capture. */
export async function openCapture(options = {}, buttonName = 'Start log') {
  const app = await renderApp({
    seed: (account) => createTestProject(account),
    url: (projectId) => `/projects/${projectId}`,
    ...options,
  });
  const projectId = app.data;
  await pressControl(buttonName);

  return {
    ...app,
    projectId,
    getDraft: () => getDraftContent(app.getAccount().store, projectId),

    /** Waits until the recording runs, and then speaks for `durationSec`. */
    async speak(durationSec: number) {
      await screen.findByRole('button', { name: 'Stop' });
      act(() => app.recorder.feedAudio(durationSec));
    },

    /** Presses Save, and returns the entry once the diary is back. */
    async saveEntry() {
      await pressControl('Save');
      await waitFor(() => expect(screen).toHavePathname(`/projects/${projectId}`));
      return (await getDiaryPage(app.getAccount().store, projectId, null)).entries[0];
    },
  };
}

/** Waits for Annotate, and gives its canvas the size that a layout would. */
export async function layOutCanvas() {
  const canvas = await screen.findByRole('img', { name: 'Photo' });
  fireEvent(canvas, 'layout', { nativeEvent: { layout: CANVAS_SIZE } });
}

function fireGesture(testId: string, events: object[]) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
}

export function dragOnCanvas(from, to) {
  fireGesture('canvas-drag', [
    { state: State.BEGAN, ...from },
    { state: State.ACTIVE, ...from },
    to,
  ]);
}

export function pinchCanvas({ x, y }, scale: number) {
  const fingers = { focalX: x, focalY: y, numberOfPointers: 2 };
  fireGesture('canvas-pinch', [
    { state: State.BEGAN, ...fingers },
    { state: State.ACTIVE, ...fingers },
    { ...fingers, scale },
  ]);
}

export function tapCanvas(point) {
  fireGesture('canvas-tap', [point]);
}
