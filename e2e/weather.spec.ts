import { expect, getButton, test } from './support/fixtures';
import { chooseCity, getCityInput, grantLocation, openWeather } from './support/weather';

test('acceptance check 8: with location denied, a searched city shows its conditions', async ({
  page,
  apiUrl,
}) => {
  await openWeather(page, apiUrl);
  await expect(getCityInput(page)).toBeVisible();

  await chooseCity(page, 'Bergen');

  await expect(page.getByText('6°', { exact: true }).last()).toBeVisible();
  await expect(page.getByText('93%')).toBeVisible();
  await expect(page.getByText('22 km/h')).toBeVisible();
  await expect(page.getByText(/^Last updated/)).toBeVisible();
  await expect(getButton(page, 'Play the weather, Rain')).toBeVisible();
});

test('the phone’s location is sent with two decimals', async ({ page, apiUrl }) => {
  await grantLocation(page, 38.722252, -9.139337);
  const request = page.waitForRequest(`${apiUrl}/weather?*`);

  await openWeather(page, apiUrl);

  await expect(page.getByRole('heading', { name: 'Your location' })).toBeVisible();
  expect(new URL((await request).url()).search).toBe('?lat=38.72&lon=-9.14');
});

test('the city and its reading are back after a relaunch without the API', async ({
  page,
  apiUrl,
}) => {
  await openWeather(page, apiUrl);
  await chooseCity(page, 'Kyoto');
  await page.evaluate(() => globalThis.lowtideDev.launcher.restart());
  await page.route(`${apiUrl}/**`, (route) => route.abort());

  await openWeather(page, apiUrl);

  await expect(page.getByRole('heading', { name: 'Kyoto' })).toBeVisible();
  await expect(page.getByText('Drizzle')).toBeVisible();
});

test('a failed city search can be retried', async ({ page, apiUrl }) => {
  await openWeather(page, apiUrl);
  await page.route(`${apiUrl}/weather/cities?*`, (route) => route.abort(), { times: 1 });
  await getCityInput(page).fill('sao paulo');
  await expect(page.getByText("Couldn't search right now.")).toBeVisible();

  await getButton(page, 'Retry').click();

  await expect(getButton(page, 'São Paulo, Brazil')).toBeVisible();
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('the temperature is in Fahrenheit', async ({ page, apiUrl }) => {
    await openWeather(page, apiUrl);

    await chooseCity(page, 'Lisbon');

    await expect(page.getByText('67°', { exact: true }).last()).toBeVisible();
  });
});
