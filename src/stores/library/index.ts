import type { BaseStores } from '../base-stores';
import type { StoreContext } from '../store-context';
import { createFavoritesStore, type FavoritesStore } from './favorites-store';
import { createSavedMixesStore, type SavedMixesStore } from './saved-mixes-store';

export interface LibraryStores {
  favorites: FavoritesStore;
  savedMixes: SavedMixesStore;
}

export async function createLibraryStores(
  context: StoreContext,
  baseStores: BaseStores,
): Promise<LibraryStores> {
  const favorites = await createFavoritesStore(context);
  return { favorites, savedMixes: await createSavedMixesStore(context, baseStores, favorites) };
}
