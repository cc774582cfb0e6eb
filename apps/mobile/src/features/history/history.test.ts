import { createTestClip } from '@sitelog/core/test/factories';
import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../test/controls';
import { editTranscriptThroughScreens, openEntry } from '../../../test/diaryDriver';

const DAY_MS = 86_400_000;

/** The server stamps the real time, so these recording times are relative to it. */
function recordInDays(dayCount: number) {
  return () => ({ recordedAt: new Date(Date.now() + dayCount * DAY_MS).toISOString() });
}

async function openHistory(buildValues?, options?) {
  await openEntry(buildValues, options);
  await pressControl(/^History/);
}

it('shows the recording time with its offset', async () => {
  await openHistory(() => ({ recordedAt: '2027-01-11T05:00:00.000Z', tzOffsetMin: 330 }), {
    isOffline: true,
  });

  expect(await screen.findByText(/11 Jan 2027, 10:30 \(UTC\+5:30\)$/)).toBeOnTheScreen();
});

it('says that an offline entry has not been received', async () => {
  await openHistory(undefined, { isOffline: true });

  expect(await screen.findByText('Not received by the server yet')).toBeOnTheScreen();
});

it('points out a device clock that is two days ahead', async () => {
  await openHistory(recordInDays(2), { isSynced: true });

  expect(await screen.findByText(/about 2 days after the server received/)).toBeOnTheScreen();
});

it('keeps both times of a device clock that is ahead', async () => {
  await openHistory(recordInDays(2), { isSynced: true });

  await screen.findByText('Received by the server');

  const times = screen.getAllByText(/\(UTC\)$/).map((text) => text.props.children);
  expect(new Set(times).size).toBe(2);
});

it('does not blame the clock for a late receipt', async () => {
  await openHistory(recordInDays(-2), { isSynced: true });

  await screen.findByText('Received by the server');

  expect(screen.queryByText('The phone’s clock was ahead')).toBeNull();
});

it('shows the spoken text, the machine transcript and the edit', async () => {
  await openEntry(() => ({ spokenLang: 'pl' }));
  await editTranscriptThroughScreens('Crack in wall B3');

  await pressControl(/^History/);

  await screen.findByText('Edit 1');
  for (const text of ['Pęknięcie w ścianie B2', 'Crack in wall B2', 'Crack in wall B3']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('lets the user select the checksum of a recording', async () => {
  let clip;
  await openHistory(async (account) => {
    clip = await createTestClip(account);
    return { clips: [clip] };
  });

  expect(await screen.findByText(clip.file.sha256)).toHaveProp('selectable', true);
});
