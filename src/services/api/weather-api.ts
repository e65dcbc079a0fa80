import * as v from 'valibot';

import {
  citySchema,
  currentWeatherSchema,
  roundCoordinates,
  type Coordinates,
} from '../../core/weather';
import type { ApiClient, ApiSchemas } from './api-client';

const MAX_CITY_QUERY_LENGTH = 100;

export function fetchCurrentWeather(
  api: ApiClient,
  coordinates: Coordinates,
): Promise<ApiSchemas['CurrentWeather']> {
  return api.request(currentWeatherSchema, {
    url: '/weather',
    params: roundCoordinates(coordinates),
  });
}

export function searchCities(
  api: ApiClient,
  query: string,
  signal: AbortSignal,
): Promise<ApiSchemas['CityList']> {
  return api.request(v.object({ cities: v.array(citySchema) }), {
    url: '/weather/cities',
    params: { q: Array.from(query).slice(0, MAX_CITY_QUERY_LENGTH).join('') },
    signal,
  });
}
