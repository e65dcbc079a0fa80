import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { IconName } from '../../components/icon';
import { PlayAlongsideSetting } from '../../components/playback/play-alongside-setting';
import { Row } from '../../components/row';
import { RowGroup } from '../../components/row-group';
import { Screen } from '../../components/screen';
import { ScreenTitle } from '../../components/screen-title';
import { SectionHeading } from '../../components/section-heading';
import { Text } from '../../components/text';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useMoreScreen, type MenuRoute } from './use-more-screen';

const sections = [
  { name: 'everyDay', routes: ['Alarms', 'Water', 'Quote', 'Weather'] },
  { name: 'clearYourMind', routes: ['Chat', 'Notes'] },
  { name: 'you', routes: ['Account', 'Privacy'] },
] as const;

const icons: Record<MenuRoute, IconName> = {
  Alarms: 'bell',
  Water: 'droplet',
  Quote: 'sun',
  Weather: 'cloud',
  Chat: 'message-circle',
  Notes: 'edit-3',
  Account: 'user',
  Privacy: 'shield',
};

export function MoreScreen(): ReactElement {
  const { t } = useTranslation('more');
  const navigation = useAppNavigation();
  const values = useMoreScreen();

  return (
    <Screen>
      <ScrollView showsVerticalScrollIndicator={false}>
        <ScreenTitle title={t('title')} />
        <View className="-mt-3 px-5 pb-6">
          {sections.map(({ name, routes }) => (
            <View key={name}>
              <SectionHeading title={t(`sections.${name}`)} />
              <RowGroup>
                {routes.map((route) => (
                  <Row
                    key={route}
                    icon={icons[route]}
                    title={t(`rows.${route}`)}
                    value={values[route] ?? undefined}
                    onPress={() => navigation.navigate(route)}
                  />
                ))}
              </RowGroup>
            </View>
          ))}
          <SectionHeading title={t('sections.playback')} />
          <PlayAlongsideSetting />
          <Text variant="caption" color="secondary" className="mt-8 text-center">
            {t('version', { version: Constants.expoConfig?.version })}
          </Text>
        </View>
      </ScrollView>
    </Screen>
  );
}
