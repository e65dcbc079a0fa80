import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '../hooks/use-app-navigation';
import { IconButton } from './icon-button';
import { Text } from './text';

interface NavigationBarProps {
  title: string;
  action?: ReactNode;
  isOverArtwork?: boolean;
}

/** The heading of a pushed screen: Back, the title and optional icon buttons. */
export function NavigationBar({ title, action, isOverArtwork }: NavigationBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View className="flex-row items-center gap-2 px-4 py-3">
      <View className="min-w-11 grow basis-0 flex-row">
        <IconButton
          icon="chevron-left"
          label={t('back')}
          variant={isOverArtwork ? 'overArtwork' : 'raised'}
          onPress={() => navigation.goBack()}
        />
      </View>
      <Text
        variant="barTitle"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="shrink"
      >
        {title}
      </Text>
      <View className="min-w-11 grow basis-0 flex-row justify-end gap-2">{action}</View>
    </View>
  );
}
