import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Chip } from '../../components/chip';
import { DateTimePicker } from '../../components/date-time-picker';
import { Text } from '../../components/text';
import { addLocalDays } from '../../core/local-date';
import { useDayFormat } from '../../hooks/use-day-format';
import { useToday } from '../../hooks/use-today';

interface DueDateFieldProps {
  value: string | null;
  onChange(value: string | null): void;
}

export function DueDateField({ value, onChange }: DueDateFieldProps): ReactElement {
  const { t } = useTranslation('notes');
  const formatDay = useDayFormat();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const presets = [null, today, addLocalDays(today, 1)];
  const isCustom = isPickerOpen || !presets.includes(value);

  function selectPreset(date: string | null): void {
    setIsPickerOpen(false);
    onChange(date);
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
    onChange(value ?? today);
  }

  return (
    <View className="gap-1">
      <Text variant="captionStrong" color="secondary" aria-hidden>
        {t('tasks.dueLabel')}
      </Text>
      <View
        role="radiogroup"
        aria-label={t('tasks.dueLabel')}
        className="flex-row flex-wrap gap-x-1"
      >
        {presets.map((date) => (
          <Chip
            key={String(date)}
            label={date === null ? t('tasks.noDate') : formatDay(date)}
            isSelected={!isCustom && date === value}
            onPress={() => selectPreset(date)}
          />
        ))}
        <Chip
          label={
            value === null || presets.includes(value) ? t('tasks.otherDate') : formatDay(value)
          }
          isSelected={isCustom}
          onPress={openPicker}
        />
      </View>
      {isPickerOpen && value !== null && (
        <View className="pt-2">
          <DateTimePicker
            mode="date"
            label={t('tasks.dueLabel')}
            value={value}
            onChange={onChange}
          />
        </View>
      )}
    </View>
  );
}
