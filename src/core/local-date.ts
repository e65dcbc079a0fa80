import { addDays } from 'date-fns/addDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

export const MINUTE_MS = 60_000;
export const MINUTES_PER_DAY = 1440;

/** A date on which no time zone changed its offset, so that every time of day exists. */
const REFERENCE_DATE = '2021-01-15';

/** A calendar date without a time zone: "YYYY-MM-DD". Such strings sort by date. */
export const localDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check((date) => isValid(parseISO(date))),
);

/** A time of day without a time zone: "HH:mm". Such strings sort by time. */
export const localTimeSchema = v.pipe(v.string(), v.isoTime());

/** Returns the "YYYY-MM-DD" date of `instant` in the phone's time zone. */
export function formatLocalDate(instant: Date | number): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the "HH:mm" time of `instant` in the phone's time zone. */
export function formatLocalTime(instant: Date | number): string {
  return lightFormat(instant, 'HH:mm');
}

/** Returns the instant of `time` on `date`. A time that daylight saving skips moves forward. */
export function parseLocalDate(date: string, time = '00:00'): Date {
  return parseISO(`${date}T${time}`);
}

/** Returns an instant whose local time of day is `time`, for formatters and pickers. */
export function parseLocalTime(time: string): Date {
  return parseLocalDate(REFERENCE_DATE, time);
}

export function addLocalDays(date: string, dayCount: number): string {
  return formatLocalDate(addDays(parseLocalDate(date, '12:00'), dayCount));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: string): number {
  return parseLocalDate(date, '12:00').getDay();
}

export function splitLocalTime(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

export function getMinuteOfDay(time: string): number {
  const { hour, minute } = splitLocalTime(time);
  return hour * 60 + minute;
}

/** Adds clock minutes to an "HH:mm" time, wrapping at midnight. */
export function addLocalMinutes(time: string, minuteCount: number): string {
  return formatLocalTime(parseLocalTime(time).getTime() + minuteCount * MINUTE_MS);
}
