import { waitFor } from '@testing-library/react-native';

import { pressControl } from '../controls';
import { renderApp } from '../renderApp';
import { readPreview, seedDiary } from '../reportScreens';

it('Acceptance 7: a report of two days has a cover and two sections in time order, and is shared', async () => {
  const app = await renderApp({
    seed: seedDiary,
    url: (projectId) => `/projects/${projectId}`,
    isOffline: true,
  });

  await pressControl('Report');
  await pressControl('Last 7 days', 'radio');
  await pressControl('Generate');
  const { pages } = await readPreview(app);
  await pressControl('Share');

  expect(pages.map((page) => page.text)).toEqual([
    expect.stringContaining('Site report Dock Street Block B Period 5 – 11 January 2027'),
    expect.stringMatching(/^Friday,? 8 January 2027.*09:15 No. 1 8 Jan Rebar check/),
    expect.stringMatching(
      /^Monday,? 11 January 2027.*07:50 No. 2 11 Jan Slab pour.*10:42 No. 3 11 Jan East scaffold/,
    ),
  ]);
  await waitFor(() => expect(app.fileSharing.sharedFiles).toHaveLength(1));
  expect(app.fileSharing.sharedFiles[0]).toMatchObject({
    fileName: '2027-01-05_2027-01-11 Site report - Dock Street Block B.pdf',
    contentType: 'application/pdf',
    bytes: app.pdfView.readBytes(),
  });
});
