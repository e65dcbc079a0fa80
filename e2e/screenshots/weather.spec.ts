import { captureScreen, screenshotTest as test } from '../support/capture-screen';
import { getButton } from '../support/fixtures';
import { chooseCity, getCityInput, grantLocation, openWeather } from '../support/weather';

test('city search and conditions', async ({ page, apiUrl }) => {
  await openWeather(page, apiUrl);
  await getCityInput(page).waitFor();
  await captureScreen(page, 'weather-location-denied');
  await getCityInput(page).fill('Portland');
  await page.getByText('Maine, United States').waitFor();
  await captureScreen(page, 'weather-search');
  await getCityInput(page).fill('Atlantis');
  await page.getByText(/^No city matches/).waitFor();
  await captureScreen(page, 'weather-search-no-results');
  await chooseCity(page, 'Bergen');
  await page.getByRole('button', { name: /^Play the weather/ }).click();
  await captureScreen(page, 'weather');
  await getButton(page, 'Change city').click();
  await captureScreen(page, 'weather-change-city');
  await chooseCity(page, 'Lisbon');
  await captureScreen(page, 'weather-lisbon');
  for (const name of ['Reykjavik', 'Singapore', 'San Francisco', 'Marrakesh']) {
    await getButton(page, 'Change city').click();
    await chooseCity(page, name);
    await captureScreen(page, `weather-${name.toLowerCase().replace(' ', '-')}`);
  }
});

test('loading, failure and offline', async ({ page, apiUrl }) => {
  const weatherUrl = `${apiUrl}/weather?*`;
  const heldRequest = Promise.withResolvers();
  await page.route(weatherUrl, heldRequest.resolve);
  await grantLocation(page, -41.29, 174.78);
  await openWeather(page, apiUrl);
  await captureScreen(page, 'weather-loading');
  await (await heldRequest.promise).abort();
  await page.getByText("Couldn't get the weather").waitFor();
  await captureScreen(page, 'weather-error');
  await page.unroute(weatherUrl);
  await getButton(page, 'Retry').click();
  await page.getByText('Your location').waitFor();
  await captureScreen(page, 'weather-your-location');
  await page.context().setOffline(true);
  await captureScreen(page, 'weather-offline');
});
