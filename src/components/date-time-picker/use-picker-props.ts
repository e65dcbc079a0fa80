import { useCalendars } from 'expo-localization';

import {
  formatLocalDate,
  formatLocalTime,
  parseLocalDate,
  parseLocalTime,
} from '../../core/local-date';
import type { PickerProps } from '../../services/date-time-picker';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** What a screen reader announces. */
  label: string;
  /** "YYYY-MM-DD" in date mode, "HH:mm" in time mode. */
  value: string;
  onChange(value: string): void;
}

/** Converts between the app's strings and the instants that the system's picker takes. */
export function usePickerProps({ mode, label, value, onChange }: DateTimePickerProps): PickerProps {
  const [{ uses24hourClock }] = useCalendars();
  const isDate = mode === 'date';
  return {
    mode,
    label,
    value: isDate ? parseLocalDate(value, '12:00') : parseLocalTime(value),
    is24Hour: uses24hourClock ?? undefined,
    onChange: (instant) => onChange(isDate ? formatLocalDate(instant) : formatLocalTime(instant)),
  };
}
