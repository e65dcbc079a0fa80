import { createStore } from 'zustand/vanilla';

import { RING_DURATION_MS, type AlarmSoundId } from '../../core/alarm';
import { i18n } from '../../locales/i18n';
import { createAlarmSoundPlayer, type AlarmClip } from '../../services/audio/alarm-sound-player';
import type { BaseStores } from '../base-stores';
import type { ReadonlyStore, StoreContext } from '../store-context';
import { createTaskQueue } from './task-queue';

/** The files begin very quietly, so a preview starts in the middle. */
const PREVIEW_RANGE = { offsetSec: 30, durationSec: 8 };

interface AlarmSoundState {
  previewSoundId: AlarmSoundId | null;
}

/** Plays alarm sounds inside the app. Ambient playback pauses, and resumes after a preview only. */
export interface AlarmSoundStore extends ReadonlyStore<AlarmSoundState> {
  preview(soundId: AlarmSoundId): void;
  stopPreview(): void;
  /** Plays the rest of an alarm that began `elapsedMs` ago. */
  ring(soundId: AlarmSoundId, elapsedMs: number): void;
  /** Pauses everything that the app plays, for an alarm that the system is sounding. */
  yieldToSystemAlarm(): void;
  stop(): void;
}

export function createAlarmSoundStore(
  context: StoreContext,
  { device, playback, playbackSettings }: BaseStores,
): AlarmSoundStore {
  const { audioSession } = context.services;
  const player = createAlarmSoundPlayer(context.services);
  const enqueue = createTaskQueue(context);
  const store = createStore<AlarmSoundState>(() => ({ previewSoundId: null }));
  let currentClip: AlarmClip | null = null;
  let shouldResumePlayback = false;

  function play(clip: AlarmClip): void {
    currentClip = clip;
    playback.pause({ immediately: true });
    function stopClip(): void {
      if (currentClip === clip) stop();
    }
    enqueue(async () => {
      if (currentClip !== clip) return;
      await audioSession.activate('alarm', playbackSettings.getState());
      await player.play(clip, stopClip);
    }).catch(() => {
      context.toast.show({ message: i18n.t('playback.outputError') });
      stopClip();
    });
  }

  async function releaseAudio(): Promise<void> {
    await player.stop();
    if (currentClip) return;
    if (shouldResumePlayback && playback.getState().status === 'paused') playback.resume();
    shouldResumePlayback = false;
    await audioSession.release('alarm');
  }

  function stop(): void {
    if (!currentClip) return;
    currentClip = null;
    store.setState({ previewSoundId: null });
    enqueue(releaseAudio).catch(console.warn);
  }

  function stopPreview(): void {
    if (store.getState().previewSoundId) stop();
  }

  context.addCleanup(device.subscribe(({ isForeground }) => isForeground || stopPreview()));
  context.addCleanup(stop);

  return {
    ...store,
    preview(soundId) {
      shouldResumePlayback ||= playback.getState().status === 'playing';
      store.setState({ previewSoundId: soundId });
      play({ soundId, ...PREVIEW_RANGE });
    },
    ring(soundId, elapsedMs) {
      shouldResumePlayback = false;
      store.setState({ previewSoundId: null });
      play({
        soundId,
        offsetSec: elapsedMs / 1000,
        durationSec: (RING_DURATION_MS - elapsedMs) / 1000,
      });
    },
    yieldToSystemAlarm() {
      shouldResumePlayback = false;
      stop();
      playback.pause();
    },
    stopPreview,
    stop,
  };
}
