import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';

import { SheetHost } from '../components/sheet/sheet-host';
import { ToastHost } from '../components/toast-host';
import type { RootStackParams } from '../hooks/use-app-navigation';
import { AlarmEditorScreen } from '../screens/alarm-editor-screen';
import { AlarmRingingScreen } from '../screens/alarm-ringing-screen';
import { ChatScreen } from '../screens/chat-screen';
import { NoteEditorScreen } from '../screens/note-editor-screen';
import { PaywallScreen } from '../screens/paywall-screen';
import { PlayerScreen } from '../screens/player-screen';
import { SceneScreen } from '../screens/scene-screen';
import { colors, durationsMs } from '../theme';
import { NotificationLinks } from './notification-links';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<RootStackParams>();

const theme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.bar },
};

// These are cards, not native modals, which on iOS would cover sheets and toasts.
const slideUpOptions: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: durationsMs.screen,
  // The back swipe would take drags that begin on a volume slider.
  gestureEnabled: false,
};
const fadeOptions: NativeStackNavigationOptions = { ...slideUpOptions, animation: 'fade' };

export function RootStack(): ReactElement {
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Player" component={PlayerScreen} options={slideUpOptions} />
          <Stack.Screen name="Paywall" component={PaywallScreen} options={slideUpOptions} />
          <Stack.Screen name="Scene" component={SceneScreen} options={fadeOptions} />
          <Stack.Screen name="AlarmRinging" component={AlarmRingingScreen} options={fadeOptions} />
          <Stack.Screen name="AlarmEditor" component={AlarmEditorScreen} />
          <Stack.Screen name="Chat" component={ChatScreen} />
          <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
        </Stack.Navigator>
      </SheetHost>
      <ToastHost />
      {isReady && <NotificationLinks />}
    </NavigationContainer>
  );
}
