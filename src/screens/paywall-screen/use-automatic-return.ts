import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useStoreState } from '../../hooks/use-application';

const SUCCESS_DURATION_MS = 3000;

/** Returns to the previous screen once the success state has been visible for a moment. */
export function useAutomaticReturn(isUnlocked: boolean): void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isForeground = useStoreState('device', (state) => state.isForeground);

  useEffect(() => {
    if (!isUnlocked || !isFocused || !isForeground) return;
    const timeout = setTimeout(() => navigation.goBack(), SUCCESS_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isFocused, isForeground, isUnlocked, navigation]);
}
