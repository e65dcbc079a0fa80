import { isLocked } from '../core/catalog';
import { useStoreState } from './use-application';

export function useIsLocked(item: { premium: boolean } | undefined): boolean {
  return useStoreState('entitlement', (state) => !!item && isLocked(item, state.isPremium));
}
