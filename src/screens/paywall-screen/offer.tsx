import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/button';
import { PurchaseBanner } from '../../components/purchase-banner';
import { Text } from '../../components/text';
import type { PurchaseFlow } from '../../hooks/use-purchase-flow';
import { PlanPicker, PlanPickerSkeleton } from './plan-picker';
import { useOffer } from './use-offer';

/** The plans with the primary button, or the reason why nothing can be bought. */
export function Offer({ flow }: { flow: PurchaseFlow }): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  const { activeRequest, notice, isUnconfirmed, startRequest } = flow;
  const offer = useOffer();
  const banner = notice && <PurchaseBanner notice={notice} />;

  if (isUnconfirmed) {
    return (
      <View className="gap-3">
        {banner}
        <Button
          label={t('checkAgain')}
          isBusy={activeRequest === 'refresh'}
          onPress={() => startRequest({ kind: 'refresh' })}
        />
      </View>
    );
  }

  if (offer.status === 'failed') {
    return (
      <View className="gap-3">
        <PurchaseBanner notice={notice ?? offer.errorCode} />
        <Button label={t('common:retry')} onPress={offer.retry} />
      </View>
    );
  }

  const product = offer.status === 'ready' ? offer.selectedProduct : null;
  return (
    <View className="gap-3">
      {offer.status === 'ready' ? (
        <PlanPicker
          products={offer.products}
          selectedPlan={offer.selectedProduct.plan}
          onSelect={offer.selectPlan}
        />
      ) : (
        <PlanPickerSkeleton />
      )}
      {banner}
      <Button
        label={t('purchase')}
        disabled={!product || notice === 'pending'}
        isBusy={activeRequest === 'purchase'}
        onPress={() => product && startRequest({ kind: 'purchase', plan: product.plan })}
      />
      <Text variant="caption" color="secondary" className="min-h-9 px-2 text-center">
        {product && t(`terms.${product.plan}`, { price: product.displayPrice })}
      </Text>
    </View>
  );
}
