import { useTranslation } from 'react-i18next';

import { findSounds, type Sound } from '../../core/catalog';
import { getSoundIds } from '../../core/mix';
import { isMixLocked } from '../../core/playback';
import type { SavedMix } from '../../core/saved-mix';
import { useStoreState } from '../../hooks/use-application';

interface MixSummary {
  sounds: Sound[];
  /** Names every slot; a withdrawn sound reads "Unavailable". */
  detail: string;
  isLocked: boolean;
}

export function useMixSummary({ items }: SavedMix): MixSummary {
  const { t } = useTranslation();
  const soundsById = useStoreState('catalog', (state) => state.soundsById);
  const soundIds = getSoundIds(items);
  return {
    sounds: findSounds(soundsById, soundIds),
    detail: soundIds.map((id) => soundsById.get(id)?.name ?? t('unavailable')).join(' · '),
    isLocked: useStoreState('entitlement', (state) =>
      isMixLocked(items, soundsById, state.isPremium),
    ),
  };
}
