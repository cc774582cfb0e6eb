import { createPrivateKey, X509Certificate } from 'node:crypto';
import { accessSync, constants, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { getErrorCode } from '../operations/errorCauses';

/** A setting that holds a path, and whose value becomes what `load` returns for it. */
function createPathSchema<Value>(
  description: string,
  load: (filePath: string) => Value,
): z.ZodType<Value, string> {
  return z.string().transform((filePath, context) => {
    try {
      return load(filePath);
    } catch (error) {
      const code = getErrorCode(error);
      context.addIssue(`${filePath} is not ${description}${code ? ` (${code})` : ''}`);
      return z.NEVER;
    }
  });
}

export const writableDirectorySchema = createPathSchema('a writable directory', (directory) => {
  mkdirSync(directory, { recursive: true });
  accessSync(directory, constants.W_OK);
  return path.resolve(directory);
});

export const certificateFileSchema = createPathSchema('a certificate file', (filePath) => {
  const content = readFileSync(filePath);
  return { content, certificate: new X509Certificate(content) };
});

export const privateKeyFileSchema = createPathSchema('a PEM private key file', (filePath) => {
  const content = readFileSync(filePath, 'utf8');
  return { content, key: createPrivateKey(content) };
});

const serviceAccountKeySchema = z.object({ client_email: z.string(), private_key: z.string() });

export const serviceAccountFileSchema = createPathSchema('a service account key file', (filePath) =>
  serviceAccountKeySchema.parse(JSON.parse(readFileSync(filePath, 'utf8'))),
);
