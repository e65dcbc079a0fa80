import { createStore } from 'zustand/vanilla';

import type { DeviceStore } from '../device-store';
import type { ReadonlyStore, StoreContext } from '../store-context';

export interface PremiumStores {
  entitlement: ReadonlyStore<{ isPremium: boolean }>;
}

export async function createPremiumStores(
  _context: StoreContext,
  _device: DeviceStore,
): Promise<PremiumStores> {
  return { entitlement: createStore(() => ({ isPremium: false })) };
}
