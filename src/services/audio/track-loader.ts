import pLimit from 'p-limit';

import type { Track, TrackStatus } from '../../core/playback';
import type { MediaCache } from '../media-cache/media-cache';
import type { AudioEngine } from './audio-engine';

export interface TrackLoader {
  /** Starts, stops and adjusts loops to match `tracks`. Unchanged loops are not touched. */
  setTracks(tracks: Track[]): void;
  /** Loads `soundId` again if it has failed. */
  retry(soundId: string): void;
  /** Discards the results of loads in progress. */
  cancel(): void;
}

interface Slot {
  track: Track;
  hasFailed: boolean;
}

export function createTrackLoader(
  engine: AudioEngine,
  mediaCache: MediaCache,
  onStatusChange: (soundId: string, status: TrackStatus | null) => void,
): TrackLoader {
  const slots = new Map<string, Slot>();
  // Decoding needs twice the loop's size in memory, so files take turns.
  const enqueueDecode = pLimit(1);

  async function loadSlot(slot: Slot): Promise<void> {
    const { soundId, audioUrl } = slot.track;
    const isCurrent = (): boolean => slots.get(soundId) === slot;
    const reportStatus = (status: TrackStatus): void => {
      slot.hasFailed = status.kind === 'failed';
      if (isCurrent()) onStatusChange(soundId, status);
    };

    let stage: 'download' | 'decode' = 'download';
    reportStatus({ kind: 'loading', progress: 0 });
    try {
      const fileUri = await mediaCache.getFileUri(audioUrl, (progress) =>
        reportStatus({ kind: 'loading', progress }),
      );
      stage = 'decode';
      await enqueueDecode(async () => {
        if (!isCurrent()) return;
        const buffer = await engine.decode(fileUri);
        if (isCurrent()) engine.startLoop(soundId, buffer, slot.track.gain);
      });
      reportStatus({ kind: 'ready' });
    } catch {
      if (stage === 'decode' && isCurrent()) await mediaCache.evict(audioUrl).catch(() => {});
      reportStatus({ kind: 'failed', stage });
    }
  }

  function addSlot(track: Track): void {
    const slot = { track, hasFailed: false };
    slots.set(track.soundId, slot);
    void loadSlot(slot);
  }

  return {
    setTracks(tracks) {
      const removedSoundIds = [...slots.keys()].filter(
        (soundId) => !tracks.some((track) => track.soundId === soundId),
      );
      for (const track of tracks) {
        const slot = slots.get(track.soundId);
        if (!slot) {
          addSlot(track);
          continue;
        }
        if (slot.track.gain !== track.gain) engine.setLoopGain(track.soundId, track.gain);
        slot.track = track;
      }
      for (const soundId of removedSoundIds) {
        slots.delete(soundId);
        engine.stopLoop(soundId);
        onStatusChange(soundId, null);
      }
    },

    retry(soundId) {
      const slot = slots.get(soundId);
      if (slot?.hasFailed) addSlot(slot.track);
    },

    cancel: () => slots.clear(),
  };
}
