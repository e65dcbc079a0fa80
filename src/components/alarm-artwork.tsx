import type { ReactElement } from 'react';

import type { AlarmSoundId } from '../core/alarm';
import { useStoreState } from '../hooks/use-application';
import { Artwork } from './artwork';

const catalogIdsByAlarmSound: Record<AlarmSoundId, string> = {
  morning_birds: 'birds',
  soft_piano: 'piano',
  singing_bowl: 'singing-bowl',
  gentle_chimes: 'wind-chimes',
};

interface AlarmArtworkProps {
  soundId: AlarmSoundId;
  isFullSize?: boolean;
}

/** The image of the catalog sound that resembles an alarm sound. It covers its parent. */
export function AlarmArtwork({ soundId, isFullSize }: AlarmArtworkProps): ReactElement | null {
  const sound = useStoreState('catalog', (state) =>
    state.soundsById.get(catalogIdsByAlarmSound[soundId]),
  );
  if (!sound) return null;
  return isFullSize ? (
    <Artwork url={sound.imageUrl} placeholderUrl={sound.thumbnailUrl} />
  ) : (
    <Artwork url={sound.thumbnailUrl} />
  );
}
