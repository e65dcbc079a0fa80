export interface WeatherServices {}

export function createWeatherServices(): WeatherServices {
  return {};
}
