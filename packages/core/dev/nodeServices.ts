import { randomUUID } from 'node:crypto';

import {
  createHttpTranscriber,
  createOrderedId,
  systemClock,
  type Billing,
  type BillingAccount,
  type CoreServices,
} from '../src';
import { createFakeLocationProvider } from './fakeLocationProvider';
import { createFakeRecorder } from './fakeRecorder';
import { createMemorySecureStorage, createNodeAccountStorage } from './nodeStorage';
import { createSharpImageProcessor } from './sharpImageProcessor';
import { createSwitchableNetwork } from './switchableNetwork';

export interface NodeServiceOptions extends Partial<CoreServices> {
  apiUrl: string;
  /** An existing directory for the databases, media and temporary files. */
  dataDirectory: string;
}

/** Node has no app store, so nothing is on sale and the plan is what the server last said. */
function createStorelessBilling({ getCachedEntitlement }: BillingAccount): Billing {
  return {
    listPackages: async () => [],
    getEntitlement: getCachedEntitlement,
    purchase: async () => 'cancelled',
    restore: getCachedEntitlement,
    close: async () => undefined,
  };
}

/** Returns the services that let `core` run in Node. Any of them can be replaced in `options`. */
export function createNodeServices(options: NodeServiceOptions): CoreServices {
  const { dataDirectory, clock = systemClock, ...overrides } = options;
  const network = createSwitchableNetwork(fetch);
  return {
    fetch: network.fetch,
    connectivity: network.connectivity,
    clock,
    createId: () => createOrderedId(Date.now(), randomUUID()),
    reportError: (error) => console.error(error),
    secureStorage: createMemorySecureStorage(),
    accountStorage: createNodeAccountStorage(dataDirectory),
    recorder: createFakeRecorder(dataDirectory),
    locationProvider: createFakeLocationProvider(clock),
    imageProcessor: createSharpImageProcessor(dataDirectory),
    printer: {
      async printToFile(html, layout) {
        // Playwright is slow to load, and does not load at all under `node --jitless`.
        const { createChromiumPrinter } = await import('./chromiumPrinter');
        return createChromiumPrinter(dataDirectory).printToFile(html, layout);
      },
    },
    createTranscriber: createHttpTranscriber,
    createBilling: createStorelessBilling,
    ...overrides,
  };
}
