import { useTranslation } from 'react-i18next';

import { useStoreState } from './use-application';

/** Returns "Free", "Monthly" or "Lifetime". */
export function usePlanLabel(): string {
  const { t } = useTranslation('paywall');
  const plan = useStoreState('entitlement', (state) => state.plan);
  return t(`plans.${plan}`);
}
