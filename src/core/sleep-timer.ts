import { MINUTE_MS } from './local-date';

export const TIMER_PRESETS_MIN = [15, 30, 45, 60, 90];
const MIN_TIMER_MIN = 1;
const MAX_TIMER_MIN = 480;
const TIMER_EXTENSION_MIN = 15;

const MAX_FADE_SEC = 30;

export interface SleepTimer {
  /** Clock time in milliseconds since the epoch; it does not move while playback is paused. */
  endsAtMs: number;
  durationMin: number;
}

export function createSleepTimer(durationMin: number, nowMs: number): SleepTimer {
  return { endsAtMs: nowMs + durationMin * MINUTE_MS, durationMin };
}

/** Moves the deadline by TIMER_EXTENSION_MIN, to at most MAX_TIMER_MIN from `nowMs`. */
export function extendSleepTimer(timer: SleepTimer, nowMs: number): SleepTimer {
  const latestEndMs = nowMs + MAX_TIMER_MIN * MINUTE_MS;
  const endsAtMs = Math.min(timer.endsAtMs + TIMER_EXTENSION_MIN * MINUTE_MS, latestEndMs);
  return { endsAtMs, durationMin: timer.durationMin + (endsAtMs - timer.endsAtMs) / MINUTE_MS };
}

export function getRemainingSec(timer: SleepTimer, nowMs: number): number {
  return Math.max(0, (timer.endsAtMs - nowMs) / 1000);
}

export function getFadeSec(timer: SleepTimer): number {
  return Math.min(MAX_FADE_SEC, timer.durationMin * 60);
}

/** Returns the factor by which the fade multiplies every slot's gain. */
export function getFadeGain(remainingSec: number, fadeSec: number): number {
  return Math.min(1, remainingSec / fadeSec);
}

/** Returns the typed whole number of minutes, or null when it is not a valid timer length. */
export function parseTimerMinutes(text: string): number | null {
  const minutes = Number(/^\s*(\d+)\s*(?:m|mins?|minutes?)?\s*$/i.exec(text)?.[1]);
  return minutes >= MIN_TIMER_MIN && minutes <= MAX_TIMER_MIN ? minutes : null;
}

/** Formats as m:ss, or as h:mm:ss from one hour. */
export function formatCountdown(remainingSec: number): string {
  const totalSec = Math.ceil(remainingSec);
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = String(totalSec % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}
