import * as v from 'valibot';

import { createJsonSchema } from '../../../core/json-schema';
import type { Database, SqlExecutor } from '../database';

/** Every table except `preferences`, which also holds tokens and caches. */
const USER_TABLES = [
  'alarms',
  'chat_conversations',
  'chat_messages',
  'favorites',
  'mixes',
  'notes',
  'tasks',
  'water_log',
];

/** The preferences that are the user's data. A key is exported only once it is listed here. */
const USER_PREFERENCE_KEYS = [
  'chatDraft',
  'currentMix',
  'notesScreen',
  'playbackSettings',
  'quoteSettings',
  'waterSettings',
  'weatherCity',
];

const DERIVED_COLUMNS = ['search_text', 'sequence'];
const BOOLEAN_COLUMNS = ['done', 'enabled', 'is_crisis'];
const JSON_COLUMNS = ['days', 'items'];

const rowSchema = v.record(v.string(), v.unknown());
const preferenceSchema = v.object({ key: v.string(), value: v.unknown() });
const jsonSchema = createJsonSchema(v.unknown());

type Row = Record<string, unknown>;

function toCamelCase(name: string): string {
  return name.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase());
}

/** A corrupt value is returned as it is stored, so that the export loses nothing. */
function decodeJson(value: unknown): unknown {
  const result = v.safeParse(jsonSchema, value);
  return result.success ? result.output : value;
}

function decodeValue(column: string, value: unknown): unknown {
  if (BOOLEAN_COLUMNS.includes(column)) return Boolean(value);
  return JSON_COLUMNS.includes(column) ? decodeJson(value) : value;
}

function decodeRow(row: Row): Row {
  return Object.fromEntries(
    Object.entries(row)
      .filter(([column]) => !DERIVED_COLUMNS.includes(column))
      .map(([column, value]) => [toCamelCase(column), decodeValue(column, value)]),
  );
}

async function selectUserPreferences(database: SqlExecutor): Promise<Row> {
  const rows = await database.select(
    preferenceSchema,
    'SELECT key, value FROM preferences WHERE key IN (SELECT value FROM json_each(?)) ORDER BY key',
    [JSON.stringify(USER_PREFERENCE_KEYS)],
  );
  return Object.fromEntries(rows.map(({ key, value }) => [key, decodeJson(value)]));
}

/** Returns one consistent snapshot of the user's data, by table name in camel case. */
export async function selectUserData(database: Database): Promise<Record<string, unknown>> {
  const userData: Record<string, unknown> = {};
  await database.runTransaction(async (transaction) => {
    userData.preferences = await selectUserPreferences(transaction);
    for (const table of USER_TABLES) {
      const rows = await transaction.select(rowSchema, `SELECT * FROM ${table} ORDER BY rowid`);
      userData[toCamelCase(table)] = rows.map(decodeRow);
    }
  });
  return userData;
}

/**
 * Empties every table, and leaves none of the deleted text in the file or its write-ahead log.
 * It changes the connection's settings, so close `database` afterwards.
 */
export async function eraseDatabase(database: Database): Promise<void> {
  // VACUUM drops the freed pages. Zeroing them first would need as much free space as they fill.
  await database.select(rowSchema, 'PRAGMA secure_delete = OFF');
  await database.run('PRAGMA foreign_keys = OFF');
  await database.runTransaction(async (transaction) => {
    const tables = await transaction.select(
      v.object({ name: v.string() }),
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
    );
    for (const { name } of tables) await transaction.run(`DELETE FROM "${name}"`);
  });
  await database.run('VACUUM');
  await database.select(rowSchema, 'PRAGMA wal_checkpoint(TRUNCATE)');
}
