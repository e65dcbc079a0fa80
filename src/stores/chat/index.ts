import type { BaseStores } from '../base-stores';
import type { StoreContext } from '../store-context';

export interface ChatStores {}

export async function createChatStores(
  _context: StoreContext,
  _baseStores: BaseStores,
): Promise<ChatStores> {
  return {};
}
