import * as v from 'valibot';

import { alarmSchema, type Alarm } from '../../../core/alarm';
import { createJsonSchema } from '../../../core/json-schema';
import type { SqlExecutor } from '../database';

const alarmRowSchema = v.object({
  ...alarmSchema.entries,
  days: createJsonSchema(alarmSchema.entries.days),
  enabled: v.pipe(v.number(), v.toBoolean()),
});

export function selectAlarms(database: SqlExecutor): Promise<Alarm[]> {
  return database.select(
    alarmRowSchema,
    `SELECT id, time, days, sound_id AS soundId, label, enabled,
       one_time_date AS oneTimeDate, snoozed_until_ms AS snoozedUntilMs
     FROM alarms ORDER BY time, id`,
  );
}

export function upsertAlarm(database: SqlExecutor, alarm: Alarm): Promise<void> {
  return database.run(
    `INSERT OR REPLACE INTO alarms
       (id, time, days, sound_id, label, enabled, one_time_date, snoozed_until_ms)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      alarm.id,
      alarm.time,
      JSON.stringify(alarm.days),
      alarm.soundId,
      alarm.label,
      Number(alarm.enabled),
      alarm.oneTimeDate,
      alarm.snoozedUntilMs,
    ],
  );
}

export function deleteAlarm(database: SqlExecutor, id: string): Promise<void> {
  return database.run('DELETE FROM alarms WHERE id = ?', [id]);
}
