import { randomUUID } from 'node:crypto';

import { getDefectPage, getEntry, updateEntryDetails } from '@sitelog/core';
import { createTestEntry, createTestProject } from '@sitelog/core/test/factories';
import { screen, waitFor } from '@testing-library/react-native';

import { layOutCanvas } from '../../../test/captureDriver';
import { pressControl, scrollToRow, typeText } from '../../../test/controls';
import { openEntry } from '../../../test/diaryDriver';
import { renderApp } from '../../../test/renderApp';

const CLOSED_AT = '2027-01-08T15:00:00.000Z';
const PAGE_DEFECT_COUNT = 40;

jest.mock('@sitelog/core', () => {
  const core = jest.requireActual('@sitelog/core');
  return { ...core, getDefectPage: jest.fn(core.getDefectPage) };
});

function openDefect(values = {}, options = { isOffline: true }) {
  return openEntry(() => ({ category: 'defect', ...values }), options);
}

function getDefect(app) {
  return getEntry(app.getAccount().store, app.data);
}

function openList(defects, options = {}) {
  return renderApp({
    async seed(account) {
      const projectId = await createTestProject(account);
      for (const values of defects)
        await createTestEntry(account, projectId, { category: 'defect', ...values });
      return projectId;
    },
    url: (projectId) => `/projects/${projectId}/defects`,
    ...options,
  });
}

/** Opens a list of defects with one due date, of which "Snag 0" is the first. */
async function openLongList(defectCount) {
  const defects = Array.from({ length: defectCount }, (_, index) => ({
    id: randomUUID(),
    title: `Snag ${index}`,
    defectDueDate: '2027-01-18',
    recordedAt: new Date(Date.UTC(2027, 0, 4, 8, index)).toISOString(),
  }));
  jest.mocked(getDefectPage).mockClear();
  const app = await openList(defects, { isOffline: true });
  await screen.findByText('Snag 0');
  return (index, details) => updateEntryDetails(app.getAccount().store, defects[index].id, details);
}

async function scrollToDefect(index, expectedTitle) {
  scrollToRow(screen.getAllByText(/^Snag/)[0], index);
  await screen.findByText(expectedTitle);
}

/** Scrolls as a user must: each page loads when the one before it nears its end. */
async function scrollDownToPage(pageIndex) {
  for (
    let index = PAGE_DEFECT_COUNT;
    index <= pageIndex * PAGE_DEFECT_COUNT;
    index += PAGE_DEFECT_COUNT
  ) {
    await scrollToDefect(index - 5, `Snag ${index}`);
  }
}

async function recordUnsavedLog(app) {
  const { capture } = app.getAccount();
  await capture.startRecording((await getDefect(app)).projectId);
  app.recorder.feedAudio(2);
  await capture.stopRecording();
}

async function takeAfterPhoto(app) {
  app.photoPicker.queueCameraPhoto();
  await pressControl('Close defect');
  await pressControl(/^Take an “after” photo/);
  await layOutCanvas();
  await pressControl('Done');
  await screen.findByText('Saving closes Defect');
}

describe('a defect', () => {
  it('has a pending number until the phone syncs', async () => {
    const app = await openDefect();
    await screen.findByText('Gets its number when this phone syncs');

    app.setAirplaneMode(false);

    expect(await screen.findByText('Defect 1 · Open')).toBeOnTheScreen();
  });

  it('saves the responsible company', async () => {
    await openDefect();
    await pressControl('Add responsible company');

    await typeText('Company name', 'Apex');
    await pressControl('Save');

    expect(
      await screen.findByRole('button', { name: 'Apex, Responsible company' }),
    ).toBeOnTheScreen();
  });

  it('is overdue once a past due date is picked', async () => {
    const app = await openDefect();
    await pressControl('Add due date');
    await waitFor(() => expect(app.datePicker.isMounted()).toBe(true));

    app.datePicker.selectDate('2027-01-10');

    expect(await screen.findByText('Defect · Overdue')).toBeOnTheScreen();
  });

  it('can lose its due date', async () => {
    await openDefect({ defectDueDate: '2027-01-13' });

    await pressControl('Remove due date');

    expect(await screen.findByText('Add due date')).toBeOnTheScreen();
  });

  it('closes without a photo and shows the time', async () => {
    await openDefect();

    await pressControl('Close defect');
    await pressControl(/^Close without a photo/);

    await screen.findByRole('heading', { name: 'Defect · Closed' });
    expect(screen.getByText(/11 Jan 2027, 10:42\s+Gets its number/)).toBeOnTheScreen();
  });

  it('reopens after a confirmation', async () => {
    await openDefect({ defectClosedAt: CLOSED_AT });

    await pressControl('Reopen defect');
    await screen.findByText('Reopen this defect?');
    await pressControl('Reopen defect');

    expect(await screen.findByText('Defect · Open')).toBeOnTheScreen();
  });
});

