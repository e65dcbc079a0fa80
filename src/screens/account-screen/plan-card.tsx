import { useLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { PremiumArtwork } from '../../components/premium-artwork';
import { Text } from '../../components/text';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useStoreState } from '../../hooks/use-application';
import { useNow } from '../../hooks/use-now';
import { usePlanLabel } from '../../hooks/use-plan-label';

const HOUR_MS = 60 * 60_000;

function usePlanDetail(): string {
  const { t } = useTranslation('account');
  const [{ languageTag }] = useLocales();
  const nowMs = useNow(HOUR_MS);
  const { isPremium, expiresAt } = useStoreState('entitlement', (state) => state);

  if (!isPremium) return t('plan.freeDetail');
  if (!expiresAt) return t('plan.lifetimeDetail');
  const expiry = new Date(expiresAt);
  if (expiry.getTime() < nowMs) return t('plan.renewingDetail');
  const date = expiry.toLocaleDateString(languageTag, { dateStyle: 'long' });
  return t('plan.monthlyDetail', { date });
}

export function PlanCard({ canUpgrade }: { canUpgrade: boolean }): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const isPremium = useStoreState('entitlement', (state) => state.isPremium);
  const planLabel = usePlanLabel();
  const detail = usePlanDetail();

  return (
    <Card>
      <View className="aspect-[9/4]">
        <PremiumArtwork contentPosition={{ top: '31%', left: '50%' }} />
      </View>
      <View className="p-4">
        <Text variant="overline" color="secondary">
          {t(isPremium ? 'plan.premium' : 'plan.free')}
        </Text>
        <Text variant="sectionTitle" role="heading">
          {planLabel}
        </Text>
        <Text variant="detail" color="secondary" className="mt-1">
          {detail}
        </Text>
        {canUpgrade && (
          <Button
            label={t('plan.upgrade')}
            onPress={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
            className="mt-4"
          />
        )}
      </View>
    </Card>
  );
}
