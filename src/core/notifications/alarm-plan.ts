import { getNextOccurrences, getSnoozeEndMs, WEEKDAYS, type Alarm } from '../alarm';
import {
  createPlannedNotification,
  type PlannedNotification,
  type Trigger,
} from './planned-notification';

/** iOS plays under 30 s of a sound, so a second notification continues the alarm. */
const CONTINUATION_DELAY_SEC = 30;

/** A continuation cannot repeat, because Stop has to cancel a single one. */
const CONTINUED_OCCURRENCE_COUNT = 2;

function createAlarmNotification(alarm: Alarm, trigger: Trigger): PlannedNotification {
  const { id: alarmId, soundId, label } = alarm;
  return createPlannedNotification({ kind: 'alarm', alarmId, soundId, label }, trigger);
}

function getTriggers(alarm: Alarm, nowMs: number): Trigger[] {
  const { days, time, enabled } = alarm;
  if (!enabled) return [];
  if (days.length === WEEKDAYS.length) return [{ type: 'daily', time }];
  if (days.length > 0) return days.map((weekday) => ({ type: 'weekly', weekday, time }));
  return getNextOccurrences(alarm, nowMs, 1).map(({ date }) => ({
    type: 'once',
    date,
    time,
    second: 0,
  }));
}

export function planAlarms(alarms: Alarm[], nowMs: number): PlannedNotification[] {
  return alarms.flatMap((alarm) =>
    getTriggers(alarm, nowMs).map((trigger) => createAlarmNotification(alarm, trigger)),
  );
}

export function planSnoozes(alarms: Alarm[], nowMs: number, delaySec = 0): PlannedNotification[] {
  return alarms.flatMap((alarm) => {
    const endMs = getSnoozeEndMs(alarm, nowMs);
    if (endMs === null) return [];
    return createAlarmNotification(alarm, { type: 'instant', timeMs: endMs + delaySec * 1000 });
  });
}

/** An alarm that has begun has no continuation here, so replanning after Stop cancels it. */
export function planContinuations(alarms: Alarm[], nowMs: number): PlannedNotification[] {
  const continuations = alarms
    .flatMap((alarm) =>
      getNextOccurrences(alarm, nowMs, CONTINUED_OCCURRENCE_COUNT).map((occurrence) => ({
        alarm,
        ...occurrence,
      })),
    )
    .sort((first, second) => first.timeMs - second.timeMs)
    .slice(0, CONTINUED_OCCURRENCE_COUNT)
    .map(({ alarm, date }) =>
      createAlarmNotification(alarm, {
        type: 'once',
        date,
        time: alarm.time,
        second: CONTINUATION_DELAY_SEC,
      }),
    );
  return [...planSnoozes(alarms, nowMs, CONTINUATION_DELAY_SEC), ...continuations];
}