describe('an "after" photo', () => {
  it('closes the defect, and each entry leads to the other', async () => {
    const app = await openDefect();
    await takeAfterPhoto(app);

    await pressControl('Save');
    await pressControl(/^After the repair/);
    await pressControl(/^Repair of a defect/);

    await waitFor(() => expect(screen).toHavePathname(`/entries/${app.data}`));
  });

  it('is offered again when its entry has been deleted', async () => {
    await openDefect({ defectClosedAt: CLOSED_AT, defectClosingEntryId: randomUUID() });

    expect(await screen.findByRole('button', { name: 'Take an “after” photo' })).toBeOnTheScreen();
  });

  it('leaves the defect open when the user removes the link', async () => {
    const app = await openDefect();
    await takeAfterPhoto(app);

    await pressControl(/Remove this link$/);
    await pressControl('Save');

    await waitFor(() => expect(screen).toHavePathname(`/entries/${app.data}`));
    expect((await getDefect(app)).defectClosedAt).toBeNull();
  });

  it('waits for an unrelated unsaved log', async () => {
    await recordUnsavedLog(await openDefect());

    await pressControl('Close defect');
    await pressControl(/^Take an “after” photo/);

    expect(await screen.findByText('Finish this unsaved log first')).toBeOnTheScreen();
  });

  it('shows only one notice about an unrelated unsaved log', async () => {
    await recordUnsavedLog(await openDefect());

    await pressControl('Close defect');
    await pressControl(/^Take an “after” photo/);

    await screen.findByText('Finish this unsaved log first');
    expect(screen.queryByText('Your unsaved log is back')).toBeNull();
  });
});

describe('the defects list', () => {
  it('says how to record the first defect', async () => {
    await openList([]);

    expect(await screen.findByText('No defects yet')).toBeOnTheScreen();
  });

  it('shows open defects, the overdue one first', async () => {
    await openList([
      { title: 'Loose rail' },
      { title: 'Toe board', defectDueDate: '2027-01-08' },
      { title: 'Crack', defectClosedAt: CLOSED_AT },
    ]);

    await screen.findByText(/^Overdue/);

    const titles = screen
      .getAllByText(/^(Loose rail|Toe board|Crack)$/)
      .map((text) => text.props.children);
    expect(titles).toEqual(['Toe board', 'Loose rail']);
  });

  it('shows the closed defects on request', async () => {
    await openList([{ title: 'Crack', defectClosedAt: CLOSED_AT }]);
    await screen.findByText('Nothing left open');

    await pressControl('Closed · 1', 'radio');

    expect(await screen.findByText('Crack')).toBeOnTheScreen();
  });

  it('hides the open defects while the closed ones load', async () => {
    await openList([{ title: 'Loose rail' }]);
    await screen.findByText('Loose rail');
    jest.mocked(getDefectPage).mockReturnValueOnce(new Promise(() => undefined));

    await pressControl('Closed · 0', 'radio');

    await waitFor(() => expect(screen.queryByText('Loose rail')).not.toBeOnTheScreen());
  });
});

describe('a defects list of several pages', () => {
  it('reads each page once on the way down', async () => {
    await openLongList(81);

    await scrollDownToPage(2);

    expect(getDefectPage).toHaveBeenCalledTimes(3);
  });

  it('reads only the two nearest of three loaded pages after a write', async () => {
    const updateDefect = await openLongList(81);
    await scrollDownToPage(2);
    jest.mocked(getDefectPage).mockClear();

    await updateDefect(80, { title: 'Toe board' });

    await screen.findByText('Toe board');
    expect(getDefectPage).toHaveBeenCalledTimes(2);
  });

  it('moves a postponed defect from the first page to the last', async () => {
    const updateDefect = await openLongList(81);
    await scrollDownToPage(2);

    await updateDefect(0, { defectDueDate: '2027-02-01' });
    await screen.findByText('Snag 0');
    await scrollToDefect(0, 'Snag 1');

    await waitFor(() => expect(screen.queryByText('Snag 0')).not.toBeOnTheScreen());
  });
});
