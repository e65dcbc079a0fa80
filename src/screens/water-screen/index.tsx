import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '../../components/button';
import { IconButton } from '../../components/icon-button';
import { NavigationBar } from '../../components/navigation-bar';
import { Screen } from '../../components/screen';
import { SectionHeading } from '../../components/section-heading';
import { Text } from '../../components/text';
import { isWaterGoalMet, MAX_GLASS_COUNT } from '../../core/water';
import { useApplication, useStoreState } from '../../hooks/use-application';
import { useToday } from '../../hooks/use-today';
import { ProgressRing } from './progress-ring';
import { ReminderSettings } from './reminder-settings';
import { WeekChart } from './week-chart';

export function WaterScreen(): ReactElement {
  const { t } = useTranslation('water');
  const { services, stores } = useApplication();
  const { settings, log } = useStoreState('water', (state) => state);
  const today = useToday();
  const glassCount = log[today] ?? 0;

  function addGlass(): void {
    services.haptics.playLightImpact();
    void stores.water.addGlass();
  }

  return (
    <Screen>
      <NavigationBar title={t('title')} />
      <ScrollView showsVerticalScrollIndicator={false} contentContainerClassName="px-5 pb-6 pt-2">
        <View className="items-center gap-5">
          <ProgressRing glassCount={glassCount} goal={settings.goal} />
          <View className="flex-row items-center gap-2.5">
            <IconButton
              icon="minus"
              label={t('removeGlass')}
              disabled={glassCount === 0}
              onPress={() => stores.water.removeGlass()}
              className="min-h-[52px] min-w-[52px]"
            />
            <Button
              label={t('addGlass')}
              disabled={glassCount >= MAX_GLASS_COUNT}
              onPress={addGlass}
              className="min-w-[188px]"
            />
          </View>
          {isWaterGoalMet(settings, glassCount) && (
            <Text variant="label" color="water" aria-live="polite" className="text-center">
              {t(settings.enabled ? 'goalMetSilenced' : 'goalMet')}
            </Text>
          )}
        </View>
        <SectionHeading title={t('reminders')} />
        <ReminderSettings settings={settings} />
        <SectionHeading title={t('history')} />
        <WeekChart log={log} goal={settings.goal} today={today} />
      </ScrollView>
    </Screen>
  );
}
