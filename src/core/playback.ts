import { findSounds, isLocked, type Scene, type SoundIndex } from './catalog';
import { getSoundIds, type MixItem } from './mix';
import { convertVolumeToGain } from './volume';

/** The one thing that is loaded: the Mixer's mix, a single sound or a scene. */
export type PlaybackSource =
  { kind: 'mix' } | { kind: 'sound'; soundId: string } | { kind: 'scene'; sceneId: string };

export const MIX_SOURCE: PlaybackSource = { kind: 'mix' };

export type PlaybackRefusal = 'premium_required' | 'unavailable';

/** One loop that the audio engine plays. */
export interface Track {
  soundId: string;
  audioUrl: string;
  gain: number;
}

export type TrackStatus =
  | { kind: 'loading'; progress: number }
  | { kind: 'ready' }
  | { kind: 'failed'; stage: 'download' | 'decode' };

export interface PlaybackInputs {
  mixItems: MixItem[];
  /** The volume of a single sound or a scene. */
  soloVolume: number;
  soundsById: SoundIndex;
  scenes: Scene[];
  isPremium: boolean;
}

type TrackResult = { ok: true; tracks: Track[] } | { ok: false; error: PlaybackRefusal };

/** A scene's first sound leads; the others play at this fraction of its volume. */
const SCENE_ACCOMPANIMENT_RATIO = 0.6;

export function findScene(source: PlaybackSource, scenes: Scene[]): Scene | undefined {
  return source.kind === 'scene' ? scenes.find(({ id }) => id === source.sceneId) : undefined;
}

function getSourceItems(source: PlaybackSource, inputs: PlaybackInputs): MixItem[] {
  switch (source.kind) {
    case 'mix':
      return inputs.mixItems;
    case 'sound':
      return [{ soundId: source.soundId, volume: inputs.soloVolume }];
    case 'scene':
      return (findScene(source, inputs.scenes)?.soundIds ?? []).map((soundId, index) => ({
        soundId,
        volume: inputs.soloVolume * (index === 0 ? 1 : SCENE_ACCOMPANIMENT_RATIO),
      }));
  }
}

export function isMixLocked(items: MixItem[], soundsById: SoundIndex, isPremium: boolean): boolean {
  return findSounds(soundsById, getSoundIds(items)).some((sound) => isLocked(sound, isPremium));
}

/** Every path to the audio engine passes this check. Withdrawn sounds are skipped. */
export function resolveTracks(source: PlaybackSource, inputs: PlaybackInputs): TrackResult {
  const { soundsById, scenes, isPremium } = inputs;
  const items = getSourceItems(source, inputs);
  const scene = findScene(source, scenes);
  if ((scene && isLocked(scene, isPremium)) || isMixLocked(items, soundsById, isPremium)) {
    return { ok: false, error: 'premium_required' };
  }
  const tracks = items.flatMap(({ soundId, volume }) => {
    const sound = soundsById.get(soundId);
    return sound ? { soundId, audioUrl: sound.audioUrl, gain: convertVolumeToGain(volume) } : [];
  });
  return tracks.length > 0 ? { ok: true, tracks } : { ok: false, error: 'unavailable' };
}
