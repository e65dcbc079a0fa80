import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/empty-state';
import { IconButton } from '../../components/icon-button';
import { NavigationBar } from '../../components/navigation-bar';
import { Screen } from '../../components/screen';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { CitySearchBackdrop, WeatherBackdrop } from './backdrops';
import { CityPicker } from './city-picker';
import { ReportSkeleton } from './report-skeleton';
import { useWeatherScreen } from './use-weather-screen';
import { WeatherReport } from './weather-report';

export function WeatherScreen(): ReactElement {
  const { t } = useTranslation(['weather', 'common']);
  const { reading, blockingFailure, ...weather } = useWeatherScreen();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = (): void => setIsPickerOpen(false);

  function renderContent(): ReactElement {
    if (blockingFailure) {
      return (
        <>
          <Text variant="sectionTitle" role="heading" className="px-5 pb-4 pt-2">
            {t('search.title')}
          </Text>
          <CityPicker locationFailure={blockingFailure} />
        </>
      );
    }
    if (reading) return <WeatherReport reading={reading} {...weather} />;
    if (!weather.failure || weather.isRefreshing) return <ReportSkeleton />;
    return (
      <EmptyState
        icon={weather.isOnline ? 'cloud-off' : 'wifi-off'}
        title={t(weather.isOnline ? 'error.title' : 'error.offlineTitle')}
        message={t(weather.isOnline ? 'error.message' : 'error.offlineMessage')}
        action={{ label: t('common:retry'), onPress: weather.refresh }}
      />
    );
  }

  const hasArtwork = reading !== null && !blockingFailure;
  return (
    <Screen
      backdrop={
        blockingFailure ? <CitySearchBackdrop /> : reading && <WeatherBackdrop weather={reading} />
      }
    >
      <NavigationBar
        title={t('title')}
        isOverArtwork={hasArtwork}
        action={
          !blockingFailure && (
            <IconButton
              icon="search"
              variant={hasArtwork ? 'overArtwork' : 'raised'}
              label={t('changeCity')}
              onPress={() => setIsPickerOpen(true)}
            />
          )
        }
      />
      {renderContent()}
      <Sheet hasOwnScroll isOpen={isPickerOpen} title={t('changeCity')} onClose={closePicker}>
        <CityPicker autoFocus onSelected={closePicker} />
      </Sheet>
    </Screen>
  );
}
