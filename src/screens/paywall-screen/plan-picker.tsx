import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/icon';
import { Skeleton } from '../../components/skeleton';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { PAID_PLANS, type PaidPlan } from '../../core/entitlement';
import type { Product } from '../../services/billing';

const ROW_CLASS_NAME = 'flex-row flex-wrap gap-2.5';
const CARD_CLASS_NAME = 'min-h-[110px] min-w-[47%] grow rounded-card border bg-surface px-4 py-3.5';

interface PlanCardProps {
  product: Product;
  isSelected: boolean;
  onPress(): void;
}

function PlanCard({ product, isSelected, onPress }: PlanCardProps): ReactElement {
  const { t } = useTranslation('paywall');
  const name = t(`plans.${product.plan}`);
  const period = t(`periods.${product.plan}`);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`${name}, ${product.displayPrice} ${period}`}
      onPress={onPress}
      className={`${CARD_CLASS_NAME} ${isSelected ? 'border-active' : 'border-outline'}`}
    >
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="label">{name}</Text>
        <View
          className={`h-5 w-5 items-center justify-center rounded-full ${isSelected ? 'bg-active' : 'border border-inactive'}`}
        >
          {isSelected && <Icon name="check" size={13} color="inverse" />}
        </View>
      </View>
      <Text variant="numeral" className="mt-1.5">
        {product.displayPrice}
      </Text>
      <Text variant="caption" color="secondary">
        {period}
      </Text>
    </Touchable>
  );
}

interface PlanPickerProps {
  products: Product[];
  selectedPlan: PaidPlan;
  onSelect(plan: PaidPlan): void;
}

export function PlanPicker({ products, selectedPlan, onSelect }: PlanPickerProps): ReactElement {
  const { t } = useTranslation('paywall');
  return (
    <View role="radiogroup" aria-label={t('planGroup')} className={ROW_CLASS_NAME}>
      {products.map((product) => (
        <PlanCard
          key={product.plan}
          product={product}
          isSelected={product.plan === selectedPlan}
          onPress={() => onSelect(product.plan)}
        />
      ))}
    </View>
  );
}

export function PlanPickerSkeleton(): ReactElement {
  const { t } = useTranslation('paywall');
  return (
    <View accessible role="progressbar" aria-label={t('loadingPrices')} className={ROW_CLASS_NAME}>
      {PAID_PLANS.map((plan) => (
        <View key={plan} className={`${CARD_CLASS_NAME} justify-between border-outline`}>
          <Skeleton className="h-4 w-16 rounded-full" />
          <Skeleton className="h-7 w-24 rounded-full" />
          <Skeleton className="h-3 w-12 rounded-full" />
        </View>
      ))}
    </View>
  );
}
