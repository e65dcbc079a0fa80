import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

/** The large heading of a tab. */
export function ScreenTitle({ title, subtitle, action }: ScreenTitleProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-5 pb-4 pt-4">
      <View className="flex-1">
        <Text variant="screenTitle" role="heading">
          {title}
        </Text>
        {subtitle && (
          <Text variant="detail" color="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}
