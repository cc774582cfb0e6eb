import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createDeviceServices } from '../src/adapters/deviceServices';
import { createApp } from '../src/shell/createApp';
import { getApiUrl, LEGAL_URLS } from './devUrls';
import { createFakeBilling, createPurchaseSandbox } from './fakeBilling';

// The entry of a phone's development build. The API runs on the computer that serves the bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const sandbox = createPurchaseSandbox();

registerRootComponent(
  createApp(async (i18n) => {
    const services = await createDeviceServices(i18n, {
      apiUrl: getApiUrl(hostname),
      legalUrls: LEGAL_URLS,
    });
    return {
      ...services,
      createBilling: (account) => createFakeBilling({ ...services, sandbox, account }),
    };
  }),
);
