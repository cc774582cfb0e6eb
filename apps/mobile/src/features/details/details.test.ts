import { getEntry, updateEntryDetails } from '@sitelog/core';
import { createTestEntry, createTestProject } from '@sitelog/core/test/factories';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openCapture } from '../../../test/captureDriver';
import { pressControl, typeText } from '../../../test/controls';
import { openEntry } from '../../../test/diaryDriver';
import { renderApp } from '../../../test/renderApp';

function waitForEntry(app, expectedValues) {
  return waitFor(async () =>
    expect(await getEntry(app.getAccount().store, app.data)).toMatchObject(expectedValues),
  );
}

async function openDelaySheet() {
  const app = await openEntry(() => ({ category: 'delay' }));
  await pressControl('Delay, Add how long it lasted, and why');
  return app;
}

function openEntryAfterLocations(siteLocations) {
  return renderApp({
    async seed(account) {
      const projectId = await createTestProject(account);
      for (const siteLocation of siteLocations)
        await createTestEntry(account, projectId, { siteLocation });
      return createTestEntry(account, projectId);
    },
    url: (entryId) => `/entries/${entryId}`,
  });
}

describe('category', () => {
  it('is set in one tap', async () => {
    const app = await openEntry();

    await pressControl('Safety', 'radio');

    await waitForEntry(app, { category: 'safety' });
  });

  it('is removed by a tap on the selected one', async () => {
    const app = await openEntry(() => ({ category: 'visitor' }));

    await pressControl('Visitor', 'radio');

    await waitForEntry(app, { category: null });
  });
});

describe('delay', () => {
  it('saves hours with a decimal comma, and a cause', async () => {
    await openDelaySheet();

    await typeText('Hours', '1,5');
    await typeText('Cause', 'Late pump');
    await pressControl('Save');

    expect(
      await screen.findByRole('button', { name: 'Delay · 1 h 30 min, Late pump' }),
    ).toBeOnTheScreen();
  });

  it('saves a quick choice', async () => {
    const app = await openDelaySheet();

    await pressControl('4 h', 'radio');
    await pressControl('Save');

    await waitForEntry(app, { delayMin: 240 });
  });

  it('explains hours that are not a number', async () => {
    await openDelaySheet();

    await typeText('Hours', 'two');
    await pressControl('Save');

    expect(await screen.findByText(/^Type a number up to 8,760/)).toBeOnTheScreen();
  });

  it('keeps a cause that arrived while the duration was being edited', async () => {
    const app = await openDelaySheet();
    await typeText('Minutes', '45');
    await updateEntryDetails(app.getAccount().store, app.data, { delayCause: 'Rain' });

    await pressControl('Save');

    await waitForEntry(app, { delayMin: 45, delayCause: 'Rain' });
  });
});

describe('location on site', () => {
  it('saves typed text', async () => {
    const app = await openEntry();
    await pressControl('Add location on site');

    await typeText('Level, room or grid line', ' Level 2,  grid B2 ');
    await pressControl('Save');

    await waitForEntry(app, { siteLocation: 'Level 2, grid B2' });
  });

  it('saves an earlier location in one tap', async () => {
    const app = await openEntryAfterLocations(['Roof']);
    await pressControl('Add location on site');

    await pressControl('Roof');

    await waitForEntry(app, { siteLocation: 'Roof' });
  });

  it('narrows the suggestions while the user types', async () => {
    await openEntryAfterLocations(['Roof', 'Piętro 2']);
    await pressControl('Add location on site');
    await screen.findByText('Roof');

    await typeText('Level, room or grid line', 'pietro');

    await waitFor(() => expect(screen.queryByText('Roof')).not.toBeOnTheScreen());
    expect(screen.getByText('Piętro 2')).toBeOnTheScreen();
  });
});

describe('in Capture', () => {
  it('saves the category that is tapped while recording', async () => {
    const app = await openCapture();
    await app.speak(3);

    await pressControl('Delivery', 'radio');

    expect((await app.saveEntry()).category).toBe('delivery');
  });

  it('saves the location on site that is typed while recording', async () => {
    const app = await openCapture();
    await app.speak(3);

    await pressControl('Where? Add location on site');
    await typeText('Level, room or grid line', 'Roof');
    fireEvent(screen.getByLabelText('Level, room or grid line'), 'submitEditing');
    await screen.findByRole('button', { name: 'Location on site: Roof' });

    expect((await app.saveEntry()).siteLocation).toBe('Roof');
  });
});
