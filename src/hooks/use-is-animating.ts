import { useIsFocused } from '@react-navigation/native';
import { useReducedMotion } from 'react-native-reanimated';

import { useStoreState } from './use-application';

/** Returns whether looping animations may run: on the visible screen, without Reduce Motion. */
export function useIsAnimating(): boolean {
  const isForeground = useStoreState('device', (state) => state.isForeground);
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  return isForeground && isFocused && !isMotionReduced;
}
