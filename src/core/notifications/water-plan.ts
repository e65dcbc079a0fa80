import { addLocalDays, formatLocalDate, getWeekday, parseLocalDate } from '../local-date';
import type { Trigger } from './planned-notification';

const NEXT_WEEK_DAY_OFFSETS = [1, 2, 3, 4, 5, 6, 7];

/** Returns at most `maxCount` of `times`, evenly spread and starting with the first. */
export function thinTimes(times: string[], maxCount: number): string[] {
  const stride = Math.max(1, times.length / maxCount);
  const indexes = Array.from({ length: maxCount }, (_, index) => Math.floor(index * stride));
  return times.filter((_, index) => indexes.includes(index));
}

export function getDailyTriggers(times: string[]): Trigger[] {
  return times.map((time) => ({ type: 'daily', time }));
}

/**
 * Returns triggers for `times` that skip the rest of today, the most important first. A repeating
 * trigger cannot skip a day, so each time still to come is repeated on the other six weekdays,
 * and once a week from today.
 */
export function getTriggersAfterToday(times: string[], nowMs: number): Trigger[] {
  const today = formatLocalDate(nowMs);
  const remainingTimes = times.filter((time) => parseLocalDate(today, time).getTime() > nowMs);
  const pastTimes = times.filter((time) => !remainingTimes.includes(time));

  function getWeekTriggers(weekTimes: string[]): Trigger[] {
    return NEXT_WEEK_DAY_OFFSETS.flatMap((offset) => {
      const date = addLocalDays(today, offset);
      const weekday = getWeekday(date);
      const isTodayWeekday = weekday === getWeekday(today);
      return weekTimes.map((time): Trigger =>
        isTodayWeekday
          ? { type: 'once', date, time, second: 0 }
          : { type: 'weekly', weekday, time },
      );
    });
  }

  // Without a daily trigger, the first time covers the whole week so that no day is left empty.
  const priorityCount = pastTimes.length === 0 ? 1 : 0;
  return [
    ...getDailyTriggers(pastTimes),
    ...getWeekTriggers(remainingTimes.slice(0, priorityCount)),
    ...getWeekTriggers(remainingTimes.slice(priorityCount)),
  ];
}
