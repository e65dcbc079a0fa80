import type { BaseStores } from '../base-stores';
import type { StoreContext } from '../store-context';

export interface NotesStores {}

export async function createNotesStores(
  _context: StoreContext,
  _baseStores: BaseStores,
): Promise<NotesStores> {
  return {};
}
