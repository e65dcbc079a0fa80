import type { AudioSessionEvent } from '../../services/audio/audio-session';
import type { StoreContext } from '../store-context';
import type { PlaybackStore } from './playback-store';

/** Turns lock-screen commands, interruptions and route changes into playback actions. */
export function watchSessionEvents(context: StoreContext, playback: PlaybackStore): void {
  let isPausedByInterruption = false;

  function handleEvent(event: AudioSessionEvent): void {
    switch (event.type) {
      case 'play':
        playback.resume();
        break;
      case 'pause':
        isPausedByInterruption = false;
        playback.pause();
        break;
      case 'stop':
        playback.stop();
        break;
      case 'output_disconnected':
        isPausedByInterruption = false;
        playback.pause({ immediately: true });
        break;
      case 'interruption_began':
        if (playback.getState().status !== 'playing') break;
        playback.pause({ immediately: true });
        isPausedByInterruption = true;
        break;
      case 'interruption_ended': {
        const shouldResume = isPausedByInterruption && event.shouldResume;
        isPausedByInterruption = false;
        if (!playback.stopIfTimerExpired() && shouldResume) playback.resume();
        break;
      }
    }
  }

  context.addCleanup(context.services.audioSession.subscribe(handleEvent));
  context.addCleanup(
    playback.subscribe(({ status }) => {
      if (status !== 'paused') isPausedByInterruption = false;
    }),
  );
}
