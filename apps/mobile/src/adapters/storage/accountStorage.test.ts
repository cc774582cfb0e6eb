import { createHash } from 'node:crypto';

import { createCacheFile, createContainer, readText } from '../../../test/libraries/expoFileSystem';
import { accountStorage } from './accountStorage';

jest.mock('expo-crypto', () => jest.requireActual('../../../test/libraries/expoCrypto'));
jest.mock('expo-file-system', () => jest.requireActual('../../../test/libraries/expoFileSystem'));
jest.mock('@op-engineering/op-sqlite', () => ({
  open({ name, location }) {
    if (!location.startsWith('/')) throw new Error(`location ${location} is not an absolute path`);
    const Database = jest.requireMock('libsql');
    const database = new Database(`${location}/${name}`);
    return {
      async executeRaw(sql, parameters) {
        const statement = database.prepare(sql);
        if (statement.columns().length > 0) return { rawRows: statement.raw().all(parameters) };
        return { rawRows: [], rowsAffected: statement.run(parameters).changes };
      },
      closeAsync: async () => database.close(),
    };
  },
}));

beforeEach(createContainer);

async function openFiles(userId = 'user-1') {
  const { connection, files } = await accountStorage.openAccount(userId);
  await connection.close();
  return files;
}

async function openFilesWithText(text: string) {
  const files = await openFiles();
  await files.appendBytes('a.txt', Buffer.from(text));
  return files;
}

describe('database', () => {
  it('returns rows as arrays, and keeps them after reopening', async () => {
    const first = await accountStorage.openAccount('user-1');
    await first.connection.query('create table notes (id, text)', []);
    await first.connection.query('insert into notes values (?, ?)', [1, 'Łódź']);
    await first.connection.close();

    const { connection } = await accountStorage.openAccount('user-1');

    expect(await connection.query('select * from notes', [])).toEqual([[1, 'Łódź']]);
  });

  it('is erased with the files when the account is deleted', async () => {
    const first = await accountStorage.openAccount('user-1');
    await first.connection.query('create table notes (id)', []);
    await first.files.appendBytes('a.txt', Buffer.from('a'));
    await first.connection.close();

    await accountStorage.deleteAccount('user-1');

    const { connection, files } = await accountStorage.openAccount('user-1');
    expect(await connection.query('select name from sqlite_master', [])).toEqual([]);
    expect(await files.getSizeBytes('a.txt')).toBeNull();
  });
});

describe('files', () => {
  it('are separate for each account', async () => {
    await openFilesWithText('a');

    const otherFiles = await openFiles('user-2');

    expect(await otherFiles.getSizeBytes('a.txt')).toBeNull();
  });

  it('are created by the first append and extended by the next', async () => {
    const files = await openFilesWithText('ab');

    await files.appendBytes('a.txt', Buffer.from('cd'));

    expect(readText(await files.getUri('a.txt'))).toBe('abcd');
  });

  it('give a range that ends with the file', async () => {
    const files = await openFilesWithText('abcd');

    expect(Buffer.from(await files.readBytes('a.txt', 2, 10)).toString()).toBe('cd');
  });

  it('have a lower-case hexadecimal SHA-256', async () => {
    const files = await openFilesWithText('abc');

    expect(await files.getSha256('a.txt')).toBe(createHash('sha256').update('abc').digest('hex'));
  });

  it('reject a read of a missing name', async () => {
    const files = await openFiles();

    await expect(files.readBytes('missing', 0, 1)).rejects.toThrow('ENOENT');
  });

  it('are moved in from the cache', async () => {
    const files = await openFiles();
    const source = createCacheFile('photo.jpg', 'abc');

    await files.importFile(source.uri, 'a.jpg');

    expect(await files.readBase64('a.jpg')).toBe('YWJj');
    expect(source.exists).toBe(false);
  });

  it('replace the target of a rename', async () => {
    const files = await openFilesWithText('old');
    await files.appendBytes('b.txt', Buffer.from('new'));

    await files.renameFile('b.txt', 'a.txt');

    expect(readText(await files.getUri('a.txt'))).toBe('new');
  });

  it('can be deleted twice', async () => {
    const files = await openFilesWithText('a');

    await files.deleteFile('a.txt');
    await files.deleteFile('a.txt');

    expect(await files.getSizeBytes('a.txt')).toBeNull();
  });
});
