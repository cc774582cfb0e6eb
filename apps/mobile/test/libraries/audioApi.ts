import { EventEmitter } from 'node:events';

import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Platform } from 'react-native';

import { File, Paths } from './expoFileSystem';

// react-native-audio-api. The library's own mock always succeeds and has no audio session.

export const FileDirectory = { Document: 'document', Cache: 'cache' };
export const FileFormat = { M4A: 'm4a' };
export const FilePreset = { Low: {} };

function createDevice() {
  return {
    events: new EventEmitter(),
    category: 'playback',
    isSessionActive: false,
    isContextRunning: false,
    isObservingInterruptions: false,
    isServiceRunning: false,
    isMicrophoneBusy: false,
    recorder: null as AudioRecorder | null,
    player: { isPlaying: false, positionSec: 0, path: '' },
  };
}

export const device = createDevice();

export function resetDevice() {
  Object.assign(device, createDevice());
}

function addListener(name: string, listener) {
  device.events.on(name, listener);
  return { remove: () => device.events.off(name, listener) };
}

export const AudioManager = {
  addSystemEventListener: addListener,
  observeAudioInterruptions: (focus) => void (device.isObservingInterruptions = Boolean(focus)),
  setAudioSessionOptions({ iosCategory }) {
    device.category = iosCategory;
    if (iosCategory !== 'playAndRecord') device.recorder = null;
  },
  async setAudioSessionActivity(isActive: boolean) {
    if (!isActive && device.isContextRunning) throw new Error('the session has running output');
    device.isSessionActive = isActive;
    if (!isActive) device.recorder = null;
  },
};

export const RecordingNotificationManager = {
  addEventListener: addListener,
  async show() {
    if (Platform.OS !== 'android') throw new Error('Failed to show notification');
    device.isServiceRunning = true;
  },
  async hide() {
    if (Platform.OS !== 'android') throw new Error('Failed to hide notification');
    device.isServiceRunning = false;
  },
};

const SUCCESS = { status: 'success' };

export class AudioRecorder {
  static isRecordingOngoing = () => device.recorder !== null;

  fileOptions = null;
  file = null;
  sampleOutput = null;
  errorListener = null;

  enableFileOutput(options) {
    this.fileOptions = options;
    return SUCCESS;
  }

  onAudioReady(options, listener) {
    this.sampleOutput = { options, listener };
    return SUCCESS;
  }

  disableFileOutput = () => void (this.fileOptions = null);
  clearOnAudioReady = () => void (this.sampleOutput = null);
  onError = (listener) => void (this.errorListener = listener);
  clearOnError = () => void (this.errorListener = null);

  async start({ fileNameOverride }) {
    if (device.isMicrophoneBusy || device.category !== 'playAndRecord' || !device.isSessionActive) {
      return { status: 'error', message: 'Failed to open the input' };
    }
    const { directory, subDirectory, format } = this.fileOptions;
    this.file = new File(Paths[directory], subDirectory, `${fileNameOverride}.${format}`);
    this.file.create({ intermediates: true });
    device.recorder = this;
    return SUCCESS;
  }

  async stop() {
    if (device.recorder !== this) return { status: 'error', message: 'Not in recording state' };
    device.recorder = null;
    return { ...SUCCESS, paths: [this.file.uri] };
  }

  emitSamples(samples: Float32Array, numFrames = samples.length) {
    this.sampleOutput.listener({ buffer: { getChannelData: () => samples }, numFrames });
  }

  /** Android goes idle by itself when it cannot reopen a disconnected input. */
  loseInput() {
    device.recorder = null;
    this.errorListener({ message: 'Failed to reopen the stream' });
  }
}

export class AudioContext {
  resume = async () => void (device.isContextRunning = true);
  suspend = async () => void (device.isContextRunning = false);
}

export function Audio({ ref, source, context, onLoad, onPositionChange, onEnded }) {
  if (!context) throw new Error('each Audio without a context leaks one');
  if (!source.startsWith('file://')) throw new Error('Android reads a bare path as an asset');

  useImperativeHandle(ref, () => ({
    play: () => void (device.player.isPlaying = device.isContextRunning),
    pause: () => void (device.player.isPlaying = false),
    seekToTime(positionSec: number) {
      device.player.positionSec = positionSec;
      onPositionChange(positionSec);
    },
  }));

  const load = useEffectEvent(() => {
    device.player = { isPlaying: false, positionSec: 0, path: source.replace('file://', '') };
    onLoad();
  });
  const end = useEffectEvent(() => onEnded());
  useEffect(() => {
    load();
    return addListener('ended', () => {
      end();
      load();
    }).remove;
  }, [source]);
  return null;
}
