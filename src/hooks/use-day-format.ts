import { useLocales } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { addLocalDays, parseLocalDate } from '../core/local-date';
import { useToday } from './use-today';

/** Returns a function from "YYYY-MM-DD" to "Today", "Fri 15 Jan" or, in another year, its date. */
export function useDayFormat(): (date: string) => string {
  const { t } = useTranslation();
  const [{ languageTag }] = useLocales();
  const today = useToday();

  return useMemo(() => {
    const relativeNames: Partial<Record<string, string>> = {
      [addLocalDays(today, -1)]: t('days.yesterday'),
      [today]: t('days.today'),
      [addLocalDays(today, 1)]: t('days.tomorrow'),
    };
    const options = { day: 'numeric', month: 'short' } as const;
    const thisYearFormat = new Intl.DateTimeFormat(languageTag, { ...options, weekday: 'short' });
    const otherYearFormat = new Intl.DateTimeFormat(languageTag, { ...options, year: 'numeric' });

    return (date) => {
      const format = date.startsWith(today.slice(0, 4)) ? thisYearFormat : otherYearFormat;
      return relativeNames[date] ?? format.format(parseLocalDate(date, '12:00'));
    };
  }, [languageTag, t, today]);
}
