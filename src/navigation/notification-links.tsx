import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useAppNavigation } from '../hooks/use-app-navigation';
import { useStores, useStoreState } from '../hooks/use-application';

/** Opens the screens that notifications lead to. Rendered inside the ready navigation container. */
export function NotificationLinks(): null {
  const navigation = useAppNavigation();
  const { clearLink } = useStores().notificationEvents;
  const link = useStoreState('notificationEvents', (state) => state.link);
  const ringingAlarmId = useStoreState('ringing', (state) => state.alarmId);

  useEffect(() => {
    if (!ringingAlarmId) return;
    // The keyboard would cover Snooze and Stop.
    Keyboard.dismiss();
    navigation.navigate('AlarmRinging', { alarmId: ringingAlarmId });
  }, [navigation, ringingAlarmId]);

  useEffect(() => {
    if (!link || ringingAlarmId) return;
    // `initial: false` keeps the More menu under the screen, for Back.
    navigation.navigate(
      'Tabs',
      { screen: 'More', params: { ...link, initial: false, pop: true } },
      { pop: true },
    );
    clearLink();
  }, [clearLink, link, navigation, ringingAlarmId]);

  return null;
}
