import { getDiaryPage } from '@sitelog/core';
import { screen } from '@testing-library/react-native';

import { openCapture } from '../../../test/captureDriver';
import { pressControl } from '../../../test/controls';

const THURSDAY = '2027-01-14T07:45:00.000Z';

/** Ends the app during a log on Monday 11 January, and opens Capture again at `time`. */
async function reopenDraft(time: string, startTime = '2027-01-11T11:30:00.000Z') {
  const app = await openCapture({ isOffline: true, permissions: { microphone: 'undetermined' } });
  app.clock.setTime(startTime);
  await pressControl('Record');
  await app.speak(3);
  await pressControl('Stop');
  await screen.findByText('1 clip recorded');
  app.clock.setTime(time);
  await app.restart(`/projects/${app.projectId}/capture`);
  await screen.findByText('Your unsaved log is back');
  return app;
}

it('takes no new clip or photo', async () => {
  await reopenDraft(THURSDAY);

  expect(
    screen.queryByRole('button', { name: /^(Add clip|Photo|Choose from library)$/ }),
  ).toBeNull();
});

it('is saved to its own day, and the new log to today', async () => {
  const app = await reopenDraft(THURSDAY);

  await pressControl('Save and start a new log');
  await app.speak(3);
  await pressControl('Save');

  await screen.findByText('Entry saved');
  const { entries } = await getDiaryPage(app.getAccount().store, app.projectId, null);
  expect(entries.map((entry) => entry.localDate)).toEqual(['2027-01-14', '2027-01-11']);
});

it('is discarded after a confirmation', async () => {
  const app = await reopenDraft(THURSDAY);
  await pressControl('Discard entry');
  await screen.findByText('Discard this for good?');

  await pressControl('Discard entry');

  await screen.findByRole('button', { name: 'Stop' });
  expect((await app.getDraft()).clips).toEqual([]);
});

it('can be continued just after midnight', async () => {
  await reopenDraft('2027-01-12T00:05:00.000Z', '2027-01-11T23:55:00.000Z');

  expect(screen.getByRole('button', { name: 'Add clip' })).toBeEnabled();
});
