import type { StoreContext } from '../store-context';
import { publishNowPlaying } from './now-playing';
import { watchPausedTimer } from './paused-timer';
import {
  createPlaybackStore,
  type PlaybackDependencies,
  type PlaybackStore,
} from './playback-store';
import { watchSessionEvents } from './session-events';

/** Creates the playback store and connects it to the system's audio session. */
export function startPlayback(
  context: StoreContext,
  dependencies: PlaybackDependencies,
): PlaybackStore {
  const playback = createPlaybackStore(context, dependencies);
  watchPausedTimer(context, playback);
  watchSessionEvents(context, playback);
  publishNowPlaying(context, playback, dependencies.mix);
  return playback;
}
