import * as v from 'valibot';

import type { WaterLog } from '../../../core/water';
import type { SqlExecutor } from '../database';

const waterRowSchema = v.object({ date: v.string(), glasses: v.number() });

/** Returns the log from `firstDate` on. */
export async function selectWaterLog(database: SqlExecutor, firstDate: string): Promise<WaterLog> {
  const rows = await database.select(
    waterRowSchema,
    'SELECT date, glasses FROM water_log WHERE date >= ? ORDER BY date',
    [firstDate],
  );
  return Object.fromEntries(rows.map(({ date, glasses }) => [date, glasses]));
}

export function upsertGlassCount(
  database: SqlExecutor,
  date: string,
  glassCount: number,
): Promise<void> {
  return database.run('INSERT OR REPLACE INTO water_log (date, glasses) VALUES (?, ?)', [
    date,
    glassCount,
  ]);
}
