import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Artwork } from '../../components/artwork';
import type { Sound } from '../../core/catalog';
import { useIsAnimating } from '../../hooks/use-is-animating';
import { durationsMs } from '../../theme';

const DRIFT_PERIOD_MS = 48_000;
const DRIFT_SCALE = 0.08;

interface DriftingArtworkProps {
  sound: Sound;
  isPlaying: boolean;
}

/** The sound's image, zooming slowly in and out while it plays. */
export function DriftingArtwork({ sound, isPlaying }: DriftingArtworkProps): ReactElement {
  const isDrifting = useIsAnimating() && isPlaying;
  const phase = useSharedValue(0);

  useEffect(() => {
    if (!isDrifting) return;
    const timing = { duration: DRIFT_PERIOD_MS, easing: Easing.linear };
    phase.set(withRepeat(withTiming(phase.get() + 2 * Math.PI, timing), -1));
    return () => cancelAnimation(phase);
  }, [isDrifting, phase]);

  const driftStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + (DRIFT_SCALE * (1 - Math.cos(phase.get()))) / 2 }],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, driftStyle]}>
      <Artwork
        url={sound.imageUrl}
        placeholderUrl={sound.thumbnailUrl}
        transition={durationsMs.crossfade}
      />
    </Animated.View>
  );
}
