import * as v from 'valibot';

import { clampVolume, DEFAULT_VOLUME, MAX_VOLUME } from './volume';

export const MAX_MIX_SIZE = 3;

export const volumeSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_VOLUME));

export const mixItemsSchema = v.pipe(
  v.array(v.object({ soundId: v.string(), volume: volumeSchema })),
  v.maxLength(MAX_MIX_SIZE),
);

export type MixItem = v.InferOutput<typeof mixItemsSchema>[number];
export type MixError = 'mix_full' | 'duplicate_sound';
type AddResult = { ok: true; items: MixItem[] } | { ok: false; error: MixError };

export function hasMixItem(items: MixItem[], soundId: string): boolean {
  return items.some((item) => item.soundId === soundId);
}

export function getSoundIds(items: MixItem[]): string[] {
  return items.map((item) => item.soundId);
}

export function addMixItem(items: MixItem[], soundId: string, volume = DEFAULT_VOLUME): AddResult {
  if (hasMixItem(items, soundId)) return { ok: false, error: 'duplicate_sound' };
  if (items.length >= MAX_MIX_SIZE) return { ok: false, error: 'mix_full' };
  return { ok: true, items: [...items, { soundId, volume }] };
}

export function removeMixItem(items: MixItem[], soundId: string): MixItem[] {
  return items.filter((item) => item.soundId !== soundId);
}

export function setMixItemVolume(items: MixItem[], soundId: string, volume: number): MixItem[] {
  return items.map((item) =>
    item.soundId === soundId ? { soundId, volume: clampVolume(volume) } : item,
  );
}
