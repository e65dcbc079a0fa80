import { useShallow } from 'zustand/shallow';

import { getSoundIds } from '../core/mix';
import type { PlaybackSource } from '../core/playback';
import { summarizeSource, type SourceSummary } from '../stores/playback/source-summary';
import { useStoreState } from './use-application';

/** Subscribes to names and sounds only, so that a volume change renders nothing. */
export function useSourceSummary(source: PlaybackSource): SourceSummary {
  const catalog = useStoreState('catalog', (state) => state);
  const name = useStoreState('mix', (state) => state.name);
  const soundIds = useStoreState(
    'mix',
    useShallow((state) => getSoundIds(state.items)),
  );
  return summarizeSource(source, catalog, { name, soundIds });
}
