import { AppState } from 'react-native';

export interface AppLifecycle {
  isForeground(): boolean;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}

// iOS reports "inactive" while the app is still visible, for example under Control Center.
export const appLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};
