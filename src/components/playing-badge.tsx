import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PlayingBars } from './playing-bars';

/** Marks the artwork of what is playing, in its top left corner. */
export function PlayingBadge(): ReactElement {
  return (
    <View className="absolute left-2.5 top-2.5 h-8 w-8 items-center justify-center rounded-full bg-background/60">
      <PlayingBars />
    </View>
  );
}
