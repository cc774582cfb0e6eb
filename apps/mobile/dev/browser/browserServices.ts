import { createHttpTranscriber, createOrderedId, systemClock, type Recorder } from '@sitelog/core';

import type { Services } from '../../src/services';
import { LEGAL_URLS } from '../devUrls';
import { createFakeBilling } from '../fakeBilling';
import { createFakeTranscriber } from '../fakeTranscriber';
import { AudioPlayback } from './components/AudioPlayback';
import { DatePicker } from './components/DatePicker';
import { showNotice } from './components/Notice';
import { PdfView } from './components/PdfView';
import { API_URL, printPdf } from './devApi';
import type { DevControls } from './devControls';
import { fileSharing } from './fileSharing';
import { annotationRenderer, imageProcessor } from './images';
import { applyLayoutDirection } from './layoutDirection';
import { createNetwork } from './network';
import { createLocationProvider, createPermissions } from './permissions';
import { createPhotoPicker } from './photoPicker';
import { createAccountStorage } from './storage/accountStorage';

function createId(): string {
  return createOrderedId(Date.now(), crypto.randomUUID());
}

/** `console.error` would cover the app with Metro's error overlay. */
function reportError(error: unknown): void {
  console.warn('Background error:', error);
}

export function createBrowserServices(controls: DevControls, recorder: Recorder): Services {
  const permissions = createPermissions(controls.device);
  return {
    ...createNetwork(controls),
    apiUrl: API_URL,
    clock: systemClock,
    createId,
    reportError,
    deviceLocales: [...navigator.languages],
    applyLayoutDirection,
    legalUrls: LEGAL_URLS,

    accountStorage: createAccountStorage(controls),
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      deleteItem: async (key) => localStorage.removeItem(key),
    },

    permissions,
    recorder,
    locationProvider: createLocationProvider(controls.device, permissions),
    photoPicker: createPhotoPicker(),
    imageProcessor,
    annotationRenderer,
    printer: {
      printToFile: async (html, layout) => URL.createObjectURL(await printPdf(html, layout)),
    },
    fileSharing,
    AudioPlayback,
    PdfView,
    DatePicker,

    createTranscriber: (api) =>
      createFakeTranscriber(controls.transcriptionFailures, createHttpTranscriber(api)),
    createBilling: (account) =>
      createFakeBilling({ sandbox: controls.purchases, account, createId, reportError }),

    openUrl: (url) => showNotice('Browser', `A phone opens ${url}.`),
    openMap: (lat, lng) => showNotice('Maps', `A phone opens its map at ${lat}, ${lng}.`),
    openSubscriptionSettings: () => showNotice('Store', 'A phone opens its subscriptions here.'),

    // A browser tab has no haptics, does not lock, and keeps running in the background.
    playHaptic: () => {},
    keepScreenAwake: () => () => {},
    registerBackgroundTask: async () => {},
  };
}
