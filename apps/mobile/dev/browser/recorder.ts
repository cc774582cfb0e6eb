import { RECORDER_SAMPLE_RATE_HZ, type Recorder, type RecorderListener } from '@sitelog/core';

import type { DevControls } from './devControls';

type StopRecording = () => Promise<void>;

async function openMicrophone(listener: RecorderListener): Promise<StopRecording> {
  // Echo cancellation and noise suppression distort speech for a recognizer.
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false },
  });
  const context = new AudioContext({ sampleRate: RECORDER_SAMPLE_RATE_HZ });
  await context.audioWorklet.addModule('/recorderWorklet.js');
  const node = new AudioWorkletNode(context, 'recorder', {
    channelCount: 1,
    channelCountMode: 'explicit',
    numberOfOutputs: 0,
  });
  node.port.onmessage = (event: MessageEvent<Float32Array>) => listener.onSamples(event.data);
  context.createMediaStreamSource(stream).connect(node);
  for (const track of stream.getTracks()) track.onended = () => listener.onInterruption();

  return async () => {
    node.port.onmessage = null;
    for (const track of stream.getTracks()) track.stop();
    await context.close();
  };
}

export interface BrowserRecorder extends Recorder {
  /** Acts like an incoming call. */
  interrupt(): void;
}

/** Records from the computer's microphone. It writes no M4A file, so core keeps the samples. */
export function createRecorder(device: DevControls['device']): BrowserRecorder {
  let recording: { listener: RecorderListener; stop: StopRecording } | null = null;
  return {
    async start(listener) {
      if (recording) throw new Error('a recording is already running');
      if (device.getState().microphone === 'denied') throw new Error('microphone is denied');
      recording = { listener, stop: await openMicrophone(listener) };
    },
    async stop() {
      const stopRecording = recording?.stop;
      recording = null;
      await stopRecording?.();
      return null;
    },
    interrupt: () => recording?.listener.onInterruption(),
  };
}
