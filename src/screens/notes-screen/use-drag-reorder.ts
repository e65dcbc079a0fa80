import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { clamp, useSharedValue, type SharedValue } from 'react-native-reanimated';

import { findDropIndex, type IndexRange, type Move } from '../../core/reorder';
import { useApplication } from '../../hooks/use-application';

/** The list scrolls while the dragged row is this near an edge, faster the nearer it is. */
const SCROLL_ZONE_HEIGHT = 56;
const MAX_SCROLL_STEP = 16;

/** Positions are relative to the top of the list's viewport. */
export interface Drag extends Move {
  height: number;
  startTop: number;
  maxTop: number;
}

interface DragReorder {
  drag: Drag | null;
  translationY: SharedValue<number>;
  startDrag(index: number): void;
  endDrag(isCanceled: boolean): void;
}

export function getDragTop({ startTop, maxTop }: Drag, translationY: number): number {
  'worklet';
  return clamp(startTop + translationY, 0, maxTop);
}

/** Returns the distance to scroll in one frame. It is 0 unless the drag heads for a near edge. */
function getScrollStep(drag: Drag, translationY: number): number {
  const top = getDragTop(drag, translationY);
  const edgeDistance = translationY < 0 ? top : drag.maxTop - top;
  const proximity = Math.max(0, 1 - edgeDistance / SCROLL_ZONE_HEIGHT);
  return Math.sign(translationY) * proximity * MAX_SCROLL_STEP;
}

/**
 * Tracks a drag over a FlashList that has no header or top padding. The list's data stays as it
 * is until the drop, so its layouts remain valid and only the rows in view are involved.
 */
export function useDragReorder<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  getRange: (index: number) => IndexRange,
  onMove: (move: Move) => void,
): DragReorder {
  const { haptics } = useApplication().services;
  const translationY = useSharedValue(0);
  const [drag, setDrag] = useState<Drag | null>(null);
  // A gesture can end before the state of its start has rendered.
  const latestDrag = useRef(drag);
  const isDragging = drag !== null;

  function updateDrag(nextDrag: Drag | null): void {
    latestDrag.current = nextDrag;
    setDrag(nextDrag);
  }

  function findTargetIndex(list: FlashListRef<Item>, currentDrag: Drag): number {
    const { fromIndex, height } = currentDrag;
    const top = list.getAbsoluteLastScrollOffset() + getDragTop(currentDrag, translationY.get());
    return findDropIndex(fromIndex, { top, bottom: top + height }, getRange(fromIndex), (index) => {
      const layout = list.getLayout(index);
      return layout ? layout.y + layout.height / 2 : Infinity;
    });
  }

  const trackFrame = useEffectEvent(() => {
    const list = listRef.current;
    const currentDrag = latestDrag.current;
    if (!list || !currentDrag) return;

    const toIndex = findTargetIndex(list, currentDrag);
    if (toIndex !== currentDrag.toIndex) updateDrag({ ...currentDrag, toIndex });

    const step = getScrollStep(currentDrag, translationY.get());
    const isAtRangeEnd = step > 0 && toIndex === getRange(currentDrag.fromIndex).lastIndex;
    if (step === 0 || isAtRangeEnd) return;
    const offset = Math.max(0, list.getAbsoluteLastScrollOffset() + step);
    list.scrollToOffset({ offset, animated: false });
  });

  useEffect(() => {
    if (!isDragging) return;
    let frameId = requestAnimationFrame(function runFrame() {
      trackFrame();
      frameId = requestAnimationFrame(runFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isDragging]);

  return {
    drag,
    translationY,

    startDrag(index) {
      const list = listRef.current;
      const layout = list?.getLayout(index);
      if (!list || !layout) return;
      haptics.playLightImpact();
      updateDrag({
        fromIndex: index,
        toIndex: index,
        height: layout.height,
        startTop: layout.y - list.getAbsoluteLastScrollOffset(),
        maxTop: list.getWindowSize().height - layout.height,
      });
    },

    endDrag(isCanceled) {
      const list = listRef.current;
      const endedDrag = latestDrag.current;
      updateDrag(null);
      if (!list || !endedDrag || isCanceled) return;
      onMove({ fromIndex: endedDrag.fromIndex, toIndex: findTargetIndex(list, endedDrag) });
    },
  };
}
