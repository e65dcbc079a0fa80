import * as v from 'valibot';

import { openDatabase } from '../../src/services/database/database';
import { applyMigrations, MIGRATIONS } from '../../src/services/database/migrations';
import { readPreference, writePreference } from '../../src/services/database/queries/preferences';
import { createSqlConnection } from '../fakes/sql-connection';

function getSchemaVersion({ sqlite }) {
  return sqlite.prepare('PRAGMA user_version').get().user_version;
}

function getSchemaSql({ sqlite }) {
  return sqlite.prepare('SELECT sql FROM sqlite_schema ORDER BY name').all();
}

test('migrating one version at a time equals a fresh schema', async () => {
  const [upgraded, fresh] = [createSqlConnection(), createSqlConnection()];

  for (let version = 1; version <= MIGRATIONS.length; version += 1) {
    await applyMigrations(upgraded, MIGRATIONS.slice(0, version));
  }
  await applyMigrations(fresh);

  expect(getSchemaSql(upgraded)).toEqual(getSchemaSql(fresh));
});

test('a failed migration changes nothing', async () => {
  const connection = createSqlConnection();
  await applyMigrations(connection);
  const schemaSql = getSchemaSql(connection);

  const migration = applyMigrations(connection, [...MIGRATIONS, 'DROP TABLE preferences; INVALID']);

  await expect(migration).rejects.toThrow('syntax error');
  expect(getSchemaSql(connection)).toEqual(schemaSql);
  expect(getSchemaVersion(connection)).toBe(MIGRATIONS.length);
});

test("a newer app's database is refused", async () => {
  const connection = createSqlConnection();
  connection.sqlite.exec('PRAGMA user_version = 999');

  await expect(openDatabase(connection, jest.fn())).rejects.toThrow('Schema version 999');
});

test('a corrupt row is reported, skipped and kept', async () => {
  const connection = createSqlConnection();
  const onCorruptRow = jest.fn();
  const database = await openDatabase(connection, onCorruptRow);
  await database.run(`INSERT INTO preferences VALUES ('volume', '{cut')`);

  expect(await readPreference(database, 'volume', v.number())).toBeNull();
  expect(onCorruptRow).toHaveBeenCalledTimes(1);
  expect(connection.sqlite.prepare('SELECT * FROM preferences').all()).toHaveLength(1);
});

test("a write does not roll back with another caller's transaction", async () => {
  const database = await openDatabase(createSqlConnection(), jest.fn());

  await Promise.allSettled([
    database.runTransaction((transaction) => transaction.run('INVALID')),
    writePreference(database, 'volume', 40),
  ]);

  expect(await readPreference(database, 'volume', v.number())).toBe(40);
});
