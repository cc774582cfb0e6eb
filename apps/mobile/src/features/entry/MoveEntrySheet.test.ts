import { getDiaryPage, updatePreferences } from '@sitelog/core';
import { createTestEntry, createTestPhoto, createTestProject } from '@sitelog/core/test/factories';
import { act, screen } from '@testing-library/react-native';

import { pressControl } from '../../../test/controls';
import { openEntry } from '../../../test/diaryDriver';
import { renderApp } from '../../../test/renderApp';

async function chooseMove() {
  await pressControl('More actions');
  await pressControl('Move to another project');
}

async function askToMove(entryValues = {}, options = {}) {
  const app = await renderApp({
    seed: async (account) => ({
      entryId: await createTestEntry(account, await createTestProject(account), entryValues),
      targetId: await createTestProject(account, { name: 'Mill Lane' }),
    }),
    url: ({ entryId }) => `/entries/${entryId}`,
    isOffline: true,
    ...options,
  });
  await chooseMove();
  await pressControl('Mill Lane');
  return app;
}

it('moves a new entry after a confirmation', async () => {
  const app = await askToMove({ title: 'Slab pour' });

  await pressControl('Move entry');

  await screen.findByText('Moved to Mill Lane');
  const { entries } = await getDiaryPage(app.getAccount().store, app.data.targetId, null);
  expect(entries).toMatchObject([{ title: 'Slab pour' }]);
});

it('says that a defect gets a new number', async () => {
  await askToMove({ category: 'defect' });

  expect(await screen.findByText(/gets a new defect number/)).toBeOnTheScreen();
});

it('explains that a synced entry needs a signal', async () => {
  await askToMove({}, { isSynced: true });

  await pressControl('Move entry');

  expect(await screen.findByText(/^This entry can’t be moved yet/)).toBeOnTheScreen();
});

it('explains that an entry whose photos wait for Wi-Fi is not fully uploaded', async () => {
  async function seed(account) {
    await updatePreferences(account.store, { uploadsPhotosOnWifiOnly: true });
    await createTestProject(account, { name: 'Mill Lane' });
    const photos = [await createTestPhoto(account)];
    return {
      entryId: await createTestEntry(account, await createTestProject(account), { photos }),
    };
  }
  const app = await askToMove({}, { seed });
  app.network.setState({ isConnected: true, isMetered: true });
  await act(() => app.getAccount().sync.syncRows());

  await pressControl('Move entry');

  expect(await screen.findByText(/^This entry isn’t fully uploaded/)).toBeOnTheScreen();
});

it('says when there is no other project', async () => {
  await openEntry();

  await chooseMove();

  expect(await screen.findByText('No other project')).toBeOnTheScreen();
});
