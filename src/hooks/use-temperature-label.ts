import { useLocales } from 'expo-localization';

import { formatTemperature } from '../core/weather';
import { useStoreState } from './use-application';

/** Returns the cached temperature in the phone's unit, or null. It never fetches. */
export function useTemperatureLabel(): string | null {
  const [{ temperatureUnit }] = useLocales();
  const reading = useStoreState('weather', (state) => state.reading);
  return reading && formatTemperature(reading.temperatureC, temperatureUnit);
}
