import { device, resetDevice } from '../../../test/libraries/audioApi';
import { createContainer, File } from '../../../test/libraries/expoFileSystem';
import { setPlatform } from '../../../test/libraries/platform';
import { createI18n } from '../../i18n/i18n';
import { createAudioSession } from './audioSession';
import { createRecorder } from './recorder';

jest.mock('expo-crypto', () => jest.requireActual('../../../test/libraries/expoCrypto'));
jest.mock('expo-file-system', () => jest.requireActual('../../../test/libraries/expoFileSystem'));
jest.mock('react-native-audio-api', () => jest.requireActual('../../../test/libraries/audioApi'));

beforeEach(() => {
  createContainer();
  resetDevice();
});

function setUp() {
  const audioSession = createAudioSession();
  const reportError = jest.fn();
  const recorder = createRecorder({ audioSession, t: createI18n().t, reportError });
  const listener = { onSamples: jest.fn(), onInterruption: jest.fn() };
  return { audioSession, recorder, listener, reportError };
}

async function startRecording() {
  const context = setUp();
  await context.recorder.start(context.listener);
  return context;
}

it('asks for 16 kHz mono samples ten times a second', async () => {
  await startRecording();

  const expectedOptions = { sampleRate: 16_000, channelCount: 1, bufferLength: 1600 };
  expect(device.recorder.sampleOutput.options).toEqual(expectedOptions);
});

it('delivers only the filled part of a buffer', async () => {
  const { listener } = await startRecording();

  device.recorder.emitSamples(Float32Array.of(0.5, -0.5, 0, 0), 2);

  expect(listener.onSamples).toHaveBeenCalledWith(Float32Array.of(0.5, -0.5));
});

it.each(['ios', 'android'])('returns an M4A file and ends the session on %s', async (os) => {
  setPlatform(os);
  const { recorder, reportError } = await startRecording();

  const uri = await recorder.stop();

  expect(uri).toMatch(/\/documents\/recordings\/.+\.m4a$/);
  expect(device).toMatchObject({ isSessionActive: false, isObservingInterruptions: false });
  expect(reportError).not.toHaveBeenCalled();
});

it("runs Android's foreground service for as long as the recording", async () => {
  setPlatform('android');
  const { recorder } = await startRecording();
  expect(device.isServiceRunning).toBe(true);

  await recorder.stop();

  expect(device.isServiceRunning).toBe(false);
});

it('rejects a second recording, and keeps the first', async () => {
  const { recorder, listener } = await startRecording();

  await expect(recorder.start(listener)).rejects.toThrow('already running');

  expect(await recorder.stop()).not.toBeNull();
});

it('rejects when the microphone is busy, and ends the session', async () => {
  const { recorder, listener } = setUp();
  device.isMicrophoneBusy = true;

  await expect(recorder.start(listener)).rejects.toThrow('Failed to open the input');

  expect(device.isSessionActive).toBe(false);
});

it.each([
  ['a call', 'interruption', { type: 'began' }, 1],
  ["the notification's button", 'recordingNotificationPause', {}, 1],
  ['the end of a call', 'interruption', { type: 'ended' }, 0],
])('counts interruptions for %s', async (_cause, eventName, event, expectedCount) => {
  const { listener } = await startRecording();

  device.events.emit(eventName, event);

  expect(listener.onInterruption).toHaveBeenCalledTimes(expectedCount);
});

it('ignores a call after the recording', async () => {
  const { recorder, listener } = await startRecording();
  await recorder.stop();

  device.events.emit('interruption', { type: 'began' });

  expect(listener.onInterruption).not.toHaveBeenCalled();
});

it('reports a lost input, and then returns no file', async () => {
  const { recorder, listener } = await startRecording();

  device.recorder.loseInput();

  expect(listener.onInterruption).toHaveBeenCalled();
  expect(await recorder.stop()).toBeNull();
});

it('keeps recording while a player starts and stops', async () => {
  const { recorder, audioSession } = await startRecording();

  const releasePlayback = await audioSession.acquire('playback');
  await releasePlayback();

  expect(await recorder.stop()).not.toBeNull();
});

it('starts a recording while the previous one is still stopping', async () => {
  const { recorder, listener } = await startRecording();

  await Promise.all([recorder.stop(), recorder.start(listener)]);

  expect(await recorder.stop()).not.toBeNull();
});

it('deletes the file that a crash left', async () => {
  await startRecording();
  const { uri } = device.recorder.file;
  resetDevice();

  setUp();

  expect(new File(uri).exists).toBe(false);
});

it('keeps the file of a running recording when Android recreates the app', async () => {
  await startRecording();

  setUp();

  expect(device.recorder.file.exists).toBe(true);
});
