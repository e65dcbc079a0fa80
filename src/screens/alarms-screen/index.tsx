import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/empty-state';
import { IconButton } from '../../components/icon-button';
import { NavigationBar } from '../../components/navigation-bar';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { GUTTER } from '../../theme';
import { AlarmCard } from './alarm-card';
import { AlarmNotices } from './alarm-notices';
import { useAlarmsScreen } from './use-alarms-screen';

export function AlarmsScreen(): ReactElement {
  const { t } = useTranslation('alarms');
  const navigation = useAppNavigation();
  const { alarms, alarmText, nowMs, nextAlarmText, hasPendingAlarm, isInactive } =
    useAlarmsScreen();
  const addAction = { label: t('add'), onPress: () => navigation.navigate('AlarmEditor') };

  if (alarms.length === 0) {
    return (
      <Screen>
        <NavigationBar title={t('title')} />
        <EmptyState
          icon="sunrise"
          title={t('empty.title')}
          message={t('empty.message')}
          action={addAction}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <NavigationBar title={t('title')} action={<IconButton icon="plus" {...addAction} />} />
      <FlashList
        data={alarms}
        keyExtractor={(alarm) => alarm.id}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: GUTTER }}
        ListHeaderComponent={
          <View className="gap-3 pb-3 pt-3">
            <View className="pb-2">
              <Text variant="detail" color="secondary">
                {t('nextAlarm')}
              </Text>
              <Text variant="numeral">{nextAlarmText}</Text>
            </View>
            {hasPendingAlarm && <AlarmNotices isInactive={isInactive} />}
          </View>
        }
        renderItem={({ item }) => (
          <View className="pb-3">
            <AlarmCard
              alarm={item}
              alarmText={alarmText}
              nowMs={nowMs}
              isPermissionMissing={isInactive}
            />
          </View>
        )}
      />
    </Screen>
  );
}
