import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/icon';
import { IconButton } from '../../components/icon-button';
import { Text } from '../../components/text';
import { useStores } from '../../hooks/use-application';
import { useClockFormat } from '../../hooks/use-clock-format';

export function SnoozeRow({ alarmId, endMs }: { alarmId: string; endMs: number }): ReactElement {
  const { t } = useTranslation('alarms');
  const { alarms } = useStores();
  const formatClockTime = useClockFormat();
  return (
    <View className="flex-row items-center gap-2 border-t border-outline pl-4 pr-1.5">
      <Icon name="moon" size={15} />
      <Text variant="label" className="flex-1 py-2">
        {t('snoozedUntil', { time: formatClockTime(endMs) })}
      </Text>
      <IconButton
        icon="x"
        variant="subtle"
        label={t('cancelSnooze')}
        onPress={() => alarms.cancelSnooze(alarmId)}
      />
    </View>
  );
}
