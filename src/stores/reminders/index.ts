import type { BaseStores } from '../base-stores';
import type { StoreContext } from '../store-context';

export interface ReminderStores {}

export async function createReminderStores(
  _context: StoreContext,
  _baseStores: BaseStores,
): Promise<ReminderStores> {
  return {};
}
