import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createTestJpeg } from '@sitelog/core/test/factories';
import { createTemporaryDirectory } from '@sitelog/core/test/testStore';
import getPort from 'get-port';
import { expect, it, vi } from 'vitest';

import { runDemoReport } from './test/runDemoReport';

// Each test starts a process that compiles the server, and some start Chromium too.
vi.setConfig({ testTimeout: 180_000 });

async function createInputDirectory() {
  const directory = await createTemporaryDirectory();
  await writeFile(path.join(directory, 'site.jpg'), await createTestJpeg());
  await writeFile(path.join(directory, 'notes.txt'), 'Neither audio nor a photo');
  return directory;
}

it('starts a new entry after 20 photos, and leaves the input file as it was', async () => {
  const directory = await createInputDirectory();
  const photoArguments = Array.from({ length: 21 }, () => ['--photo', 'site.jpg']).flat();

  const result = await runDemoReport(directory, [...photoArguments, '--title', 'Block A/B']);

  expect(result).toMatchObject({ exitCode: 0, stderr: '' });
  expect((await result.readReport()).text).toMatch(/Block A\/B.*Photo 1\.20 .*Photo 2\.1 /s);
  expect(await readFile(path.join(directory, 'site.jpg'))).toEqual(await createTestJpeg());
});

it.each([
  ['a missing file', ['--audio', 'absent.m4a'], /absent\.m4a.*does not exist/],
  [
    'an undecodable audio file',
    ['--audio', 'notes.txt'],
    /notes\.txt (cannot be decoded|is not an M4A)/,
  ],
  ['an undecodable photo', ['--photo', 'notes.txt'], /notes\.txt.*cannot be decoded/],
  ['an unknown language', ['--photo', 'site.jpg', '--spoken-language', 'xx'], /'xx'.*ar, bg/],
  [
    'an output file that is an input',
    ['--photo', 'site.jpg', '--output-file', 'site.jpg'],
    /also an input/,
  ],
])('explains %s in one line', async (_name, commandArguments, expectedMessage) => {
  const { exitCode, stderr } = await runDemoReport(await createInputDirectory(), commandArguments);

  expect(exitCode).toBe(1);
  expect(stderr.split('\n')).toEqual([expect.stringMatching(expectedMessage)]);
});

it('explains an unreachable database without a stack trace', async () => {
  const env = { DATABASE_URL: `postgres://postgres@127.0.0.1:${await getPort()}/sitelog` };

  const { exitCode, stderr } = await runDemoReport(
    await createInputDirectory(),
    ['--photo', 'site.jpg'],
    env,
  );

  expect(exitCode).toBe(1);
  expect(stderr).toContain('DATABASE_URL');
  expect(stderr).not.toMatch(/^\s+at /m);
});
