import type { BaseStores } from '../base-stores';
import type { StoreContext } from '../store-context';
import { createPrivacyStore, type PrivacyStore } from './privacy-store';

export interface PrivacyStores {
  privacy: PrivacyStore;
}

export async function createPrivacyStores(
  context: StoreContext,
  baseStores: BaseStores,
): Promise<PrivacyStores> {
  const privacy = await createPrivacyStore(context, baseStores);
  void privacy.retryServerDeletion();
  baseStores.device.onForeground(privacy.retryServerDeletion);
  baseStores.device.onReconnect(privacy.retryServerDeletion);
  return { privacy };
}
