import type { SetupRequest } from '../demo/accountSetup';
import type { SeededProject } from '../demo/seedProject';
import type { DevControls } from './devControls';

export const PHONE_WINDOW_NAME = 'phone';

/** Dispatched on the phone's iframe when `window.phone` is set. */
export const PHONE_READY_EVENT = 'phoneready';

/** What the dev panel and the browser tests can do to the running app. */
export interface PhoneRemote {
  controls: DevControls;
  setUpAccount(request: SetupRequest): Promise<SeededProject[]>;
  fetchSignInCode(email: string): Promise<string>;
  interruptRecording(): void;
  openRoute(path: string): void;
  /** Changes the texts until the next launch, and leaves the layout direction as it is. */
  showLanguage(localeTag: string): Promise<void>;
}

declare global {
  interface Window {
    phone?: PhoneRemote;
  }
}
