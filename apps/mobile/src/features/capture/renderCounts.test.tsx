import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { openCapture } from '../../../test/captureDriver';
import * as controls from './CaptureControls';
import * as levelMeter from './LevelMeter';
import * as photoStrip from './PhotoStrip';
import * as timer from './RecordingTimer';

const LEVEL_COUNT = 30;
const LEVEL_DURATION_SEC = 0.1;

/** No component here is memoized, so each renders whenever the screen above it does. */
const PROFILED_MODULES = {
  CaptureControls: controls,
  PhotoStrip: photoStrip,
  LevelMeter: levelMeter,
  RecordingTimer: timer,
};

/** Records for three seconds, one level at a time, and returns each component's render count. */
async function countRendersWhileRecording() {
  const onRender = jest.fn();
  for (const [name, module] of Object.entries(PROFILED_MODULES)) {
    const Component = module[name];
    jest.spyOn(module, name).mockImplementation((props) => (
      <Profiler id={name} onRender={onRender}>
        <Component {...props} />
      </Profiler>
    ));
  }
  const app = await openCapture({ isOffline: true });
  await screen.findByText('Location found, within 4 m');
  expect(onRender.mock.calls.map(([id]) => id)).toEqual(
    expect.arrayContaining(Object.keys(PROFILED_MODULES)),
  );
  onRender.mockClear();

  for (let index = 0; index < LEVEL_COUNT; index++) {
    await act(async () => {
      app.recorder.feedAudio(LEVEL_DURATION_SEC);
      // Lets any query that the audio has refreshed finish too.
      await app.getDraft();
    });
  }
  return (name) => onRender.mock.calls.filter(([id]) => id === name).length;
}

afterEach(() => {
  for (const [name, module] of Object.entries(PROFILED_MODULES)) module[name].mockRestore();
});

it('does not render the screen again for a level or a second', async () => {
  const getRenderCount = await countRendersWhileRecording();

  expect([getRenderCount('CaptureControls'), getRenderCount('PhotoStrip')]).toEqual([0, 0]);
});

it('renders the meter once for each level', async () => {
  const getRenderCount = await countRendersWhileRecording();

  expect(getRenderCount('LevelMeter')).toBe(LEVEL_COUNT);
});

it('renders the timer once for each second', async () => {
  const getRenderCount = await countRendersWhileRecording();

  expect(getRenderCount('RecordingTimer')).toBe(3);
});
