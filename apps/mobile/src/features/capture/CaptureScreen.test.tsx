import { updatePreferences } from '@sitelog/core';
import { createTestProject } from '@sitelog/core/test/factories';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import { AccessibilityInfo, AppState } from 'react-native';

import { layOutCanvas, openCapture } from '../../../test/captureDriver';
import { pauseQueryRefresh, pressControl } from '../../../test/controls';

const withoutRecording = { permissions: { microphone: 'undetermined' } };

async function openWithClip(durationSec = 5) {
  const app = await openCapture();
  await app.speak(durationSec);
  await pressControl('Stop');
  await screen.findByText('1 clip recorded');
  return app;
}

function listImageSources() {
  return JSON.stringify(screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source));
}

describe('recording', () => {
  it('starts at once and keeps the screen awake', async () => {
    const app = await openCapture();

    await app.speak(24);

    expect(await screen.findByText('0:24')).toBeVisible();
    expect(app.isScreenAwake()).toBe(true);
  });

  it('waits for the button when the setting is off', async () => {
    const app = await openCapture({
      async seed(account) {
        await updatePreferences(account.store, { recordsOnOpen: false });
        return createTestProject(account);
      },
    });

    await screen.findByText('Ready to record');

    expect((await app.getDraft()).recordingId).toBeNull();
  });

  it('tells a screen reader when it starts and stops', async () => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await openWithClip();

    expect(announce.mock.calls.flat()).toEqual(
      expect.arrayContaining(['Recording', '1 clip recorded']),
    );
  });

  it('warns in the last 30 seconds', async () => {
    const app = await openCapture();

    await app.speak(570);

    expect(await screen.findByText('Stops in 30 seconds')).toBeVisible();
    expect(app.services.playHaptic).toHaveBeenCalledWith('warning');
  });

  it('continues in a new clip with one tap after a call', async () => {
    const app = await openCapture();
    await app.speak(40);

    act(() => app.recorder.interrupt());
    await pressControl('Continue');
    await app.speak(5);

    expect((await app.saveEntry()).clips).toMatchObject([{ durationSec: 40 }, { durationSec: 5 }]);
  });

  it('plays a clip back', async () => {
    const app = await openWithClip();

    await pressControl('Play clip 1, 0:05');

    await waitFor(() => expect(app.playback.getProps().isPlaying).toBe(true));
  });

  it('cannot save after its only clip is removed', async () => {
    await openWithClip();

    await pressControl('Remove clip 1');
    await pressControl('Remove clip');

    expect(await screen.findByRole('button', { name: 'Save', disabled: true })).toBeVisible();
  });

  it('saves the chosen spoken language', async () => {
    const app = await openWithClip();

    await pressControl('Spoken language: English');
    await pressControl(/Polski/, 'radio');
    await screen.findByRole('button', { name: 'Spoken language: Polski' });

    expect(await app.saveEntry()).toMatchObject({ spokenLang: 'pl', transcriptLang: 'en' });
  });

  it('announces low storage before recording', async () => {
    const app = await openCapture(withoutRecording);
    await pressControl('Close');
    jest.spyOn(app.getAccount().files, 'getAvailableBytes').mockResolvedValue(50_000_000);

    await pressControl('Start log');

    expect(await screen.findByText('Storage is running low')).toBeVisible();
  });
});

describe('permissions', () => {
  it('asks for the microphone at the record button, and for the location after it', async () => {
    const app = await openCapture({
      permissions: { microphone: 'undetermined', location: 'undetermined' },
    });

    await pressControl('Record');
    await screen.findByText('Location found, within 4 m');

    expect(app.permissions.promptedNames).toEqual(['microphone', 'location']);
  });

  it('disables recording and links to Settings when the microphone is denied', async () => {
    const app = await openCapture({ permissions: { microphone: 'denied' } });

    await pressControl('Open Settings');

    expect(screen.getByRole('button', { name: 'Record' })).toBeDisabled();
    expect(app.permissions.openSettings).toHaveBeenCalled();
  });

  it('enables recording on return from Settings', async () => {
    const addListener = jest.mocked(AppState.addEventListener).mockClear();
    const app = await openCapture({ permissions: { microphone: 'denied' } });
    await screen.findByText('The microphone is off');

    app.permissions.statuses.microphone = 'granted';
    for (const [, listener] of addListener.mock.calls) listener('active');

    expect(await screen.findByRole('button', { name: 'Record', disabled: false })).toBeVisible();
  });

  it('explains why the camera is needed when it is denied', async () => {
    await openCapture({ permissions: { camera: 'denied' } }, 'Start with a photo');

    expect(await screen.findByText(/needs the camera to add site photos/)).toBeVisible();
  });
});

