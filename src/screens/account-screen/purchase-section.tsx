import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '../../components/icon';
import { PurchaseBanner } from '../../components/purchase-banner';
import { Row } from '../../components/row';
import { RowGroup } from '../../components/row-group';
import { useApplication, useStoreState } from '../../hooks/use-application';
import { usePurchaseFlow } from '../../hooks/use-purchase-flow';
import { colors } from '../../theme';
import { PlanCard } from './plan-card';

export function PurchaseSection(): ReactElement {
  const { t } = useTranslation(['account', 'paywall']);
  const { services, toast } = useApplication();
  const { activeRequest, notice, isUnconfirmed, startRequest } = usePurchaseFlow();
  const { isPremium, plan } = useStoreState('entitlement', (state) => state);

  function openSubscriptionSettings(): void {
    services
      .openSubscriptionSettings()
      .catch(() => toast.show({ message: t('errors.store_page_failed') }));
  }

  return (
    <View className="gap-3">
      <PlanCard canUpgrade={!isPremium && !isUnconfirmed} />
      {notice && <PurchaseBanner notice={notice} />}
      {plan !== 'lifetime' && (
        <RowGroup>
          {isPremium ? (
            <Row
              icon="credit-card"
              title={t('manageSubscription')}
              accessory={<Icon name="external-link" size={16} color="inactive" />}
              onPress={openSubscriptionSettings}
            />
          ) : (
            <Row
              icon="refresh-cw"
              title={t(isUnconfirmed ? 'paywall:checkAgain' : 'restore')}
              accessory={
                activeRequest && <ActivityIndicator color={colors.secondary} aria-hidden />
              }
              onPress={() => startRequest({ kind: isUnconfirmed ? 'refresh' : 'restore' })}
            />
          )}
        </RowGroup>
      )}
    </View>
  );
}
