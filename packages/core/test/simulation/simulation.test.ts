import { useTestServer } from '@sitelog/server/test/testServer';
import fc from 'fast-check';
import { it } from 'vitest';

import { dayActions } from './actions/days';
import { entryActions } from './actions/entries';
import { fileActions } from './actions/files';
import { moveActions } from './actions/moves';
import { phoneActions } from './actions/phones';
import { photoActions } from './actions/photos';
import { projectActions } from './actions/projects';
import { serverActions } from './actions/server';
import { runSchedule } from './runSchedule';

const seed = Number(process.env.SIMULATION_SEED ?? 1);
const runCount = Number(process.env.SIMULATION_RUN_COUNT ?? 12);
const CONTENDED_RUN_COUNT = 4;
const TIMEOUT_PER_RUN_MS = 60_000;

const server = useTestServer({ runsWorkers: false });

const action = fc.oneof(
  ...projectActions,
  ...entryActions,
  ...photoActions,
  ...moveActions,
  ...dayActions,
  ...fileActions,
  ...phoneActions,
  ...serverActions,
);
const schedule = fc.array(action, { maxLength: 40, size: 'max' });

it(
  `loses nothing in ${runCount} schedules from seed ${seed}`,
  { timeout: (runCount + 100) * TIMEOUT_PER_RUN_MS },
  async () => {
    const property = fc.asyncProperty(fc.constantFrom('pro', 'free'), schedule, (plan, actions) =>
      runSchedule(server, plan, actions),
    );

    await fc.assert(property, {
      seed,
      numRuns: runCount,
      unbiased: true,
    });
  },
);

// Among all the actions, an edit between another phone's lost response and its retry is too rare.
const contendedAction = fc.oneof(
  ...[...projectActions, ...phoneActions].filter(({ name }) =>
    ['editProject', 'losePushResponses'].includes(name),
  ),
);

it(
  'loses no edit when phones change one row and repeat their pushes',
  { timeout: (CONTENDED_RUN_COUNT + 100) * TIMEOUT_PER_RUN_MS },
  async () => {
    const contendedSchedule = fc.array(contendedAction, { minLength: 30, maxLength: 30 });
    const property = fc.asyncProperty(contendedSchedule, (actions) =>
      runSchedule(server, 'pro', actions),
    );

    await fc.assert(property, { seed, numRuns: CONTENDED_RUN_COUNT, unbiased: true });
  },
);

// Among all the actions, one phone's removal rarely meets another's change to the same photo.
const photoRunCount = Math.ceil(runCount / 4);
const photoAction = fc.oneof(
  ...photoActions,
  ...[...entryActions, ...phoneActions, ...serverActions]
    .filter(({ name }) =>
      [
        'deleteEntry',
        'createEntry',
        'toggleOffline',
        'injectFault',
        'takeBackup',
        'restoreBackup',
      ].includes(name),
    )
    .map((action) => ({ ...action, weight: action.name === 'toggleOffline' ? 4 : 1 })),
);

it(
  `loses nothing in ${photoRunCount} schedules of changes to a few photos`,
  { timeout: (photoRunCount + 100) * TIMEOUT_PER_RUN_MS },
  async () => {
    const photoSchedule = fc.array(photoAction, { minLength: 25, maxLength: 25 });
    const property = fc.asyncProperty(photoSchedule, (actions) =>
      runSchedule(server, 'pro', actions),
    );

    await fc.assert(property, { seed, numRuns: photoRunCount, unbiased: true });
  },
);
