import { useCalendars } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getRepeatPattern, getTimeUntil, WEEKDAYS } from '../core/alarm';
import { addLocalDays } from '../core/local-date';
import { useLocalDateFormat } from './use-local-date-format';

const REFERENCE_SUNDAY = '2021-01-03';
const MONDAY = 1;

export interface WeekdayOption {
  /** Sunday is 0. */
  day: number;
  initial: string;
  shortName: string;
  name: string;
}

export interface AlarmText {
  /** In the order of the phone's calendar. */
  weekdays: WeekdayOption[];
  /** "Once", "Weekdays" or "Mon, Thu". */
  formatDays(days: number[]): string;
  /** "8 h 19 min": the two largest units. */
  formatTimeUntil(endMs: number, nowMs: number): string;
}

export function useAlarmText(): AlarmText {
  const { t } = useTranslation('alarms');
  const [{ firstWeekday }] = useCalendars();
  const formatInitial = useLocalDateFormat('narrowWeekday');
  const formatShortName = useLocalDateFormat('shortWeekday');
  const formatName = useLocalDateFormat('longWeekday');

  return useMemo(() => {
    // expo-localization counts weekdays from 1, Sunday.
    const firstDay = firstWeekday ? firstWeekday - 1 : MONDAY;
    const weekdays = WEEKDAYS.map((offset) => {
      const day = (firstDay + offset) % WEEKDAYS.length;
      const date = addLocalDays(REFERENCE_SUNDAY, day);
      return {
        day,
        initial: formatInitial(date),
        shortName: formatShortName(date),
        name: formatName(date),
      };
    });

    return {
      weekdays,
      formatDays(days) {
        const pattern = getRepeatPattern(days);
        if (pattern) return t(`repeats.${pattern}`);
        return weekdays
          .filter(({ day }) => days.includes(day))
          .map(({ shortName }) => shortName)
          .join(', ');
      },
      formatTimeUntil(endMs, nowMs) {
        const duration = getTimeUntil(endMs, nowMs);
        const units =
          duration.days > 0 ? (['days', 'hours'] as const) : (['hours', 'minutes'] as const);
        return units
          .filter((unit) => duration[unit] > 0)
          .map((unit) => t(`duration.${unit}`, { value: duration[unit] }))
          .join(' ');
      },
    };
  }, [firstWeekday, formatInitial, formatName, formatShortName, t]);
}
