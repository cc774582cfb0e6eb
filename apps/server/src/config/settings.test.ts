import { readFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';

import { describe, expect, it } from 'vitest';

import { createProductionSettings } from '../../test/productionSettings';
import {
  appleSettingsSchema,
  googleSettingsSchema,
  loadStoreClients,
} from '../billing/storeSettings';
import { parseSettings } from './parseSettings';
import { settingsSchema } from './settings';

const { environment, authorityKeyFile, createFile } = await createProductionSettings();
const WITHOUT_TLS = { TLS_CERTIFICATE_FILE: '', TLS_KEY_FILE: '' };

function parseWithChanges(changes) {
  return parseSettings(settingsSchema, { ...environment, ...changes });
}

it('has every setting in .env.example', async () => {
  const example = await readFile(new URL('../../../../.env.example', import.meta.url), 'utf8');

  const schemas = [settingsSchema, appleSettingsSchema, googleSettingsSchema];

  const names = schemas.flatMap((schema) => Object.keys(schema.shape));
  expect(Object.keys(parseEnv(example)).sort()).toEqual(names.sort());
});

it('lists every missing setting at once', () => {
  expect(() => parseWithChanges({ SECRET_KEY: undefined, MAIL_FROM: ' ' })).toThrow(
    'SECRET_KEY: is required\n  MAIL_FROM: is required',
  );
});

it('does not repeat the password of an invalid setting', () => {
  expect(() =>
    parseWithChanges({ DATABASE_URL: 'postgres://sitelog:hunter2@db.example/x' }),
  ).toThrow(expect.objectContaining({ message: expect.not.stringContaining('hunter2') }));
});

it.each([
  ['DATABASE_URL', { DATABASE_URL: 'postgres://db.example/x' }],
  ['DATABASE_URL', { DATABASE_URL: 'postgres://db.example/x?sslmode=no-verify' }],
  ['DATABASE_URL', { DATABASE_URL: 'postgres://localhost/x?host=db.example' }],
  ['DATABASE_URL', { DATABASE_URL: 'postgres://127.0.0.1.example/x' }],
  ['DATABASE_URL', { DATABASE_URL: 'sitelog' }],
  ['SPEECH_ENGINE_URL', { SPEECH_ENGINE_URL: 'http://127.0.0.1:8080, http://speech.example' }],
  ['SMTP_URL', { SMTP_URL: 'smtp.example' }],
  ['TLS_CERTIFICATE_FILE', WITHOUT_TLS],
  ['TLS_KEY_FILE', { TLS_KEY_FILE: '' }],
  ['TRUSTED_PROXIES', { TRUSTED_PROXIES: 'true' }],
  ['TRUSTED_PROXIES', { TRUSTED_PROXIES: '0.0.0.0/0' }],
  ['SECRET_KEY', { SECRET_KEY: 'short' }],
  ['PORT', { PORT: '70000' }],
])('names %s when it refuses %j', (name, changes) => {
  expect(() => parseWithChanges(changes)).toThrow(`  ${name}: `);
});

it.each([
  { DATABASE_URL: 'postgres://db.example/x?sslmode=verify-full' },
  { DATABASE_URL: 'postgres://[::1]/x' },
  { DATABASE_URL: 'postgresql:///x?host=/run/postgresql' },
  { SPEECH_ENGINE_URL: 'https://speech.example' },
  { ...WITHOUT_TLS, TRUSTED_PROXIES: '10.0.0.0/8, ::1' },
  { ...WITHOUT_TLS, PROCESS_ROLE: 'worker' },
])('accepts %j', (changes) => {
  expect(() => parseWithChanges(changes)).not.toThrow();
});

it('refuses the key of another certificate', () => {
  expect(() => parseWithChanges({ TLS_KEY_FILE: authorityKeyFile })).toThrow(
    'must hold the key of',
  );
});

it('names a file that does not exist', () => {
  expect(() => parseWithChanges({ TLS_CERTIFICATE_FILE: 'missing.crt' })).toThrow(
    'missing.crt is not a certificate file (ENOENT)',
  );
});

it('refuses an account log inside the media directory', () => {
  expect(() =>
    parseWithChanges({ ACCOUNT_LOG_DIRECTORY: `${environment.MEDIA_DIRECTORY}/log` }),
  ).toThrow('must be outside MEDIA_DIRECTORY');
});

describe('a store', () => {
  it('is off without its settings', () => {
    expect(loadStoreClients({})).toEqual({});
  });

  it('needs all its settings once one is set', () => {
    expect(() => loadStoreClients({ GOOGLE_PACKAGE_NAME: 'com.example.sitelog' })).toThrow(
      'GOOGLE_SERVICE_ACCOUNT_KEY_FILE: is required',
    );
  });

  it('is on with all its settings', async () => {
    const key = {
      client_email: 'api@project.example',
      private_key: await readFile(authorityKeyFile, 'utf8'),
    };

    const clients = loadStoreClients({
      ...environment,
      GOOGLE_PACKAGE_NAME: 'com.example.sitelog',
      GOOGLE_SERVICE_ACCOUNT_KEY_FILE: await createFile('google.json', JSON.stringify(key)),
      GOOGLE_PUSH_AUDIENCE: 'sitelog',
      GOOGLE_PUSH_SERVICE_ACCOUNT: 'push@project.example',
    });

    expect(clients).toEqual({ apple: expect.any(Object), google: expect.any(Object) });
  });
});
