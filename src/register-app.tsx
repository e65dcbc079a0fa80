import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './app';
import type { Services } from './services/services';
import { createLauncher, type Launcher } from './stores/launcher';
import { defineBackgroundTasks } from './stores/reminders/background-tasks';

/** Starts Lowtide on `services`. An entry point calls this once, at module scope. */
export function registerApp(services: Services): Launcher {
  void preventAutoHideAsync();
  const launcher = createLauncher(services);
  defineBackgroundTasks(services, launcher);
  registerRootComponent(() => <App launcher={launcher} />);
  return launcher;
}
