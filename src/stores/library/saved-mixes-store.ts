import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { findFavorite, type Favorite } from '../../core/favorite';
import type { MixItem } from '../../core/mix';
import { createUniqueMixName, validateMixName, type MixNameError } from '../../core/mix-name';
import { insertNewestFirst } from '../../core/newest-first';
import { areMixItemsEqual, canSaveMix, type SavedMix } from '../../core/saved-mix';
import {
  deleteSavedMix,
  selectSavedMixes,
  upsertSavedMix,
} from '../../services/database/queries/saved-mixes';
import type { BaseStores } from '../base-stores';
import type { ReadonlyStore, StoreContext } from '../store-context';
import type { FavoritesStore } from './favorites-store';

interface SavedMixesState {
  /** Newest first. */
  mixes: SavedMix[];
}

export type SaveMixResult =
  | { ok: true; mix: SavedMix }
  | { ok: false; error: MixNameError | 'limit_reached' | 'storage_failed' };

export interface DeletedMix {
  mix: SavedMix;
  favorite: Favorite | undefined;
}

/** A name that is taken gets a suffix. The Mixer's name follows the saved mix that it holds. */
export interface SavedMixesStore extends ReadonlyStore<SavedMixesState> {
  create(name: string, items: MixItem[]): Promise<SaveMixResult>;
  update(mix: SavedMix, changes: { name: string } | { items: MixItem[] }): Promise<SaveMixResult>;
  /** Also removes the mix's favorite. Resolves to null when storage fails. */
  delete(mix: SavedMix): Promise<DeletedMix | null>;
  /** Undoes `delete`, also above the free limit. */
  restore(deletedMix: DeletedMix): Promise<void>;
}

export async function createSavedMixesStore(
  { database, services, trySave }: StoreContext,
  { entitlement, mix: currentMix }: BaseStores,
  favorites: FavoritesStore,
): Promise<SavedMixesStore> {
  const mixes = await selectSavedMixes(database);
  const store = createStore<SavedMixesState>(() => ({ mixes }));
  // The limit and the unique name are checked against the result of the previous write.
  const enqueue = pLimit(1);

  function listOthers(mix: SavedMix): SavedMix[] {
    return store.getState().mixes.filter(({ id }) => id !== mix.id);
  }

  function linkCurrentMix({ id, name, items }: SavedMix): void {
    const { items: currentItems, savedMixId } = currentMix.getState();
    const isUnsavedCopy = savedMixId === null && areMixItemsEqual(currentItems, items);
    if (savedMixId === id || isUnsavedCopy) {
      currentMix.replace({ items: currentItems, name, savedMixId: id });
    }
  }

  function unlinkCurrentMix(): void {
    currentMix.replace({ items: currentMix.getState().items, name: null, savedMixId: null });
  }

  async function saveMix(draft: SavedMix): Promise<SaveMixResult> {
    const nameError = validateMixName(draft.name);
    if (nameError) return { ok: false, error: nameError };

    const others = listOthers(draft);
    const takenNames = others.map(({ name }) => name);
    const mix = { ...draft, name: createUniqueMixName(draft.name, takenNames) };
    const isStored = await trySave(upsertSavedMix(database, mix));
    if (!isStored) return { ok: false, error: 'storage_failed' };

    store.setState({ mixes: insertNewestFirst(others, mix, 'createdAt') });
    linkCurrentMix(mix);
    return { ok: true, mix };
  }

  async function createMix(name: string, items: MixItem[]): Promise<SaveMixResult> {
    if (!canSaveMix(store.getState().mixes.length, entitlement.getState().isPremium)) {
      return { ok: false, error: 'limit_reached' };
    }
    const now = new Date().toISOString();
    const id = services.createId();
    const result = await saveMix({ id, name, items, createdAt: now, updatedAt: now });
    // After "Save as new", the Mixer holds the copy and no longer the original.
    if (result.ok && areMixItemsEqual(currentMix.getState().items, items)) {
      currentMix.replace({ items, name: result.mix.name, savedMixId: id });
    }
    return result;
  }

  async function deleteMix(mix: SavedMix): Promise<DeletedMix | null> {
    if (!(await trySave(deleteSavedMix(database, mix.id)))) return null;
    store.setState({ mixes: listOthers(mix) });
    if (currentMix.getState().savedMixId === mix.id) unlinkCurrentMix();
    const favorite = findFavorite(favorites.getState().favorites, 'mix', mix.id);
    if (favorite) await favorites.remove(favorite);
    return { mix, favorite };
  }

  async function restoreMix({ mix, favorite }: DeletedMix): Promise<void> {
    const result = await saveMix(mix);
    if (result.ok && favorite) await favorites.add(favorite);
  }

  return {
    ...store,
    create: (name, items) => enqueue(createMix, name, items),
    update: (mix, changes) =>
      enqueue(saveMix, { ...mix, ...changes, updatedAt: new Date().toISOString() }),
    delete: (mix) => enqueue(deleteMix, mix),
    restore: (deletedMix) => enqueue(restoreMix, deletedMix),
  };
}
