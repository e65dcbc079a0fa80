import { createStore } from 'zustand/vanilla';

import type { Services } from '../services/services';
import { openApplication, type Application } from './application';
import type { ReadonlyStore } from './store-context';

type LaunchState =
  { status: 'opening' } | { status: 'open'; application: Application } | { status: 'failed' };

/**
 * Owns the application outside React, so that playback and background tasks do not depend on a
 * mounted screen: Android may destroy the activity while the process keeps playing.
 */
export interface Launcher extends ReadonlyStore<LaunchState> {
  /** Resolves when the application is open, and rejects if it failed to open. */
  getApplication(): Promise<Application>;
  restart(whileClosed?: () => Promise<void>): Promise<void>;
}

export function createLauncher(services: Services): Launcher {
  const store = createStore<LaunchState>(() => ({ status: 'opening' }));

  function trackOpening(opening: Promise<Application>): Promise<Application> {
    opening.then(
      (application) => store.setState({ status: 'open', application }, true),
      (error) => {
        console.warn('The application failed to open.', error);
        store.setState({ status: 'failed' }, true);
      },
    );
    return opening;
  }

  async function reopen(
    previousOpening: Promise<Application>,
    whileClosed?: () => Promise<void>,
  ): Promise<Application> {
    const previousApplication = await previousOpening.catch(() => null);
    await previousApplication?.close();
    await whileClosed?.();
    return openApplication(services, restart);
  }

  async function restart(whileClosed?: () => Promise<void>): Promise<void> {
    store.setState({ status: 'opening' }, true);
    opening = trackOpening(reopen(opening, whileClosed));
    // A failure is reported through the state.
    await opening.catch(() => {});
  }

  let opening = trackOpening(openApplication(services, restart));

  return { ...store, getApplication: () => opening, restart };
}
