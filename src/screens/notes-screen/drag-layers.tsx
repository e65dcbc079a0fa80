import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';

import { getIndexAfterMove } from '../../core/reorder';
import { durationsMs, GUTTER } from '../../theme';
import { getDragTop, type Drag } from './use-drag-reorder';

/** How much wider than its list the dragged row is, on each side. */
const OVERLAY_OUTSET = 4;

interface DragCellProps {
  drag: Drag | null;
  index: number;
  children: ReactNode;
}

/** Slides a row aside for the dragged one, which it hides. */
export function DragCell({ drag, index, children }: DragCellProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const isDragged = drag?.fromIndex === index;
  const offset = drag && !isDragged ? (getIndexAfterMove(index, drag) - index) * drag.height : 0;

  // At the drop, the offset must vanish in the same commit as the rows change places.
  return (
    <Animated.View
      style={{
        opacity: isDragged ? 0 : 1,
        transform: [{ translateY: offset }],
        transitionProperty: drag && !isMotionReduced ? 'transform' : 'none',
        transitionDuration: durationsMs.control,
      }}
    >
      {children}
    </Animated.View>
  );
}

interface DragOverlayProps {
  drag: Drag;
  translationY: SharedValue<number>;
  children: ReactNode;
}

/** Follows the finger above the list, which may recycle the dragged row's own cell. */
export function DragOverlay({ drag, translationY, children }: DragOverlayProps): ReactElement {
  const followStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: getDragTop(drag, translationY.get()) }],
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
