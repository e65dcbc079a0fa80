import { favoriteSchema, type Favorite } from '../../../core/favorite';
import type { SqlExecutor } from '../database';

export function selectFavorites(database: SqlExecutor): Promise<Favorite[]> {
  return database.select(
    favoriteSchema,
    `SELECT id, kind, ref_id AS refId, added_at AS addedAt
     FROM favorites ORDER BY added_at DESC, rowid DESC`,
  );
}

export function insertFavorite(database: SqlExecutor, favorite: Favorite): Promise<void> {
  return database.run(
    'INSERT OR REPLACE INTO favorites (id, kind, ref_id, added_at) VALUES (?, ?, ?, ?)',
    [favorite.id, favorite.kind, favorite.refId, favorite.addedAt],
  );
}

export function deleteFavorite(database: SqlExecutor, id: string): Promise<void> {
  return database.run('DELETE FROM favorites WHERE id = ?', [id]);
}
