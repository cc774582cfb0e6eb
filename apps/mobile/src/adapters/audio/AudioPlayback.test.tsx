import { act, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';

import { device, resetDevice } from '../../../test/libraries/audioApi';
import { createAudioPlayback } from './AudioPlayback';
import { createAudioSession } from './audioSession';

jest.mock('react-native-audio-api', () => jest.requireActual('../../../test/libraries/audioApi'));

beforeEach(resetDevice);

function renderPlayback(initialProps = {}, audioSession = createAudioSession()) {
  const AudioPlayback = createAudioPlayback(audioSession, jest.fn());
  const props = {
    ref: createRef(),
    uri: 'file:///my%20media/clip.m4a',
    startPositionSec: 0,
    isPlaying: true,
    rate: 1,
    onProgress: jest.fn(),
    onEnd: jest.fn(),
    onError: jest.fn(),
    ...initialProps,
  };
  render(<AudioPlayback {...props} />);
  return { ...props, pause: () => screen.rerender(<AudioPlayback {...props} isPlaying={false} />) };
}

function waitUntilPlaying() {
  return waitFor(() => expect(device.player.isPlaying).toBe(true));
}

it('plays the decoded path from the start position', async () => {
  renderPlayback({ startPositionSec: 12 });

  await waitUntilPlaying();

  expect(device.player).toMatchObject({ path: '/my media/clip.m4a', positionSec: 12 });
});

it('leaves the audio session alone until it plays', async () => {
  const audioSession = createAudioSession();
  jest.spyOn(audioSession, 'acquire');

  renderPlayback({ isPlaying: false }, audioSession);

  expect(audioSession.acquire).not.toHaveBeenCalled();
});

it('gives the session back to other apps when paused', async () => {
  const { pause } = renderPlayback();
  await waitUntilPlaying();

  pause();

  await waitFor(() => expect(device.isSessionActive).toBe(false));
  expect(device.player.isPlaying).toBe(false);
});

it('seeks through its handle', () => {
  const { ref, onProgress } = renderPlayback({ isPlaying: false });

  ref.current.seekTo(7);

  expect(onProgress).toHaveBeenCalledWith(7);
});

it('does not return to the start position after the end', async () => {
  const { onEnd } = renderPlayback({ startPositionSec: 12 });
  await waitUntilPlaying();

  act(() => void device.events.emit('ended'));

  expect(onEnd).toHaveBeenCalledTimes(1);
  expect(device.player.positionSec).toBe(0);
});

it('reports a session that cannot be activated, as during a call', async () => {
  const audioSession = createAudioSession();
  const error = new Error('Failed to set audio session active state');
  jest.spyOn(audioSession, 'acquire').mockRejectedValue(error);

  const { onError } = renderPlayback({}, audioSession);

  await waitFor(() => expect(onError).toHaveBeenCalledWith(error));
});
