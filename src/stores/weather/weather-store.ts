import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import {
  citySchema,
  isReadingStale,
  weatherReadingSchema,
  type City,
  type Coordinates,
  type WeatherReading,
} from '../../core/weather';
import { PERSISTED_QUERY_META } from '../../services/api/query-client';
import { fetchCurrentWeather } from '../../services/api/weather-api';
import { readPreference, writePreference } from '../../services/database/queries/preferences';
import type { DeviceLocation } from '../../services/device-location';
import type { ReadonlyStore, StoreContext } from '../store-context';

const PREFERENCE_KEY = 'weatherCity';
const QUERY_KEY_PREFIX = 'weather';

export type LocationFailure = 'location_denied' | 'location_unavailable';
export type WeatherFailure = LocationFailure | 'request_failed';

interface WeatherState {
  /** Null selects the phone's location. */
  city: City | null;
  reading: WeatherReading | null;
  /** The result of the last refresh. It remains while the next one runs. */
  failure: WeatherFailure | null;
}

/** Nothing is fetched, and no permission is requested, until an action is called. */
export interface WeatherStore extends ReadonlyStore<WeatherState> {
  refresh(): Promise<void>;
  refreshIfStale(): Promise<void>;
  selectCity(city: City): Promise<void>;
  /** Requests the permission, and resolves to whether it is granted. A denial keeps the city. */
  selectDeviceLocation(): Promise<boolean>;
}

class LocationError extends Error {
  constructor(readonly failure: LocationFailure) {
    super(`The device location failed with ${failure}.`);
  }
}

/** Prompts only a user who has not answered yet. Rejects with LocationError. */
async function locateDevice(deviceLocation: DeviceLocation): Promise<Coordinates> {
  let permission = await deviceLocation.getPermission();
  if (permission === 'undetermined') permission = await deviceLocation.requestPermission();
  if (permission !== 'granted') throw new LocationError('location_denied');

  const coordinates = await deviceLocation.getCoordinates();
  if (!coordinates) throw new LocationError('location_unavailable');
  return coordinates;
}

function getQueryKey(city: City | null): unknown[] {
  return [QUERY_KEY_PREFIX, city?.id ?? 'device'];
}

export async function createWeatherStore(context: StoreContext): Promise<WeatherStore> {
  const { api, database, queryClient, services, trySave } = context;
  const storedCity = await readPreference(database, PREFERENCE_KEY, v.nullable(citySchema));
  const cachedReading = queryClient.getQueryData(getQueryKey(storedCity));
  const store = createStore<WeatherState>(() => ({
    city: storedCity,
    reading: v.is(weatherReadingSchema, cachedReading) ? cachedReading : null,
    failure: null,
  }));

  // The permission prompt can outlast the application, whose database is then closed.
  let isClosed = false;
  context.addCleanup(() => (isClosed = true));

  async function fetchReading(city: City | null): Promise<WeatherReading> {
    const coordinates = city ?? (await locateDevice(services.deviceLocation));
    const weather = await fetchCurrentWeather(api, coordinates);
    return { ...weather, fetchedAt: new Date().toISOString() };
  }

  async function refresh(): Promise<void> {
    const { city } = store.getState();
    const result = await queryClient
      .query({
        queryKey: getQueryKey(city),
        queryFn: () => fetchReading(city),
        meta: PERSISTED_QUERY_META,
      })
      .then<Partial<WeatherState>, Partial<WeatherState>>(
        (reading) => ({ reading, failure: null }),
        (error) => ({ failure: error instanceof LocationError ? error.failure : 'request_failed' }),
      );
    if (store.getState().city === city) store.setState(result);
  }

  async function selectLocation(city: City | null): Promise<void> {
    if (city?.id === store.getState().city?.id) {
      store.setState({ failure: null });
    } else {
      queryClient.removeQueries({ queryKey: [QUERY_KEY_PREFIX] });
      store.setState({ city, reading: null, failure: null });
    }
    await Promise.all([trySave(writePreference(database, PREFERENCE_KEY, city)), refresh()]);
  }

  return {
    ...store,
    refresh,
    async refreshIfStale() {
      const { reading, failure } = store.getState();
      if (!reading || failure || isReadingStale(reading, Date.now())) await refresh();
    },
    selectCity: selectLocation,
    async selectDeviceLocation() {
      const isGranted = (await services.deviceLocation.requestPermission()) === 'granted';
      if (isGranted && !isClosed) void selectLocation(null);
      return isGranted;
    },
  };
}
