import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useKeyboardOverlap } from '../../hooks/use-keyboard-overlap';
import { durationsMs } from '../../theme';
import { Text } from '../text';
import { removeSheet, type SheetEntry } from './sheet-store';

const LIST_HEIGHT_RATIO = 0.72;
const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 800;
const slideTiming = { duration: durationsMs.screen, easing: Easing.out(Easing.cubic) };

function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onBack]);
}

interface SheetPanelProps {
  sheet: SheetEntry;
  isTopmost: boolean;
}

export function SheetPanel({ sheet, isTopmost }: SheetPanelProps): ReactElement {
  const { id, title, description, hasOwnScroll, children, isOpen, onClose } = sheet;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const keyboardOverlap = useKeyboardOverlap();
  const openFraction = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useAndroidBack(isTopmost, onClose);

  useEffect(() => {
    openFraction.set(withTiming(isOpen ? 1 : 0, slideTiming));
    if (isOpen) return;
    const timeout = setTimeout(() => removeSheet(id), durationsMs.screen);
    return () => clearTimeout(timeout);
  }, [id, isOpen, openFraction]);

  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => dragOffset.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0, slideTiming));
    },
  });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * windowHeight + dragOffset.get() }],
  }));

  const descriptionText = description && (
    <Text variant="detail" color="secondary" className="mb-4">
      {description}
    </Text>
  );

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onClose}
      style={[
        StyleSheet.absoluteFill,
        { overflow: 'hidden', pointerEvents: isOpen ? 'auto' : 'none' },
      ]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          role="button"
          aria-label={t('close')}
          // With the keyboard up, a tap outside only hides it, so that typed text is not lost.
          onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
          className="flex-1 bg-background/70"
        />
      </Animated.View>
      <View
        pointerEvents="box-none"
        className="flex-1 justify-end"
        style={{
          paddingTop: insets.top + 24,
          paddingBottom: Math.max(0, keyboardOverlap - insets.bottom),
        }}
      >
        <Animated.View style={[{ flexShrink: 1 }, panelStyle]}>
          <View className="shrink rounded-t-sheet border-t border-outline bg-surface">
            <GestureDetector gesture={dragGesture}>
              <View className={`px-5 pt-2.5 ${description ? 'pb-1' : 'pb-4'}`} collapsable={false}>
                <View className="mb-4 h-1 w-10 self-center rounded-full bg-track" />
                <Text variant="sheetTitle" role="heading">
                  {title}
                </Text>
              </View>
            </GestureDetector>
            {hasOwnScroll ? (
              <View
                style={{
                  flexShrink: 1,
                  height: windowHeight * LIST_HEIGHT_RATIO,
                  paddingBottom: insets.bottom,
                }}
              >
                <View className="px-5">{descriptionText}</View>
                {children}
              </View>
            ) : (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: insets.bottom + 16 }}
              >
                {descriptionText}
                {children}
              </ScrollView>
            )}
          </View>
        </Animated.View>
      </View>
    </View>
  );
}
