import NetInfo from '@react-native-community/netinfo';

export interface Network {
  /** Calls `listener` with the current value and on each change. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createNetwork(): Network {
  // The default probe polls a third-party host on a timer, and only isConnected is used.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
