import { act, screen } from '@testing-library/react-native';

import { pressControl } from '../../../test/controls';
import { nodeHost } from '../../../test/harness/nodeHost';
import { renderApp } from '../../../test/renderApp';
import { readPreview, seedReport } from '../../../test/reportScreens';

function renderList(options = {}) {
  return renderApp({
    seed: (account, phone) => seedReport(account, phone, { includeAudioLinks: true }),
    url: ({ projectId }) => `/projects/${projectId}/reports`,
    ...options,
  });
}

it('opens a report whose printed audio link plays without an account', async () => {
  const app = await renderList({ isSynced: true });

  await pressControl(/^Daily site report, 11 January 2027, 2 entries/);

  const [url] = (await readPreview(app)).pages[1].links;
  expect(await (await nodeHost.fetch(url)).text()).toContain('<audio');
});

it('says that turning off audio links waits for a connection', async () => {
  const app = await renderList({ isSynced: true, isOffline: true });

  await pressControl('Actions for Daily site report');
  await pressControl('Turn off audio links');
  await pressControl('Turn off');
  await screen.findByText('Audio links turn off at the next sync');
  act(() => app.setAirplaneMode(false));

  expect(await screen.findByText('Audio links off')).toBeOnTheScreen();
});

it('deletes a report after a confirmation', async () => {
  await renderList();

  await pressControl('Actions for Daily site report');
  await pressControl('Delete report');
  await pressControl('Delete');

  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
});
