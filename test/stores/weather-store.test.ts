import { launchApplication } from '../support/launch-application';
import { waitUntil } from '../support/wait-until';
import { BERGEN, RAIN } from '../support/weather-samples';

const MINUTE_MS = 60_000;

async function launchWeather() {
  const application = await launchApplication({
    routes: { 'GET /weather': () => ({ body: RAIN }) },
  });
  return {
    ...application,
    weather: application.stores.weather,
    deviceLocation: application.services.deviceLocation,
    getQueries: () =>
      application.apiServer.requests
        .filter(({ route }) => route === 'GET /weather')
        .map(({ query }) => query),
  };
}

test('the launch does not ask for the location permission', async () => {
  const { deviceLocation } = await launchWeather();

  expect(deviceLocation.requestPermission).not.toHaveBeenCalled();
});

test('coordinates are rounded to two decimals', async () => {
  const { weather, getQueries } = await launchWeather();

  await weather.refresh();

  expect(getQueries()).toEqual([{ lat: '38.72', lon: '-9.14' }]);
});

test('the coordinates of the phone are not stored', async () => {
  const { weather, services, relaunch } = await launchWeather();
  await weather.refresh();
  await relaunch();

  const rows = await services.sqlConnection.getAllAsync('SELECT value FROM preferences', []);

  expect(JSON.stringify(rows)).toContain('temperatureC');
  expect(JSON.stringify(rows)).not.toContain('38.72');
});

test('a user who denied the permission is not prompted again by a refresh', async () => {
  const { weather, deviceLocation } = await launchWeather();
  deviceLocation.promptResult = 'denied';

  await weather.refresh();
  await weather.refresh();

  expect(weather.getState().failure).toBe('location_denied');
  expect(deviceLocation.requestPermission).toHaveBeenCalledTimes(1);
});

test('a phone without a position reports location_unavailable', async () => {
  const { weather, deviceLocation } = await launchWeather();
  deviceLocation.coordinates = null;

  await weather.refresh();

  expect(weather.getState().failure).toBe('location_unavailable');
});

test.each([
  [29, 1],
  [31, 2],
])('after %d minutes, refreshIfStale makes it %d requests', async (minuteCount, expectedCount) => {
  const { weather, getQueries } = await launchWeather();
  await weather.refreshIfStale();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + minuteCount * MINUTE_MS);

  await weather.refreshIfStale();

  expect(getQueries()).toHaveLength(expectedCount);
});

test.each([
  ['503', { status: 503, body: { code: 'weather_unavailable', message: 'Timed out.' } }],
  ['invalid', { body: { temperatureC: 'warm' } }],
])('a refresh with a %s response keeps the last reading', async (_name, response) => {
  const { weather, apiServer } = await launchWeather();
  await weather.refresh();
  apiServer.routes['GET /weather'] = () => response;

  await weather.refresh();

  expect(weather.getState()).toMatchObject({ reading: RAIN, failure: 'request_failed' });
});

test('the city and its reading are back after a relaunch', async () => {
  const { weather, relaunch } = await launchWeather();
  await weather.selectCity(BERGEN);

  const { stores } = await relaunch();

  expect(stores.weather.getState()).toMatchObject({ city: BERGEN, reading: RAIN });
});

test('a chosen city needs no location permission', async () => {
  const { weather, deviceLocation } = await launchWeather();

  await weather.selectCity(BERGEN);

  expect(deviceLocation.requestPermission).not.toHaveBeenCalled();
});

test('a late reading of the previous location is ignored', async () => {
  const { weather, apiServer, getQueries } = await launchWeather();
  const lateResponse = Promise.withResolvers();
  apiServer.routes['GET /weather'] = ({ query }) =>
    query.lat === '60.39' ? { body: RAIN } : lateResponse.promise;
  const lateRefresh = weather.refresh();
  await waitUntil(() => expect(getQueries()).toHaveLength(1));

  await weather.selectCity(BERGEN);
  lateResponse.resolve({ body: { ...RAIN, temperatureC: 30 } });
  await lateRefresh;

  expect(weather.getState()).toMatchObject({ reading: RAIN, failure: null });
});

test.each([
  ['granted', null],
  ['denied', BERGEN],
])('selectDeviceLocation with the permission %s leaves the city %o', async (answer, expected) => {
  const { weather, deviceLocation } = await launchWeather();
  await weather.selectCity(BERGEN);
  deviceLocation.promptResult = answer;

  await weather.selectDeviceLocation();

  expect(weather.getState().city).toEqual(expected);
});
