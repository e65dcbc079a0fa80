export type DayPeriod = 'morning' | 'afternoon' | 'evening' | 'night';

export function getDayPeriod(hour: number): DayPeriod {
  if (hour < 5 || hour >= 23) return 'night';
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}
