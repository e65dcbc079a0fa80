import { registerApp } from './src/register-app';
import { createServices } from './src/services/create-services';

// metro.config.js refuses a production bundle unless this is an HTTPS address.
registerApp(createServices(process.env.EXPO_PUBLIC_API_URL as string));
