import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { IconButton } from '../../components/icon-button';
import { NavigationBar } from '../../components/navigation-bar';
import { Screen } from '../../components/screen';
import { Scrim } from '../../components/scrim';
import { useAppNavigation, type ScreenProps } from '../../hooks/use-app-navigation';
import { DeliverySettings } from './delivery-settings';
import { QuoteBackdrop } from './quote-backdrop';
import { QuoteText } from './quote-text';
import { useQuoteScreen } from './use-quote-screen';

export function QuoteScreen({ route }: ScreenProps<'Quote'>): ReactElement {
  const { t } = useTranslation(['quote', 'common']);
  const navigation = useAppNavigation();
  const { date, isToday, isLoading, quote, failure, retry, share } = useQuoteScreen(
    route.params?.date,
  );

  return (
    <Screen backdrop={<QuoteBackdrop date={quote?.date ?? date} />}>
      <NavigationBar
        title={t('title')}
        isOverArtwork
        action={
          quote && (
            <IconButton icon="share" variant="overArtwork" label={t('share')} onPress={share} />
          )
        }
      />
      <ScrollView
        alwaysBounceVertical={false}
        showsVerticalScrollIndicator={false}
        contentContainerClassName="grow justify-end"
      >
        {/* This scrim rises with the text, which a long quote or a banner pushes up the image. */}
        <View className="h-20">
          <Scrim edge="bottom" height="100%" opacity={0.5} />
        </View>
        <View className="gap-3 bg-background/50 px-5 pb-6">
          <QuoteText date={date} quote={quote} isLoading={isLoading} />
          {!isToday && (
            <Button
              variant="secondary"
              label={t('showToday')}
              onPress={() => navigation.setParams({ date: undefined })}
            />
          )}
          {failure && (
            <Banner
              icon={failure === 'offline' ? 'wifi-off' : 'cloud-off'}
              message={t(failure)}
              action={{ label: t('common:retry'), onPress: retry }}
            />
          )}
          <DeliverySettings />
        </View>
      </ScrollView>
    </Screen>
  );
}
