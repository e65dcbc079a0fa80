import { indexSounds } from '../../src/core/catalog';
import {
  convertWindSpeed,
  formatCityArea,
  formatTemperature,
  isReadingStale,
} from '../../src/core/weather';
import { findWeatherSound, getAmbience, getCondition } from '../../src/core/weather-condition';
import { bundledCatalog } from '../../src/services/media-cache/bundled-catalog';

const WMO_CODES = [
  0, 1, 2, 3, 45, 48, 51, 53, 55, 56, 57, 61, 63, 65, 66, 67, 71, 73, 75, 77, 80, 81, 82, 85, 86,
  95, 96, 99,
];
const soundsById = indexSounds(bundledCatalog.sounds);
const allWeather = [...WMO_CODES, 1000].flatMap((weatherCode) =>
  [true, false].flatMap((isDay) => [0, 20].map((windMs) => ({ weatherCode, isDay, windMs }))),
);

test.each([
  [19.4, 'celsius', '19°'],
  [-0.3, 'celsius', '0°'],
  [-4.2, null, '−4°'],
  [19.4, 'fahrenheit', '67°'],
])('%d °C in the unit %s is %s', (temperatureC, unit, expected) => {
  expect(formatTemperature(temperatureC, unit)).toBe(expected);
});

test.each([
  ['metric', { speed: 36, unit: 'kmh' }],
  ['us', { speed: 22, unit: 'mph' }],
  ['uk', { speed: 22, unit: 'mph' }],
])('10 m/s in the %s system is %o', (system, expected) => {
  expect(convertWindSpeed(10, system)).toEqual(expected);
});

test.each([
  ['12:30:00', false],
  ['12:30:01', true],
  ['09:00:00', true],
])('at %s, a reading from 12:00 is stale: %s', (time, expected) => {
  const reading = { fetchedAt: '2027-01-10T12:00:00.000Z' };

  expect(isReadingStale(reading, Date.parse(`2027-01-10T${time}Z`))).toBe(expected);
});

test.each([
  [{ name: 'Portland', region: 'Maine', country: 'United States' }, 'Maine, United States'],
  [{ name: 'Kyoto', region: 'Kyoto', country: 'Japan' }, 'Japan'],
  [{ name: 'McMurdo', region: null, country: null }, ''],
])('the area of %o is "%s"', (city, expected) => {
  expect(formatCityArea(city)).toBe(expected);
});

test('every code of the weather source has a condition', () => {
  expect(WMO_CODES.filter((code) => getCondition(code).name === 'unknown')).toEqual([]);
});

test('a free user has a sound for all weather', () => {
  expect(allWeather.filter((weather) => !findWeatherSound(weather, soundsById, false))).toEqual([]);
});

test('the catalog has artwork for all weather', () => {
  const soundIds = allWeather.map((weather) => getAmbience(weather).artworkSoundId);

  expect(soundIds.filter((soundId) => !soundsById.has(soundId))).toEqual([]);
});

test.each([
  [true, 'blizzard'],
  [false, 'wind'],
])('with isPremium %s, snow plays %s', (isPremium, expected) => {
  const snow = { weatherCode: 73, isDay: true, windMs: 1 };

  expect(findWeatherSound(snow, soundsById, isPremium).id).toBe(expected);
});
