import { usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlarmArtwork } from '../../components/alarm-artwork';
import { Button } from '../../components/button';
import { ClockText } from '../../components/clock-text';
import { Screen } from '../../components/screen';
import { Scrim } from '../../components/scrim';
import { Text } from '../../components/text';
import { DEFAULT_ALARM_DRAFT, SNOOZE_MIN } from '../../core/alarm';
import { formatLocalDate, MINUTE_MS } from '../../core/local-date';
import { useAppNavigation, type ScreenProps } from '../../hooks/use-app-navigation';
import { useStores, useStoreState } from '../../hooks/use-application';
import { useClockFormat } from '../../hooks/use-clock-format';
import { useLocalDateFormat } from '../../hooks/use-local-date-format';
import { useNow } from '../../hooks/use-now';

const CLOCK_FONT_SIZE = 88;

export function AlarmRingingScreen({ route }: ScreenProps<'AlarmRinging'>): ReactElement {
  const { t } = useTranslation('alarms');
  const navigation = useAppNavigation();
  const { alarms, ringing } = useStores();
  const { alarmId } = route.params;
  const { soundId, label } = alarms.find(alarmId) ?? DEFAULT_ALARM_DRAFT;
  const isRinging = useStoreState('ringing', (state) => state.alarmId !== null);
  const formatClockTime = useClockFormat();
  const formatDate = useLocalDateFormat('longDate');
  const nowMs = useNow(MINUTE_MS);

  // Android's back gesture snoozes: someone half asleep must not lose the alarm by accident.
  usePreventRemove(isRinging, () => ringing.snooze(alarmId));

  useEffect(() => {
    if (!isRinging) navigation.goBack();
  }, [isRinging, navigation]);

  return (
    <Screen
      hasBottomInset
      backdrop={
        <>
          <AlarmArtwork soundId={soundId} isFullSize />
          <Scrim edge="top" height="20%" opacity={0.6} />
          <Scrim edge="bottom" height="100%" />
        </>
      }
    >
      <View className="flex-1 items-center justify-end px-5 pb-8">
        <Text variant="overline" className="text-center">
          {formatDate(formatLocalDate(nowMs))}
        </Text>
        <ClockText time={formatClockTime(nowMs)} color="active" fontSize={CLOCK_FONT_SIZE} />
        <Text variant="sectionTitle" role="heading" className="text-center">
          {label || t('alarm')}
        </Text>
      </View>
      <View className="gap-4 px-5 pb-6">
        <Button
          icon="moon"
          label={t('snooze', { minutes: SNOOZE_MIN })}
          onPress={() => ringing.snooze(alarmId)}
          className="h-20"
        />
        <Button
          variant="secondary"
          label={t('stop')}
          onPress={() => ringing.stop(alarmId)}
          className="h-16 bg-background/60"
        />
      </View>
    </Screen>
  );
}
