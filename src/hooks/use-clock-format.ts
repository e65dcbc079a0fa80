import { useCalendars, useLocales } from 'expo-localization';
import { useMemo } from 'react';

function prefers24HourClock(languageTag: string): boolean {
  return !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12;
}

/** Returns a function that formats a time of day in the phone's locale and 12/24-hour setting. */
export function useClockFormat(): (time: Date | number) => string {
  const [{ languageTag }] = useLocales();
  const [{ uses24hourClock, timeZone }] = useCalendars();

  return useMemo(() => {
    const is24Hour = uses24hourClock ?? prefers24HourClock(languageTag);
    const formatter = new Intl.DateTimeFormat(languageTag, {
      hour: is24Hour ? '2-digit' : 'numeric',
      minute: '2-digit',
      hourCycle: is24Hour ? 'h23' : 'h12',
      timeZone: timeZone ?? undefined,
    });
    return (time) => formatter.format(time);
  }, [languageTag, timeZone, uses24hourClock]);
}
