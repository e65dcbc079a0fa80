import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/button';
import { Text } from '../../components/text';
import {
  getWaterReminderTimes,
  WATER_GOAL_RANGE,
  WATER_INTERVAL_RANGE,
  type WaterSettings,
} from '../../core/water';
import { Stepper } from './stepper';
import { WindowField } from './window-field';

export const SETTING_NAMES = ['window', 'interval', 'goal'] as const;
export type SettingName = (typeof SETTING_NAMES)[number];

interface SettingFormProps {
  name: SettingName;
  settings: WaterSettings;
  onSubmit(settings: WaterSettings): void;
}

/** Edits one setting, and says what it will lead to. */
export function SettingForm({ name, settings, onSubmit }: SettingFormProps): ReactElement {
  const { t } = useTranslation(['water', 'common']);
  const [draft, setDraft] = useState(settings);
  const reminders = t('reminderCount', { count: getWaterReminderTimes(draft).length });
  const scheduleHint = draft.end < draft.start ? t('endsNextDay', { reminders }) : reminders;

  return (
    <View className="gap-4">
      {name === 'window' && <WindowField settings={draft} onChange={setDraft} />}
      {name === 'interval' && (
        <Stepper
          value={draft.intervalMin}
          valueText={t('minutes', { minutes: draft.intervalMin })}
          range={WATER_INTERVAL_RANGE}
          onChange={(intervalMin) => setDraft({ ...draft, intervalMin })}
        />
      )}
      {name === 'goal' && (
        <Stepper
          value={draft.goal}
          valueText={t('glasses', { count: draft.goal })}
          range={WATER_GOAL_RANGE}
          onChange={(goal) => setDraft({ ...draft, goal })}
        />
      )}
      <Text variant="detail" color="secondary" className="pb-1 text-center">
        {name === 'goal' ? t('goalHint') : scheduleHint}
      </Text>
      <Button label={t('common:done')} onPress={() => onSubmit(draft)} />
    </View>
  );
}
