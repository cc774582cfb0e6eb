import { closeDefect, deleteEntry, getSignOffView } from '@sitelog/core';
import { createTestCrew, signTestDay } from '@sitelog/core/test/dayFactories';
import { createTestEntry, createTestPhoto, createTestProject } from '@sitelog/core/test/factories';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressControl, typeText } from '../../../test/controls';
import { renderApp } from '../../../test/renderApp';

/** Opens the sheet of a day with one defect and one crew, and presses its main button. */
async function openSignOff({ isSigned = false } = {}) {
  const app = await renderApp({
    isOffline: true,
    async seed(account) {
      const day = { projectId: await createTestProject(account), date: '2027-01-11' };
      const values = { category: 'defect', clips: [], photos: [await createTestPhoto(account)] };
      const entryId = await createTestEntry(account, day.projectId, values);
      await createTestCrew(account, day);
      if (isSigned) await signTestDay(account, day);
      return { day, entryId };
    },
    url: ({ day }) => `/projects/${day.projectId}/days/${day.date}`,
  });
  await pressControl(isSigned ? 'View sign-off' : 'Sign off the day');
  const { store } = app.getAccount();
  return { app, store, ...app.data, getView: () => getSignOffView(store, app.data.day) };
}

/** Draws on a pad that is half as wide as the stored box. */
async function drawSignature() {
  const pad = await screen.findByRole('img', { name: /Signature pad/ });
  fireEvent(pad, 'layout', { nativeEvent: { layout: { width: 300, height: 150 } } });
  // A gesture's new callbacks reach its handler in a later task.
  await act(() => new Promise((resolve) => setImmediate(resolve)));
  act(() =>
    fireGestureHandler(getByGestureTestId('signature'), [
      { state: State.BEGAN, x: 20, y: 100 },
      { state: State.ACTIVE, x: 20, y: 100 },
      { x: 120, y: 50 },
    ]),
  );
}

it('says what is being signed', async () => {
  await openSignOff();

  expect(await screen.findByText('1 entry · 1 photo')).toBeVisible();
  expect(screen.getByText('1 crew · 9 on site')).toBeVisible();
});

it('stores the name and the drawn signature', async () => {
  const { getView } = await openSignOff();

  await typeText('Your name', ' B. Foreman ');
  await drawSignature();
  await pressControl('Sign');

  expect(await screen.findByRole('img', { name: 'Signature of B. Foreman' })).toBeVisible();
  expect((await getView()).current.signature).toBe('M40 200Q40 200 140 150L240 100');
});

it('asks for the name and for a signature that was cleared', async () => {
  await openSignOff();
  await drawSignature();

  await pressControl('Clear');
  await pressControl('Sign');

  expect(await screen.findByText(/Enter your name/)).toBeVisible();
  expect(await screen.findByText('Draw your signature above the line.')).toBeVisible();
});

it('signs with the typed name for someone who cannot draw', async () => {
  await openSignOff();

  await typeText('Your name', 'B. Foreman');
  await pressControl('Sign with my typed name', 'switch');
  await pressControl('Sign');

  expect(await screen.findByText('Signed with a typed name')).toBeVisible();
});

it('asks before a drawn signature is lost', async () => {
  await openSignOff();
  await drawSignature();

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

it('lists a change made after signing', async () => {
  const { store, entryId } = await openSignOff({ isSigned: true });

  await deleteEntry(store, entryId);

  expect(await screen.findByText('Entry deleted')).toBeVisible();
  expect(screen.getByText('10:42')).toBeVisible();
});

it('stays signed when a defect is closed later', async () => {
  const { store, entryId } = await openSignOff({ isSigned: true });

  await closeDefect(store, entryId);

  expect(await screen.findByText('Defect closed')).toBeVisible();
  expect(screen.getByText('Signed')).toBeVisible();
});

it('signs again with the remembered name, and keeps the earlier sign-off', async () => {
  const { getView } = await openSignOff({ isSigned: true });

  await pressControl('Sign again');
  await drawSignature();
  await pressControl('Sign');

  expect(await screen.findByText('Earlier sign-offs')).toBeVisible();
  expect((await getView()).current).toMatchObject({ revision: 2, signerName: 'A. Inspector' });
});

it('warns that an unsaved log of the day would not be signed', async () => {
  const { app, day } = await openSignOff();
  const { capture } = app.getAccount();

  await capture.startRecording(day.projectId);
  app.recorder.feedAudio(2);
  await capture.stopRecording();

  expect(await screen.findByText(/^Save your unsaved log first/)).toBeOnTheScreen();
});

it('opens the sign-off from its status on the day sheet', async () => {
  await openSignOff({ isSigned: true });
  await pressControl('Done');

  await pressControl(/^Signed by A. Inspector/);

  expect(await screen.findByText(/^What was signed/)).toBeOnTheScreen();
});
