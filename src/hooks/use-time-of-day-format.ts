import { parseLocalTime } from '../core/local-date';
import { useClockFormat } from './use-clock-format';

/** Returns a function that formats an "HH:mm" time as the phone's settings ask. */
export function useTimeOfDayFormat(): (time: string) => string {
  const formatClockTime = useClockFormat();
  return (time) => formatClockTime(parseLocalTime(time));
}
