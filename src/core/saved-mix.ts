import type { Favorite } from './favorite';
import type { MixItem } from './mix';

export const FREE_MIX_LIMIT = 3;

export interface SavedMix {
  id: string;
  name: string;
  items: MixItem[];
  createdAt: string;
  updatedAt: string;
}

export function canSaveMix(savedMixCount: number, isPremium: boolean): boolean {
  return isPremium || savedMixCount < FREE_MIX_LIMIT;
}

/** Compares sounds and volumes, in any order. */
export function areMixItemsEqual(items: MixItem[], otherItems: MixItem[]): boolean {
  return (
    items.length === otherItems.length &&
    items.every(({ soundId, volume }) =>
      otherItems.some((other) => other.soundId === soundId && other.volume === volume),
    )
  );
}

export interface MixListItem {
  mix: SavedMix;
  isFavorite: boolean;
}

/** Lists hearted mixes first, and keeps the order of `mixes` within each group. */
export function listMixes(mixes: SavedMix[], favorites: Favorite[]): MixListItem[] {
  const favoriteIds = new Set(
    favorites.filter(({ kind }) => kind === 'mix').map(({ refId }) => refId),
  );
  const items = mixes.map((mix) => ({ mix, isFavorite: favoriteIds.has(mix.id) }));
  return [...items.filter((item) => item.isFavorite), ...items.filter((item) => !item.isFavorite)];
}
