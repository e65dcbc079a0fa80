import { useReducedMotion } from 'react-native-reanimated';

import { useStoreState } from './use-application';

/** Returns whether looping animations may run: in the foreground, without Reduce Motion. */
export function useIsAnimating(): boolean {
  const isForeground = useStoreState('device', (state) => state.isForeground);
  const isMotionReduced = useReducedMotion();
  return isForeground && !isMotionReduced;
}
