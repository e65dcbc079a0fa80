import { createContext, use } from 'react';
import { useStore, type ExtractState } from 'zustand';

import type { Application } from '../stores/application';
import type { Stores } from '../stores/create-stores';

export const ApplicationContext = createContext<Application | null>(null);

export function useApplication(): Application {
  const application = use(ApplicationContext);
  if (!application) throw new Error('useApplication requires an ApplicationContext provider.');
  return application;
}

/** Returns the stores, for their actions. It does not subscribe to their state. */
export function useStores(): Stores {
  return useApplication().stores;
}

/** Subscribes to one store; the component renders again only when the selection changes. */
export function useStoreState<Name extends keyof Stores, Selection>(
  name: Name,
  selector: (state: ExtractState<Stores[Name]>) => Selection,
): Selection {
  return useStore(useStores()[name], selector);
}
