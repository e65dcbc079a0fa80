import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { IconButton } from '../../components/icon-button';
import { NavigationBar } from '../../components/navigation-bar';
import { Screen } from '../../components/screen';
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
    <Screen backdrop={<QuoteBackdrop date={date} />}>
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
        contentContainerClassName="grow justify-end gap-3 px-5 pb-6 pt-6"
      >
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
      </ScrollView>
    </Screen>
  );
}
