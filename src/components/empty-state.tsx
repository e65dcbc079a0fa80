import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

/** Fills a screen that has nothing to list, or that failed, and says what to do next. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center px-8 py-8"
    >
      <View className="h-28 w-28 items-center justify-center rounded-full border border-outline">
        <View className="h-20 w-20 items-center justify-center rounded-full bg-raised">
          <Icon name={icon} size={28} />
        </View>
      </View>
      <Text variant="sheetTitle" role="heading" className="mt-6 text-center">
        {title}
      </Text>
      <Text color="secondary" className="mt-2 max-w-[300px] text-center">
        {message}
      </Text>
      {action && <Button label={action.label} onPress={action.onPress} className="mt-7" />}
    </ScrollView>
  );
}
