import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durationsMs } from '../../theme';

interface FadeLayerProps {
  isVisible: boolean;
  children: ReactNode;
}

/** Covers its parent. It starts transparent, and fades in while `isVisible`. */
export function FadeLayer({ isVisible, children }: FadeLayerProps): ReactElement {
  const opacity = useSharedValue(0);

  useEffect(() => {
    opacity.set(withTiming(isVisible ? 1 : 0, { duration: durationsMs.crossfade }));
  }, [isVisible, opacity]);

  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      {children}
    </Animated.View>
  );
}
