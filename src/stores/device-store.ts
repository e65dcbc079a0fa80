import { focusManager, onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore, StoreContext } from './store-context';

interface DeviceState {
  isForeground: boolean;
  isOnline: boolean;
}

export interface DeviceStore extends ReadonlyStore<DeviceState> {
  /** Calls `listener` each time the app returns to the foreground, until the app closes. */
  onForeground(listener: () => void): void;
  /** Calls `listener` each time the connection returns, until the app closes. */
  onReconnect(listener: () => void): void;
}

export function createDeviceStore({ services, addCleanup }: StoreContext): DeviceStore {
  const store = createStore<DeviceState>(() => ({
    isForeground: services.appLifecycle.isForeground(),
    isOnline: true,
  }));

  addCleanup(
    services.appLifecycle.subscribe((isForeground) => {
      store.setState({ isForeground });
      focusManager.setFocused(isForeground);
    }),
  );
  addCleanup(
    services.network.subscribe((isOnline) => {
      store.setState({ isOnline });
      onlineManager.setOnline(isOnline);
    }),
  );

  function subscribeToActivation(key: keyof DeviceState, listener: () => void): void {
    addCleanup(
      store.subscribe((state, previousState) => {
        if (state[key] && !previousState[key]) listener();
      }),
    );
  }

  return {
    ...store,
    onForeground: (listener) => subscribeToActivation('isForeground', listener),
    onReconnect: (listener) => subscribeToActivation('isOnline', listener),
  };
}
