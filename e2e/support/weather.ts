import { expect, openApp, openMoreScreen } from './fixtures';

/** Without `grantLocation`, the browser denies the location prompt. */
export async function openWeather(page, apiUrl) {
  await openApp(page, apiUrl);
  await openMoreScreen(page, 'Weather');
}

export async function grantLocation(page, latitude, longitude) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude, longitude });
}

export function getCityInput(page) {
  return page.getByRole('textbox', { name: 'Search for a city' });
}

/** Searches for the city `name` and selects the first result. */
export async function chooseCity(page, name) {
  await getCityInput(page).fill(name);
  await page
    .getByRole('button', { name: `${name}, ` })
    .first()
    .click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(getCityInput(page)).toBeHidden();
}
