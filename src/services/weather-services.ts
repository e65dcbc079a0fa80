import { deviceLocation, type DeviceLocation } from './device-location';

export interface WeatherServices {
  deviceLocation: DeviceLocation;
}

export function createWeatherServices(): WeatherServices {
  return { deviceLocation };
}
