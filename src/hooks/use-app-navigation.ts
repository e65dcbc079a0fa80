import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type PaywallReason = 'sound' | 'mix' | 'scene' | 'mixLimit' | 'chatLimit' | 'upgrade';

/** Screens that keep the tab bar and the mini player. */
export type MoreStackParams = {
  MoreMenu: undefined;
  Account: undefined;
  Alarms: undefined;
  Notes: undefined;
  Privacy: undefined;
  Quote: { date?: string } | undefined;
  Water: undefined;
  Weather: undefined;
};

export type TabParams = {
  Sounds: undefined;
  Mixer: undefined;
  Favorites: undefined;
  Calm: undefined;
  More: NavigatorScreenParams<MoreStackParams> | undefined;
};

/** Screens that cover the tabs. */
export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Player: { soundId: string };
  Scene: { sceneId: string };
  Paywall: { reason: PaywallReason };
  AlarmEditor: { alarmId?: string } | undefined;
  AlarmRinging: { alarmId: string };
  Chat: undefined;
  NoteEditor: { noteId?: string } | undefined;
};

type StackParams = RootStackParams & MoreStackParams;

export type ScreenProps<Name extends keyof StackParams> = Pick<
  NativeStackScreenProps<StackParams, Name>,
  'route'
>;

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}
