import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '../../components/text';
import { colors, durationsMs } from '../../theme';

const SIZE = 184;
const STROKE_WIDTH = 9;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const circleProps = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function ProgressRing({
  glassCount,
  goal,
}: {
  glassCount: number;
  goal: number;
}): ReactElement {
  const { t } = useTranslation('water');
  const targetFraction = Math.min(1, glassCount / goal);
  const fraction = useDerivedValue(() =>
    withTiming(targetFraction, { duration: durationsMs.screen }),
  );
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
    // A round cap would leave a dot at zero.
    strokeOpacity: fraction.get() > 0 ? 1 : 0,
  }));
  const goalText = t('goalOf', { count: goal });

  return (
    <View
      accessible
      role="img"
      aria-label={`${glassCount} ${goalText}`}
      aria-live="polite"
      className="items-center justify-center"
      style={{ width: SIZE, height: SIZE }}
    >
      <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circleProps} stroke={colors.outline} />
          <AnimatedCircle
            {...circleProps}
            stroke={colors.water}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <Text variant="largeNumeral" tabular style={{ fontSize: 60, lineHeight: 68 }}>
        {glassCount}
      </Text>
      <Text variant="detail" color="secondary" maxFontSizeMultiplier={1.3}>
        {goalText}
      </Text>
    </View>
  );
}
