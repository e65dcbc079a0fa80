import type { Sound } from '../../core/catalog';
import { findFavorite } from '../../core/favorite';
import type { PlaybackSource, TrackStatus } from '../../core/playback';
import { useApplication, useStoreState } from '../../hooks/use-application';
import { usePlaybackActions } from '../../hooks/use-playback-actions';
import { isSourcePlaying } from '../../stores/playback/playback-store';

interface PlayerScreenModel {
  /** Undefined when the sound has been withdrawn. */
  sound: Sound | undefined;
  source: PlaybackSource;
  trackStatus: TrackStatus | undefined;
  isPlaying: boolean;
  isFavorite: boolean;
  toggleFavorite(): void;
  addSoundToMix(): void;
}

export function usePlayerScreen(soundId: string): PlayerScreenModel {
  const { services, stores } = useApplication();
  const { addToMix, openMixer } = usePlaybackActions();
  const source: PlaybackSource = { kind: 'sound', soundId };
  const sound = useStoreState('catalog', (state) => state.soundsById.get(soundId));

  return {
    sound,
    source,
    trackStatus: useStoreState('playback', (state) => state.trackStatuses[soundId]),
    isPlaying: useStoreState('playback', (state) => isSourcePlaying(state, source)),
    isFavorite: useStoreState(
      'favorites',
      (state) => findFavorite(state.favorites, 'sound', soundId) !== undefined,
    ),
    toggleFavorite() {
      services.haptics.playLightImpact();
      void stores.favorites.toggle('sound', soundId);
    },
    addSoundToMix() {
      // The sound joins the mix at the level at which it is heard.
      if (sound && addToMix(sound, stores.playbackSettings.getState().soloVolume)) openMixer();
    },
  };
}
