import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';

/** Marks premium artwork, in its top right corner. */
export function LockBadge(): ReactElement {
  return (
    <View className="absolute right-2.5 top-2.5 h-8 w-8 items-center justify-center rounded-full bg-background/60">
      <Icon name="lock" size={14} color="active" />
    </View>
  );
}
