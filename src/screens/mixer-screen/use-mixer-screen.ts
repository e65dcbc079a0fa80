import { useShallow } from 'zustand/shallow';

import type { Sound } from '../../core/catalog';
import { getSoundIds, MAX_MIX_SIZE } from '../../core/mix';
import { MIX_SOURCE } from '../../core/playback';
import { useStoreState } from '../../hooks/use-application';
import { useSourceSummary } from '../../hooks/use-source-summary';

interface MixerScreenModel {
  name: string;
  /** One per slot, withdrawn sounds included. */
  soundIds: string[];
  availableSounds: Sound[];
  emptySlotCount: number;
}

export function useMixerScreen(): MixerScreenModel {
  const { title, sounds } = useSourceSummary(MIX_SOURCE);
  const soundIds = useStoreState(
    'mix',
    useShallow((state) => getSoundIds(state.items)),
  );
  return {
    name: title,
    soundIds,
    availableSounds: sounds,
    emptySlotCount: MAX_MIX_SIZE - soundIds.length,
  };
}
