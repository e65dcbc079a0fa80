import type { SqlConnection } from '../database';
import { createPreferences } from './001-preferences';
import { createLibrary } from './002-library';
import { createReminders } from './003-reminders';
import { createChat } from './004-chat';
import { createNotesAndTasks } from './005-notes-and-tasks';

/** The schema version is the number of applied migrations. A released one is never edited. */
export const MIGRATIONS = [
  createPreferences,
  createLibrary,
  createReminders,
  createChat,
  createNotesAndTasks,
];

export async function applyMigrations(
  connection: SqlConnection,
  migrations: string[] = MIGRATIONS,
): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new Error(`Schema version ${version} is newer than the supported ${migrations.length}.`);
  }
  if (version === migrations.length) return;

  await connection.withTransactionAsync(async () => {
    for (const migration of migrations.slice(version)) await connection.execAsync(migration);
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
