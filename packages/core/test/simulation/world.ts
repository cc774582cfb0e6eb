import { cp, mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { TABLE_NAMES } from '@sitelog/protocol';
import { createBackup, restoreBackup } from '@sitelog/server/test/backup';
import { sql } from 'drizzle-orm';

import { createSession } from '../../../../apps/server/src/auth/sessions';
import { SYNCED_TABLES } from '../../../../apps/server/src/sync/tables';
import { saveSession } from '../../src/account/session';
import { createIdleTranscriber, startTestPhone } from '../testPhone';
import { createModel } from './model';
import { connectNetwork } from './network';

export const PHONE_COUNT = 3;

/** PostgreSQL fails every push that would store a title or a day's note with this prefix. */
export const FAILING_TEXT_PREFIX = 'unstorable';
const FAILING_COLUMNS = { entries: 'title', day_sheets: 'note' };

/** One account with its phones, alone on `server`. */
export async function createWorld(server, plan) {
  const { db, mediaDirectory, getTime } = server.context;
  const { user } = await server.createAccount({ plan });
  const model = createModel();
  const delayedRequests = [];
  const backups = [];
  const backupDirectory = path.join(server.dataDirectory, 'backups');
  for (const [table, column] of Object.entries(FAILING_COLUMNS)) {
    const check = `${column} !~ '^${FAILING_TEXT_PREFIX}'`;
    await db.execute(sql.raw(`alter table ${table} add constraint fault check (${check})`));
  }

  async function signIn(phone) {
    await phone.manager.close();
    const session = await createSession(db, user.id, getTime());
    const { id, email, defaultSpokenLang, defaultTranscriptLang, createdAt } = user;
    const profile = { id, email, plan, defaultSpokenLang, defaultTranscriptLang, createdAt };
    await saveSession(phone.services.secureStorage, { ...session, user: profile });
    await phone.restart();
  }

  /** Lets the phone do all that it can. Its user signs in again if the session has ended. */
  async function syncPhone(phone) {
    await phone.account?.sync.syncNow();
    if (phone.account) return;
    await signIn(phone);
    await phone.syncNow();
  }

  const phones = [];
  for (let index = 0; index < PHONE_COUNT; index++) {
    const phone = await startTestPhone(server, { createTranscriber: createIdleTranscriber });
    connectNetwork(phone, model, delayedRequests);
    await syncPhone(phone);
    phones.push(phone);
  }

  const world = {
    server,
    model,
    phones,
    delayedRequests,
    backups,
    syncPhone,

    async takeBackup() {
      const directory = path.join(backupDirectory, String(backups.length));
      await cp(mediaDirectory, directory, { recursive: true });
      backups.push({ database: await createBackup(server), directory });
    },

    async restoreServer({ database, directory }, restoresMedia) {
      if (restoresMedia) {
        await rm(mediaDirectory, { recursive: true });
        await cp(directory, mediaDirectory, { recursive: true });
      }
      await restoreBackup(server, database);
      model.recordRestore();
    },

    async repairServer() {
      for (const table of Object.keys(FAILING_COLUMNS)) {
        await db.execute(sql.raw(`alter table ${table} drop constraint if exists fault`));
      }
    },

    upgradeAccount: () => db.execute(sql`update users set plan = 'pro'`),

    async close() {
      await Promise.all(phones.map((phone) => phone.close()));
      await world.repairServer();
      await db.execute(sql`delete from sessions`);
      await db.execute(sql`delete from users`);
      // Synced rows have no foreign key to their user.
      for (const table of TABLE_NAMES) await db.delete(SYNCED_TABLES[table]);
      for (const directory of [backupDirectory, mediaDirectory]) {
        await rm(directory, { recursive: true, force: true });
      }
      await mkdir(mediaDirectory);
    },
  };
  await world.takeBackup();
  return world;
}
