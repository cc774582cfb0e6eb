import { randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { idSchema, userSchema, type User } from '@sitelog/protocol';
import { z } from 'zod';

import {
  createDirectoryDurably,
  ignoreMissingPath,
  listDirectory,
  moveFileDurably,
} from '../media/disk';

// The account log holds the facts that a restore must not undo, so it is never restored itself.
// Each record is one file that is replaced atomically, so any number of processes can share it:
//
//   accounts/{userId}/account.json          an account that was created
//   accounts/{userId}/projects/{projectId}  a project that was within the account's plan
//   accounts/{userId}/defects/{projectId}   the entries that were given a defect number
//   deleted/{userId}                        an account that was deleted

const loggedAccountSchema = userSchema.omit({ plan: true });
export type LoggedAccount = z.infer<typeof loggedAccountSchema>;

function getAccountDirectory(logDirectory: string, userId: string): string {
  return path.join(logDirectory, 'accounts', userId);
}

async function writeRecord(logDirectory: string, filePath: string, content: string): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await createDirectoryDurably(logDirectory, path.dirname(filePath));
  await writeFile(temporaryPath, content, { flush: true, mode: 0o600 });
  await moveFileDurably(temporaryPath, filePath);
}

async function listIds(directory: string): Promise<string[]> {
  return (await listDirectory(directory)).filter((name) => idSchema.safeParse(name).success);
}

/** Call before the transaction that inserts `user` commits. */
export async function recordAccountCreation(
  logDirectory: string,
  user: Omit<User, 'plan'>,
): Promise<void> {
  const content = JSON.stringify(loggedAccountSchema.parse(user));
  const directory = getAccountDirectory(logDirectory, user.id);
  await writeRecord(logDirectory, path.join(directory, 'account.json'), content);
}

/** Keeps only the id of the account. Call once its deletion has committed. It is idempotent. */
export async function recordAccountDeletion(logDirectory: string, userId: string): Promise<void> {
  await writeRecord(logDirectory, path.join(logDirectory, 'deleted', userId), '');
  await rm(getAccountDirectory(logDirectory, userId), { recursive: true, force: true });
}

export async function recordProjectCreation(
  logDirectory: string,
  userId: string,
  projectId: string,
): Promise<void> {
  const directory = path.join(getAccountDirectory(logDirectory, userId), 'projects');
  await writeRecord(logDirectory, path.join(directory, projectId), '');
}

export function listLoggedProjectIds(logDirectory: string, userId: string): Promise<string[]> {
  return listIds(path.join(getAccountDirectory(logDirectory, userId), 'projects'));
}

function getDefectsPath(logDirectory: string, userId: string, projectId: string): string {
  return path.join(getAccountDirectory(logDirectory, userId), 'defects', projectId);
}

/** Returns the ids of the project's numbered entries, deleted ones included, from number 1. */
export async function listLoggedDefectIds(
  logDirectory: string,
  userId: string,
  projectId: string,
): Promise<string[]> {
  const filePath = getDefectsPath(logDirectory, userId, projectId);
  const content = await ignoreMissingPath(readFile(filePath, 'utf8'));
  return content === undefined ? [] : z.array(idSchema).parse(JSON.parse(content));
}

/** Replaces the list that `listLoggedDefectIds` returns. Hold the user's row lock across both. */
export async function recordDefectIds(
  logDirectory: string,
  userId: string,
  projectId: string,
  entryIds: string[],
): Promise<void> {
  await writeRecord(
    logDirectory,
    getDefectsPath(logDirectory, userId, projectId),
    JSON.stringify(entryIds),
  );
}

export function listDeletedAccountIds(logDirectory: string): Promise<string[]> {
  return listIds(path.join(logDirectory, 'deleted'));
}

export async function listLoggedAccounts(logDirectory: string): Promise<LoggedAccount[]> {
  const accounts: LoggedAccount[] = [];
  for (const userId of await listIds(path.join(logDirectory, 'accounts'))) {
    const filePath = path.join(getAccountDirectory(logDirectory, userId), 'account.json');
    const content = await ignoreMissingPath(readFile(filePath, 'utf8'));
    if (content) accounts.push(loggedAccountSchema.parse(JSON.parse(content)));
  }
  return accounts;
}
