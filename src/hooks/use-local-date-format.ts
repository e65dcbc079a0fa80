import { useLocales } from 'expo-localization';
import { useMemo } from 'react';

const optionsByStyle = {
  narrowWeekday: { weekday: 'narrow' },
  shortWeekday: { weekday: 'short' },
  longWeekday: { weekday: 'long' },
  longDate: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Returns a function that formats a "YYYY-MM-DD" date in the phone's locale. */
export function useLocalDateFormat(style: keyof typeof optionsByStyle): (date: string) => string {
  const [{ languageTag }] = useLocales();
  return useMemo(() => {
    // A date-only string parses as midnight UTC, so formatting in UTC keeps its date.
    const formatter = new Intl.DateTimeFormat(languageTag, {
      ...optionsByStyle[style],
      timeZone: 'UTC',
    });
    return (date) => formatter.format(new Date(date));
  }, [languageTag, style]);
}
