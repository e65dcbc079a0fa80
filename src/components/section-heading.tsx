import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3 pb-3 pt-5">
      <Text variant="overline" color="secondary" role="heading" className="shrink">
        {title}
      </Text>
      <View className="h-px flex-1 bg-outline" />
    </View>
  );
}
