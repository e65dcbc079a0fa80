import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/icon';
import { Text } from '../../components/text';

const benefits = [
  { key: 'sounds', icon: 'headphones' },
  { key: 'mixes', icon: 'sliders' },
  { key: 'scenes', icon: 'sunset' },
  { key: 'chat', icon: 'message-circle' },
] as const;

export function Benefits({ isUnlocked }: { isUnlocked: boolean }): ReactElement {
  const { t } = useTranslation('paywall');
  return (
    <View className="gap-2 pb-5 pt-4">
      {benefits.map(({ key, icon }) => (
        <View key={key} className="flex-row items-center gap-3">
          <Icon
            name={isUnlocked ? 'check' : icon}
            size={18}
            color={isUnlocked ? 'active' : 'secondary'}
          />
          <Text className="flex-1">{t(`benefits.${key}`)}</Text>
        </View>
      ))}
    </View>
  );
}
