import {
  createHttpTranscriber,
  createOrderedId,
  systemClock,
  type ReportError,
} from '@sitelog/core';
import { fetch } from 'expo/fetch';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import type { i18n } from 'i18next';

import { createI18n } from '../i18n/i18n';
import type { Services } from '../services';
import { createAudioPlayback } from './audio/AudioPlayback';
import { createAudioSession } from './audio/audioSession';
import { createRecorder } from './audio/recorder';
import { defineBackgroundSync } from './backgroundSync';
import { createStoreBilling } from './billing/storeBilling';
import { startConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { readDeviceSettings, type DeviceSettings } from './deviceSettings';
import { createFileSharing } from './fileSharing';
import { playHaptic } from './haptics';
import { createAnnotationRenderer } from './images/annotationRenderer';
import { imageProcessor } from './images/imageProcessor';
import { photoPicker } from './images/photoPicker';
import { keepScreenAwake } from './keepAwake';
import { applyLayoutDirection } from './layoutDirection';
import { openMap, openSubscriptionSettings, openUrl } from './links';
import { createLocationProvider } from './locationProvider';
import { PdfView } from './PdfView';
import { permissions } from './permissions';
import { createPrinter } from './printer';
import { accountStorage } from './storage/accountStorage';
import { secureStorage } from './storage/secureStorage';

const reportError: ReportError = (error) => console.error(error);

const backgroundSync = defineBackgroundSync(() =>
  createServices(createI18n(), readDeviceSettings()),
);

async function createServices({ t }: i18n, settings: DeviceSettings): Promise<Services> {
  const audioSession = createAudioSession();
  return {
    ...settings,
    fetch,
    clock: systemClock,
    createId: () => createOrderedId(Date.now(), randomUUID()),
    reportError,
    connectivity: await startConnectivity(reportError),
    secureStorage,
    accountStorage,
    recorder: createRecorder({ audioSession, t, reportError }),
    locationProvider: createLocationProvider(permissions, systemClock),
    imageProcessor,
    printer: createPrinter(),
    createTranscriber: createHttpTranscriber,
    createBilling: (account) => createStoreBilling(account, reportError),
    deviceLocales: getLocales().map(({ languageTag }) => languageTag),
    applyLayoutDirection: (direction) => applyLayoutDirection(secureStorage, direction),
    permissions,
    photoPicker,
    fileSharing: createFileSharing(),
    annotationRenderer: createAnnotationRenderer(),
    playHaptic: (event) => void playHaptic(event).catch(reportError),
    keepScreenAwake: () => keepScreenAwake(reportError),
    openUrl,
    openMap,
    openSubscriptionSettings,
    registerBackgroundTask: backgroundSync.registerAppTask,
    AudioPlayback: createAudioPlayback(audioSession, reportError),
    PdfView,
    DatePicker,
  };
}

export async function createDeviceServices(
  i18n: i18n,
  settings: DeviceSettings = readDeviceSettings(),
): Promise<Services> {
  await backgroundSync.notifyAppStart();
  return createServices(i18n, settings);
}
