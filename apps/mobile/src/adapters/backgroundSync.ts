import { startAccountManager, type CoreServices } from '@sitelog/core';
import { Mutex } from 'async-mutex';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import pTimeout from 'p-timeout';

import { runQueues } from '../shell/startApp';

const TASK_NAME = 'sync';
const MINIMUM_INTERVAL_MIN = 15;
/** iOS starts the whole app for a task. A signed-out app never registers its work. */
const REGISTRATION_TIMEOUT_MS = 10_000;

type Task = () => Promise<void>;

interface BackgroundSync {
  /** Ends a headless run. The app awaits this before it opens the account itself. */
  notifyAppStart(): Promise<void>;
  registerAppTask(task: Task): Promise<void>;
}

function createDeferred(): { promise: Promise<void>; resolve(): void } {
  let resolve: (() => void) | undefined;
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve: () => resolve?.() };
}

/**
 * Defines the system's background task, and so must be called at module scope. Android runs the
 * task without a React tree, and then it opens the account for itself.
 */
export function defineBackgroundSync(createServices: () => Promise<CoreServices>): BackgroundSync {
  const headlessMutex = new Mutex();
  const appStart = createDeferred();
  const registration = createDeferred();
  let isAppStarted = false;
  let appTask: Task | undefined;

  async function runHeadless(): Promise<void> {
    const manager = await startAccountManager(await createServices());
    try {
      const state = manager.state.getState();
      if (state.status === 'signedIn')
        await Promise.race([runQueues(state.account), appStart.promise]);
    } finally {
      await manager.close();
    }
  }

  async function runInApp(): Promise<void> {
    await pTimeout(registration.promise, { milliseconds: REGISTRATION_TIMEOUT_MS, message: false });
    await appTask?.();
  }

  defineTask(TASK_NAME, async () => {
    await (isAppStarted ? runInApp() : headlessMutex.runExclusive(runHeadless));
    return BackgroundTaskResult.Success;
  });

  return {
    notifyAppStart() {
      isAppStarted = true;
      appStart.resolve();
      return headlessMutex.waitForUnlock();
    },
    registerAppTask(task) {
      appTask = task;
      registration.resolve();
      return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN });
    },
  };
}
