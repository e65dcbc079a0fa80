import type { StoreContext } from '../store-context';
import type { PlaybackStore } from './playback-store';

/**
 * Ends the sleep timer while nothing plays, when the audio clock cannot. This JavaScript timer
 * never exists during playback.
 */
export function watchPausedTimer({ addCleanup }: StoreContext, playback: PlaybackStore): void {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  addCleanup(
    playback.subscribe(({ status, timer }) => {
      clearTimeout(timeout);
      if (timer && status !== 'playing') {
        timeout = setTimeout(playback.stop, timer.endsAtMs - Date.now());
      }
    }),
  );
  addCleanup(() => clearTimeout(timeout));
}
