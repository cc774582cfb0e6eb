import type { TFunction } from 'i18next';
import { Platform } from 'react-native';
import { RecordingNotificationManager } from 'react-native-audio-api';

/**
 * Starts Android's foreground service, without which the microphone goes silent behind the camera
 * or the lock screen. It must be called in the foreground. iOS needs no notification.
 */
export async function showRecordingNotification(t: TFunction): Promise<void> {
  if (Platform.OS !== 'android') return;
  await RecordingNotificationManager.show({
    title: t('device.recordingNotification.title'),
    contentText: t('device.recordingNotification.text'),
    // The pause action cannot be hidden and a clip has no pauses, so the recorder ends the clip.
    pauseActionTitle: t('device.recordingNotification.stop'),
    paused: false,
    usesChronometer: true,
  });
}

export async function hideRecordingNotification(): Promise<void> {
  if (Platform.OS === 'android') await RecordingNotificationManager.hide();
}
