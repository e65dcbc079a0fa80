import * as v from 'valibot';

import { createJsonSchema } from '../../../core/json-schema';
import { mixItemsSchema } from '../../../core/mix';
import type { SavedMix } from '../../../core/saved-mix';
import type { SqlExecutor } from '../database';

const savedMixRowSchema = v.object({
  id: v.string(),
  name: v.string(),
  items: createJsonSchema(v.pipe(mixItemsSchema, v.minLength(1))),
  createdAt: v.string(),
  updatedAt: v.string(),
});

export function selectSavedMixes(database: SqlExecutor): Promise<SavedMix[]> {
  return database.select(
    savedMixRowSchema,
    `SELECT id, name, items, created_at AS createdAt, updated_at AS updatedAt
     FROM mixes ORDER BY created_at DESC, rowid DESC`,
  );
}

export function upsertSavedMix(database: SqlExecutor, mix: SavedMix): Promise<void> {
  return database.run(
    `INSERT INTO mixes (id, name, items, created_at, updated_at) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE
     SET name = excluded.name, items = excluded.items, updated_at = excluded.updated_at`,
    [mix.id, mix.name, JSON.stringify(mix.items), mix.createdAt, mix.updatedAt],
  );
}

/** A trigger deletes the mix's favorite in the same statement. */
export function deleteSavedMix(database: SqlExecutor, id: string): Promise<void> {
  return database.run('DELETE FROM mixes WHERE id = ?', [id]);
}
