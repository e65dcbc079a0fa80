import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getIndexAfterMove } from '../../core/reorder';
import { durationsMs, GUTTER } from '../../theme';
import { getDragTop, type DragStore } from './use-drag-reorder';

/** How much wider than its list the dragged row is, on each side. */
const OVERLAY_OUTSET = 4;

interface DragCellProps {
  dragStore: DragStore;
  index: number;
  /** `drawnIndex` is the index that the row would have after a drop now. */
  children(drawnIndex: number): ReactNode;
}

/** Slides a row aside for the dragged one, which it hides. */
export function DragCell({ dragStore, index, children }: DragCellProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const { isDragged, drawnIndex, draggedHeight } = useStore(
    dragStore,
    useShallow(({ drag }) => ({
      isDragged: drag?.fromIndex === index,
      drawnIndex: drag && drag.fromIndex !== index ? getIndexAfterMove(index, drag) : index,
      draggedHeight: drag?.height ?? 0,
    })),
  );

  // At the drop, the offset must vanish in the same commit as the rows change order.
  return (
    <Animated.View
      style={{
        opacity: isDragged ? 0 : 1,
        transform: [{ translateY: (drawnIndex - index) * draggedHeight }],
        transitionProperty: draggedHeight > 0 && !isMotionReduced ? 'transform' : 'none',
        transitionDuration: durationsMs.control,
      }}
    >
      {children(drawnIndex)}
    </Animated.View>
  );
}

interface DragOverlayProps {
  dragStore: DragStore;
  translationY: SharedValue<number>;
  children: ReactNode;
}

/** Follows the finger above the list, which may recycle the dragged row's own cell. */
export function DragOverlay({ dragStore, translationY, children }: DragOverlayProps): ReactElement {
  const drag = useStore(dragStore, (state) => state.drag);
  const followStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: drag ? getDragTop(drag, translationY.get()) : 0 }],
  }));
  const margin = GUTTER - OVERLAY_OUTSET;

  return (
    <Animated.View
      aria-hidden
      style={[
        { position: 'absolute', top: 0, left: margin, right: margin, pointerEvents: 'none' },
        followStyle,
      ]}
    >
      <View
        className="rounded-card border border-track bg-raised"
        style={{ paddingHorizontal: OVERLAY_OUTSET }}
      >
        {children}
      </View>
    </Animated.View>
  );
}
