import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useApplication } from '../hooks/use-application';
import { durationsMs } from '../theme';
import { Touchable } from './touchable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  disabled?: boolean;
}

export function Toggle({ label, isOn, onChange, disabled }: ToggleProps): ReactElement {
  const { haptics } = useApplication().services;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationsMs.control }) },
    ],
  }));
  return (
    <Touchable
      label={label}
      role="switch"
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => {
        haptics.playLightImpact();
        onChange(!isOn);
      }}
      className="h-11 justify-center"
    >
      <View className={`h-7 w-12 rounded-full p-[3px] ${isOn ? 'bg-active' : 'bg-track'}`}>
        <Animated.View style={[{ width: 22 }, thumbStyle]}>
          <View className={`h-[22px] rounded-full ${isOn ? 'bg-inverse' : 'bg-secondary'}`} />
        </Animated.View>
      </View>
    </Touchable>
  );
}
