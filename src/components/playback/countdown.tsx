import { formatCountdown, getRemainingSec, type SleepTimer } from '../../core/sleep-timer';
import { useNow } from '../../hooks/use-now';

/** The timer's remaining time, for use inside a Text. A tick renders only this component. */
export function Countdown({ timer }: { timer: SleepTimer }): string {
  const nowMs = useNow(1000, timer.endsAtMs);
  return formatCountdown(Math.min(getRemainingSec(timer, nowMs), timer.durationMin * 60));
}
