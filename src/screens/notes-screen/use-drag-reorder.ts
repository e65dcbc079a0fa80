import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { clamp, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { createStore, useStore, type StoreApi } from 'zustand';

import { findDropIndex, type IndexRange, type Move } from '../../core/reorder';
import { useApplication } from '../../hooks/use-application';

/** The list scrolls while the dragged row is this near an edge, faster the nearer it is. */
const SCROLL_ZONE_HEIGHT = 56;
const MAX_SCROLL_SPEED_PER_MS = 1;
/** A stalled frame counts as this long, so that the list does not leap. */
const MAX_FRAME_DURATION_MS = 100;

/** Positions are relative to the top of the list's viewport. */
export interface Drag extends Move {
  height: number;
  startTop: number;
  maxTop: number;
}

/** Rows subscribe one by one, so that passing a row renders only that row again. */
export type DragStore = StoreApi<{ drag: Drag | null }>;

interface DragReorder {
  dragStore: DragStore;
  /** Null while nothing is dragged. */
  draggedIndex: number | null;
  translationY: SharedValue<number>;
  startDrag(index: number): void;
  endDrag(isCanceled: boolean): void;
}

export function getDragTop({ startTop, maxTop }: Drag, translationY: number): number {
  'worklet';
  return clamp(startTop + translationY, 0, maxTop);
}

/** Returns points per millisecond, which are 0 unless the drag heads for a near edge. */
function getScrollSpeed(drag: Drag, translationY: number): number {
  const top = getDragTop(drag, translationY);
  const edgeDistance = translationY < 0 ? top : drag.maxTop - top;
  const proximity = Math.max(0, 1 - edgeDistance / SCROLL_ZONE_HEIGHT);
  return Math.sign(translationY) * proximity * MAX_SCROLL_SPEED_PER_MS;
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
  const [dragStore] = useState<DragStore>(() => createStore(() => ({ drag: null })));
  const draggedIndex = useStore(dragStore, ({ drag }) => drag?.fromIndex ?? null);

  function findTargetIndex(list: FlashListRef<Item>, drag: Drag): number {
    const { fromIndex, height } = drag;
    const top = list.getAbsoluteLastScrollOffset() + getDragTop(drag, translationY.get());
    return findDropIndex(fromIndex, { top, bottom: top + height }, getRange(fromIndex), (index) => {
      const layout = list.getLayout(index);
      return layout ? layout.y + layout.height / 2 : Infinity;
    });
  }

  const trackFrame = useEffectEvent((durationMs: number) => {
    const list = listRef.current;
    const { drag } = dragStore.getState();
    if (!list || !drag) return;

    const toIndex = findTargetIndex(list, drag);
    if (toIndex !== drag.toIndex) dragStore.setState({ drag: { ...drag, toIndex } });

    const step = getScrollSpeed(drag, translationY.get()) * durationMs;
    const isAtRangeEnd = step > 0 && toIndex === getRange(drag.fromIndex).lastIndex;
    if (step === 0 || isAtRangeEnd) return;
    const offset = Math.max(0, list.getAbsoluteLastScrollOffset() + step);
    list.scrollToOffset({ offset, animated: false });
  });

  useEffect(() => {
    if (draggedIndex === null) return;
    let previousMs: number | undefined;
    let frameId = requestAnimationFrame(function runFrame(nowMs) {
      trackFrame(Math.min(nowMs - (previousMs ?? nowMs), MAX_FRAME_DURATION_MS));
      previousMs = nowMs;
      frameId = requestAnimationFrame(runFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [draggedIndex]);

  return {
    dragStore,
    draggedIndex,
    translationY,

    startDrag(index) {
      const list = listRef.current;
      const layout = list?.getLayout(index);
      if (!list || !layout) return;
      haptics.playLightImpact();
      const drag = {
        fromIndex: index,
        toIndex: index,
        height: layout.height,
        startTop: layout.y - list.getAbsoluteLastScrollOffset(),
        maxTop: list.getWindowSize().height - layout.height,
      };
      dragStore.setState({ drag });
    },

    endDrag(isCanceled) {
      const list = listRef.current;
      const { drag } = dragStore.getState();
      dragStore.setState({ drag: null });
      if (!list || !drag || isCanceled) return;
      onMove({ fromIndex: drag.fromIndex, toIndex: findTargetIndex(list, drag) });
    },
  };
}
