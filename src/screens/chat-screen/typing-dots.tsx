import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useIsAnimating } from '../../hooks/use-is-animating';
import { colors } from '../../theme';

const DOT_DELAYS_MS = [0, 200, 400];
const PULSE_DURATION_MS = 600;
const MIN_OPACITY = 0.4;

function Dot({ delayMs }: { delayMs: number }): ReactElement {
  const isAnimating = useIsAnimating();
  const opacity = useSharedValue(MIN_OPACITY);

  useEffect(() => {
    if (!isAnimating) return;
    opacity.set(MIN_OPACITY);
    const pulse = withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true);
    opacity.set(withDelay(delayMs, pulse));
    return () => cancelAnimation(opacity);
  }, [delayMs, isAnimating, opacity]);

  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[
        { width: 7, height: 7, borderRadius: 3.5, backgroundColor: colors.primary },
        animatedStyle,
      ]}
    />
  );
}

export function TypingDots(): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <View
      accessible
      role="img"
      aria-label={t('message.typing')}
      className="h-[23px] flex-row items-center gap-1.5"
    >
      {DOT_DELAYS_MS.map((delayMs) => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  );
}
