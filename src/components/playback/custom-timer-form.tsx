import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createSleepTimer, parseTimerMinutes } from '../../core/sleep-timer';
import { useClockFormat } from '../../hooks/use-clock-format';
import { useNow } from '../../hooks/use-now';
import { Button } from '../button';
import { TextField } from '../text-field';

interface CustomTimerFormProps {
  onSubmit(minutes: number): void;
  onCancel(): void;
}

export function CustomTimerForm({ onSubmit, onCancel }: CustomTimerFormProps): ReactElement {
  const { t } = useTranslation(['timer', 'common']);
  const formatClockTime = useClockFormat();
  const nowMs = useNow(60_000);
  const { control, handleSubmit } = useForm({ defaultValues: { minutes: '' } });
  const { field, fieldState } = useController({
    control,
    name: 'minutes',
    rules: { validate: (text) => parseTimerMinutes(text) !== null || t('customError') },
  });
  const minutes = parseTimerMinutes(field.value);
  const submitForm = handleSubmit(() => minutes && onSubmit(minutes));

  return (
    <View className="gap-4">
      <TextField
        label={t('customLabel')}
        variant="numeral"
        inputMode="numeric"
        autoFocus
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitForm()}
        error={fieldState.error?.message}
        hint={
          minutes
            ? t('customEnd', { time: formatClockTime(createSleepTimer(minutes, nowMs).endsAtMs) })
            : t('customHint')
        }
      />
      <View className="flex-row flex-wrap gap-2.5">
        <Button variant="secondary" label={t('common:back')} onPress={onCancel} className="grow" />
        <Button label={t('start')} onPress={() => submitForm()} className="grow" />
      </View>
    </View>
  );
}
