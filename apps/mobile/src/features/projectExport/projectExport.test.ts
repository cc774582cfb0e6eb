import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { createTestEntry, createTestProject } from '@sitelog/core/test/factories';
import { readArchive } from '@sitelog/core/test/readArchive';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressControl } from '../../../test/controls';
import { renderApp } from '../../../test/renderApp';

async function seedProject(account) {
  const projectId = await createTestProject(account);
  await createTestEntry(account, projectId, { title: 'Slab pour' });
  return projectId;
}

function renderExport(options = {}) {
  return renderApp({
    seed: seedProject,
    url: (projectId) => `/projects/${projectId}/export`,
    isOffline: true,
    ...options,
  });
}

async function shareArchive({ fileSharing }) {
  await pressControl('Share');
  await waitFor(() => expect(fileSharing.sharedFiles).toHaveLength(1));
  await screen.findByRole('button', { name: 'Save to files', disabled: false });
  return { ...fileSharing.sharedFiles[0], ...readArchive(fileSharing.sharedFiles[0].bytes) };
}

it('shares an export that was made offline on the free plan', async () => {
  const app = await renderExport();

  await pressControl('Export');
  const archive = await shareArchive(app);

  expect(archive.getRows('entries.csv')).toMatchObject([{ Title: 'Slab pour' }]);
  expect(archive.getText('SHA256SUMS')).toBe(archive.computeChecksums());
});

it('saves an export with decimal commas', async () => {
  const app = await renderExport();

  await pressControl(/^With a comma/, 'radio');
  await pressControl('Export');
  await pressControl('Save to files');

  await screen.findByText('Export saved');
  const archive = readArchive(app.fileSharing.savedFiles[0].bytes);
  expect(archive.getRows('entries.csv', ';')).toMatchObject([{ Longitude: '-1,53874' }]);
});

it('deletes the archive when the user leaves', async () => {
  const app = await renderExport();
  await pressControl('Export');
  const { uri } = await shareArchive(app);

  await pressControl('Close');

  await waitFor(() => expect(existsSync(fileURLToPath(uri))).toBe(false));
});

it('returns to the form and lets the screen sleep after cancelling', async () => {
  const app = await renderExport();
  const getSha256 = jest.spyOn(app.getAccount().files, 'getSha256');
  getSha256.mockReturnValueOnce(new Promise(() => {}));
  await pressControl('Export');
  await screen.findByLabelText('Collecting files: 0 of 1');

  await pressControl('Cancel');

  await screen.findByRole('button', { name: 'Export' });
  expect(app.isScreenAwake()).toBe(false);
});

it('asks before exporting without a file that is on another phone', async () => {
  const { email, data: projectId } = await renderExport({ isSynced: true });
  await renderExport({ email, isSynced: true, seed: async () => projectId });
  await screen.findByText('1 file isn’t on this phone');

  await pressControl('Export');
  await pressControl('Export anyway');

  expect(await screen.findByText('1 file is missing')).toBeOnTheScreen();
});

it('says how much space the export needs', async () => {
  const app = await renderExport();
  jest.spyOn(app.getAccount().files, 'getAvailableBytes').mockResolvedValue(1000);

  await pressControl('Export');

  expect(await screen.findByText(/It needs 100 MB free/)).toBeOnTheScreen();
});

it('asks before making an export that Android has no space to share', async () => {
  const app = await renderExport();
  jest.spyOn(app.getAccount().files, 'getAvailableBytes').mockResolvedValue(100_015_000);
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  await pressControl('Export');
  await screen.findByText('Not enough space to share it');
  platform.restore();
  await pressControl('Export anyway');

  expect(await screen.findByText('Your export is ready')).toBeOnTheScreen();
});

it('keeps the archive for another try when sharing fails', async () => {
  const app = await renderExport();
  app.fileSharing.shareFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await pressControl('Export');

  await pressControl('Share');

  await screen.findByText(/The export couldn’t be copied/);
  expect(app.takeReportedErrors()).toHaveLength(1);
  expect((await shareArchive(app)).paths).toContain('entries.csv');
});

it('has nothing to export for an empty project', async () => {
  await renderExport({ seed: (account) => createTestProject(account) });

  expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
});
