import type { ExpoConfig } from 'expo/config';

import config from '../app.config.ts';

/** Adds the browser preview. Native settings are omitted: phones are built from the root. */
const devConfig: ExpoConfig = {
  ...config,
  platforms: ['ios', 'android', 'web'],
  icon: undefined,
  android: { package: config.android?.package },
  plugins: [],
};

export default devConfig;
