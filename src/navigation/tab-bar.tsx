import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '../components/icon';
import { MiniPlayer } from '../components/playback/mini-player';
import { Text } from '../components/text';
import { ToastAnchor } from '../components/toast-anchor';
import { Touchable } from '../components/touchable';
import type { TabParams } from '../hooks/use-app-navigation';
import { useStoreState } from '../hooks/use-application';

const tabIcons: Record<keyof TabParams, IconName> = {
  Sounds: 'headphones',
  Mixer: 'sliders',
  Favorites: 'heart',
  Calm: 'sunset',
  More: 'more-horizontal',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const source = useStoreState('playback', (playback) => playback.source);
  const isMixerSelected = state.routes[state.index]?.name === 'Mixer';

  function selectTab(route: (typeof state.routes)[number]): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    const isSelected = route.key === state.routes[state.index]?.key;
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <ToastAnchor className="bg-bar" style={{ paddingBottom: insets.bottom }}>
      {source && !isMixerSelected && <MiniPlayer source={source} />}
      <View role="tablist" className="flex-row border-t border-outline">
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const isSelected = index === state.index;
          const color = isSelected ? 'active' : 'inactive';
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={t(`tabs.${name}`)}
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              className="flex-1 items-center gap-[3px] pb-1 pt-2"
            >
              <Icon name={tabIcons[name]} size={21} color={color} />
              <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {t(`tabs.${name}`)}
              </Text>
              <View
                className={`h-1 w-1 rounded-full ${isSelected ? 'bg-active' : 'bg-transparent'}`}
              />
            </Touchable>
          );
        })}
      </View>
    </ToastAnchor>
  );
}
