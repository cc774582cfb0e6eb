import { MAX_PUSH_MUTATION_COUNT } from '@sitelog/protocol';
import fc from 'fast-check';

import { applyChange } from '../../../src/sync/applyChange';
import { FAULTS } from '../network';
import { defineAction } from './action';

const faultParameters = {
  kind: fc.constantFrom(...Object.keys(FAULTS)),
  path: fc.constantFrom('/sync/push', '/sync/pull', '/media', '/'),
  count: fc.constantFrom(1, 3, 8),
};

export const phoneActions = [
  defineAction('sync', 2, {}, () => undefined),

  defineAction('syncAllAtOnce', 2, {}, ({ phones, syncPhone }) =>
    Promise.all(phones.map(syncPhone)),
  ),

  defineAction('toggleOffline', 4, {}, (_world, phone) =>
    phone.setOffline(phone.network.connectivity.getState().isConnected),
  ),

  defineAction('injectFault', 6, faultParameters, (_world, phone, { kind, path, count }) => {
    phone.faults.push({ kind, path, count });
  }),

  defineAction('losePushResponses', 2, {}, (_world, phone) => {
    phone.faults.push({ kind: 'lostResponse', path: '/sync/push', count: 3 });
  }),

  defineAction('deliverDelayedRequests', 1, {}, async ({ delayedRequests }) => {
    for (const sendRequest of delayedRequests.splice(0)) await sendRequest();
  }),

  /** Makes the phone's earlier and later changes travel in two requests that overlap. */
  defineAction('fillBatch', 2, {}, (_world, phone) =>
    phone.store.write(async (transaction) => {
      const values = { defaultSpokenLang: 'en' };
      const change = { name: 'updateUser', rowId: phone.account.userId, values };
      for (let count = 0; count < MAX_PUSH_MUTATION_COUNT; count++)
        await applyChange(transaction, change);
    }),
  ),

  defineAction('restartApp', 2, {}, (_world, phone) => phone.restart()),

  defineAction(
    'setClock',
    1,
    { year: fc.constantFrom(1999, 2027, 2040) },
    (_world, phone, { year }) => phone.clock.setTime(`${year}-06-01T08:00:00.000Z`),
  ),
];
