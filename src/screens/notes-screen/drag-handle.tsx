import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../components/icon';

/** Less than the distance at which the list begins to scroll. */
const ACTIVATION_DISTANCE = 3;

interface DragHandleProps {
  translationY: SharedValue<number>;
  onStart(): void;
  onEnd(isCanceled: boolean): void;
}

export function DragHandleIcon(): ReactElement {
  return (
    <View className="w-12 items-center justify-center pr-0.5">
      <Icon name="menu" size={18} color="inactive" />
    </View>
  );
}

/** Hidden from screen readers, which reorder through the row's actions. */
export function DragHandle({ translationY, onStart, onEnd }: DragHandleProps): ReactElement {
  const gesture = usePanGesture({
    activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      translationY.set(0);
      scheduleOnRN(onStart);
    },
    onUpdate: (event) => translationY.set(event.translationY),
    onDeactivate: ({ canceled }) => scheduleOnRN(onEnd, canceled),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View aria-hidden collapsable={false} style={{ flexDirection: 'row' }}>
        <DragHandleIcon />
      </View>
    </GestureDetector>
  );
}
