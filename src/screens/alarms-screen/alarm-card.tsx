import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/card';
import { ClockText } from '../../components/clock-text';
import { SwipeableRow } from '../../components/swipeable-row';
import { Text } from '../../components/text';
import { Toggle } from '../../components/toggle';
import { Touchable } from '../../components/touchable';
import { getNextOccurrences, getSnoozeEndMs, type Alarm } from '../../core/alarm';
import { formatLocalDate } from '../../core/local-date';
import type { AlarmText, WeekdayOption } from '../../hooks/use-alarm-text';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useStores } from '../../hooks/use-application';
import { useTimeOfDayFormat } from '../../hooks/use-time-of-day-format';
import { SnoozeRow } from './snooze-row';

interface DayInitialsProps {
  weekdays: WeekdayOption[];
  days: number[];
  isActive: boolean;
}

/** A dot marks each chosen day, so that brightness is not the only difference. */
function DayInitials({ weekdays, days, isActive }: DayInitialsProps): ReactElement {
  return (
    <View className="flex-row gap-[5px]">
      {weekdays.map(({ day, initial }) => (
        <View key={day} className="items-center">
          <Text
            variant="captionStrong"
            color={isActive && days.includes(day) ? 'active' : 'inactive'}
          >
            {initial}
          </Text>
          {days.includes(day) && (
            <View
              className={`absolute -bottom-1 h-[3px] w-[3px] rounded-full ${isActive ? 'bg-active' : 'bg-inactive'}`}
            />
          )}
        </View>
      ))}
    </View>
  );
}

interface AlarmCardProps {
  alarm: Alarm;
  alarmText: AlarmText;
  nowMs: number;
  isPermissionMissing: boolean;
}

export function AlarmCard({
  alarm,
  alarmText,
  nowMs,
  isPermissionMissing,
}: AlarmCardProps): ReactElement {
  const { t } = useTranslation(['alarms', 'common']);
  const navigation = useAppNavigation();
  const { alarms } = useStores();
  const time = useTimeOfDayFormat()(alarm.time);
  const [occurrence] = getNextOccurrences(alarm, nowMs, 1);
  const snoozeEndMs = getSnoozeEndMs(alarm, nowMs);
  const isOn = occurrence !== undefined;
  const isInactive = isOn && isPermissionMissing;
  const isActive = isOn && !isInactive;

  const description = [alarm.label, t(`sounds.${alarm.soundId}`)].filter(Boolean).join(' · ');
  const isOneTime = alarm.days.length === 0;
  const schedule =
    isOneTime && occurrence
      ? t(occurrence.date === formatLocalDate(nowMs) ? 'today' : 'tomorrow')
      : alarmText.formatDays(alarm.days);
  const label = [time, description, schedule, isInactive && t('inactive')]
    .filter(Boolean)
    .join(', ');

  return (
    <SwipeableRow actionLabel={t('common:delete')} onRemove={() => alarms.remove(alarm.id)}>
      {(actionProps) => (
        <Card>
          <View>
            <Touchable
              {...actionProps}
              label={label}
              onPress={() => navigation.navigate('AlarmEditor', { alarmId: alarm.id })}
              className="absolute inset-0 active:bg-active/10"
            />
            <View aria-hidden className="px-4 pb-4 pt-3" style={{ pointerEvents: 'none' }}>
              <View className="flex-row flex-wrap items-center gap-x-3 pr-14">
                <ClockText time={time} color={isActive ? 'primary' : 'inactive'} />
                {isInactive && (
                  <View className="rounded-full border border-danger/40 px-2.5 py-0.5">
                    <Text variant="captionStrong" color="danger">
                      {t('inactive')}
                    </Text>
                  </View>
                )}
              </View>
              <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
                <Text variant="detail" color="secondary" className="shrink">
                  {description}
                </Text>
                {isOneTime ? (
                  <Text variant="captionStrong" color={isActive ? 'active' : 'inactive'}>
                    {schedule}
                  </Text>
                ) : (
                  <DayInitials
                    weekdays={alarmText.weekdays}
                    days={alarm.days}
                    isActive={isActive}
                  />
                )}
              </View>
            </View>
            <View className="absolute right-4 top-[19px]">
              <Toggle
                label={t('toggle', { time })}
                isOn={isOn}
                onChange={() => (isOn ? alarms.disable(alarm.id) : alarms.save(alarm, alarm.id))}
              />
            </View>
          </View>
          {snoozeEndMs !== null && <SnoozeRow alarmId={alarm.id} endMs={snoozeEndMs} />}
        </Card>
      )}
    </SwipeableRow>
  );
}
