import { getSoundIds } from '../../core/mix';
import type { MixStore } from '../mix-store';
import type { StoreContext } from '../store-context';
import type { PlaybackStore } from './playback-store';
import { summarizeSource } from './source-summary';

/** Keeps the lock screen's title, artwork and play state equal to the app's. */
export function publishNowPlaying(
  { services, mediaCache, addCleanup }: StoreContext,
  playback: PlaybackStore,
  mix: MixStore,
): void {
  let artwork: { mediaUrl?: string; fileUri: string | null } = { fileUri: null };
  let publishedJson = '';

  function loadArtwork(mediaUrl: string): void {
    const request: typeof artwork = { mediaUrl, fileUri: null };
    artwork = request;
    mediaCache.getFileUri(mediaUrl).then(
      (fileUri) => {
        request.fileUri = fileUri;
        publish();
      },
      // The lock screen works without artwork.
      () => {},
    );
  }

  function publish(): void {
    const { source, status } = playback.getState();
    if (!source || status === 'stopped') {
      publishedJson = '';
      return;
    }
    const { name, items } = mix.getState();
    const { title, subtitle, sounds } = summarizeSource(source, playback.getInputs(), {
      name,
      soundIds: getSoundIds(items),
    });
    const thumbnailUrl = sounds[0]?.thumbnailUrl;
    if (thumbnailUrl && thumbnailUrl !== artwork.mediaUrl) loadArtwork(thumbnailUrl);

    const isPlaying = status === 'playing';
    const nowPlaying = { title, subtitle, artworkUri: artwork.fileUri, isPlaying };
    const json = JSON.stringify(nowPlaying);
    if (json === publishedJson) return;
    publishedJson = json;
    services.audioSession.showNowPlaying(nowPlaying).catch(console.warn);
  }

  addCleanup(playback.subscribe(publish));
  addCleanup(mix.subscribe(publish));
}
