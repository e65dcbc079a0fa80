import { createStore } from 'zustand/vanilla';

import { findFavorite, type Favorite } from '../../core/favorite';
import {
  deleteFavorite,
  insertFavorite,
  selectFavorites,
} from '../../services/database/queries/favorites';
import type { ReadonlyStore, StoreContext } from '../store-context';

interface FavoritesState {
  /** Newest first. */
  favorites: Favorite[];
}

export interface FavoritesStore extends ReadonlyStore<FavoritesState> {
  toggle(kind: Favorite['kind'], refId: string): Promise<void>;
}

export async function createFavoritesStore(context: StoreContext): Promise<FavoritesStore> {
  const { database, services, trySave } = context;
  const favorites = await selectFavorites(database);
  const store = createStore<FavoritesState>(() => ({ favorites }));

  return {
    ...store,
    async toggle(kind, refId) {
      const favorite = findFavorite(store.getState().favorites, kind, refId);
      const addedAt = new Date().toISOString();
      const write = favorite
        ? deleteFavorite(database, favorite.id)
        : insertFavorite(database, { id: services.createId(), kind, refId, addedAt });
      if (await trySave(write)) store.setState({ favorites: await selectFavorites(database) });
    },
  };
}
