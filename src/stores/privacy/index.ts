import type { BaseStores } from '../base-stores';
import type { StoreContext } from '../store-context';

export interface PrivacyStores {}

export async function createPrivacyStores(
  _context: StoreContext,
  _baseStores: BaseStores,
): Promise<PrivacyStores> {
  return {};
}
