import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  segments: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" className="flex-row rounded-full border border-outline bg-surface">
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            label={segment.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            className="min-h-11 flex-1 p-1"
          >
            <View
              className={`grow items-center justify-center rounded-full ${isSelected ? 'bg-active' : 'bg-transparent'}`}
            >
              <Text
                variant="label"
                maxFontSizeMultiplier={1.6}
                color={isSelected ? 'inverse' : 'secondary'}
              >
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
