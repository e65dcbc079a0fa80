import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { findFavorite, type Favorite } from '../../core/favorite';
import { insertNewestFirst } from '../../core/newest-first';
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

/** Each action resolves to whether it was stored. */
export interface FavoritesStore extends ReadonlyStore<FavoritesState> {
  toggle(kind: Favorite['kind'], refId: string): Promise<boolean>;
  /** Keeps `favorite.addedAt`, so that Undo returns an item to its position. */
  add(favorite: Favorite): Promise<boolean>;
  remove(favorite: Favorite): Promise<boolean>;
}

export async function createFavoritesStore(context: StoreContext): Promise<FavoritesStore> {
  const { database, services, trySave } = context;
  const favorites = await selectFavorites(database);
  const store = createStore<FavoritesState>(() => ({ favorites }));
  // The second tap of a double tap must see the result of the first.
  const enqueue = pLimit(1);

  function listOthers({ kind, refId }: Favorite): Favorite[] {
    return store.getState().favorites.filter((each) => each.kind !== kind || each.refId !== refId);
  }

  async function addFavorite(favorite: Favorite): Promise<void> {
    await insertFavorite(database, favorite);
    const favorites = insertNewestFirst(listOthers(favorite), favorite, 'addedAt');
    store.setState({ favorites });
  }

  async function removeFavorite(favorite: Favorite): Promise<void> {
    await deleteFavorite(database, favorite.id);
    store.setState({ favorites: listOthers(favorite) });
  }

  function toggleFavorite(kind: Favorite['kind'], refId: string): Promise<void> {
    const favorite = findFavorite(store.getState().favorites, kind, refId);
    if (favorite) return removeFavorite(favorite);
    return addFavorite({ id: services.createId(), kind, refId, addedAt: new Date().toISOString() });
  }

  return {
    ...store,
    toggle: (kind, refId) => trySave(enqueue(toggleFavorite, kind, refId)),
    add: (favorite) => trySave(enqueue(addFavorite, favorite)),
    remove: (favorite) => trySave(enqueue(removeFavorite, favorite)),
  };
}
