import { useEffect, useState } from 'react';

import { useStoreState } from './use-application';

/**
 * Returns the time in milliseconds, updated whenever it passes a multiple of `intervalMs` from
 * `originMs`. No timer runs while the app is in the background.
 */
export function useNow(intervalMs: number, originMs = 0): number {
  const isForeground = useStoreState('device', (state) => state.isForeground);
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    if (!isForeground) return;
    let timeout: ReturnType<typeof setTimeout>;
    function updateTime(): void {
      const currentMs = Date.now();
      setNowMs(currentMs);
      const elapsedMs = (((currentMs - originMs) % intervalMs) + intervalMs) % intervalMs;
      timeout = setTimeout(updateTime, intervalMs - elapsedMs);
    }
    updateTime();
    return () => clearTimeout(timeout);
  }, [intervalMs, isForeground, originMs]);

  return nowMs;
}
