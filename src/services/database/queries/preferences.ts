import * as v from 'valibot';

import { createJsonSchema } from '../../../core/json-schema';
import type { SqlExecutor } from '../database';

/** Returns the value stored under `key`, or null when there is none that satisfies `schema`. */
export async function readPreference<Value>(
  database: SqlExecutor,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): Promise<Value | null> {
  const [row] = await database.select(
    v.object({ value: createJsonSchema(schema) }),
    'SELECT value FROM preferences WHERE key = ?',
    [key],
  );
  return row ? row.value : null;
}

export function writePreference(database: SqlExecutor, key: string, value: unknown): Promise<void> {
  return database.run('INSERT OR REPLACE INTO preferences (key, value) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}

export function deletePreference(database: SqlExecutor, key: string): Promise<void> {
  return database.run('DELETE FROM preferences WHERE key = ?', [key]);
}
