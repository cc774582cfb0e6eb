import { getDiaryPage, updateEntryTitle } from '@sitelog/core';
import { createTestEntry, createTestProject } from '@sitelog/core/test/factories';
import { screen, waitFor } from '@testing-library/react-native';

import { pressControl, scrollToRow } from '../../../test/controls';
import { changeOnOtherPhone } from '../../../test/diaryDriver';
import { renderApp } from '../../../test/renderApp';

const ENTRIES_PER_DAY = 20;
const PAGE_ENTRY_COUNT = 40;

const mockOnRender = jest.fn();

jest.mock('@sitelog/core', () => {
  const core = jest.requireActual('@sitelog/core');
  return { ...core, getDiaryPage: jest.fn(core.getDiaryPage) };
});

// Each row has one Touchable. A Profiler around a row would also report a render that memo skips.
jest.mock('../../ui/Touchable', () => {
  const { Profiler } = jest.requireActual('react');
  const { Touchable } = jest.requireActual('../../ui/Touchable');
  return {
    Touchable: (props) => (
      <Profiler id={props.label} onRender={mockOnRender}>
        <Touchable {...props} />
      </Profiler>
    ),
  };
});

/** Entry 0 is the newest. */
function createNumberedEntry(account, projectId, index) {
  const dayOfMonth = 31 - Math.floor(index / ENTRIES_PER_DAY);
  const recordedAt = new Date(Date.UTC(2026, 11, dayOfMonth, 12, -index)).toISOString();
  return createTestEntry(account, projectId, { title: `Entry ${index}`, recordedAt });
}

async function openDiary(entryCount, options = { isOffline: true }) {
  const entryIds = [];
  async function seed(account) {
    const projectId = await createTestProject(account);
    for (let index = 0; index < entryCount; index++) {
      entryIds.push(await createNumberedEntry(account, projectId, index));
    }
    return projectId;
  }
  jest.mocked(getDiaryPage).mockClear();
  const app = await renderApp({ seed, url: (projectId) => `/projects/${projectId}`, ...options });
  await screen.findByText('Entry 0');
  return { ...app, projectId: app.data, entryIds };
}

function getMountedCards() {
  return screen.getAllByText(/^Entry \d+$/);
}

async function scrollToEntry(index, expectedTitle = `Entry ${index}`) {
  scrollToRow(getMountedCards()[0], index + Math.floor(index / ENTRIES_PER_DAY));
  await screen.findByText(expectedTitle);
}

/** Scrolls as a user must: each page loads when the one before it nears its end. */
async function scrollDownToEntry(lastIndex) {
  for (let index = PAGE_ENTRY_COUNT; index < lastIndex; index += PAGE_ENTRY_COUNT) {
    await scrollToEntry(index - 5, `Entry ${index}`);
  }
  await scrollToEntry(lastIndex);
}

/** Applies another phone's `change`, and returns the labels of the rows that rendered for it. */
async function listRenderedRows(app, change, expectedTitle) {
  await app.getAccount().transcription.run();
  await app.getAccount().sync.syncNow();
  await waitFor(() => expect(screen.queryByText(/waiting to sync|Transcri/)).toBeNull());
  await changeOnOtherPhone(app.email, change);
  mockOnRender.mockClear();
  await app.getAccount().sync.syncNow();
  await screen.findByText(expectedTitle);
  const labels = mockOnRender.mock.calls.map(([label]) => label);
  return [...new Set(labels.filter((label) => /Entry|Day sheet/.test(label)))];
}

describe('a diary of several pages', () => {
  it('reads one page when it opens', async () => {
    await openDiary(120);

    expect(getDiaryPage).toHaveBeenCalledTimes(1);
  });

  it('reads each page once on the way down', async () => {
    await openDiary(110);

    await scrollDownToEntry(100);

    expect(getDiaryPage).toHaveBeenCalledTimes(3);
  });

  it('mounts only the rows near the screen, however many are loaded', async () => {
    await openDiary(200);

    await scrollDownToEntry(180);

    expect(getMountedCards().length).toBeLessThan(25);
  });

  it('reads only the two nearest of five loaded pages after a write', async () => {
    const app = await openDiary(190);
    await scrollDownToEntry(175);
    jest.mocked(getDiaryPage).mockClear();

    await updateEntryTitle(app.getAccount().store, app.entryIds[175], 'Slab pour');

    await screen.findByText('Slab pour');
    expect(getDiaryPage).toHaveBeenCalledTimes(2);
  });

  it('shows a change to an earlier page when the user scrolls back to it', async () => {
    const app = await openDiary(120);
    await scrollDownToEntry(100);
    await updateEntryTitle(app.getAccount().store, app.entryIds[0], 'Slab pour');
    await updateEntryTitle(app.getAccount().store, app.entryIds[100], 'Crane down');
    await screen.findByText('Crane down');

    await scrollToEntry(0, 'Entry 1');

    expect(await screen.findByText('Slab pour')).toBeOnTheScreen();
  });

  it('reads one page for a jump to a date from far down', async () => {
    const app = await openDiary(120);
    await scrollDownToEntry(100);
    await pressControl('Go to a date');
    await waitFor(() => expect(app.datePicker.isMounted()).toBe(true));
    jest.mocked(getDiaryPage).mockClear();

    app.datePicker.selectDate('2026-12-30');

    await screen.findByText('Up to Wed, 30 Dec 2026');
    await waitFor(() => expect(screen.queryByText('Entry 100')).toBeNull());
    expect(getDiaryPage).toHaveBeenCalledTimes(1);
  });
});

describe('a row from another phone', () => {
  it('renders only the card of an edited entry', async () => {
    const app = await openDiary(5, { isSynced: true });
    const editTitle = ({ store }) => updateEntryTitle(store, app.entryIds[2], 'Entry edited');

    const labels = await listRenderedRows(app, editTitle, 'Entry edited');

    expect(labels).toEqual([expect.stringContaining('Entry edited')]);
  });

  it('renders only the card and the day of an added entry', async () => {
    const app = await openDiary(5, { isSynced: true });
    const values = { title: 'Entry added', recordedAt: '2026-12-31T13:00:00.000Z' };
    const addEntry = (account) => createTestEntry(account, app.projectId, values);

    const labels = await listRenderedRows(app, addEntry, 'Entry added');

    expect(labels.sort()).toEqual([
      expect.stringContaining('Entry added'),
      expect.stringContaining('31 Dec'),
    ]);
  });
});
