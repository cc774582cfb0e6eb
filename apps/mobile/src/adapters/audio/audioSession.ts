import { Mutex } from 'async-mutex';
import { AudioContext, AudioManager, type SessionOptions } from 'react-native-audio-api';

type AudioUse = 'recording' | 'playback';

const SESSION_OPTIONS: Record<AudioUse, SessionOptions> = {
  recording: {
    iosCategory: 'playAndRecord',
    iosMode: 'default',
    iosOptions: ['defaultToSpeaker', 'allowBluetoothHFP'],
    iosAllowHaptics: true,
  },
  playback: { iosCategory: 'playback', iosMode: 'spokenAudio' },
};

export type ReleaseAudioSession = () => Promise<void>;

/**
 * Shares the one iOS audio session between the recorder and the players. Deactivating the session,
 * or changing its category, would end a running recording.
 */
export interface AudioSession {
  getPlaybackContext(): AudioContext;
  acquire(use: AudioUse): Promise<ReleaseAudioSession>;
}

export function createAudioSession(): AudioSession {
  // The native calls run on a concurrent queue, where a deactivation could overtake an activation.
  const mutex = new Mutex();
  const holderCounts: Record<AudioUse, number> = { recording: 0, playback: 0 };
  let playbackContext: AudioContext | undefined;

  function getPlaybackContext(): AudioContext {
    playbackContext ??= new AudioContext();
    return playbackContext;
  }

  async function release(use: AudioUse): Promise<void> {
    holderCounts[use] -= 1;
    if (holderCounts.playback > 0) return;
    if (use === 'playback') await getPlaybackContext().suspend();
    if (holderCounts.recording === 0) await AudioManager.setAudioSessionActivity(false);
  }

  return {
    getPlaybackContext,
    acquire: (use) =>
      mutex.runExclusive(async () => {
        if (holderCounts.recording === 0) AudioManager.setAudioSessionOptions(SESSION_OPTIONS[use]);
        await AudioManager.setAudioSessionActivity(true);
        if (use === 'playback') await getPlaybackContext().resume();
        holderCounts[use] += 1;
        return () => mutex.runExclusive(() => release(use));
      }),
  };
}
