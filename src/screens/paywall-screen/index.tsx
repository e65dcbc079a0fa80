import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/button';
import { IconButton } from '../../components/icon-button';
import { PremiumArtwork } from '../../components/premium-artwork';
import { Scrim } from '../../components/scrim';
import { Text } from '../../components/text';
import { ToastAnchor } from '../../components/toast-anchor';
import { useAppNavigation, type ScreenProps } from '../../hooks/use-app-navigation';
import { useStoreState } from '../../hooks/use-application';
import { Benefits } from './benefits';
import { PurchaseOptions } from './purchase-options';
import { useAutomaticReturn } from './use-automatic-return';

const MIN_ARTWORK_HEIGHT = 84;
/** Below this window width, the large title would wrap. */
const NARROW_WIDTH = 360;

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const isPremium = useStoreState('entitlement', (state) => state.isPremium);
  const closePaywall = (): void => navigation.goBack();
  useAutomaticReturn(isPremium);

  return (
    <View className="flex-1 bg-background" onAccessibilityEscape={closePaywall}>
      <ScrollView
        bounces={false}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + 4 }}
      >
        <View
          className="grow justify-end px-5"
          style={{ paddingTop: insets.top + MIN_ARTWORK_HEIGHT }}
        >
          <PremiumArtwork contentPosition={{ top: '24%', left: '50%' }} />
          <Scrim edge="bottom" height={170} />
          <ToastAnchor>
            <Text
              variant={isNarrow ? 'sectionTitle' : 'screenTitle'}
              role="heading"
              aria-live="polite"
            >
              {t(isPremium ? 'success.title' : 'title')}
            </Text>
          </ToastAnchor>
        </View>
        <View className="px-5">
          <Text color="secondary">
            {t(isPremium ? 'success.message' : `reasons.${route.params.reason}`)}
          </Text>
          <Benefits isUnlocked={isPremium} />
          {isPremium ? (
            <Button label={t('success.action')} onPress={closePaywall} className="mb-4 mt-2" />
          ) : (
            <PurchaseOptions />
          )}
        </View>
      </ScrollView>
      <Scrim edge="top" height={insets.top + 40} opacity={0.5} />
      <View className="absolute right-4" style={{ top: insets.top + 12 }}>
        <IconButton
          icon="x"
          variant="overArtwork"
          label={t('common:close')}
          onPress={closePaywall}
        />
      </View>
    </View>
  );
}
