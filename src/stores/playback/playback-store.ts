import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import {
  MIX_SOURCE,
  resolveTracks,
  type PlaybackInputs,
  type PlaybackRefusal,
  type PlaybackSource,
  type TrackStatus,
} from '../../core/playback';
import { createSleepTimer, extendSleepTimer, type SleepTimer } from '../../core/sleep-timer';
import { i18n } from '../../locales/i18n';
import { createMixPlayer } from '../../services/audio/mix-player';
import type { CatalogStore } from '../catalog-store';
import type { DeviceStore } from '../device-store';
import type { MixStore } from '../mix-store';
import type { ReadonlyStore, StoreContext } from '../store-context';
import type { PlaybackSettingsStore } from './playback-settings-store';

export interface PlaybackState {
  source: PlaybackSource | null;
  /** "stopped" holds no audio resources; `source` remains, so that it can be played again. */
  status: 'stopped' | 'playing' | 'paused';
  timer: SleepTimer | null;
  trackStatuses: Partial<Record<string, TrackStatus>>;
}

export interface PlaybackStore extends ReadonlyStore<PlaybackState> {
  getInputs(): PlaybackInputs;
  isPlaying(source: PlaybackSource): boolean;
  /** Plays `source` in place of whatever is loaded. A refusal changes nothing. */
  play(source: PlaybackSource): PlaybackRefusal | null;
  resume(): PlaybackRefusal | null;
  pause(options?: { immediately: boolean }): void;
  /** Releases the audio and clears the timer. */
  stop(): void;
  retryTrack(soundId: string): void;
  startTimer(durationMin: number): SleepTimer;
  extendTimer(): void;
  cancelTimer(): void;
  /** Stops playback if the timer's deadline has passed, and returns whether it had. */
  stopIfTimerExpired(): boolean;
}

export interface PlaybackDependencies {
  catalog: CatalogStore;
  device: DeviceStore;
  entitlement: ReadonlyStore<{ isPremium: boolean }>;
  mix: MixStore;
  playbackSettings: PlaybackSettingsStore;
}

export function isSourcePlaying(state: PlaybackState, source: PlaybackSource): boolean {
  return state.status === 'playing' && shallow(state.source, source);
}

export function createPlaybackStore(
  { services, mediaCache, toast, addCleanup }: StoreContext,
  { catalog, device, entitlement, mix, playbackSettings }: PlaybackDependencies,
): PlaybackStore {
  const store = createStore<PlaybackState>(() => ({
    source: getIdleSource(),
    status: 'stopped',
    timer: null,
    trackStatuses: {},
  }));

  const player = createMixPlayer(services, mediaCache, {
    onTrackStatusChange: setTrackStatus,
    onTimerEnd: stop,
    onOutputError() {
      releaseAudio({ immediately: true });
      toast.show({ message: i18n.t('playback.outputError') });
    },
  });

  function getIdleSource(): PlaybackSource | null {
    return mix.getState().items.length > 0 ? MIX_SOURCE : null;
  }

  function getInputs(): PlaybackInputs {
    return {
      mixItems: mix.getState().items,
      soloVolume: playbackSettings.getState().soloVolume,
      soundsById: catalog.getState().soundsById,
      scenes: catalog.getState().scenes,
      isPremium: entitlement.getState().isPremium,
    };
  }

  function releaseAudio(options: { immediately: boolean }): void {
    player.stop(options);
    store.setState({ status: 'stopped', trackStatuses: {} });
  }

  function setTrackStatus(soundId: string, status: TrackStatus | null): void {
    const { [soundId]: _previousStatus, ...otherStatuses } = store.getState().trackStatuses;
    const trackStatuses = status ? { ...otherStatuses, [soundId]: status } : otherStatuses;
    store.setState({ trackStatuses });

    // With nothing left to hear, the app must not claim to play. The failures stay on screen.
    const statuses = Object.values(trackStatuses);
    if (statuses.length > 0 && statuses.every((each) => each?.kind === 'failed')) {
      player.stop({ immediately: false });
      store.setState({ status: 'stopped' });
    }
  }

  function setTimer(timer: SleepTimer | null): void {
    player.setTimer(timer);
    store.setState({ timer });
  }

  function stop(): void {
    releaseAudio({ immediately: false });
    setTimer(null);
  }

  function stopIfTimerExpired(): boolean {
    const { timer } = store.getState();
    const hasExpired = timer !== null && timer.endsAtMs <= Date.now();
    if (hasExpired) stop();
    return hasExpired;
  }

  function play(source: PlaybackSource): PlaybackRefusal | null {
    const result = resolveTracks(source, getInputs());
    if (!result.ok) return result.error;
    stopIfTimerExpired();
    store.setState(({ status, trackStatuses }) => ({
      source,
      status: 'playing',
      trackStatuses: status === 'stopped' ? {} : trackStatuses,
    }));
    player.play(result.tracks, playbackSettings.getState());
    return null;
  }

  function resume(): PlaybackRefusal | null {
    const { source } = store.getState();
    return source ? play(source) : 'unavailable';
  }

  /** Applies a change of the mix, a volume, the catalog or the entitlement. */
  function syncTracks(): void {
    const { source } = store.getState();
    const result = source && resolveTracks(source, getInputs());
    if (result?.ok) {
      player.setTracks(result.tracks);
      return;
    }
    releaseAudio({ immediately: false });
    store.setState({ source: getIdleSource() });
  }

  addCleanup(mix.subscribe(syncTracks));
  addCleanup(catalog.subscribe(syncTracks));
  addCleanup(entitlement.subscribe(syncTracks));
  addCleanup(
    playbackSettings.subscribe((settings, previousSettings) => {
      const needsNewSession = settings.allowsOtherAudio !== previousSettings.allowsOtherAudio;
      if (needsNewSession && store.getState().status === 'playing') resume();
      else syncTracks();
    }),
  );
  addCleanup(() => releaseAudio({ immediately: true }));
  device.onForeground(stopIfTimerExpired);

  return {
    ...store,
    getInputs,
    isPlaying: (source) => isSourcePlaying(store.getState(), source),
    play,
    resume,
    stop,
    stopIfTimerExpired,
    pause(options = { immediately: false }) {
      if (store.getState().status !== 'playing') return;
      player.pause(options);
      store.setState({ status: 'paused' });
    },
    retryTrack(soundId) {
      if (store.getState().status === 'playing') player.retry(soundId);
      else resume();
    },
    startTimer(durationMin) {
      const timer = createSleepTimer(durationMin, Date.now());
      setTimer(timer);
      return timer;
    },
    extendTimer() {
      const { timer } = store.getState();
      if (timer) setTimer(extendSleepTimer(timer, Date.now()));
    },
    cancelTimer: () => setTimer(null),
  };
}
