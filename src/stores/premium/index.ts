import type { DeviceStore } from '../device-store';
import type { StoreContext } from '../store-context';
import { createAccountStore, type AccountStore } from './account-store';
import { createEntitlementStore, type EntitlementStore } from './entitlement-store';
import { createPurchasesStore, type PurchasesStore } from './purchases-store';

const PREMIUM_REFRESH_INTERVAL_MS = 60 * 60_000;

export interface PremiumStores {
  account: AccountStore;
  entitlement: EntitlementStore;
  purchases: PurchasesStore;
}

export async function createPremiumStores(
  context: StoreContext,
  device: DeviceStore,
): Promise<PremiumStores> {
  const closeController = new AbortController();
  context.addCleanup(() => closeController.abort());
  const entitlement = await createEntitlementStore(context, closeController.signal);
  const purchases = await createPurchasesStore(context, entitlement, closeController.signal);

  /** A free install always refreshes, since a pending purchase may have completed. */
  function refreshIfDue(): void {
    if (!device.getState().isForeground) return;
    const isStale = entitlement.measureAgeMs() > PREMIUM_REFRESH_INTERVAL_MS;
    if (isStale || !entitlement.getState().isPremium) void purchases.refresh();
  }

  if (device.getState().isForeground) void purchases.refresh();
  device.onForeground(refreshIfDue);
  device.onReconnect(refreshIfDue);

  return { account: createAccountStore(context, entitlement), entitlement, purchases };
}
