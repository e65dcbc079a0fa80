import * as v from 'valibot';

import {
  addLocalDays,
  formatLocalDate,
  getWeekday,
  localDateSchema,
  localTimeSchema,
  MINUTE_MS,
  parseLocalDate,
} from './local-date';

export const ALARM_SOUND_IDS = [
  'morning_birds',
  'soft_piano',
  'singing_bowl',
  'gentle_chimes',
] as const;
export type AlarmSoundId = (typeof ALARM_SOUND_IDS)[number];

/** Sunday is 0, as in `Date.getDay`. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const MAX_ALARM_LABEL_LENGTH = 40;
export const RING_DURATION_MS = MINUTE_MS;
export const SNOOZE_MIN = 10;

export const alarmSchema = v.object({
  id: v.string(),
  time: localTimeSchema,
  /** The weekdays on which it repeats; none for a one-time alarm. */
  days: v.array(v.picklist(WEEKDAYS)),
  soundId: v.picklist(ALARM_SOUND_IDS),
  label: v.string(),
  enabled: v.boolean(),
  /** The date of a one-time alarm. It is a local date, so the alarm follows the time zone. */
  oneTimeDate: v.nullable(localDateSchema),
  snoozedUntilMs: v.nullable(v.number()),
});

export type Alarm = v.InferOutput<typeof alarmSchema>;
export type AlarmDraft = Pick<Alarm, 'time' | 'days' | 'soundId' | 'label'>;

export const DEFAULT_ALARM_DRAFT: AlarmDraft = {
  time: '07:00',
  days: [],
  soundId: 'morning_birds',
  label: '',
};

export interface Occurrence {
  date: string;
  timeMs: number;
}

/** Two weeks hold two occurrences of any repeating alarm. */
const LOOKAHEAD_DAY_COUNT = 14;

function findOccurrences(time: string, days: number[], nowMs: number, count: number): Occurrence[] {
  const today = formatLocalDate(nowMs);
  const todayWeekday = getWeekday(today);
  const occurrences: Occurrence[] = [];
  for (let offset = 0; offset <= LOOKAHEAD_DAY_COUNT && occurrences.length < count; offset += 1) {
    if (!days.includes((todayWeekday + offset) % WEEKDAYS.length)) continue;
    const date = addLocalDays(today, offset);
    const timeMs = parseLocalDate(date, time).getTime();
    if (timeMs > nowMs) occurrences.push({ date, timeMs });
  }
  return occurrences;
}

/** Returns up to `count` (1 or 2) scheduled occurrences after `nowMs`, without the snooze. */
export function getNextOccurrences(alarm: Alarm, nowMs: number, count: 1 | 2): Occurrence[] {
  if (!alarm.enabled) return [];
  if (!alarm.oneTimeDate) return findOccurrences(alarm.time, alarm.days, nowMs, count);
  const timeMs = parseLocalDate(alarm.oneTimeDate, alarm.time).getTime();
  return timeMs > nowMs ? [{ date: alarm.oneTimeDate, timeMs }] : [];
}

/** Returns when the snooze ends, or null if none is pending. */
export function getSnoozeEndMs({ snoozedUntilMs }: Alarm, nowMs: number): number | null {
  return snoozedUntilMs !== null && snoozedUntilMs > nowMs ? snoozedUntilMs : null;
}

/** Returns when the first of `alarms` rings, snoozes included, or null if none will. */
export function getNextRingMs(alarms: Alarm[], nowMs: number): number | null {
  const timesMs = alarms
    .flatMap((alarm) => [
      getSnoozeEndMs(alarm, nowMs),
      ...getNextOccurrences(alarm, nowMs, 1).map(({ timeMs }) => timeMs),
    ])
    .filter((timeMs) => timeMs !== null);
  return timesMs.length > 0 ? Math.min(...timesMs) : null;
}

/** Returns the enabled alarm for `draft`. A one-time alarm takes the next date with its time. */
export function createAlarm(id: string, draft: AlarmDraft, nowMs: number): Alarm {
  const { time, soundId } = draft;
  const days = WEEKDAYS.filter((day) => draft.days.includes(day));
  const [occurrence] = days.length === 0 ? findOccurrences(time, WEEKDAYS, nowMs, 1) : [];
  return {
    id,
    time,
    days,
    soundId,
    label: draft.label.trim(),
    enabled: true,
    oneTimeDate: occurrence?.date ?? null,
    snoozedUntilMs: null,
  };
}

export function disableAlarm(alarm: Alarm): Alarm {
  return { ...alarm, enabled: false, snoozedUntilMs: null };
}

export function snoozeAlarm(alarm: Alarm, nowMs: number): Alarm {
  return { ...alarm, snoozedUntilMs: nowMs + SNOOZE_MIN * MINUTE_MS };
}

/** Returns whether `alarm` is a one-time alarm that is still enabled after its time. */
export function isAlarmExpired(alarm: Alarm, nowMs: number): boolean {
  return alarm.enabled && alarm.days.length === 0 && !getNextOccurrences(alarm, nowMs, 1)[0];
}

/** Splits the time until `endMs`, as the difference of two clock readings: at least a minute. */
export function getTimeUntil(
  endMs: number,
  nowMs: number,
): { days: number; hours: number; minutes: number } {
  const totalMinutes = Math.max(1, Math.floor(endMs / MINUTE_MS) - Math.floor(nowMs / MINUTE_MS));
  const totalHours = Math.floor(totalMinutes / 60);
  return { days: Math.floor(totalHours / 24), hours: totalHours % 24, minutes: totalMinutes % 60 };
}

type RepeatPattern = 'once' | 'daily' | 'weekdays' | 'weekends';

const repeatPatternsByDays: Partial<Record<string, RepeatPattern>> = {
  '': 'once',
  '0123456': 'daily',
  '12345': 'weekdays',
  '06': 'weekends',
};

/** Returns the common name of a set of weekdays, if it has one. */
export function getRepeatPattern(days: number[]): RepeatPattern | undefined {
  return repeatPatternsByDays[[...days].sort().join('')];
}
