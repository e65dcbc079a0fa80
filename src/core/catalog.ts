import * as v from 'valibot';

import { mixItemsSchema } from './mix';
import { matchesQuery } from './text-search';

const SOUND_CATEGORIES = ['nature', 'meditation', 'whitenoise', 'asmr', 'other'] as const;
export type SoundCategory = (typeof SOUND_CATEGORIES)[number];

const soundSchema = v.object({
  id: v.string(),
  name: v.string(),
  description: v.string(),
  // A category that is newer than this app is listed under "other".
  category: v.fallback(v.picklist(SOUND_CATEGORIES), 'other'),
  audioUrl: v.string(),
  imageUrl: v.string(),
  thumbnailUrl: v.string(),
  durationSec: v.number(),
  premium: v.boolean(),
});

const sceneSchema = v.object({
  id: v.string(),
  name: v.string(),
  videoUrl: v.nullable(v.string()),
  imageUrl: v.string(),
  soundIds: v.array(v.string()),
  premium: v.boolean(),
});

const starterMixSchema = v.object({ id: v.string(), name: v.string(), items: mixItemsSchema });

export const catalogSchema = v.object({
  sounds: v.array(soundSchema),
  scenes: v.array(sceneSchema),
  starterMixes: v.array(starterMixSchema),
});

export type Sound = v.InferOutput<typeof soundSchema>;
export type Scene = v.InferOutput<typeof sceneSchema>;
export type StarterMix = v.InferOutput<typeof starterMixSchema>;
export type Catalog = v.InferOutput<typeof catalogSchema>;
export type SoundIndex = ReadonlyMap<string, Sound>;

export interface SoundGroup {
  category: SoundCategory;
  sounds: Sound[];
}

export function indexSounds(sounds: Sound[]): SoundIndex {
  return new Map(sounds.map((sound) => [sound.id, sound]));
}

/** Returns the sounds for `soundIds` in order, without the withdrawn ones. */
export function findSounds(soundsById: SoundIndex, soundIds: string[]): Sound[] {
  return soundIds.flatMap((soundId) => soundsById.get(soundId) ?? []);
}

/** Groups the sounds that match `query` by category, in the order of SOUND_CATEGORIES. */
export function groupSounds(sounds: Sound[], query: string): SoundGroup[] {
  const matches = sounds.filter(({ name, description }) =>
    matchesQuery(`${name} ${description}`, query),
  );
  return SOUND_CATEGORIES.map((category) => ({
    category,
    sounds: matches.filter((sound) => sound.category === category),
  })).filter((group) => group.sounds.length > 0);
}

export function isLocked(item: { premium: boolean }, isPremium: boolean): boolean {
  return item.premium && !isPremium;
}
