import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { AudioManager, PlaybackNotificationManager } from 'react-native-audio-api';

import { addAudioBecomingNoisyListener } from '../../../modules/lowtide-system';

export interface SessionOptions {
  /** Plays alongside other apps. This forgoes call events on Android, and iOS's lock screen. */
  allowsOtherAudio: boolean;
}

type SessionClient = 'ambient' | 'alarm';

export interface NowPlaying {
  title: string;
  subtitle: string;
  artworkUri: string | null;
  isPlaying: boolean;
}

export type AudioSessionEvent =
  | { type: 'play' | 'pause' | 'stop' | 'interruption_began' | 'output_disconnected' }
  | { type: 'interruption_ended'; shouldResume: boolean };

/** The system's side of playback: audio focus, the lock screen and the foreground service. */
export interface AudioSession {
  activate(client: SessionClient, options: SessionOptions): Promise<void>;
  showNowPlaying(nowPlaying: NowPlaying): Promise<void>;
  /** The session stays active while another client uses it. */
  release(client: SessionClient): Promise<void>;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (event: AudioSessionEvent) => void): () => void;
}

const ENABLED_CONTROLS = ['play', 'pause', 'stop'] as const;
const DISABLED_CONTROLS = [
  'nextTrack',
  'previousTrack',
  'skipForward',
  'skipBackward',
  'seekTo',
] as const;

/** iOS reads a plain path. Android's object form reads a path or a bundled drawable's name. */
function convertArtworkUri(artworkUri: string): string | { uri: string } {
  const path = decodeURIComponent(artworkUri.replace(/^file:\/\//, ''));
  return Platform.OS === 'android' ? { uri: path } : path;
}

function subscribe(listener: (event: AudioSessionEvent) => void): () => void {
  const subscriptions = [
    PlaybackNotificationManager.addEventListener('playbackNotificationPlay', () =>
      listener({ type: 'play' }),
    ),
    PlaybackNotificationManager.addEventListener('playbackNotificationPause', () =>
      listener({ type: 'pause' }),
    ),
    PlaybackNotificationManager.addEventListener('playbackNotificationStop', () =>
      listener({ type: 'stop' }),
    ),
    PlaybackNotificationManager.addEventListener('playbackNotificationDismissed', () =>
      listener({ type: 'stop' }),
    ),
    AudioManager.addSystemEventListener('interruption', ({ type, shouldResume }) =>
      listener(
        type === 'began'
          ? { type: 'interruption_began' }
          : { type: 'interruption_ended', shouldResume },
      ),
    ),
    AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
      if (reason === 'OldDeviceUnavailable') listener({ type: 'output_disconnected' });
    }),
    addAudioBecomingNoisyListener(() => listener({ type: 'output_disconnected' })),
  ];
  return () => subscriptions.forEach((subscription) => subscription?.remove());
}

export function createAudioSession(): AudioSession {
  const enqueue = pLimit(1);
  const clients = new Set<SessionClient>();
  let areControlsConfigured = false;
  let isObservingInterruptions = false;

  function observeInterruptions(shouldObserve: boolean): void {
    // Android abandons only its latest focus request, so the previous one is abandoned first.
    if (isObservingInterruptions) AudioManager.observeAudioInterruptions(false);
    if (shouldObserve) AudioManager.observeAudioInterruptions('gain');
    isObservingInterruptions = shouldObserve;
  }

  async function activate(
    client: SessionClient,
    { allowsOtherAudio }: SessionOptions,
  ): Promise<void> {
    clients.add(client);
    AudioManager.setAudioSessionOptions({
      iosCategory: 'playback',
      iosMode: 'default',
      iosOptions: allowsOtherAudio ? ['mixWithOthers'] : [],
    });
    // On Android, observing interruptions takes the audio focus from other apps.
    observeInterruptions(Platform.OS === 'ios' || !allowsOtherAudio);
    await AudioManager.setAudioSessionActivity(true);
  }

  async function showNowPlaying(nowPlaying: NowPlaying): Promise<void> {
    await PlaybackNotificationManager.show({
      title: nowPlaying.title,
      artist: nowPlaying.subtitle,
      state: nowPlaying.isPlaying ? 'playing' : 'paused',
      // iOS ignores `state` and derives its button from the speed.
      speed: nowPlaying.isPlaying ? 1 : 0,
      ...(nowPlaying.artworkUri && { artwork: convertArtworkUri(nowPlaying.artworkUri) }),
    });
    if (areControlsConfigured) return;
    for (const control of ENABLED_CONTROLS) {
      await PlaybackNotificationManager.enableControl(control, true);
    }
    for (const control of DISABLED_CONTROLS) {
      await PlaybackNotificationManager.enableControl(control, false);
    }
    areControlsConfigured = true;
  }

  async function release(client: SessionClient): Promise<void> {
    clients.delete(client);
    if (client === 'ambient') {
      areControlsConfigured = false;
      await PlaybackNotificationManager.hide();
    }
    if (clients.size > 0) return;
    observeInterruptions(false);
    await AudioManager.setAudioSessionActivity(false);
  }

  return {
    activate: (client, options) => enqueue(activate, client, options),
    showNowPlaying: (nowPlaying) => enqueue(showNowPlaying, nowPlaying),
    release: (client) => enqueue(release, client),
    subscribe,
  };
}
