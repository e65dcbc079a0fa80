import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TIMER_PRESETS_MIN } from '../../core/sleep-timer';
import { useApplication, useStoreState } from '../../hooks/use-application';
import { useClockFormat } from '../../hooks/use-clock-format';
import { Button } from '../button';
import { Icon } from '../icon';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { CustomTimerForm } from './custom-timer-form';

interface TimerTileProps {
  label: string;
  caption: string;
  isSelected: boolean;
  onPress(): void;
  children: ReactNode;
}

function TimerTile({ caption, isSelected, children, ...props }: TimerTileProps): ReactElement {
  return (
    <Touchable
      {...props}
      role="radio"
      aria-checked={isSelected}
      className={`min-h-[84px] grow basis-1/4 items-center justify-center rounded-card py-2 ${isSelected ? 'bg-active' : 'bg-raised'}`}
    >
      <View className="min-h-9 justify-center">{children}</View>
      <Text
        variant="caption"
        color={isSelected ? 'inverse' : 'secondary'}
        maxFontSizeMultiplier={1.5}
      >
        {caption}
      </Text>
    </Touchable>
  );
}

/** The content of the sleep timer's sheet. */
export function TimerOptions({ onDone }: { onDone(): void }): ReactElement {
  const { t } = useTranslation(['timer', 'common']);
  const { services, stores } = useApplication();
  const formatClockTime = useClockFormat();
  const durationMin = useStoreState('playback', (state) => state.timer?.durationMin);
  const [isEditingCustom, setIsEditingCustom] = useState(false);
  const isCustom = durationMin !== undefined && !TIMER_PRESETS_MIN.includes(durationMin);

  function startTimer(minutes: number): void {
    const { endsAtMs } = stores.playback.startTimer(minutes);
    services.haptics.playLightImpact();
    stores.toast.show({ message: t('started', { time: formatClockTime(endsAtMs) }) });
    onDone();
  }

  function cancelTimer(): void {
    stores.playback.cancelTimer();
    onDone();
  }

  if (isEditingCustom) {
    return <CustomTimerForm onSubmit={startTimer} onCancel={() => setIsEditingCustom(false)} />;
  }

  return (
    <View className="gap-4">
      <View role="radiogroup" className="flex-row flex-wrap gap-2.5">
        {TIMER_PRESETS_MIN.map((minutes) => (
          <TimerTile
            key={minutes}
            label={t('preset', { minutes })}
            caption={t('unit')}
            isSelected={minutes === durationMin}
            onPress={() => startTimer(minutes)}
          >
            <Text variant="numeral" color={minutes === durationMin ? 'inverse' : 'primary'}>
              {minutes}
            </Text>
          </TimerTile>
        ))}
        <TimerTile
          label={t('custom')}
          caption={t('custom')}
          isSelected={isCustom}
          onPress={() => setIsEditingCustom(true)}
        >
          <Icon name="edit-2" size={22} color={isCustom ? 'inverse' : 'primary'} />
        </TimerTile>
      </View>
      {durationMin === undefined ? (
        <Button variant="secondary" label={t('common:cancel')} onPress={onDone} />
      ) : (
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            variant="secondary"
            label={t('extend')}
            onPress={stores.playback.extendTimer}
            className="grow"
          />
          <Button variant="secondary" label={t('cancel')} onPress={cancelTimer} className="grow" />
        </View>
      )}
    </View>
  );
}
