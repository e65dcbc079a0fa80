import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStores, useStoreState } from '../hooks/use-application';
import { useKeyboardOverlap } from '../hooks/use-keyboard-overlap';
import { durationsMs, GUTTER } from '../theme';
import { useHasOpenSheet } from './sheet/sheet-store';
import { useHighestAnchorTop } from './toast-anchor';
import { Text } from './text';
import { Touchable } from './touchable';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 6000;

const MARGIN = 12;
/** Clears one button on a screen that has no ToastAnchor. */
const DEFAULT_CLEARANCE = 76;

/** Near the thumb and above the screen's controls; at the top while a sheet or keyboard is up. */
function useToastPosition(): { top: number } | { bottom: number } {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const anchorTop = useHighestAnchorTop();
  const isKeyboardVisible = useKeyboardOverlap() > 0;
  const hasOpenSheet = useHasOpenSheet();
  if (isKeyboardVisible || hasOpenSheet) return { top: insets.top + MARGIN };
  const clearance =
    anchorTop === Infinity ? insets.bottom + DEFAULT_CLEARANCE : frame.height - anchorTop;
  return { bottom: clearance + MARGIN };
}

export function ToastHost(): ReactElement | null {
  const { dismiss } = useStores().toast;
  const toast = useStoreState('toast', (state) => state.toast);
  const isForeground = useStoreState('device', (state) => state.isForeground);
  const position = useToastPosition();

  useEffect(() => {
    if (!toast || !isForeground) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(dismiss, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [dismiss, isForeground, toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <Animated.View
      key={message}
      entering={FadeIn.duration(durationsMs.control)}
      pointerEvents="box-none"
      style={{ position: 'absolute', left: GUTTER, right: GUTTER, ...position }}
    >
      <View
        role="status"
        className="min-h-12 flex-row items-center rounded-card border border-track bg-raised pl-4"
      >
        <Text variant="detail" className="flex-1 py-3 pr-4">
          {message}
        </Text>
        {action && (
          <Touchable
            label={action.label}
            onPress={() => {
              dismiss();
              action.onPress();
            }}
            className="min-h-12 max-w-[45%] justify-center pr-4"
          >
            <Text variant="button" color="active">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}
