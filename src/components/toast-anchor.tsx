import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useRef, useState, type ReactElement } from 'react';
import { View, type HostInstance, type ViewProps } from 'react-native';
import { create } from 'zustand';

/** The top edge of each anchor on the focused screen, in window coordinates. */
const useAnchorStore = create<Partial<Record<string, number>>>(() => ({}));

/** Returns the top edge of the highest anchor, or Infinity when there is none. */
export function useHighestAnchorTop(): number {
  return useAnchorStore((tops) => Math.min(...Object.values(tops).map((top) => top ?? Infinity)));
}

/** Wraps controls at the bottom of a screen; toasts appear above them. */
export function ToastAnchor(props: ViewProps): ReactElement {
  const id = useId();
  const isFocused = useIsFocused();
  const viewRef = useRef<HostInstance>(null);
  const [top, setTop] = useState<number>();

  useEffect(() => {
    if (!isFocused) return;
    useAnchorStore.setState({ [id]: top });
    return () => useAnchorStore.setState(({ [id]: _top, ...otherTops }) => otherTops, true);
  }, [id, isFocused, top]);

  function measureTop(): void {
    viewRef.current?.measureInWindow((_x, y, _width, height) => setTop(height > 0 ? y : undefined));
  }

  return <View {...props} ref={viewRef} onLayout={measureTop} />;
}
