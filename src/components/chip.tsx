import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

/** One choice of several; its parent has the role "radiogroup". */
export function Chip({ label, isSelected, onPress }: ChipProps): ReactElement {
  return (
    <Touchable
      label={label}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="py-1"
    >
      <View
        className={`min-h-9 min-w-11 items-center justify-center rounded-full px-4 ${isSelected ? 'bg-active' : 'bg-raised'}`}
      >
        <Text variant="label" color={isSelected ? 'inverse' : 'secondary'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
