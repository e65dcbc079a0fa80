import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface BannerProps {
  icon: IconName;
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

/** A lasting notice within a screen: offline, permission denied, a failed request. */
export function Banner({ icon, message, isError, action }: BannerProps): ReactElement {
  return (
    <Card className="flex-row gap-3 px-4 py-3.5">
      <View className="pt-0.5">
        <Icon name={icon} size={18} color={isError ? 'danger' : 'secondary'} />
      </View>
      <View className="flex-1">
        <Text variant="detail" role={isError ? 'alert' : undefined} aria-live="polite">
          {message}
        </Text>
        {action && (
          <Touchable
            label={action.label}
            onPress={action.onPress}
            className="-mb-2.5 min-h-11 min-w-11 justify-center self-start"
          >
            <Text variant="button" color="active">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Card>
  );
}
