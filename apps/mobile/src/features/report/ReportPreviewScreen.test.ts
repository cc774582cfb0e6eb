import { createTestEntry, createTestPhoto } from '@sitelog/core/test/factories';
import { screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '../../../test/controls';
import { renderApp } from '../../../test/renderApp';
import { waitForPreview, renderBuilder, seedDiary, seedReport } from '../../../test/reportScreens';

function renderPreview(options = {}) {
  return renderApp({ seed: seedReport, url: ({ reportId }) => `/reports/${reportId}`, ...options });
}

it('saves the PDF to files', async () => {
  const app = await renderPreview();
  await waitForPreview(app);

  await pressControl('Save to files');

  expect(await screen.findByText('Saved to your files')).toBeOnTheScreen();
  expect(app.fileSharing.savedFiles[0].bytes.equals(app.pdfView.readBytes())).toBe(true);
});

it('shows a spinner until the first page is drawn', async () => {
  const app = await renderPreview();
  await waitForPreview(app);
  const spinner = screen.getByRole('progressbar', { name: /^Loading/ });

  app.pdfView.showPage(0, 2);

  expect(spinner).not.toBeOnTheScreen();
});

it('can still share a PDF whose pages cannot be shown', async () => {
  const app = await renderPreview();
  await waitForPreview(app);

  app.pdfView.fail();

  expect(screen.getByText('The pages can’t be shown')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  expect(app.takeReportedErrors()).toHaveLength(1);
});

it('opens the same PDF on another phone', async () => {
  const firstApp = await renderPreview({ isSynced: true });
  await waitForPreview(firstApp);
  const expectedBytes = firstApp.pdfView.readBytes();

  const secondApp = await renderApp({
    email: firstApp.email,
    url: `/reports/${firstApp.data.reportId}`,
  });

  await waitForPreview(secondApp);
  expect(secondApp.pdfView.readBytes().equals(expectedBytes)).toBe(true);
});

/** Adds 40 photos whose print copies count as 500 kB each, which is more than one volume holds. */
async function seedLargeDiary(account) {
  const projectId = await seedDiary(account);
  for (let entryIndex = 0; entryIndex < 2; entryIndex += 1) {
    const photos = await Promise.all(Array.from({ length: 20 }, () => createTestPhoto(account)));
    for (const { print } of photos) print.sizeBytes = 500_000;
    await createTestEntry(account, projectId, { photos });
  }
  return projectId;
}

it('shares the volume that is selected', async () => {
  const app = await renderBuilder({ seed: seedLargeDiary, isOffline: true });
  await pressControl('Generate');
  await waitForPreview(app);

  await pressControl('Volume 2', 'radio');
  await pressControl('Share volume 2');

  await waitFor(() => expect(app.fileSharing.sharedFiles).toHaveLength(1));
  expect(app.fileSharing.sharedFiles[0].fileName).toMatch(/\(2-2\)\.pdf$/);
});
