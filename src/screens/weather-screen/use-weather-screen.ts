import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { MINUTE_MS } from '../../core/local-date';
import type { City, WeatherReading } from '../../core/weather';
import { useStores, useStoreState } from '../../hooks/use-application';
import { useNow } from '../../hooks/use-now';
import type { LocationFailure, WeatherFailure } from '../../stores/weather/weather-store';

interface WeatherScreenModel {
  city: City | null;
  reading: WeatherReading | null;
  failure: WeatherFailure | null;
  /** Set when the city search replaces the report, because there is no location to report on. */
  blockingFailure: LocationFailure | null;
  isOnline: boolean;
  /** True only during a refresh that the user asked for. */
  isRefreshing: boolean;
  refresh(): Promise<void>;
}

/** Refreshes a stale reading on entry, on reconnection and each minute while the screen shows. */
function useAutomaticRefresh(): void {
  const { weather } = useStores();
  const isFocused = useIsFocused();
  const { isForeground, isOnline } = useStoreState('device', (state) => state);
  const minuteIndex = Math.floor(useNow(MINUTE_MS) / MINUTE_MS);

  useEffect(() => {
    if (isFocused && isForeground) void weather.refreshIfStale();
  }, [isFocused, isForeground, isOnline, minuteIndex, weather]);
}

export function useWeatherScreen(): WeatherScreenModel {
  const { weather } = useStores();
  const { city, reading, failure } = useStoreState('weather', (state) => state);
  const isOnline = useStoreState('device', (state) => state.isOnline);
  const [isRefreshing, setIsRefreshing] = useState(false);
  useAutomaticRefresh();

  const isBlocking =
    failure === 'location_denied' || (failure === 'location_unavailable' && !reading);
  return {
    city,
    reading,
    failure,
    blockingFailure: isBlocking ? failure : null,
    isOnline,
    isRefreshing,
    async refresh() {
      setIsRefreshing(true);
      await weather.refresh();
      setIsRefreshing(false);
    },
  };
}
