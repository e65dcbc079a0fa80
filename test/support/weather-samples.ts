export const BERGEN = {
  id: 3,
  name: 'Bergen',
  region: 'Vestland',
  country: 'Norway',
  lat: 60.39,
  lon: 5.32,
};

export const RAIN = { temperatureC: 6.4, weatherCode: 63, humidity: 93, windMs: 6.1, isDay: true };
