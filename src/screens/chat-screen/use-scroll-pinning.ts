import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const END_TOLERANCE = 24;

interface ScrollPinningProps<Row> {
  ref: RefObject<FlashListRef<Row> | null>;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  onContentSizeChange(): void;
  onLayout(): void;
}

/**
 * Returns FlashList props that keep the end in view until the user scrolls up, and again when
 * `isAwaitingReply` becomes true. FlashList's autoscrollToBottomThreshold loses the end when the
 * viewport shrinks by more than the threshold, as it does when the keyboard opens.
 */
export function useScrollPinning<Row>(isAwaitingReply: boolean): ScrollPinningProps<Row> {
  const listRef = useRef<FlashListRef<Row>>(null);
  const isPinnedRef = useRef(true);
  const lastOffsetRef = useRef(0);

  useEffect(() => {
    if (!isAwaitingReply) return;
    isPinnedRef.current = true;
    listRef.current?.scrollToEnd({ animated: false });
  }, [isAwaitingReply]);

  function scrollToEndIfPinned(): void {
    if (isPinnedRef.current) listRef.current?.scrollToEnd({ animated: false });
  }

  return {
    ref: listRef,
    onContentSizeChange: scrollToEndIfPinned,
    onLayout: scrollToEndIfPinned,
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
      if (distanceToEnd <= END_TOLERANCE) isPinnedRef.current = true;
      else if (contentOffset.y < lastOffsetRef.current) isPinnedRef.current = false;
      lastOffsetRef.current = contentOffset.y;
    },
  };
}
