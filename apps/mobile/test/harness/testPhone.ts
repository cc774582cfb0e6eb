import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createHttpTranscriber } from '@sitelog/core';
import { closeChromium, createChromiumPrinter } from '@sitelog/core/dev/chromiumPrinter';
import { createFakeLocationProvider } from '@sitelog/core/dev/fakeLocationProvider';
import { createFakeRecorder } from '@sitelog/core/dev/fakeRecorder';
import { createNodeServices } from '@sitelog/core/dev/nodeServices';
import { createSwitchableNetwork } from '@sitelog/core/dev/switchableNetwork';
import { createTestClock } from '@sitelog/core/test/testClock';

import {
  createFakeBilling,
  createPurchaseSandbox,
  type PurchaseSandbox,
} from '../../dev/fakeBilling';
import {
  cannedTranscriber,
  createFakeTranscriber,
  createTranscriptionFailures,
} from '../../dev/fakeTranscriber';
import type { Services } from '../../src/services';
import { createSharpAnnotationRenderer } from '../standIns/annotationRenderer';
import { createFakeFileSharing } from '../standIns/fileSharing';
import {
  createFakeDatePicker,
  createFakePdfView,
  createFakePlayback,
} from '../standIns/nativeViews';
import { createFakePermissions, type PermissionStatuses } from '../standIns/permissions';
import { createFakePhotoPicker } from '../standIns/photoPicker';
import { addCleanup } from './cleanup';
import { nodeHost } from './nodeHost';

export interface PhoneOptions {
  /** Each permission is granted unless it is listed. */
  permissions?: Partial<PermissionStatuses>;
  /** Pass another phone's sandbox to use the same store account, as after a reinstall. */
  sandbox?: PurchaseSandbox;
  /** `canned` answers at once with "Crack in wall B2". `server` waits for the job queue. */
  transcriber?: 'canned' | 'server';
  deviceLocales?: string[];
  /** Replaces any service, for example with one that rejects. */
  services?: Partial<Services>;
}

export type TestPhone = ReturnType<typeof createTestPhone>;

/** A phone with empty storage. The test fails if the app reports an error that it does not take. */
export function createTestPhone(options: PhoneOptions = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'sitelog-phone-'));
  const reportedErrors: unknown[] = [];
  addCleanup(() => {
    rmSync(directory, { recursive: true, force: true });
    if (reportedErrors.length > 0) throw reportedErrors[0];
  });
  // An idle Chromium stays open for longer than Jest waits for its worker to exit.
  addCleanup(closeChromium);

  const clock = createTestClock();
  const network = createSwitchableNetwork(nodeHost.fetch);
  const permissions = createFakePermissions(options.permissions);
  const recorder = createFakeRecorder(directory);
  const location = createFakeLocationProvider(clock);
  const photoPicker = createFakePhotoPicker(directory, permissions);
  const fileSharing = createFakeFileSharing();
  const playback = createFakePlayback();
  const pdfView = createFakePdfView();
  const datePicker = createFakeDatePicker();
  const sandbox = options.sandbox ?? createPurchaseSandbox();
  const transcriptionFailures = createTranscriptionFailures();
  const wakeLocks = new Set<object>();

  const services: Services = {
    ...createNodeServices({ apiUrl: process.env.TEST_API_URL, dataDirectory: directory, clock }),
    fetch: network.fetch,
    connectivity: network.connectivity,
    reportError: (error) => void reportedErrors.push(error),
    // The default loads it with a dynamic import, which Jest does not support.
    printer: createChromiumPrinter(directory),
    annotationRenderer: createSharpAnnotationRenderer(directory),
    recorder: {
      stop: recorder.stop,
      async start(listener) {
        const status = permissions.statuses.microphone;
        if (status !== 'granted') throw new Error(`microphone permission is ${status}`);
        await recorder.start(listener);
      },
    },
    locationProvider: {
      getFix: location.getFix,
      requestAccess: async () =>
        (await permissions.request('location')) === 'granted' && location.requestAccess(),
    },
    createTranscriber: (api) =>
      createFakeTranscriber(
        transcriptionFailures,
        options.transcriber === 'server' ? createHttpTranscriber(api) : cannedTranscriber,
      ),
    createBilling: (account) => createFakeBilling({ ...services, sandbox, account }),
    deviceLocales: options.deviceLocales ?? ['en-GB'],
    legalUrls: { terms: 'https://example.com/terms', privacy: 'https://example.com/privacy' },
    permissions,
    photoPicker,
    fileSharing,
    keepScreenAwake() {
      const wakeLock = {};
      wakeLocks.add(wakeLock);
      return () => void wakeLocks.delete(wakeLock);
    },
    applyLayoutDirection: jest.fn(async () => undefined),
    playHaptic: jest.fn(),
    openUrl: jest.fn(async () => undefined),
    openMap: jest.fn(async () => undefined),
    openSubscriptionSettings: jest.fn(async () => undefined),
    registerBackgroundTask: jest.fn(async () => undefined),
    AudioPlayback: playback.AudioPlayback,
    PdfView: pdfView.PdfView,
    DatePicker: datePicker.DatePicker,
    ...options.services,
  };

  return {
    services,
    clock,
    network,
    permissions,
    recorder,
    location,
    photoPicker,
    fileSharing,
    playback,
    pdfView,
    datePicker,
    sandbox,
    setAirplaneMode: (isOn: boolean) => network.setState({ isConnected: !isOn }),
    failTranscriptions: (remainingCount: number) =>
      transcriptionFailures.setState({ remainingCount }),
    getRemainingFailureCount: () => transcriptionFailures.getState().remainingCount,
    isScreenAwake: () => wakeLocks.size > 0,
    takeReportedErrors: () => reportedErrors.splice(0),
  };
}
