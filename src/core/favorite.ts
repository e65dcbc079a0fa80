import * as v from 'valibot';

export const favoriteSchema = v.object({
  id: v.string(),
  kind: v.picklist(['sound', 'mix']),
  refId: v.string(),
  addedAt: v.string(),
});

export type Favorite = v.InferOutput<typeof favoriteSchema>;

export function findFavorite(
  favorites: Favorite[],
  kind: Favorite['kind'],
  refId: string,
): Favorite | undefined {
  return favorites.find((favorite) => favorite.kind === kind && favorite.refId === refId);
}
