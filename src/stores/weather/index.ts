import type { BaseStores } from '../base-stores';
import type { StoreContext } from '../store-context';
import { createWeatherStore, type WeatherStore } from './weather-store';

export interface WeatherStores {
  weather: WeatherStore;
}

export async function createWeatherStores(
  context: StoreContext,
  _baseStores: BaseStores,
): Promise<WeatherStores> {
  return { weather: await createWeatherStore(context) };
}
