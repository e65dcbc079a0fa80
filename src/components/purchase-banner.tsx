import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PurchaseNotice } from '../hooks/use-purchase-flow';
import { Banner } from './banner';
import type { IconName } from './icon';

const appearances: Record<PurchaseNotice, { icon: IconName; isError?: boolean }> = {
  unlocked: { icon: 'check-circle' },
  cancelled: { icon: 'info' },
  pending: { icon: 'clock' },
  verification_delayed: { icon: 'clock' },
  trust_expired: { icon: 'wifi-off' },
  rejected: { icon: 'alert-circle', isError: true },
  nothing_to_restore: { icon: 'info' },
  network_failure: { icon: 'wifi-off', isError: true },
  store_unavailable: { icon: 'shopping-bag' },
};

export function PurchaseBanner({ notice }: { notice: PurchaseNotice }): ReactElement {
  const { t } = useTranslation('paywall');
  return <Banner {...appearances[notice]} message={t(`notices.${notice}`)} />;
}
