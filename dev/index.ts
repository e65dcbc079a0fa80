import { Platform } from 'react-native';

import { registerApp } from '../src/register-app';
import { createServices } from '../src/services/create-services';
import { getDevApiUrl } from './api-url';
import { createBrowserStandIns } from './stand-ins/browser-stand-ins';
import { createPremiumStandIns } from './stand-ins/premium-stand-ins';
import { createPrivacyStandIns } from './stand-ins/privacy-stand-ins';
import { createReminderStandIns } from './stand-ins/reminder-stand-ins';

const isBrowser = Platform.OS === 'web';
const apiUrl = getDevApiUrl(isBrowser);

const services = {
  ...createServices(apiUrl),
  ...(isBrowser && createBrowserStandIns()),
  ...createPremiumStandIns(),
  ...createReminderStandIns(isBrowser),
  ...createPrivacyStandIns(isBrowser),
};
const launcher = registerApp(services);

// The end-to-end tests and the debugger console control the stand-ins through this global.
Object.assign(globalThis, { lowtideDev: { services, launcher } });
