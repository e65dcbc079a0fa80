import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';

interface EmptySlotProps {
  /** Leaves room for the starter mixes. */
  isCompact: boolean;
  onPress(): void;
}

export function EmptySlot({ isCompact, onPress }: EmptySlotProps): ReactElement {
  const { t } = useTranslation('mixer');
  return (
    <Touchable
      label={t('addSound')}
      onPress={onPress}
      className="flex-row items-center gap-3.5 rounded-card border border-dashed border-track p-3"
    >
      <View
        className={`items-center justify-center rounded-thumbnail bg-surface ${isCompact ? 'h-14 w-14' : 'h-16 w-16'}`}
      >
        <Icon name="plus" color="secondary" />
      </View>
      <Text variant="item" color="secondary" className="flex-1">
        {t('addSound')}
      </Text>
    </Touchable>
  );
}
