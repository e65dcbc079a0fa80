import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTimePicker } from '../../components/date-time-picker';
import { SectionHeading } from '../../components/section-heading';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import {
  createAlarm,
  DEFAULT_ALARM_DRAFT,
  getNextRingMs,
  WEEKDAYS,
  type AlarmDraft,
} from '../../core/alarm';
import { MINUTE_MS } from '../../core/local-date';
import { useAlarmText } from '../../hooks/use-alarm-text';
import { useNow } from '../../hooks/use-now';

/** The alarm's time and days, and how long it is until they come. */
export function ScheduleFields({ control }: { control: Control<AlarmDraft> }): ReactElement {
  const { t } = useTranslation('alarms');
  const { weekdays, formatDays, formatTimeUntil } = useAlarmText();
  const nowMs = useNow(MINUTE_MS);
  const { value: time, onChange: setTime } = useController({ control, name: 'time' }).field;
  const { value: days, onChange: setDays } = useController({ control, name: 'days' }).field;
  const ringMs = getNextRingMs(
    [createAlarm('', { ...DEFAULT_ALARM_DRAFT, time, days }, nowMs)],
    nowMs,
  );

  function toggleDay(toggledDay: number): void {
    setDays(WEEKDAYS.filter((day) => days.includes(day) !== (day === toggledDay)));
  }

  return (
    <>
      <DateTimePicker mode="time" label={t('editor.time')} value={time} onChange={setTime} />
      <Text variant="detail" color="secondary" className="mt-2 text-center">
        {formatDays(days)} · {t('ringsIn', { duration: formatTimeUntil(ringMs ?? nowMs, nowMs) })}
      </Text>
      <SectionHeading title={t('editor.repeat')} />
      {/* Seven 44-point targets are wider than the content of the smallest phone. */}
      <View className="w-full min-w-[308px] flex-row justify-between self-center">
        {weekdays.map(({ day, initial, name }) => {
          const isChosen = days.includes(day);
          return (
            <Touchable
              key={day}
              label={name}
              role="checkbox"
              aria-checked={isChosen}
              onPress={() => toggleDay(day)}
              className="h-11 w-11 p-[3px]"
            >
              <View
                className={`flex-1 items-center justify-center rounded-full ${isChosen ? 'bg-active' : 'bg-raised'}`}
              >
                <Text
                  variant="label"
                  color={isChosen ? 'inverse' : 'secondary'}
                  maxFontSizeMultiplier={1.5}
                >
                  {initial}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}
