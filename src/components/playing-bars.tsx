import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useIsAnimating } from '../hooks/use-is-animating';
import { colors } from '../theme';

const bars = [
  { initialScale: 0.45, periodMs: 620 },
  { initialScale: 1, periodMs: 810 },
  { initialScale: 0.7, periodMs: 530 },
];

function Bar({ initialScale, periodMs }: (typeof bars)[number]): ReactElement {
  const isAnimating = useIsAnimating();
  const scale = useSharedValue(initialScale);

  useEffect(() => {
    if (!isAnimating) return;
    scale.set(initialScale);
    const targetScale = initialScale > 0.5 ? 0.3 : 1;
    scale.set(withRepeat(withTiming(targetScale, { duration: periodMs }), -1, true));
    return () => cancelAnimation(scale);
  }, [initialScale, isAnimating, periodMs, scale]);

  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));
  return (
    <Animated.View
      style={[
        { width: 2.5, height: 14, borderRadius: 1.25, backgroundColor: colors.active },
        { transformOrigin: 'bottom' },
        animatedStyle,
      ]}
    />
  );
}

/** Marks the item that is playing. */
export function PlayingBars(): ReactElement {
  return (
    <View aria-hidden className="flex-row gap-[3px]">
      {bars.map((bar) => (
        <Bar key={bar.periodMs} {...bar} />
      ))}
    </View>
  );
}
