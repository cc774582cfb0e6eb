import fc from 'fast-check';

import { defineAction, rowIndex } from './action';

const TWO_HOURS_MS = 2 * 60 * 60_000;

export const serverActions = [
  defineAction('expireSessions', 1, {}, ({ server }) => server.advanceTime(TWO_HOURS_MS)),

  defineAction('takeBackup', 2, {}, (world) => world.takeBackup()),

  defineAction(
    'restoreBackup',
    2,
    { index: rowIndex, restoresMedia: fc.boolean() },
    (world, _phone, { index, restoresMedia }) =>
      world.restoreServer(world.backups.at(-1 - (index % world.backups.length)), restoresMedia),
  ),
];
