import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import {
  addMixItem,
  mixItemsSchema,
  removeMixItem,
  setMixItemVolume,
  type MixError,
} from '../core/mix';
import { readPreference, writePreference } from '../services/database/queries/preferences';
import type { ReadonlyStore, StoreContext } from './store-context';

const PREFERENCE_KEY = 'currentMix';

const currentMixSchema = v.object({
  items: mixItemsSchema,
  /** The name of the starter or saved mix that the items came from. */
  name: v.nullable(v.string()),
  savedMixId: v.nullable(v.string()),
});

export type CurrentMix = v.InferOutput<typeof currentMixSchema>;

export const EMPTY_MIX: CurrentMix = { items: [], name: null, savedMixId: null };

/** The mix in the Mixer. It is kept across launches and while something else plays. */
export interface MixStore extends ReadonlyStore<CurrentMix> {
  replace(mix: CurrentMix): void;
  addSound(soundId: string, volume?: number): MixError | null;
  removeSound(soundId: string): void;
  /** Changes a volume during a drag without storing it; `commitVolumes` follows. */
  setVolume(soundId: string, volume: number): void;
  commitVolumes(): void;
}

export async function createMixStore({ database, trySave }: StoreContext): Promise<MixStore> {
  const storedMix = await readPreference(database, PREFERENCE_KEY, currentMixSchema);
  const store = createStore<CurrentMix>(() => storedMix ?? EMPTY_MIX);

  function saveMix(): void {
    void trySave(writePreference(database, PREFERENCE_KEY, store.getState()));
  }

  function replace(mix: CurrentMix): void {
    store.setState(mix.items.length > 0 ? mix : EMPTY_MIX);
    saveMix();
  }

  /** A starter mix's name stops describing the mix once its sounds change. */
  function replaceItems(items: CurrentMix['items']): void {
    const { name, savedMixId } = store.getState();
    replace({ items, name: savedMixId ? name : null, savedMixId });
  }

  return {
    ...store,
    replace,
    addSound(soundId, volume) {
      const result = addMixItem(store.getState().items, soundId, volume);
      if (!result.ok) return result.error;
      replaceItems(result.items);
      return null;
    },
    removeSound: (soundId) => replaceItems(removeMixItem(store.getState().items, soundId)),
    setVolume: (soundId, volume) =>
      store.setState(({ items }) => ({ items: setMixItemVolume(items, soundId, volume) })),
    commitVolumes: saveMix,
  };
}
