import { getDaySheet, updateCrew, updateDaySheet } from '@sitelog/core';
import { createTestCrew, createTestEquipment, signTestDay } from '@sitelog/core/test/dayFactories';
import { createTestEntry, createTestProject } from '@sitelog/core/test/factories';
import { screen, waitFor } from '@testing-library/react-native';

import { pressControl, typeText } from '../../../test/controls';
import { changeOnOtherPhone } from '../../../test/diaryDriver';
import { renderApp } from '../../../test/renderApp';

const MONDAY = '2027-01-11';

async function openDaySheet({ seedDays = async () => {}, date = MONDAY, ...options } = {}) {
  const app = await renderApp({
    isOffline: true,
    async seed(account) {
      const projectId = await createTestProject(account);
      const monday = { projectId, date: MONDAY };
      await seedDays(account, { monday, friday: { projectId, date: '2027-01-08' } });
      return monday;
    },
    url: ({ projectId }) => `/projects/${projectId}/days/${date}`,
    ...options,
  });
  const { store } = app.getAccount();
  return { ...app, store, getSheet: () => getDaySheet(store, app.data) };
}

const seedMondayCrew = (account, { monday }) => createTestCrew(account, monday);
const seedFridayCrew = (account, { friday }) => createTestCrew(account, friday);

async function saveForm() {
  await pressControl('Save');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).toBeNull());
}

describe('weather', () => {
  it('is cleared by a second tap', async () => {
    await openDaySheet();
    await pressControl('Rain', 'radio');
    await screen.findByRole('radio', { name: 'Rain', checked: true });

    await pressControl('Rain', 'radio');

    expect(await screen.findByRole('radio', { name: 'Rain', checked: false })).toBeVisible();
  });

  it('takes a temperature below zero without a minus key', async () => {
    const app = await openDaySheet();
    await pressControl(/Temperature/);

    await typeText('Degrees Celsius', '4,5');
    await pressControl('Below zero', 'switch');
    await saveForm();

    expect((await app.getSheet()).temperatureC).toBe(-4.5);
  });

  it('is typed and shown in Fahrenheit on an American phone', async () => {
    const app = await openDaySheet({ deviceLocales: ['en-US'] });
    await pressControl(/Temperature/);

    await typeText('Degrees Fahrenheit', '41');
    await saveForm();

    expect(await screen.findByText('41 °F')).toBeVisible();
    expect((await app.getSheet()).temperatureC).toBe(5);
  });
});

describe('crews', () => {
  it('reads 7,5 hours as 7.5', async () => {
    const app = await openDaySheet();
    await pressControl('Add a crew');

    await typeText('Company', ' Apex ');
    await typeText('People', '٤');
    await typeText('Hours each', '7,5');
    await saveForm();

    const { crews } = await app.getSheet();
    expect(crews).toMatchObject([{ company: 'Apex', trade: null, peopleCount: 4, hours: 7.5 }]);
  });

  it('explains each field that it cannot read', async () => {
    await openDaySheet();
    await pressControl('Add a crew');

    await typeText('People', '2,5');
    await typeText('Hours each', 'all day');
    await pressControl('Save');

    expect(await screen.findByText(/Enter the company/)).toBeVisible();
    expect(screen.getByText('Enter a whole number from 0 to 9,999.')).toBeVisible();
    expect(screen.getByText('Enter hours from 0 to 24, such as 7.5.')).toBeVisible();
  });

  it('fills in the trade of a suggested company', async () => {
    await openDaySheet({ seedDays: seedFridayCrew });
    await pressControl('Add a crew');

    await pressControl('Harlow Concrete');

    expect(screen.getByLabelText('Trade')).toHaveDisplayValue('Concrete');
  });

  it('counts people with the stepper', async () => {
    await openDaySheet({ seedDays: seedMondayCrew });

    await pressControl('One person more from Harlow Concrete');

    expect(await screen.findByText('People on site · 10')).toBeVisible();
  });

  it('keeps a change that arrived while the form was open', async () => {
    const app = await openDaySheet({ seedDays: seedMondayCrew });
    await pressControl(/^Harlow Concrete/);
    await updateCrew(app.store, (await app.getSheet()).crews[0].id, { peopleCount: 3 });

    await typeText('Hours each', '6');
    await saveForm();

    expect((await app.getSheet()).crews).toMatchObject([{ peopleCount: 3, hours: 6 }]);
  });

  it('removes a crew after asking', async () => {
    await openDaySheet({ seedDays: seedMondayCrew });
    await pressControl(/^Harlow Concrete/);

    await pressControl('Remove crew');
    await pressControl('Remove');

    expect(await screen.findByText('People on site')).toBeVisible();
  });

  it('copies from the last working day', async () => {
    await openDaySheet({ seedDays: seedFridayCrew });

    await pressControl('Copy from Friday');

    expect(await screen.findByText('People on site · 9')).toBeVisible();
    expect(screen.queryByText('Copy from Friday')).toBeNull();
  });
});

