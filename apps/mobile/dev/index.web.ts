import '@expo/metro-runtime';

import { PHONE_WINDOW_NAME } from './browser/phoneRemote';
import { startPhone } from './browser/startPhone';
import { showPreviewPage } from './preview/PreviewPage';

// The browser's entry. The preview page loads it again in an iframe, which runs the app.
if (window.name === PHONE_WINDOW_NAME) startPhone();
else showPreviewPage();
