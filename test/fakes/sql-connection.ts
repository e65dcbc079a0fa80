import { DatabaseSync } from 'node:sqlite';

/** Real SQLite behind expo-sqlite's interface. Closing keeps the data, as a file would. */
export function createSqlConnection(path = ':memory:') {
  const sqlite = new DatabaseSync(path, { enableForeignKeyConstraints: false });
  return {
    sqlite,
    execAsync: async (sql) => sqlite.exec(sql),
    runAsync: async (sql, parameters) => sqlite.prepare(sql).run(...parameters),
    getAllAsync: async (sql, parameters) =>
      Array.from(sqlite.prepare(sql).all(...parameters), (row) => ({ ...row })),
    async withTransactionAsync(task) {
      sqlite.exec('BEGIN');
      try {
        await task();
        sqlite.exec('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      }
    },
    closeAsync: async () => {},
  };
}
