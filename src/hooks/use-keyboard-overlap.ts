import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const [SHOW_EVENT, HIDE_EVENT] =
  Platform.OS === 'ios'
    ? (['keyboardWillShow', 'keyboardWillHide'] as const)
    : (['keyboardDidShow', 'keyboardDidHide'] as const);

/**
 * Returns the height of the window that the keyboard covers. Unlike KeyboardAvoidingView, it
 * accounts for a keyboard that was already open at mount.
 */
export function useKeyboardOverlap(): number {
  const windowHeight = useSafeAreaFrame().height;
  const [keyboardTop, setKeyboardTop] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined,
  );

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, (event) => {
        Keyboard.scheduleLayoutAnimation(event);
        setKeyboardTop(event.endCoordinates.screenY);
      }),
      Keyboard.addListener(HIDE_EVENT, () => setKeyboardTop(undefined)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // iOS reports a top of 0 under "Prefer Cross-Fade Transitions".
  return keyboardTop ? Math.max(0, windowHeight - keyboardTop) : 0;
}