describe('photos', () => {
  it('opens Annotate for a camera photo while the recording goes on', async () => {
    const app = await openCapture();
    await app.speak(3);
    app.photoPicker.queueCameraPhoto();

    await pressControl('Photo');
    await layOutCanvas();

    expect(screen.getByText('Recording 0:03')).toBeVisible();
  });

  it('shows the photo in its menu', async () => {
    const app = await openCapture(withoutRecording);
    app.photoPicker.queueLibraryPhoto();
    await pressControl('Choose from library');
    await waitFor(async () => expect((await app.getDraft()).photos[0]?.copies).toBeTruthy());

    await pressControl('Photo 1, from the library');

    const { print } = (await app.getDraft()).photos[0].copies;
    await waitFor(() => expect(listImageSources()).toContain(print.id));
  });

  it('shows no broken image between a photo’s spinner and its thumbnail', async () => {
    const app = await openCapture(withoutRecording);
    const { imageProcessor } = app.services;
    const { resize } = imageProcessor;
    jest.spyOn(imageProcessor, 'resize').mockImplementationOnce(async (...parameters) => {
      await screen.findByRole('button', { name: 'Photo 1, from the library' });
      pauseQueryRefresh();
      return resize(...parameters);
    });
    app.photoPicker.queueLibraryPhoto();

    await pressControl('Choose from library');

    await screen.findByRole('button', { name: 'Photo 1, from the library' });
    await screen.findByRole('button', { name: 'Choose from library', busy: false });
    expect(screen.UNSAFE_queryByType(ImageOff)).toBeNull();
  });

  it('removes a photo after a confirmation', async () => {
    const app = await openCapture(withoutRecording);
    app.photoPicker.queueLibraryPhoto();
    await pressControl('Choose from library');

    await pressControl('Photo 1, from the library');
    await pressControl('Remove photo');
    await screen.findByText('Remove this photo?');
    await pressControl('Remove photo');

    await waitFor(async () => expect((await app.getDraft()).photos).toEqual([]));
  });

  it('says when a file is not a photo', async () => {
    const app = await openCapture(withoutRecording);
    app.photoPicker.queueLibraryPhoto({ bytes: Buffer.from('not a photo') });

    await pressControl('Choose from library');

    expect(await screen.findByText('That photo can’t be opened')).toBeVisible();
  });

  it('returns with the clip and the new photo after Android destroys the app', async () => {
    const app = await openWithClip();
    app.photoPicker.takePhoto.mockReturnValue(new Promise(() => undefined));
    await pressControl('Photo');
    await waitFor(() => expect(app.photoPicker.takePhoto).toHaveBeenCalled());
    app.photoPicker.queuePendingPhoto();

    await app.restart();

    expect(await screen.findByText('1 of 20 photos')).toBeVisible();
    expect(screen.getByText('1 clip recorded')).toBeVisible();
  });
});

describe('leaving', () => {
  it('asks before going back, and keeps recording when the user stays', async () => {
    const app = await openCapture();
    await app.speak(2);

    act(() => router.back());
    await pressControl('Keep going');

    expect(screen).toHavePathname(`/projects/${app.projectId}/capture`);
    expect(app.recorder.isRecording()).toBe(true);
  });

  it('deletes the draft when the user discards it', async () => {
    const app = await openWithClip();

    await pressControl('Close');
    await pressControl('Discard entry');

    await waitFor(() => expect(screen).toHavePathname(`/projects/${app.projectId}`));
    expect((await app.getDraft()).clips).toEqual([]);
  });

  it('returns to a diary that no longer offers the discarded draft', async () => {
    const app = await openWithClip();
    await screen.findByText('You have an unsaved log', { includeHiddenElements: true });
    pauseQueryRefresh();

    await pressControl('Close');
    await pressControl('Discard entry');

    await waitFor(() => expect(screen).toHavePathname(`/projects/${app.projectId}`));
    expect(screen.queryByText('You have an unsaved log')).toBeNull();
  });

  it('shows a failed save and succeeds on the next tap', async () => {
    const app = await openWithClip();
    jest.spyOn(app.getAccount().capture, 'saveDraft').mockRejectedValueOnce(new Error('disk I/O'));

    await pressControl('Save');
    await screen.findByText('The entry wasn’t saved');

    expect((await app.saveEntry()).clips).toHaveLength(1);
    expect(app.takeReportedErrors()).toHaveLength(1);
  });

  it('offers the draft of an earlier launch without recording over it', async () => {
    const app = await openCapture();
    await app.speak(9);

    await app.restart(`/projects/${app.projectId}/capture`);

    expect(await screen.findByText('Your unsaved log is back')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Play clip 1, 0:09' })).toBeEnabled();
  });
});
