import { useCalendars, useLocales } from 'expo-localization';
import { useMemo } from 'react';

/** Returns a function that formats a time of day in the phone's locale and 12/24-hour setting. */
export function useClockFormat(): (time: Date | number) => string {
  const [{ languageTag }] = useLocales();
  const [{ uses24hourClock, timeZone }] = useCalendars();

  return useMemo(() => {
    const formatter = new Intl.DateTimeFormat(languageTag, {
      timeStyle: 'short',
      ...(uses24hourClock !== null && { hourCycle: uses24hourClock ? 'h23' : 'h12' }),
      timeZone: timeZone ?? undefined,
    });
    return (time) => formatter.format(time);
  }, [languageTag, timeZone, uses24hourClock]);
}
