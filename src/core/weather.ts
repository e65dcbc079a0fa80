import * as v from 'valibot';

const READING_LIFETIME_MS = 30 * 60_000;

export const citySchema = v.object({
  id: v.number(),
  name: v.string(),
  region: v.nullable(v.string()),
  country: v.nullable(v.string()),
  lat: v.number(),
  lon: v.number(),
});

export const currentWeatherSchema = v.object({
  temperatureC: v.number(),
  /** A WMO weather interpretation code. */
  weatherCode: v.number(),
  humidity: v.number(),
  windMs: v.number(),
  isDay: v.boolean(),
});

export const weatherReadingSchema = v.object({
  ...currentWeatherSchema.entries,
  fetchedAt: v.pipe(v.string(), v.isoTimestamp()),
});

export type City = v.InferOutput<typeof citySchema>;
export type Coordinates = Pick<City, 'lat' | 'lon'>;
export type CurrentWeather = v.InferOutput<typeof currentWeatherSchema>;
export type WeatherReading = v.InferOutput<typeof weatherReadingSchema>;

/** Rounds to two decimals, which is about one kilometer. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

/** A reading from the future is stale too: the clock has been set back since it was fetched. */
export function isReadingStale({ fetchedAt }: WeatherReading, nowMs: number): boolean {
  return Math.abs(nowMs - Date.parse(fetchedAt)) > READING_LIFETIME_MS;
}

/** Returns the region and country that distinguish `city` from others of the same name. */
export function formatCityArea({ name, region, country }: City): string {
  return [region === name ? null : region, country].filter(Boolean).join(', ');
}

export function formatTemperature(
  temperatureC: number,
  unit: 'celsius' | 'fahrenheit' | null,
): string {
  const degrees = Math.round(unit === 'fahrenheit' ? temperatureC * 1.8 + 32 : temperatureC);
  return degrees < 0 ? `−${-degrees}°` : `${degrees}°`;
}

export function convertWindSpeed(
  windMs: number,
  measurementSystem: 'metric' | 'us' | 'uk' | null,
): { speed: number; unit: 'kmh' | 'mph' } {
  return measurementSystem === 'us' || measurementSystem === 'uk'
    ? { speed: Math.round(windMs * 2.23694), unit: 'mph' }
    : { speed: Math.round(windMs * 3.6), unit: 'kmh' };
}
