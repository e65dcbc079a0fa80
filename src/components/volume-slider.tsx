import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

import { clampVolume, MAX_VOLUME } from '../core/volume';
import { colors } from '../theme';

const ACCESSIBILITY_STEP = 5;
const accessibilityActions = [{ name: 'increment' }, { name: 'decrement' }];

interface VolumeSliderProps {
  label: string;
  volume: number;
  onChange(volume: number): void;
  /** Called when a drag or a screen-reader step has ended. */
  onCommit(): void;
}

export function VolumeSlider({
  label,
  volume,
  onChange,
  onCommit,
}: VolumeSliderProps): ReactElement {
  function commitVolume(nextVolume: number): void {
    onChange(clampVolume(nextVolume));
    onCommit();
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    commitVolume(volume + direction * ACCESSIBILITY_STEP);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={MAX_VOLUME}
      aria-valuenow={volume}
      accessibilityActions={accessibilityActions}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <View aria-hidden>
        <Slider
          value={volume}
          maximumValue={MAX_VOLUME}
          step={1}
          tapToSeek
          thumbSize={20}
          minimumTrackTintColor={colors.active}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.active}
          onValueChange={onChange}
          onSlidingComplete={commitVolume}
          style={{ height: 44 }}
        />
      </View>
    </View>
  );
}
