import type { BaseStores } from '../base-stores';
import type { StoreContext } from '../store-context';
import { createFavoritesStore, type FavoritesStore } from './favorites-store';

export interface LibraryStores {
  favorites: FavoritesStore;
}

export async function createLibraryStores(
  context: StoreContext,
  _baseStores: BaseStores,
): Promise<LibraryStores> {
  return { favorites: await createFavoritesStore(context) };
}