it('edits the hours of equipment', async () => {
  await openDaySheet({ seedDays: (account, { monday }) => createTestEquipment(account, monday) });
  await pressControl(/^Tower crane/);

  await typeText('Hours idle', '1:30');
  await saveForm();

  expect(await screen.findByText('6 h working · 1.5 h idle')).toBeVisible();
});

it('records a day without work, and why', async () => {
  const app = await openDaySheet();

  await pressControl(/No work/, 'switch');
  await pressControl('Add a reason');
  await typeText('Reason', 'Frost');
  await saveForm();

  expect(await app.getSheet()).toMatchObject({ isNoWorkDay: true, noWorkReason: 'Frost' });
});

it('saves a note', async () => {
  await openDaySheet();

  await pressControl('Add a note');
  await typeText('Note for the day', 'Road closed');
  await saveForm();

  expect(await screen.findByRole('button', { name: 'Road closed' })).toBeVisible();
});

it('opens from the summary under the day’s heading in the diary', async () => {
  const app = await openDaySheet({
    async seedDays(account, { monday }) {
      await createTestEntry(account, monday.projectId);
      await updateDaySheet(account.store, monday, { weather: 'rain', temperatureC: 6 });
      await createTestCrew(account, monday);
      await signTestDay(account, monday);
    },
    url: ({ projectId }) => `/projects/${projectId}`,
  });

  await pressControl(/^Rain, 6\s°C, 9 on site, Signed, Day sheet for /);

  expect(screen).toHavePathname(`/projects/${app.data.projectId}/days/${MONDAY}`);
});

describe('dates', () => {
  it('goes to the previous day', async () => {
    await openDaySheet();

    await pressControl('Previous day');

    expect(await screen.findByRole('heading', { name: /^Sunday,? 10 January/ })).toBeVisible();
  });

  it('goes to a chosen day', async () => {
    const app = await openDaySheet();

    await pressControl('Choose a day');
    await app.datePicker.selectDate('2026-12-24');

    expect(await screen.findByRole('heading', { name: /24 December 2026/ })).toBeVisible();
  });

  it('goes no further than today', async () => {
    await openDaySheet({ date: '2027-01-10' });

    await pressControl('Next day');

    expect(await screen.findByText('No work today')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
  });

  it('says that a date which does not exist is not here', async () => {
    await openDaySheet({ date: '2027-02-30' });

    expect(await screen.findByText('This isn’t here')).toBeVisible();
  });
});

describe('totals', () => {
  it.each([
    ['Crews without hours are not in this total.', { company: 'Apex', hours: null }],
    ['Harlow Concrete is listed more than once', {}],
  ])('come with the remark “%s”', async (remark, secondCrew) => {
    async function seedDays(account, { monday }) {
      await createTestCrew(account, monday);
      await createTestCrew(account, monday, secondCrew);
    }

    await openDaySheet({ seedDays });

    expect(await screen.findByText(remark, { exact: false })).toBeOnTheScreen();
  });

  it('do not call the hours of a day without work worked', async () => {
    await openDaySheet({ seedDays: seedMondayCrew });

    await pressControl('No work today', 'switch');

    expect(await screen.findByText('Hours on site without work: 72')).toBeOnTheScreen();
  });
});

it('removes all crews and equipment of a day without work after a confirmation', async () => {
  const app = await openDaySheet({ seedDays: seedMondayCrew });
  await createTestEquipment(app, app.data);
  await pressControl('No work today', 'switch');

  await pressControl('Remove them all');
  await pressControl('Remove');

  await waitFor(async () =>
    expect(await app.getSheet()).toMatchObject({ crews: [], equipment: [] }),
  );
});

it.each([
  ['Add it back', 'Road closed\n\nCrane off hire'],
  ['Keep only the new note', 'Road closed'],
])('settles a note that another phone replaced with “%s”', async (buttonName, expectedNote) => {
  const writeNote = ({ store }, day, note) => updateDaySheet(store, day, { note });
  const app = await openDaySheet({
    seedDays: (account, { monday }) => writeNote(account, monday, 'Crane off hire'),
    isSynced: true,
  });
  await changeOnOtherPhone(app.email, (account) => writeNote(account, app.data, 'Road closed'));
  app.setAirplaneMode(false);

  await pressControl(buttonName);

  await waitFor(() => expect(screen.queryByText('Add it back')).toBeNull());
  expect((await app.getSheet()).note).toBe(expectedNote);
});
