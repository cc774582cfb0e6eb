import { registerRootComponent } from 'expo';

import { createDeviceServices } from './src/adapters/deviceServices';
import { createApp } from './src/shell/createApp';

registerRootComponent(createApp(createDeviceServices));
