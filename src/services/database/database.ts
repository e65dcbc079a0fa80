import pLimit from 'p-limit';
import * as v from 'valibot';

import { applyMigrations } from './migrations';

// The page cache may grow to 32 MB, so that a search does not read every note again per keystroke.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -32000;
`;

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that Lowtide uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

export interface SqlExecutor {
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  /** Returns the rows that satisfy `rowSchema`. Any other row is reported, skipped and kept. */
  select<Row>(
    rowSchema: v.GenericSchema<unknown, Row>,
    sql: string,
    parameters?: SqlValue[],
  ): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /** Runs `task` atomically. It must use its argument: the database itself waits for it. */
  runTransaction(task: (transaction: SqlExecutor) => Promise<void>): Promise<void>;
  close(): Promise<void>;
}

function createExecutor(connection: SqlConnection, onCorruptRow: () => void): SqlExecutor {
  return {
    async run(sql, parameters = []) {
      await connection.runAsync(sql, parameters);
    },
    async select(rowSchema, sql, parameters = []) {
      const rows = await connection.getAllAsync(sql, parameters);
      const results = rows.map((row) => v.safeParse(rowSchema, row));
      if (results.some((result) => !result.success)) onCorruptRow();
      return results.filter((result) => result.success).map((result) => result.output);
    },
  };
}

/** Migrates the database. Calls are queued, since any query would join an open transaction. */
export async function openDatabase(
  connection: SqlConnection,
  onCorruptRow: () => void,
): Promise<Database> {
  try {
    await connection.execAsync(CONNECTION_PRAGMAS);
    await applyMigrations(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  const executor = createExecutor(connection, onCorruptRow);
  const enqueue = pLimit(1);
  return {
    run: (sql, parameters) => enqueue(() => executor.run(sql, parameters)),
    select: (rowSchema, sql, parameters) =>
      enqueue(() => executor.select(rowSchema, sql, parameters)),
    runTransaction: (task) => enqueue(() => connection.withTransactionAsync(() => task(executor))),
    close: () => enqueue(() => connection.closeAsync()),
  };
}
