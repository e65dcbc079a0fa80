import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStores, useStoreState } from '../hooks/use-application';
import { durationsMs, GUTTER } from '../theme';
import { Text } from './text';
import { Touchable } from './touchable';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 6000;

/** Shows the current toast at the top, where it covers neither the controls nor the keyboard. */
export function ToastHost(): ReactElement | null {
  const { dismiss } = useStores().toast;
  const toast = useStoreState('toast', (state) => state.toast);
  const isForeground = useStoreState('device', (state) => state.isForeground);
  const insets = useSafeAreaInsets();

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
      entering={FadeInUp.duration(durationsMs.control)}
      pointerEvents="box-none"
      style={{ position: 'absolute', top: insets.top + 64, left: GUTTER, right: GUTTER }}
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
