import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  children: ReactNode;
  /** Drawn edge to edge behind the content, for artwork. */
  backdrop?: ReactNode;
  /** Set on a screen that covers the tab bar, which otherwise clears the home indicator. */
  hasBottomInset?: boolean;
}

/** Keeps content clear of the status bar, the home indicator and the keyboard. */
export function Screen({ children, backdrop, hasBottomInset }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = hasBottomInset ? insets.bottom : 0;
  return (
    <View className="flex-1 overflow-hidden bg-background">
      {backdrop}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={{ flex: 1 }}
      >
        <View style={{ flex: 1, paddingTop: insets.top, paddingBottom: bottomInset }}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
