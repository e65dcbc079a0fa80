import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

interface ToastState {
  toast: Toast | null;
}

export interface ToastStore extends StoreApi<ToastState> {
  /** Replaces the visible toast. */
  show(toast: Toast): void;
  dismiss(): void;
}

export function createToastStore(): ToastStore {
  const store = createStore<ToastState>(() => ({ toast: null }));
  return {
    ...store,
    show: (toast) => store.setState({ toast }),
    dismiss: () => store.setState({ toast: null }),
  };
}
