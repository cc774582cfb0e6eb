import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { SubjectAlternativeNameExtension } from '@peculiar/x509';
import { afterAll } from 'vitest';

import { createCertificate } from './certificates';

/** Returns a valid environment for the production server, whose files end with the test file. */
export async function createProductionSettings() {
  const directory = await mkdtemp(path.join(tmpdir(), 'sitelog-settings-'));
  afterAll(() => rm(directory, { recursive: true }));

  async function createFile(name, content) {
    const filePath = path.join(directory, name);
    await writeFile(filePath, content);
    return filePath;
  }

  const authority = await createCertificate('Test Authority', { isAuthority: true });
  const { certificatePem, keyPem } = await createCertificate('Test Server', {
    issuer: authority,
    extensions: [new SubjectAlternativeNameExtension([{ type: 'ip', value: '127.0.0.1' }])],
  });
  const authorityKeyFile = await createFile('authority.key', authority.keyPem);

  const environment = {
    HOST: '127.0.0.1',
    TLS_CERTIFICATE_FILE: await createFile('server.crt', certificatePem),
    TLS_KEY_FILE: await createFile('server.key', keyPem),
    DATABASE_URL: 'postgres://sitelog:password@127.0.0.1/sitelog',
    MEDIA_DIRECTORY: path.join(directory, 'media'),
    ACCOUNT_LOG_DIRECTORY: path.join(directory, 'account-log'),
    SECRET_KEY: 'k'.repeat(32),
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'no-reply@sitelog.example',
    SUPPORT_EMAIL: 'support@sitelog.example',
    SPEECH_ENGINE_URL: 'http://127.0.0.1:8080',
    TRANSLATION_MODELS_DIRECTORY: path.join(directory, 'models'),
    APPLE_BUNDLE_ID: 'com.example.sitelog',
    APPLE_APP_ID: '1234567890',
    APPLE_ROOT_CERTIFICATE_FILE: await createFile('authority.crt', authority.certificatePem),
    APPLE_ISSUER_ID: 'issuer',
    APPLE_KEY_ID: 'key',
    APPLE_PRIVATE_KEY_FILE: authorityKeyFile,
  };
  return { environment, authorityPem: authority.certificatePem, authorityKeyFile, createFile };
}
