import type { BaseStores } from '../base-stores';
import type { StoreContext } from '../store-context';

export interface WeatherStores {}

export async function createWeatherStores(
  _context: StoreContext,
  _baseStores: BaseStores,
): Promise<WeatherStores> {
  return {};
}
