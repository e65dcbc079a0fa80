import { findSounds, type Scene, type Sound, type SoundIndex } from '../../core/catalog';
import { findScene, type PlaybackSource } from '../../core/playback';
import { i18n } from '../../locales/i18n';

export interface SourceSummary {
  title: string;
  subtitle: string;
  sounds: Sound[];
}

export function joinSoundNames(sounds: Sound[]): string {
  return sounds.map((sound) => sound.name).join(' · ') || i18n.t('unavailable');
}

/** Describes `source` for the mini player and the lock screen. */
export function summarizeSource(
  source: PlaybackSource,
  catalog: { soundsById: SoundIndex; scenes: Scene[] },
  mix: { name: string | null; soundIds: string[] },
): SourceSummary {
  if (source.kind === 'sound') {
    const sounds = findSounds(catalog.soundsById, [source.soundId]);
    return { title: joinSoundNames(sounds), subtitle: sounds[0]?.description ?? '', sounds };
  }
  const { name, soundIds } = findScene(source, catalog.scenes) ?? mix;
  const sounds = findSounds(catalog.soundsById, soundIds);
  return { title: name ?? i18n.t('playback.yourMix'), subtitle: joinSoundNames(sounds), sounds };
}
