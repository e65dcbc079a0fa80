import { act, screen, userEvent } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/services';
import { openTab, pressButton, renderApp } from '../support/render-app';
import { BERGEN, RAIN } from '../support/weather-samples';

async function renderWeather({ promptResult = 'granted' } = {}) {
  const services = createFakeServices();
  services.deviceLocation.promptResult = promptResult;
  const routes = {
    'GET /weather': () => ({ body: RAIN }),
    'GET /weather/cities': () => ({ body: { cities: [BERGEN] } }),
  };
  const application = await renderApp({ routes, services });
  await openTab('More');
  await pressButton(/^Weather/);
  return application;
}

test('Play the weather starts the matching sound', async () => {
  const { stores } = await renderWeather();

  await pressButton('Play the weather, Rain');

  expect(stores.playback.isPlaying({ kind: 'sound', soundId: 'rain' })).toBe(true);
});

test('offline, the reading stays with its time', async () => {
  const { services } = await renderWeather();
  await screen.findByText('93%');

  await act(async () => services.network.emit(false));

  expect(screen.getByText("You're offline. This is the last reading.")).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
});

test('a typed city name is searched once', async () => {
  const { apiServer } = await renderWeather({ promptResult: 'denied' });
  const input = await screen.findByLabelText('Search for a city');

  jest.useFakeTimers();
  await userEvent.type(input, 'Bergen');
  await act(() => jest.advanceTimersByTimeAsync(300));
  jest.useRealTimers();

  await screen.findByRole('button', { name: 'Bergen, Vestland, Norway' });
  const searches = apiServer.requests.filter(({ route }) => route === 'GET /weather/cities');
  expect(searches.map(({ query }) => query.q)).toEqual(['Bergen']);
});

test('the weather appears on return from granting the permission in Settings', async () => {
  const { services } = await renderWeather({ promptResult: 'denied' });
  await pressButton('Open Settings');

  await act(async () => services.appLifecycle.emit(false));
  services.deviceLocation.permission = 'granted';
  await act(async () => services.appLifecycle.emit(true));

  expect(await screen.findByRole('heading', { name: 'Your location' })).toBeOnTheScreen();
});
