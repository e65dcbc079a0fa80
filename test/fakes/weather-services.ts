export function createFakeWeatherServices() {
  return {};
}
