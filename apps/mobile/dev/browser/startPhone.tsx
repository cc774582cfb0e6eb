import './phone.css';

import { registerRootComponent } from 'expo';
import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { createRoot } from 'react-dom/client';
import { useTranslation } from 'react-i18next';

import { selectInterfaceLanguage } from '../../src/i18n/interfaceLanguage';
import { createApp } from '../../src/shell/createApp';
import { useAccountManager, useServices } from '../../src/shell/servicesContext';
import { setUpAccount } from '../demo/accountSetup';
import { createBrowserServices } from './browserServices';
import { StatusBar } from './components/StatusBar';
import { fetchSignInCode } from './devApi';
import { createDevControls, type DevControls } from './devControls';
import { DirectionRoot } from './layoutDirection';
import { PHONE_READY_EVENT } from './phoneRemote';
import { createRecorder, type BrowserRecorder } from './recorder';
import { TextScaleRoot } from './textScale';

interface RemoteBridgeProps {
  controls: DevControls;
  recorder: BrowserRecorder;
}

/** Publishes `window.phone` once the app has started. */
function RemoteBridge({ controls, recorder }: RemoteBridgeProps): null {
  const services = useServices();
  const accountManager = useAccountManager();
  const { changeLanguage } = useTranslation().i18n;
  useEffect(() => {
    window.phone = {
      controls,
      setUpAccount: (request) => setUpAccount(services, accountManager, request),
      fetchSignInCode,
      interruptRecording: recorder.interrupt,
      openRoute: (path) => router.push(path as Href),
      showLanguage: async (tag) => void (await changeLanguage(selectInterfaceLanguage([tag]))),
    };
    window.frameElement?.dispatchEvent(new Event(PHONE_READY_EVENT));
  }, [accountManager, changeLanguage, controls, recorder, services]);
  return null;
}

export function startPhone(): void {
  const controls = createDevControls();
  const recorder = createRecorder(controls.device);

  // The app reads permissions again when it returns to the foreground, as from the settings.
  controls.device.subscribe(() => document.dispatchEvent(new Event('visibilitychange')));

  document.documentElement.classList.add('phone');
  const statusBarContainer = document.body.appendChild(document.createElement('div'));
  createRoot(statusBarContainer).render(<StatusBar device={controls.device} />);

  const services = createBrowserServices(controls, recorder);
  const bridge = <RemoteBridge controls={controls} recorder={recorder} />;
  const App = createApp(async () => services, bridge);
  registerRootComponent(() => (
    <DirectionRoot>
      <TextScaleRoot device={controls.device}>
        <App />
      </TextScaleRoot>
    </DirectionRoot>
  ));
}
