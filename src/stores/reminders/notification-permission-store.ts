import { createStore } from 'zustand/vanilla';

import type { NotificationPermission } from '../../services/notifications/notifications';
import type { ReadonlyStore, StoreContext } from '../store-context';

interface NotificationPermissionState {
  /** Null until the system has answered. */
  status: NotificationPermission['status'] | null;
  allowsExactAlarms: boolean;
  isPromptOpen: boolean;
}

export interface NotificationPermissionStore extends ReadonlyStore<NotificationPermissionState> {
  /** Reads the system's settings, which the user can change while the app is in the background. */
  refresh(): Promise<void>;
  /** Shows the system's prompt unless the permission is granted. */
  request(): Promise<void>;
}

export function isPermissionMissing({
  status,
  isPromptOpen,
}: NotificationPermissionState): boolean {
  return status !== null && status !== 'granted' && !isPromptOpen;
}

export function createNotificationPermissionStore({
  services,
}: StoreContext): NotificationPermissionStore {
  const { notifications } = services;
  const store = createStore<NotificationPermissionState>(() => ({
    status: null,
    allowsExactAlarms: true,
    isPromptOpen: false,
  }));

  async function refresh(): Promise<void> {
    await notifications.getPermission().then(store.setState, console.warn);
  }

  return {
    ...store,
    refresh,
    async request() {
      const { status, isPromptOpen } = store.getState();
      if (status === 'granted' || isPromptOpen) return;
      store.setState({ isPromptOpen: true });
      await notifications.requestPermission().catch(console.warn);
      await refresh();
      store.setState({ isPromptOpen: false });
    },
  };
}
