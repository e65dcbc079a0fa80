import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactElement } from 'react';

import { useApplication, useStoreState } from '../../hooks/use-application';
import { FadeLayer } from './fade-layer';

/** Returns null until the file is on the phone. A failed download is repeated on reconnection. */
function useVideoFileUri(videoUrl: string): string | null {
  const { mediaCache } = useApplication();
  const isOnline = useStoreState('device', (state) => state.isOnline);
  const [fileUri, setFileUri] = useState<string | null>(null);

  useEffect(() => {
    // The still image stays in place of a video that cannot be downloaded.
    mediaCache.getFileUri(videoUrl).then(setFileUri, () => {});
  }, [isOnline, mediaCache, videoUrl]);

  return fileUri;
}

function VideoLoop({ fileUri, isPlaying }: { fileUri: string; isPlaying: boolean }): ReactElement {
  const player = useVideoPlayer(fileUri, (newPlayer) => {
    newPlayer.loop = true;
    // Any other setting takes the audio focus from the engine on Android. For iOS, see patches/.
    newPlayer.muted = true;
    newPlayer.audioMixingMode = 'mixWithOthers';
    newPlayer.allowsExternalPlayback = false;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [hasFrame, setHasFrame] = useState(false);

  useEffect(() => {
    if (isPlaying) player.play();
    else player.pause();
  }, [isPlaying, player]);

  return (
    <FadeLayer isVisible={hasFrame && status !== 'error'}>
      <VideoView
        player={player}
        contentFit="cover"
        nativeControls={false}
        playsInline
        allowsVideoFrameAnalysis={false}
        // Android's default SurfaceView ignores opacity.
        surfaceType="textureView"
        onFirstFrameRender={() => setHasFrame(true)}
        style={{ width: '100%', height: '100%' }}
      />
    </FadeLayer>
  );
}

interface SceneVideoProps {
  videoUrl: string;
  isPlaying: boolean;
}

/** A silent loop that fades in over the scene's still image once it has a frame to show. */
export function SceneVideo({ videoUrl, isPlaying }: SceneVideoProps): ReactElement | null {
  const fileUri = useVideoFileUri(videoUrl);
  return fileUri ? <VideoLoop fileUri={fileUri} isPlaying={isPlaying} /> : null;
}
