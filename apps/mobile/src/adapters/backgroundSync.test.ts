import { createTestProject } from '@sitelog/core/test/factories';
import { waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { setUpAccount } from '../../test/harness/testAccount';
import { createTestPhone } from '../../test/harness/testPhone';
import { defineBackgroundSync } from './backgroundSync';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(async () => undefined),
}));

function defineSync(services) {
  const createServices = jest.fn(async () => services);
  const backgroundSync = defineBackgroundSync(createServices);
  const [taskName, runTask] = defineTask.mock.lastCall;
  return { ...backgroundSync, createServices, taskName, runTask };
}

async function createPhoneWithUnsyncedProject() {
  const phone = createTestPhone();
  await setUpAccount(phone, { seed: (account) => createTestProject(account) });
  return phone;
}

it('pushes waiting changes on a headless launch', async () => {
  const { services } = await createPhoneWithUnsyncedProject();
  const fetch = jest.fn(services.fetch);

  const result = await defineSync({ ...services, fetch }).runTask();

  expect(result).toBe(BackgroundTaskResult.Success);
  expect(fetch).toHaveBeenCalledWith(`${services.apiUrl}/sync/push`, expect.anything());
});

it('sends nothing on a headless launch when signed out', async () => {
  const fetch = jest.fn();

  await defineSync({ ...createTestPhone().services, fetch }).runTask();

  expect(fetch).not.toHaveBeenCalled();
});

it('aborts a headless run before the app starts', async () => {
  const { services } = await createPhoneWithUnsyncedProject();
  const fetch = jest.fn(
    (_url, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  const { runTask, notifyAppStart } = defineSync({ ...services, fetch });
  void runTask();
  await waitFor(() => expect(fetch).toHaveBeenCalled());

  await notifyAppStart();

  expect(fetch.mock.lastCall[1].signal.aborted).toBe(true);
});

it("waits for a starting app's task instead of opening the account again", async () => {
  const { runTask, notifyAppStart, registerAppTask, createServices } = defineSync();
  const appTask = jest.fn(async () => undefined);
  await notifyAppStart();

  await Promise.all([runTask(), registerAppTask(appTask)]);

  expect(appTask).toHaveBeenCalledTimes(1);
  expect(createServices).not.toHaveBeenCalled();
});

it('schedules the task that it defined', async () => {
  const { registerAppTask, taskName } = defineSync();

  await registerAppTask(jest.fn());

  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 15 });
});
