import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/icon-button';
import { Text } from '../../components/text';
import type { NumberRange } from '../../core/water';

interface StepperProps {
  value: number;
  valueText: string;
  range: NumberRange;
  onChange(value: number): void;
}

export function Stepper({ value, valueText, range, onChange }: StepperProps): ReactElement {
  const { t } = useTranslation('water');
  return (
    <View className="flex-row items-center gap-2 px-2 pt-3">
      <IconButton
        icon="minus"
        label={t('decrease')}
        disabled={value - range.step < range.min}
        onPress={() => onChange(value - range.step)}
        className="border border-track"
      />
      <Text variant="numeral" tabular aria-live="polite" className="flex-1 text-center">
        {valueText}
      </Text>
      <IconButton
        icon="plus"
        label={t('increase')}
        disabled={value + range.step > range.max}
        onPress={() => onChange(value + range.step)}
        className="border border-track"
      />
    </View>
  );
}
