import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { isLocked, type Sound } from '../core/catalog';
import {
  MIX_SOURCE,
  resolveTracks,
  type PlaybackRefusal,
  type PlaybackSource,
} from '../core/playback';
import { EMPTY_MIX, type CurrentMix } from '../stores/mix-store';
import { useAppNavigation } from './use-app-navigation';
import { useApplication } from './use-application';

/** The actions that return a boolean return false after they have explained a refusal. */
export interface PlaybackActions {
  play(source: PlaybackSource): boolean;
  /** Pauses `source` if it is playing, and plays it otherwise. */
  togglePlayback(source: PlaybackSource): void;
  /** Plays `sound` alone and shows it full screen. */
  openSound(sound: Sound): void;
  /** Replaces the Mixer's mix and plays it. */
  playMix(mix: CurrentMix): boolean;
  addToMix(sound: Sound, volume?: number): boolean;
  /** Offers Undo. */
  removeFromMix(soundId: string): void;
  /** Offers Undo. */
  clearMix(): void;
  openMixer(): void;
}

export function usePlaybackActions(): PlaybackActions {
  const { services, stores } = useApplication();
  const navigation = useAppNavigation();
  const { t } = useTranslation();

  return useMemo(() => {
    const { catalog, entitlement, mix, playback, toast } = stores;

    function explainRefusal(refusal: PlaybackRefusal, source: PlaybackSource): void {
      if (refusal === 'premium_required') navigation.navigate('Paywall', { reason: source.kind });
      else toast.show({ message: t('playback.unavailable') });
    }

    function play(source: PlaybackSource): boolean {
      const refusal = playback.play(source);
      if (refusal) explainRefusal(refusal, source);
      return refusal === null;
    }

    function openMixer(): void {
      navigation.navigate('Tabs', { screen: 'Mixer' }, { pop: true });
    }

    function changeMixWithUndo(message: string, changeMix: () => void): void {
      const previousMix = mix.getState();
      const wasPlaying = playback.isPlaying(MIX_SOURCE);
      function undoChange(): void {
        mix.replace(previousMix);
        if (wasPlaying) play(MIX_SOURCE);
      }
      changeMix();
      toast.show({ message, action: { label: t('undo'), onPress: undoChange } });
    }

    return {
      play,
      openMixer,

      togglePlayback(source) {
        if (playback.isPlaying(source)) playback.pause();
        else play(source);
      },

      openSound({ id: soundId }) {
        if (play({ kind: 'sound', soundId })) navigation.navigate('Player', { soundId });
      },

      playMix(nextMix) {
        const inputs = { ...playback.getInputs(), mixItems: nextMix.items };
        const result = resolveTracks(MIX_SOURCE, inputs);
        if (!result.ok) {
          explainRefusal(result.error, MIX_SOURCE);
          return false;
        }
        mix.replace(nextMix);
        return play(MIX_SOURCE);
      },

      addToMix(sound, volume) {
        if (isLocked(sound, entitlement.getState().isPremium)) {
          navigation.navigate('Paywall', { reason: 'sound' });
          return false;
        }
        const error = mix.addSound(sound.id, volume);
        if (error) {
          toast.show({
            message:
              error === 'mix_full'
                ? t('playback.mixFull')
                : t('playback.duplicateSound', { name: sound.name }),
            action: { label: t('playback.openMixer'), onPress: openMixer },
          });
          return false;
        }
        services.haptics.playLightImpact();
        return play(MIX_SOURCE);
      },

      removeFromMix(soundId) {
        const name = catalog.getState().soundsById.get(soundId)?.name ?? t('playback.sound');
        changeMixWithUndo(t('playback.soundRemoved', { name }), () => mix.removeSound(soundId));
      },

      clearMix: () => changeMixWithUndo(t('playback.mixCleared'), () => mix.replace(EMPTY_MIX)),
    };
  }, [navigation, services, stores, t]);
}
