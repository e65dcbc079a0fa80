import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useApplication } from '../hooks/use-application';
import { durationsMs } from '../theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const ACTIVATION_DISTANCE = 12;
const REMOVAL_DISTANCE = 120;
/** A flick counts as far as it would travel in this time. */
const FLICK_PROJECTION_SEC = 0.08;
const slideTiming = { duration: durationsMs.control };

export type RemoveActionProps = Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'>;

interface SwipeableRowProps {
  /** Shown behind the row, and offered to screen readers as an action. */
  actionLabel: string;
  icon?: IconName;
  /** Gives the radius. */
  className?: string;
  /** A row that still exists slides back when the returned promise settles. */
  onRemove(): unknown;
  /** Renders an opaque row, and spreads `actionProps` on the control that takes the focus. */
  children(actionProps: RemoveActionProps): ReactNode;
}

/** A row that a swipe to the left removes. The caller offers Undo or asks first. */
export function SwipeableRow({
  actionLabel,
  icon = 'trash-2',
  className = 'rounded-card',
  onRemove,
  children,
}: SwipeableRowProps): ReactElement {
  const { haptics } = useApplication().services;
  const windowWidth = useWindowDimensions().width;
  const offset = useSharedValue(0);

  async function removeRow(): Promise<void> {
    haptics.playLightImpact();
    await onRemove();
    // A list may reuse this view for another item.
    offset.set(0);
  }

  const swipeGesture = usePanGesture({
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => offset.set(Math.min(0, translationX)),
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const distance = -(translationX + velocityX * FLICK_PROJECTION_SEC);
      if (canceled || distance < REMOVAL_DISTANCE) {
        offset.set(withTiming(0, slideTiming));
        return;
      }
      offset.set(
        withTiming(-windowWidth, slideTiming, (isFinished) => {
          if (isFinished) scheduleOnRN(removeRow);
        }),
      );
    },
  });

  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const actionStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, -offset.get() / REMOVAL_DISTANCE),
  }));

  return (
    <View className={`overflow-hidden ${className}`}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, actionStyle]}>
        <View className="flex-1 flex-row items-center justify-end gap-2 bg-danger/20 pr-5">
          <Icon name={icon} size={18} color="danger" />
          <Text variant="button" color="danger" maxFontSizeMultiplier={1.3}>
            {actionLabel}
          </Text>
        </View>
      </Animated.View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>
          {children({
            accessibilityActions: [{ name: 'remove', label: actionLabel }],
            onAccessibilityAction: () => void removeRow(),
          })}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
