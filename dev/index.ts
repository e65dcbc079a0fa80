import { Platform } from 'react-native';

import { registerApp } from '../src/register-app';
import { createServices } from '../src/services/create-services';
import { getDevApiUrl } from './api-url';
import { createBrowserStandIns } from './stand-ins/browser-stand-ins';
import { createCommonStandIns } from './stand-ins/common-stand-ins';

const isBrowser = Platform.OS === 'web';

const services = {
  ...createServices(getDevApiUrl(isBrowser)),
  ...createCommonStandIns(),
  ...(isBrowser && createBrowserStandIns()),
};
const launcher = registerApp(services);

if (isBrowser) {
  // A multiline input grows with its text on phones, and needs this rule to do so in a browser.
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>textarea { field-sizing: content }</style>',
  );
}

// The end-to-end tests and the debugger console control the stand-ins through this global.
Object.assign(globalThis, { lowtideDev: { services, launcher } });
