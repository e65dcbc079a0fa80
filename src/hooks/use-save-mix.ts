import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { findSounds } from '../core/catalog';
import { getSoundIds, type MixItem } from '../core/mix';
import { createUniqueMixName, suggestMixName } from '../core/mix-name';
import { areMixItemsEqual, type SavedMix } from '../core/saved-mix';
import { useAppNavigation } from './use-app-navigation';
import { useApplication, useStoreState } from './use-application';

/** The actions resolve to false when the sheet should stay open, since nothing was stored. */
interface SaveMixModel {
  /** The saved mix that the Mixer was loaded from. */
  loadedMix: SavedMix | undefined;
  isSaved: boolean;
  takenNames: string[];
  suggestName(): string;
  saveAsNew(name: string): Promise<boolean>;
  updateMix(mix: SavedMix): Promise<boolean>;
}

export function useSaveMix(): SaveMixModel {
  const { t } = useTranslation('savedMixes');
  const navigation = useAppNavigation();
  const { services, stores } = useApplication();
  const { catalog, entitlement, mix, savedMixes, toast } = stores;
  const mixes = useStoreState('savedMixes', (state) => state.mixes);
  const savedMixId = useStoreState('mix', (state) => state.savedMixId);
  const loadedMix = mixes.find(({ id }) => id === savedMixId);
  const isSaved = useStoreState(
    'mix',
    (state) => !!loadedMix && areMixItemsEqual(state.items, loadedMix.items),
  );
  const takenNames = mixes.map(({ name }) => name);
  /** The name typed for a mix that the free limit refused. */
  const refusedDraft = useRef<{ name: string; items: MixItem[] } | null>(null);

  function confirmSave(message: string): void {
    services.haptics.playLightImpact();
    toast.show({ message });
  }

  function saveAfterPurchase(name: string, items: MixItem[]): void {
    refusedDraft.current = { name, items };
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      if (entitlement.getState().isPremium) void createMix(name, items);
    });
    navigation.navigate('Paywall', { reason: 'mixLimit' });
  }

  async function createMix(name: string, items: MixItem[]): Promise<boolean> {
    const result = await savedMixes.create(name, items);
    if (result.ok) {
      refusedDraft.current = null;
      confirmSave(t('savedToast', { name: result.mix.name }));
      return true;
    }
    if (result.error !== 'limit_reached') return false;
    saveAfterPurchase(name, items);
    return true;
  }

  return {
    loadedMix,
    isSaved,
    takenNames,

    suggestName() {
      const { items, name } = mix.getState();
      const draft = refusedDraft.current;
      if (draft && areMixItemsEqual(draft.items, items)) return draft.name;
      const sounds = findSounds(catalog.getState().soundsById, getSoundIds(items));
      const starterName = loadedMix ? null : name;
      const baseName = starterName ?? suggestMixName(sounds.map((sound) => sound.name));
      return createUniqueMixName(baseName, takenNames);
    },

    saveAsNew: (name) => createMix(name, mix.getState().items),

    async updateMix(savedMix) {
      const result = await savedMixes.update(savedMix, { items: mix.getState().items });
      if (result.ok) confirmSave(t('updatedToast', { name: result.mix.name }));
      return result.ok;
    },
  };
}
