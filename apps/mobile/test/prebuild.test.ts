import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import englishTexts from '../assets/locales/en.json';
import { INTERFACE_LANGUAGES } from '../src/i18n/interfaceLanguage';
import { nodeHost } from './harness/nodeHost';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const MODULES_DIRECTORY = path.join(require.resolve('expo/package.json'), '../..');

let directory;
let manifest;
let infoPlist;

function runExpo(args: string[], env = {}) {
  const cliPath = path.join(MODULES_DIRECTORY, 'expo/bin/cli');
  return promisify(execFile)(process.execPath, [cliPath, ...args], {
    cwd: directory,
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', CI: '1', ...env },
  });
}

function readGeneratedFile(relativePath: string) {
  return readFileSync(path.join(directory, relativePath), 'utf8');
}

function readPlist(name: string) {
  return nodeHost
    .requireModule('@expo/plist')
    .default.parse(readGeneratedFile(`ios/SiteLog/${name}`));
}

beforeAll(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'sitelog-prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(MODULES_DIRECTORY, path.join(directory, 'node_modules'));

  await runExpo(['prebuild', '--no-install']);

  const { XML } = nodeHost.requireModule('expo/config-plugins');
  const manifestXml = readGeneratedFile('android/app/src/main/AndroidManifest.xml');
  ({ manifest } = await XML.parseXMLAsync(manifestXml));
  infoPlist = readPlist('Info.plist');
});

afterAll(() => rmSync(directory, { recursive: true, force: true }));

describe('Android manifest', () => {
  const getPermissions = () => manifest['uses-permission'].map((element) => element.$);

  it('requests only the permissions that the app uses', () => {
    const names = getPermissions()
      .filter((attributes) => attributes['tools:node'] !== 'remove')
      .map((attributes) => attributes['android:name'].split('.').at(-1));

    expect(names.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'BILLING',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it("removes the Wi-Fi permission that NetInfo's manifest adds at build time", () => {
    expect(getPermissions()).toContainEqual({
      'android:name': 'android.permission.ACCESS_WIFI_STATE',
      'tools:node': 'remove',
    });
  });

  it('requests shared storage only up to Android 9', () => {
    expect(getPermissions()).toContainEqual(
      expect.objectContaining({
        'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
        'android:maxSdkVersion': '28',
      }),
    );
  });

  it('declares the microphone foreground service', () => {
    expect(manifest.application[0].service).toMatchObject([
      { $: { 'android:foregroundServiceType': 'microphone' } },
    ]);
  });

  it('turns backups off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('allows a mirrored layout', () => {
    expect(manifest.application[0].$['android:supportsRtl']).toBe('true');
  });

  it('allows no cleartext traffic', () => {
    expect(manifest.application[0].$).not.toHaveProperty('android:usesCleartextTraffic');
  });
});

describe('iOS property lists', () => {
  it("have the app's own permission texts and no others", () => {
    // A build phase of the development launcher removes its own text from a release build.
    const { NSLocalNetworkUsageDescription, ...releasePlist } = infoPlist;
    const texts = Object.entries(releasePlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(texts)).toEqual(englishTexts.ios);
  });

  it.each(INTERFACE_LANGUAGES)('localize the permission texts in %s', (language) => {
    const texts = jest.requireActual(`../assets/locales/${language}.json`).ios;

    const strings = readGeneratedFile(`ios/SiteLog/Supporting/${language}.lproj/InfoPlist.strings`);

    for (const key of Object.keys(englishTexts.ios)) expect(strings).toContain(texts[key]);
  });

  it('allow recording and syncing in the background', () => {
    expect([...infoPlist.UIBackgroundModes].sort()).toEqual(['audio', 'processing']);
  });

  it('leave the layout direction to the interface language', () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('RTL'))).toEqual([]);
  });

  it('require TLS on the internet', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('declare the file timestamps that the recorder reads, and no tracking', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: expect.arrayContaining([
        expect.objectContaining({
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
        }),
      ]),
    });
  });
});

it('refuses a store build with an http: API URL', async () => {
  const env = { EAS_BUILD_PROFILE: 'production', SITELOG_API_URL: 'http://api.example.com' };

  await expect(runExpo(['config'], env)).rejects.toThrow('SITELOG_API_URL must be an https: URL');
});
