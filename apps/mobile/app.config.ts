import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withInfoPlist } from 'expo/config-plugins';

import englishTexts from './assets/locales/en.json';

const ACCENT_COLOR = '#FFD21F';
const LIGHT_BACKGROUND_COLOR = '#F4F4F1';
const DARK_BACKGROUND_COLOR = '#101214';

/** Each needs its permission texts in assets/locales. */
const LANGUAGES = ['en', 'de', 'es', 'fr', 'pl', 'ar'];

const { env } = process;
const applicationId = env.SITELOG_APPLICATION_ID || 'app.sitelog';

/** A development build takes its addresses from the dev entry, and a bundle contains none. */
function readUrl(name: string): string | undefined {
  const url = env[name];
  const isReleaseBuild = ['preview', 'production'].includes(env.EAS_BUILD_PROFILE ?? '');
  if ((url || isReleaseBuild) && !url?.startsWith('https://')) {
    throw new Error(`${name} must be an https: URL, but is ${url || 'not set'}`);
  }
  return url;
}

const REQUIRED_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const COLLECTED_DATA_TYPES = [
  'EmailAddress',
  'UserID',
  'AudioData',
  'PhotosorVideos',
  'PreciseLocation',
  'OtherUserContent',
  'CustomerSupport',
  'PurchaseHistory',
];

const config: ExpoConfig = {
  name: 'SiteLog',
  slug: 'sitelog',
  scheme: 'sitelog',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((code) => [code, `./assets/locales/${code}.json`])),
  extra: {
    apiUrl: readUrl('SITELOG_API_URL'),
    legalUrls: { terms: readUrl('SITELOG_TERMS_URL'), privacy: readUrl('SITELOG_PRIVACY_URL') },
    eas: { projectId: env.SITELOG_EAS_PROJECT_ID },
  },
  ios: {
    bundleIdentifier: applicationId,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    // The motion text is never shown. The App Store asks for it because expo-location links CoreMotion.
    infoPlist: { ...englishTexts.ios },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: applicationId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
    // A new phone gets the diary from the server.
    allowBackup: false,
    permissions: ['CAMERA', 'ACCESS_NETWORK_STATE'],
    // The template and the libraries' own manifests would add these.
    blockedPermissions: ['ACCESS_WIFI_STATE', 'READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  plugins: [
    'expo-router',
    'expo-background-task',
    'expo-iap',
    '@react-native-community/datetimepicker',
    // With `supportsRTL` or `forcesRTL`, each launch would overwrite the language's direction.
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/splash.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    [
      'react-native-audio-api',
      {
        androidFSTypes: ['microphone'],
        // The service ends with the recording, so the notification is there whenever one runs.
        androidFSStopWithTask: false,
        androidPermissions: [
          'RECORD_AUDIO',
          'FOREGROUND_SERVICE',
          'FOREGROUND_SERVICE_MICROPHONE',
          'POST_NOTIFICATIONS',
        ].map((name) => `android.permission.${name}`),
      },
    ],
  ],
};

/** expo-task-manager always adds the `fetch` mode, but expo-background-task uses `processing`. */
function withoutBackgroundFetch(expoConfig: ExpoConfig): ExpoConfig {
  return withInfoPlist(expoConfig, (mod) => {
    const plist = mod.modResults;
    plist.UIBackgroundModes = plist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return mod;
  });
}

/** expo-image-picker needs this permission for the camera, but only up to Android 9. */
function withLegacyStoragePermission(expoConfig: ExpoConfig): ExpoConfig {
  return withAndroidManifest(expoConfig, (mod) => {
    for (const { $: attributes } of mod.modResults.manifest['uses-permission'] ?? []) {
      if (attributes['android:name'] !== 'android.permission.WRITE_EXTERNAL_STORAGE') continue;
      Object.assign(attributes, {
        'android:maxSdkVersion': '28',
        'tools:replace': 'android:maxSdkVersion',
      });
    }
    return mod;
  });
}

export default withLegacyStoragePermission(withoutBackgroundFetch(config));
