import type { Track, TrackStatus } from '../../core/playback';
import { getFadeSec, getRemainingSec, type SleepTimer } from '../../core/sleep-timer';
import type { MediaCache } from '../media-cache/media-cache';
import type { Services } from '../services';
import { createAudioEngine, type AudioEngine } from './audio-engine';
import type { SessionOptions } from './audio-session';
import { createTrackLoader, type TrackLoader } from './track-loader';

export interface MixPlayerEvents {
  onTrackStatusChange(soundId: string, status: TrackStatus | null): void;
  onTimerEnd(): void;
  /** The system refused the audio output, for example during a call. */
  onOutputError(): void;
}

/** Owns the audio context and the system's audio session from `play` until `stop`. */
export interface MixPlayer {
  play(tracks: Track[], options: SessionOptions): void;
  /** Changes what is playing without resuming. */
  setTracks(tracks: Track[]): void;
  setTimer(timer: SleepTimer | null): void;
  retry(soundId: string): void;
  pause(options: { immediately: boolean }): void;
  stop(options: { immediately: boolean }): void;
}

interface Playback {
  engine: AudioEngine;
  loader: TrackLoader;
  isPlaying: boolean;
  /** False until the audio clock is known to run; a ramp on a halted clock never ends. */
  isAudible: boolean;
}

export function createMixPlayer(
  { audioSession, createAudioContext }: Pick<Services, 'audioSession' | 'createAudioContext'>,
  mediaCache: MediaCache,
  events: MixPlayerEvents,
): MixPlayer {
  let playback: Playback | null = null;
  let timer: SleepTimer | null = null;
  // Keeps an engine from garbage collection while its output ramps down.
  const closingEngines = new Set<AudioEngine>();

  function openPlayback(): Playback {
    const engine = createAudioEngine(createAudioContext());
    const loader = createTrackLoader(engine, mediaCache, events.onTrackStatusChange);
    return { engine, loader, isPlaying: false, isAudible: false };
  }

  function scheduleFade({ engine }: Playback): void {
    engine.setSleepFade(
      timer && {
        remainingSec: getRemainingSec(timer, Date.now()),
        fadeSec: getFadeSec(timer),
        onEnd: events.onTimerEnd,
      },
    );
  }

  async function startOutput(current: Playback, options: SessionOptions): Promise<void> {
    const isExpected = (): boolean => playback === current && current.isPlaying;
    try {
      await audioSession.activate('ambient', options);
      if (isExpected()) await current.engine.startClock();
      if (!isExpected()) return;
      // The audio clock halts during a pause, so the deadline is mapped onto it again.
      scheduleFade(current);
      current.engine.unmute();
      current.isAudible = true;
    } catch {
      if (isExpected()) events.onOutputError();
    }
  }

  function silence(current: Playback, immediately: boolean, onSilent: () => Promise<void>): void {
    const shouldRamp = current.isAudible && !immediately;
    current.isPlaying = false;
    current.isAudible = false;
    // The output is already silent, so a failure to suspend or close it has no audible effect.
    const finish = (): void => void onSilent().catch(console.warn);
    if (shouldRamp) {
      current.engine.mute(finish);
    } else {
      current.engine.muteImmediately();
      finish();
    }
  }

  async function closeEngine(engine: AudioEngine): Promise<void> {
    closingEngines.delete(engine);
    try {
      await engine.close();
    } finally {
      if (!playback) await audioSession.release('ambient');
    }
  }

  return {
    play(tracks, options) {
      playback ??= openPlayback();
      playback.isPlaying = true;
      playback.loader.setTracks(tracks);
      for (const { soundId } of tracks) playback.loader.retry(soundId);
      void startOutput(playback, options);
    },

    setTracks: (tracks) => playback?.loader.setTracks(tracks),

    setTimer(nextTimer) {
      timer = nextTimer;
      if (playback?.isAudible) scheduleFade(playback);
    },

    retry: (soundId) => playback?.loader.retry(soundId),

    pause({ immediately }) {
      if (!playback) return;
      const pausedPlayback = playback;
      silence(pausedPlayback, immediately, async () => {
        if (pausedPlayback.isPlaying) return;
        pausedPlayback.engine.setSleepFade(null);
        await pausedPlayback.engine.stopClock();
      });
    },

    stop({ immediately }) {
      if (!playback) return;
      const stoppedPlayback = playback;
      playback = null;
      stoppedPlayback.loader.cancel();
      closingEngines.add(stoppedPlayback.engine);
      silence(stoppedPlayback, immediately, () => closeEngine(stoppedPlayback.engine));
    },
  };
}
