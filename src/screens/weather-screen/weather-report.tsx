import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';

import { Banner } from '../../components/banner';
import type { City, WeatherReading } from '../../core/weather';
import { findWeatherSound } from '../../core/weather-condition';
import { useStoreState } from '../../hooks/use-application';
import type { WeatherFailure } from '../../stores/weather/weather-store';
import { colors } from '../../theme';
import { CurrentConditions } from './current-conditions';
import { Measurements } from './measurements';
import { ReportFooter } from './report-footer';
import { WeatherSoundCard } from './weather-sound-card';

interface WeatherReportProps {
  city: City | null;
  reading: WeatherReading;
  failure: WeatherFailure | null;
  isOnline: boolean;
  isRefreshing: boolean;
  refresh(): void;
}

export function WeatherReport(props: WeatherReportProps): ReactElement {
  const { city, reading, failure, isOnline, isRefreshing, refresh } = props;
  const { t } = useTranslation('weather');
  const isPremium = useStoreState('entitlement', (state) => state.isPremium);
  const sound = useStoreState('catalog', (state) =>
    findWeatherSound(reading, state.soundsById, isPremium),
  );

  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      contentContainerClassName="grow justify-end"
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refresh}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.raised}
        />
      }
    >
      <View className="gap-3 px-5 pb-3">
        <CurrentConditions city={city} weather={reading} />
        {!isOnline && <Banner icon="wifi-off" message={t('notice.offline')} />}
        {isOnline && failure && (
          <Banner
            isError
            icon="alert-circle"
            message={t(failure === 'request_failed' ? 'notice.request' : 'notice.location')}
          />
        )}
        <Measurements weather={reading} />
        {sound && <WeatherSoundCard sound={sound} />}
        <ReportFooter
          fetchedAt={reading.fetchedAt}
          isRefreshing={isRefreshing}
          onRefresh={refresh}
        />
      </View>
    </ScrollView>
  );
}
